import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { RADIUS } from '@/theme/tokens';

import { PlatterRing } from './PlatterRing';

const ZONES = [
  { fruitId: 'strawberry', sharePct: 20 },
  { fruitId: 'orange', sharePct: 18 },
  { fruitId: null, sharePct: 17 },
  { fruitId: null, sharePct: 15 },
  { fruitId: 'blueberry', sharePct: 10 },
  { fruitId: 'kiwi', sharePct: 20 },
];

/** The illustration of the screens that have no platter to show. */
export function UnfinishedRing({ isSmall }: { isSmall?: boolean }): ReactNode {
  const isThumbnail = useLayoutClass().isShort || isSmall;
  return (
    <View style={styles.shadow}>
      <PlatterRing zones={ZONES} size={isThumbnail ? 150 : 250} detail={isThumbnail ? 'thumbnail' : 'full'} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.pill, boxShadow: '0 6px 18px #0A141024' },
});
