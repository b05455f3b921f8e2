import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

const START_SCALE = 1.08;

type Props = { fruitId: string | null; children: ReactNode };

/** Fades and scales its children into position whenever `fruitId` changes. */
export function SettleAnimation({ fruitId, children }: Props): ReactNode {
  const progress = useSharedValue(1);
  const previousFruitId = useRef(fruitId);

  useLayoutEffect(() => {
    if (fruitId === previousFruitId.current) return;
    previousFruitId.current = fruitId;
    progress.set(0);
    progress.set(withTiming(1, { duration: 1.5 * MOTION_DURATION_MS }));
  }, [fruitId, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [START_SCALE, 1]) }],
  }));

  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}
