import { arc as createArcGenerator } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { buildSectorPath, convertPolarToPoint, type Arc } from '@/domain/ringGeometry';
import { useColors } from '@/theme/theme';

import { RIM_RADIUS } from './DividerHandle';
import { CANVAS_RADIUS, RingCanvas } from './RingCanvas';
import { SeasonBadge } from '../fruits/SeasonBadge';

const generateRimPath = createArcGenerator<Arc>()
  .innerRadius(RIM_RADIUS * CANVAS_RADIUS - 0.5)
  .outerRadius(RIM_RADIUS * CANVAS_RADIUS + 2.5);

export function SelectionOutline({ arc }: { arc: Arc }): ReactNode {
  const colors = useColors();
  return (
    <RingCanvas>
      <Path
        d={buildSectorPath(arc, CANVAS_RADIUS + 2.5)}
        fill="none"
        stroke={colors.onHero}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={generateRimPath(arc) ?? ''} fill={colors.handle} />
    </RingCanvas>
  );
}

type BadgeProps = { angle: number; ringSize: number };

export function RimBadge({ angle, ringSize }: BadgeProps): ReactNode {
  const { x, y } = convertPolarToPoint(angle, (RIM_RADIUS * ringSize) / 2);
  return <SeasonBadge testID="season-badge" style={{ transform: [{ translateX: x }, { translateY: y }] }} />;
}
