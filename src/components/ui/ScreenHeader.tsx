import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { SPACING } from '@/theme/tokens';

import { AppText, MAX_TITLE_SCALE } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';

type Props = {
  title?: string;
  onBack?: () => void;
  /** Buttons at the end of the header. */
  children?: ReactNode;
};

export function ScreenHeader({ title, onBack, children }: Props): ReactNode {
  return (
    <View style={[layout.tightRow, styles.header]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      {title && (
        <AppText
          role="heading"
          variant={onBack ? 'title' : 'display'}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={[layout.fill, onBack && styles.titleAfterButton]}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

type ButtonProps = { label: string; icon: IconName; variant: 'plain' | 'secondary'; onPress: () => void };

/** A text button that becomes its icon when enlarged text would not fit the header. */
export function HeaderButton({ icon, variant, ...buttonProps }: ButtonProps): ReactNode {
  const { isNarrow, isSingleColumn } = useLayoutClass();
  if (isSingleColumn) return <IconButton icon={icon} {...buttonProps} />;
  if (variant === 'plain') return <Button variant="plain" {...buttonProps} />;
  return <Button isCompact variant="secondary" icon={isNarrow ? undefined : icon} {...buttonProps} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  titleAfterButton: { marginLeft: SPACING.xs },
});
