import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFruit, type Fruit } from '@/domain/fruit';
import { isInSeason } from '@/domain/seasons';
import { useFruitsById } from '@/hooks/fruits';
import { capitalizeText, formatList, joinDetails } from '@/i18n/phrases';
import { RADIUS, SPACING } from '@/theme/tokens';

import { FruitTile } from './FruitImage';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Tag } from '../ui/Tag';

type Props = {
  fruit: Fruit;
  month: number;
  width: number;
  /** The flavor by which the catalog is filtered. */
  flavorTag?: string;
  onOpen: (fruitId: string) => void;
  /** Adds a button that picks the fruit without opening its detail. */
  onPick?: (fruitId: string) => void;
};

function findShortestLabel(labels: string[]): string {
  return labels.reduce((shortest, label) => (label.length < shortest.length ? label : shortest));
}

export const FruitCard = memo(function FruitCard({ fruit, month, width, flavorTag, onOpen, onPick }: Props): ReactNode {
  const fruitsById = useFruitsById();
  const isFruitInSeason = isInSeason(fruit, month);
  const seasonText = t(isFruitInSeason ? 'fruits.inSeason' : 'fruits.outOfSeason');
  // One flavor and one fruit, chosen to fit on a line. The detail lists them all.
  const flavorLabel = capitalizeText(flavorTag ?? findShortestLabel(fruit.pairingTags));
  const pairedFruitLabel = findShortestLabel(fruit.pairsWith.map((fruitId) => getFruit(fruitsById, fruitId).name));
  const pairingText = t('fruits.pairsWithName', { name: formatList([flavorLabel, pairedFruitLabel]) });

  return (
    <View style={{ width }}>
      <TouchableCard
        aria-label={joinDetails(fruit.name, seasonText, pairingText)}
        onPress={() => onOpen(fruit.id)}
        style={styles.card}
      >
        <FruitTile fruitId={fruit.id} size={112} style={styles.tile}>
          {isFruitInSeason && (
            <View style={styles.badge}>
              <Tag tone="raised" icon="leaf" label={seasonText} />
            </View>
          )}
        </FruitTile>
        <View style={styles.name}>
          <View style={[styles.swatch, { backgroundColor: fruit.colorHex }]} />
          <AppText variant="bodyStrong" style={layout.shrink}>
            {fruit.name}
          </AppText>
        </View>
        <View style={styles.pairings}>
          <Tag label={flavorLabel} />
          <Tag label={pairedFruitLabel} />
        </View>
      </TouchableCard>
      {onPick && (
        <View style={styles.pickButton}>
          <IconButton
            icon="add"
            isSmall
            variant="filled"
            label={t('fruits.useName', { name: fruit.name })}
            onPress={() => onPick(fruit.id)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm, paddingBottom: SPACING.md },
  tile: { width: '100%' },
  badge: { position: 'absolute', left: 6, bottom: 6 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingLeft: 2 },
  // The outline keeps a dark fruit's color visible on a dark card.
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: '#FFFFFF59' },
  pairings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  pickButton: { position: 'absolute', top: SPACING.sm - 1, right: SPACING.sm - 1 },
});
