import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { dismissSnackbar, useSnackbarStore } from '@/stores/snackbar';
import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 6000;

type Props = { position: { top: number } | { bottom: number } };

/** Shows the current message. An error stays until the user retries or dismisses it. */
export function Snackbar({ position }: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn } = useLayoutClass();
  const message = useSnackbarStore((state) => state.message);

  useEffect(() => {
    if (!message || message.isError) return;
    const timeoutId = setTimeout(dismissSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (!message) return null;
  const { text, isError, action } = message;
  const accentColor = isError ? 'onHero' : 'heroAccent';

  function runAction(): void {
    dismissSnackbar();
    action?.onPress();
  }

  return (
    // The position is on a wrapper: Reanimated ignores a view's layout changes while it is entering.
    <View collapsable={false} style={[styles.anchor, position]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[layout.tightRow, styles.snackbar, isError && styles.error]}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={accentColor} />
        <View style={styles.content}>
          <AppText variant="small" color="onHero" style={[styles.text, isSingleColumn && styles.fullWidthText]}>
            {text}
          </AppText>
          {action && (
            <Touchable onPress={runAction} style={[layout.centered, styles.action]}>
              <AppText variant="smallStrong" color={accentColor}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
        {isError && (
          <IconButton
            variant="plain"
            color="onHero"
            icon="close"
            label={t('common.dismiss')}
            onPress={dismissSnackbar}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  snackbar: {
    minHeight: 52,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.heroControl,
    backgroundColor: colors.snackbar,
    boxShadow: '0 4px 16px #0A141040',
  },
  error: { backgroundColor: colors.errorSnackbar },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexBasis: 70, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  fullWidthText: { flexBasis: '100%' },
  action: { flexShrink: 1, paddingHorizontal: SPACING.sm },
}));
