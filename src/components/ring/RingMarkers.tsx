import { arc as createArcGenerator } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { buildSectorPath, polarToPoint, type Arc } from '@/domain/ringGeometry';
import { createThemedStyles, useColors } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { RIM_RADIUS } from './DividerHandle';
import { CANVAS_RADIUS, RingCanvas } from './RingCanvas';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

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

export function SeasonBadge({ angle, ringSize }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { x, y } = polarToPoint(angle, (RIM_RADIUS * ringSize) / 2);
  return (
    <View
      testID="season-badge"
      style={[layout.centered, styles.badge, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <Icon name="alert" size={15} color="onPlate" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onHero,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
}));
