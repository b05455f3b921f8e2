import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';

import { layout } from './layout';

const DRAG_START_DISTANCE = 10;
const DISMISS_DISTANCE = 70;

type Props = Pick<ViewProps, 'role' | 'aria-label' | 'children' | 'style'> & {
  /** Dragging it down dismisses the surface. */
  header: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  onDismiss: () => void;
};

/** The rounded surface of a sheet or a panel at the bottom of the screen. */
export function SheetSurface({ header, footer, children, onDismiss, style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <Animated.View
      style={[styles.surface, { paddingBottom: Math.max(insets.bottom, SPACING.md) }, style, dragStyle]}
      {...viewProps}
    >
      <GestureDetector gesture={dismissGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          {header}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.screenGutter, layout.stack]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -6px 20px #0A14101F`,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.35,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
