import type { ReactNode } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Point } from '@/domain/ringGeometry';

/** The plate's radius in the coordinates of a RingCanvas. */
export const CANVAS_RADIUS = 100;

const VIEW_BOX = `${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${2 * CANVAS_RADIUS} ${2 * CANVAS_RADIUS}`;

/** Positions a square on the ring in percent, so that resizing the ring renders nothing again. */
export function positionSquare(
  { x, y }: Point,
  side: number,
): Pick<ImageStyle, 'position' | 'left' | 'top' | 'width' | 'height'> {
  const percentPerUnit = 50;
  return {
    position: 'absolute',
    left: `${(1 + x - side / 2) * percentPerUnit}%`,
    top: `${(1 + y - side / 2) * percentPerUnit}%`,
    width: `${side * percentPerUnit}%`,
    height: `${side * percentPerUnit}%`,
  };
}

/** One SVG layer of the ring, with its origin at the plate's center. A change redraws only its own layer. */
export function RingCanvas({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.canvas]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
