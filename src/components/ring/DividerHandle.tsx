import { type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DividerRange, ZoneEdge } from '@/domain/dividers';
import { clampNumber } from '@/domain/numbers';
import { FULL_TURN, convertPolarToPoint, type Point } from '@/domain/ringGeometry';
import { calculatePointAngle, unwrapAngle } from '@/domain/ringHitTest';
import { createThemedStyles } from '@/theme/theme';
import { RADIUS, TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

/** The distance of handles and badges from the center, in unit coordinates. */
export const RIM_RADIUS = 0.945;

type Props = {
  edge: ZoneEdge;
  angle: number;
  ringSize: number;
  fullTurnPct: number;
  range: DividerRange;
  onDragStart: () => void;
  /** Receives the whole points moved since the drag started, each time that number changes. */
  onDragStep: (deltaPct: number) => void;
  onDragEnd: () => void;
};

/** The state of a drag on the UI thread. `ringCenter` is in window coordinates. */
type Drag = DividerRange & {
  ringCenter: Point;
  startAngle: number;
  anglePerPct: number;
  fingerAngle: number;
  deltaPct: number;
};

export function DividerHandle({
  edge,
  angle,
  ringSize,
  fullTurnPct,
  range,
  onDragStart,
  onDragStep,
  onDragEnd,
}: Props): ReactNode {
  const styles = useStyles();
  const drag = useSharedValue<Drag | null>(null);
  const rimRadius = (RIM_RADIUS * ringSize) / 2;

  // With no minimum distance, this gesture activates before the scroll view's and cancels it.
  const dragGesture = Gesture.Pan()
    .withTestId(`${edge}-divider`)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const offset = convertPolarToPoint(angle, rimRadius);
      const ringCenter = { x: absoluteX - offset.x, y: absoluteY - offset.y };
      drag.set({
        ...range,
        ringCenter,
        startAngle: angle,
        anglePerPct: FULL_TURN / fullTurnPct,
        fingerAngle: angle,
        deltaPct: 0,
      });
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const previous = drag.get();
      if (!previous) return;
      const { ringCenter, startAngle, anglePerPct, minDeltaPct, maxDeltaPct } = previous;
      const pointAngle = calculatePointAngle({ x: absoluteX - ringCenter.x, y: absoluteY - ringCenter.y });
      const fingerAngle = unwrapAngle(pointAngle, previous.fingerAngle);
      const deltaPct = clampNumber((fingerAngle - startAngle) / anglePerPct, minDeltaPct, maxDeltaPct);

      drag.set({ ...previous, fingerAngle, deltaPct });
      if (Math.round(deltaPct) !== Math.round(previous.deltaPct)) scheduleOnRN(onDragStep, Math.round(deltaPct));
    })
    .onFinalize(() => {
      drag.set(null);
      scheduleOnRN(onDragEnd);
    });

  const positionStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const handleAngle = currentDrag ? currentDrag.startAngle + currentDrag.deltaPct * currentDrag.anglePerPct : angle;
    const { x, y } = convertPolarToPoint(handleAngle, rimRadius);
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${handleAngle}rad` }] };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View testID={`${edge}-divider`} style={[layout.centered, styles.target, positionStyle]}>
        <View style={[layout.centered, styles.knob]}>
          <Icon name="code" size={15} color="onHero" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
  knob: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onHero,
    backgroundColor: colors.handle,
    boxShadow: '0 1px 4px #00000059',
  },
}));
