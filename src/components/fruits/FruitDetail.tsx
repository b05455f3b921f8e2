import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFruit, type Fruit } from '@/domain/fruit';
import type { PairingFilter } from '@/domain/fruitFilter';
import { useUpdateCatalogFilter, type CatalogSession } from '@/hooks/catalog';
import { useFruitsById } from '@/hooks/fruits';
import { navigateBack, navigateToTab } from '@/hooks/navigation';
import { useDraft, useFormatters } from '@/hooks/runtime';
import { useSettings } from '@/hooks/settings';
import { useStartPlatter } from '@/hooks/studioNavigation';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { capitalizeText } from '@/i18n/phrases';
import { EMPTY_CATALOG_FILTER } from '@/stores/catalogFilters';
import { RADIUS, SPACING } from '@/theme/tokens';

import { FruitImage, FruitTile } from './FruitImage';
import { SeasonStrip } from './SeasonStrip';
import { SeasonTag } from './SeasonTag';
import { ShopUnitRow } from './ShopUnitRow';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { Stats } from '../ui/Stats';

type Props = { fruit: Fruit; session: CatalogSession };

function PairingChips({ fruit, session: { mode, zoneId } }: Props): ReactNode {
  const fruitsById = useFruitsById();
  const updateFilter = useUpdateCatalogFilter(mode);

  function showPairing(pairing: PairingFilter): void {
    updateFilter({ ...EMPTY_CATALOG_FILTER, pairing });
    if (mode === 'picking') router.dismissTo({ pathname: '/pick-fruit', params: { zoneId } });
    else navigateToTab('/fruits');
  }

  return (
    <View style={styles.chips}>
      {fruit.pairsWith.map((fruitId) => (
        <Chip
          key={fruitId}
          label={getFruit(fruitsById, fruitId).name}
          leading={<FruitImage fruitId={fruitId} size={26} />}
          onPress={() => showPairing({ kind: 'fruit', fruitId })}
        />
      ))}
      {fruit.pairingTags.map((tag) => (
        <Chip key={tag} label={capitalizeText(tag)} onPress={() => showPairing({ kind: 'flavor', tag })} />
      ))}
    </View>
  );
}

export function FruitDetail({ fruit, session }: Props): ReactNode {
  const { formatWeight } = useFormatters();
  const { isShort } = useLayoutClass();
  const settings = useSettings();
  const startPlatter = useStartPlatter();
  const { month, pickFruit } = session;
  const units = useDraft((state) => (pickFruit ? state.draft?.units : undefined)) ?? settings.units;

  return (
    <Screen
      footer={
        <ScreenFooter>
          {pickFruit ? (
            <Button label={t('fruits.use')} onPress={() => pickFruit(fruit.id)} />
          ) : (
            <Button label={t('fruits.startPlatter')} onPress={() => startPlatter(fruit.id)} />
          )}
        </ScreenFooter>
      }
    >
      <ScreenHeader title={fruit.name} onBack={navigateBack} />
      <ScreenScrollView>
        <FruitTile fruitId={fruit.id} size={isShort ? 150 : 200} style={styles.tile}>
          <View style={styles.seasonTag}>
            <SeasonTag fruit={fruit} month={month} />
          </View>
        </FruitTile>
        <SeasonStrip fruit={fruit} highlightedMonth={month} />
        <Stats
          stats={[
            { value: formatWeight(fruit.unitWeightG, units), label: t(`unitLabels.${fruit.unitLabel}.per`) },
            { value: `${fruit.yieldPct}%`, label: t('fruits.edible') },
            { value: formatWeight(fruit.portionGPerGuest, units), label: t('fruits.perGuest') },
          ]}
        />
        <Notice icon="bulb-outline" text={fruit.tip} />
        <Section title={t('fruits.pairsWith')}>
          <PairingChips fruit={fruit} session={session} />
        </Section>
        <RowCard>
          <ShopUnitRow fruit={fruit} units={units} />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', borderRadius: RADIUS.card },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  seasonTag: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'flex-start',
  },
});
