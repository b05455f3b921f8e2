import { use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFocusContext } from '@/hooks/screenFocus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { acceptTap } from '@/stores/doubleTaps';
import { removeOverlay, setOverlay, useOverlayStore } from '@/stores/overlays';
import { dismissSnackbar, useSnackbarStore } from '@/stores/snackbar';
import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, SPACING } from '@/theme/tokens';

import { layout } from './layout';
import { Snackbar } from './Snackbar';

/**
 * Draws sheets and dialogs above the app, in the app's own window. A native modal would be a second window, and iOS
 * drops a share sheet, print dialog or other modal that is presented while that window closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = [...useOverlayStore((state) => state.contentById)];
  const insets = useSafeAreaInsets();
  useAnnouncement(useSnackbarStore((state) => state.message?.text));

  return (
    <>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={layout.fill}>
        {children}
      </View>
      {overlays.map(([overlayId, content], index) => (
        <View
          key={overlayId}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {overlays.length > 0 && <Snackbar position={{ top: insets.top + SPACING.sm }} />}
    </>
  );
}

type Props = {
  /** Announced when the overlay opens. */
  title: string;
  children: ReactNode;
  /** Called for a tap outside, Android Back and the screen reader's escape gesture. */
  onDismiss?: () => void;
};

function VisibleOverlay({ title, children, onDismiss }: Props): ReactNode {
  const overlayId = useId();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackHandler(() => onDismiss?.());

  useLayoutEffect(() => {
    Keyboard.dismiss();
    dismissSnackbar();
    return () => removeOverlay(overlayId);
  }, [overlayId]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useLayoutEffect(() => {
    setOverlay(
      overlayId,
      <View style={layout.fill} onAccessibilityEscape={onDismiss}>
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={({ nativeEvent: { pageX, pageY } }) =>
              acceptTap({ targetId: overlayId, x: pageX, y: pageY }) && onDismiss?.()
            }
            style={layout.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { paddingTop: insets.top + SPACING.sm }]}>
          {children}
        </KeyboardAvoidingView>
      </View>,
    );
  });

  return null;
}

/** Hidden while a link has opened another screen above its own. */
export function Overlay(props: Props): ReactNode {
  return use(ScreenFocusContext) && <VisibleOverlay {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
