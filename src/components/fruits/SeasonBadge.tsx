import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

/** Marks fruit that is out of season. `style` positions it over its parent. */
export function SeasonBadge({ style, testID }: Pick<ViewProps, 'style' | 'testID'>): ReactNode {
  return (
    <View testID={testID} style={[layout.centered, useStyles().badge, style]}>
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
