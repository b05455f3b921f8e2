import { router } from 'expo-router';
import { t } from 'i18next';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fruit } from '@/domain/fruit';
import { filterFruits } from '@/domain/fruitFilter';
import { useCatalogFilter, useUpdateCatalogFilter, type CatalogSession } from '@/hooks/catalog';
import { useSettings } from '@/hooks/settings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGridLayout } from '@/hooks/useLayoutClass';
import { formatMonth, joinDetails } from '@/i18n/phrases';
import { EMPTY_CATALOG_FILTER } from '@/stores/catalogFilters';
import { SPACING } from '@/theme/tokens';

import { CatalogChips } from './CatalogChips';
import { FruitCard } from './FruitCard';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';
import { layout } from '../ui/layout';
import { NoMatchState } from '../ui/NoMatchState';
import { SearchField } from '../ui/SearchField';

type Props = { fruits: Fruit[]; session: CatalogSession };

/** The searchable grid of the Fruits tab and of picking mode. */
export function FruitCatalog({ fruits, session: { mode, zoneId, month, pickFruit } }: Props): ReactNode {
  const { region } = useSettings();
  const { columnCount, cellWidth } = useGridLayout();
  const filter = useCatalogFilter(mode);
  const updateFilter = useUpdateCatalogFilter(mode);

  const matchingFruits = filterFruits(fruits, { ...filter, inSeasonMonth: filter.isInSeasonOnly ? month : null });
  const flavorTag = filter.pairing?.kind === 'flavor' ? filter.pairing.tag : undefined;
  const countText = t('fruits.count', { count: matchingFruits.length });
  useAnnouncement(countText);

  function openFruit(fruitId: string): void {
    router.navigate({ pathname: '/fruit/[fruitId]', params: { fruitId, zoneId } });
  }

  return (
    <>
      <SearchField
        label={t('fruits.search', { fruitCount: fruits.length })}
        query={filter.query}
        onChange={(query) => updateFilter({ query })}
      />
      <CatalogChips
        isInSeasonOnly={filter.isInSeasonOnly}
        category={filter.category}
        pairing={filter.pairing}
        month={month}
        onChange={updateFilter}
      />
      <AppText variant="caption" color="textSecondary" style={styles.count}>
        {joinDetails(
          countText,
          t('fruits.monthInRegion', { month: formatMonth(month), region: t(`regions.${region}`) }),
        )}
      </AppText>
      {matchingFruits.length === 0 ? (
        <NoMatchState title={t('fruits.noMatch')} onClear={() => updateFilter(EMPTY_CATALOG_FILTER)} />
      ) : (
        <CardList
          key={columnCount}
          resultKey={JSON.stringify(filter)}
          data={matchingFruits}
          // Keyed by position, so that a keystroke updates the cards in view and does not mount new ones.
          keyExtractor={(_fruit, index) => String(index)}
          numColumns={columnCount}
          columnWrapperStyle={columnCount > 1 && layout.stack}
          renderItem={({ item }) => (
            <FruitCard
              fruit={item}
              month={month}
              width={cellWidth}
              flavorTag={flavorTag}
              onOpen={openFruit}
              onPick={pickFruit}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.xs },
});
