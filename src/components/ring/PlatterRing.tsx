import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINT_IMAGE } from '@/catalog/fruitArt';
import { PLATE_COLORS } from '@/catalog/plateColors';
import type { ZoneShare } from '@/domain/platter';
import { calculateZoneArcs, RING_INNER_RADIUS, type Arc } from '@/domain/ringGeometry';
import type { RingDetail } from '@/domain/ringLayout';
import { getShares } from '@/domain/zones';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useLoadTracker } from '@/hooks/useLoadTracker';
import { RADIUS } from '@/theme/tokens';

import { positionSquare } from './RingCanvas';
import { RingPlate } from './RingPlate';
import { ZonePieces } from './ZonePieces';
import { Bitmap } from '../ui/Bitmap';
import { layout } from '../ui/layout';

type Props = {
  zones: (ZoneShare & { id?: string })[];
  /** The diameter in points. */
  size: number;
  detail?: RingDetail;
  /** Leaves the mint sprig out of the center bowl. */
  hasEmptyBowl?: boolean;
  /** Fades in the pieces of each new fruit. */
  isAnimated?: boolean;
  /** Called once every bitmap has loaded. */
  onLoad?: () => void;
};

/** Rounded, because the difference of two angles varies in its last bits with the zone's position. */
function calculateSweepAngle({ startAngle, endAngle }: Arc): number {
  return Number((endAngle - startAngle).toFixed(10));
}

/** A platter seen from above. It is decorative: the row or card around it describes the platter. */
export function PlatterRing({ zones, size, detail = 'thumbnail', hasEmptyBowl, isAnimated, onLoad }: Props): ReactNode {
  const hasPainted = useHasPainted();
  const arcs = calculateZoneArcs(getShares(zones));
  const filledZoneCount = zones.filter((zone) => zone.fruitId !== null).length;
  const getLoadHandler = useLoadTracker(filledZoneCount + (hasEmptyBowl ? 0 : 1), onLoad);

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <RingPlate zones={zones} arcs={arcs} />
      {hasPainted &&
        zones.map(
          ({ id, fruitId }, index) =>
            fruitId !== null && (
              <View
                key={`${id ?? index}:${fruitId}`}
                style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${arcs[index].startAngle}rad` }] }]}
              >
                <ZonePieces
                  fruitId={fruitId}
                  sweepAngle={calculateSweepAngle(arcs[index])}
                  detail={detail}
                  isAnimated={isAnimated}
                  onLoad={getLoadHandler(index)}
                />
              </View>
            ),
        )}
      <View style={styles.bowlShadow}>
        <View style={[layout.fill, layout.centered, styles.bowl, { borderWidth: size / 70 }]}>
          {!hasEmptyBowl && <Bitmap source={MINT_IMAGE} onLoad={getLoadHandler('mint')} style={styles.mint} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { overflow: 'hidden', pointerEvents: 'none' },
  bowlShadow: {
    ...positionSquare({ x: 0, y: 0 }, 2 * RING_INNER_RADIUS + 0.04),
    padding: '0.6%',
    borderRadius: RADIUS.pill,
    backgroundColor: '#00000026',
  },
  bowl: { borderRadius: RADIUS.pill, borderColor: PLATE_COLORS.plate, backgroundColor: PLATE_COLORS.bowl },
  mint: { width: '82%', height: '82%' },
});
