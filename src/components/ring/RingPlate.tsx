import { memo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { getFruitArt } from '@/catalog/fruitArt';
import { PLATE_COLORS } from '@/catalog/plateColors';
import type { ZoneShare } from '@/domain/platter';
import {
  buildSectorPath,
  convertPolarToPoint,
  RING_INNER_RADIUS,
  RING_OUTER_RADIUS,
  type Arc,
} from '@/domain/ringGeometry';

import { CANVAS_RADIUS, RingCanvas } from './RingCanvas';

const EMPTY_ZONE_STROKE = '#9A957F';
const PLUS_RADIUS = (RING_INNER_RADIUS + RING_OUTER_RADIUS) / 2 + 0.03;

const Sector = memo(function Sector({ fruitId, startAngle, endAngle }: Arc & Pick<ZoneShare, 'fruitId'>): ReactNode {
  const path = buildSectorPath({ startAngle, endAngle }, CANVAS_RADIUS);
  if (fruitId !== null) return <Path d={path} fill={getFruitArt(fruitId).sectorColor} />;

  const { x, y } = convertPolarToPoint((startAngle + endAngle) / 2, PLUS_RADIUS * CANVAS_RADIUS);
  return (
    <>
      <Path d={path} fill={PLATE_COLORS.well} stroke={EMPTY_ZONE_STROKE} strokeWidth={0.9} strokeDasharray="3 3" />
      <Path
        d={`M${x - 5} ${y}h10M${x} ${y - 5}v10`}
        stroke={EMPTY_ZONE_STROKE}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
});

type Props = { zones: ZoneShare[]; arcs: Arc[] };

export function RingPlate({ zones, arcs }: Props): ReactNode {
  return (
    <RingCanvas>
      <Circle r={CANVAS_RADIUS - 0.5} fill={PLATE_COLORS.plate} stroke={PLATE_COLORS.rim} strokeWidth={1} />
      <Circle r={RING_OUTER_RADIUS * CANVAS_RADIUS + 3} fill={PLATE_COLORS.well} />
      {zones.map(({ fruitId }, index) => (
        <Sector key={index} fruitId={fruitId} {...arcs[index]} />
      ))}
    </RingCanvas>
  );
}
