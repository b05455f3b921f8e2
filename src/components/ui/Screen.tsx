import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFocusContext } from '@/hooks/screenFocus';
import { useHasOverlay } from '@/stores/overlays';
import { dismissActionFailure } from '@/stores/snackbar';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { layout } from './layout';
import { ContentInsetContext, useScreenContentStyle } from './screenContent';
import { Snackbar } from './Snackbar';

type Props = {
  children: ReactNode;
  /** Stays in view under the content and the snackbar. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset. */
  isInTabs?: boolean;
};

/** Owns a screen's background, safe-area insets, keyboard avoidance and snackbar. */
export function Screen({ children, footer, isInTabs }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  const isTopmost = isFocused && !hasOverlay;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  // A Retry belongs to the screen on which its action failed.
  useEffect(() => (isFocused ? dismissActionFailure : undefined), [isFocused]);

  return (
    <ScreenFocusContext value={isFocused}>
      <KeyboardAvoidingView behavior="padding" enabled={isTopmost} style={styles.screen}>
        <View style={[layout.fill, { paddingTop: insets.top, paddingBottom: bottomInset - contentInset }]}>
          <View style={layout.fill}>
            <ContentInsetContext value={contentInset}>{children}</ContentInsetContext>
            {isTopmost && <Snackbar position={{ bottom: SPACING.sm + contentInset }} />}
          </View>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </ScreenFocusContext>
  );
}

/** A screen's scrolling column of cards. */
export function ScreenScrollView({ children }: Pick<Props, 'children'>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useScreenContentStyle()}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: Pick<Props, 'children'>): ReactNode {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
