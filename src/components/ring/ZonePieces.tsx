import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getFruitArt } from '@/catalog/fruitArt';
import { layoutPieces, type RingDetail } from '@/domain/ringLayout';
import { useLoadTracker } from '@/hooks/useLoadTracker';
import { MOTION_DURATION_MS } from '@/theme/tokens';

import { positionSquare } from './RingCanvas';
import { Bitmap } from '../ui/Bitmap';

type Props = { fruitId: string; sweepAngle: number; detail: RingDetail; isAnimated?: boolean; onLoad?: () => void };

/** The pieces of a zone that starts at the top. The parent rotates them, so a zone that only moves keeps its layout. */
export const ZonePieces = memo(function ZonePieces({
  fruitId,
  sweepAngle,
  detail,
  isAnimated,
  onLoad,
}: Props): ReactNode {
  const { pieceImage, pieceShape } = getFruitArt(fruitId);
  const placements = layoutPieces({ startAngle: 0, endAngle: sweepAngle }, pieceShape, detail);
  const getLoadHandler = useLoadTracker(placements.length, onLoad);

  const pieces = placements.map((placement, index) => (
    <Bitmap
      key={index}
      source={pieceImage}
      onLoad={getLoadHandler(index)}
      style={[positionSquare(placement, placement.size), { transform: [{ rotate: `${placement.rotation}rad` }] }]}
    />
  ));
  if (!isAnimated) return pieces;

  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={StyleSheet.absoluteFill}>
      {pieces}
    </Animated.View>
  );
});
