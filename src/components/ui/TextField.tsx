import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors, useThemeName } from '@/theme/theme';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';

import { AppText, MAX_TEXT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  /** With an icon, the label is only spoken. */
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
};

export function TextField({ label, icon, error, trailing, autoFocus, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useAnnouncement(error);

  useEffect(() => {
    if (!autoFocus) return;
    // The field takes the focus, and opens the keyboard, once its sheet has slid in.
    const timeoutId = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      {!icon && (
        <AppText aria-hidden variant="smallStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[layout.tightRow, styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.action}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
