import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';

import { FruitTile } from '../fruits/FruitImage';

/** The illustration of the screens that have no shopping list to show. */
export function FruitCluster(): ReactNode {
  return (
    <View aria-hidden style={styles.cluster}>
      <FruitTile fruitId="kiwi" size={80} style={[styles.tile, styles.left]} />
      <FruitTile fruitId="strawberry" size={104} style={styles.tile} />
      <FruitTile fruitId="orange" size={80} style={[styles.tile, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm + 2 },
  tile: { borderRadius: RADIUS.card },
  left: { transform: [{ rotate: '-7deg' }] },
  right: { transform: [{ rotate: '7deg' }] },
});
