import { t } from 'i18next';
import type { ReactNode } from 'react';

import { getFruit } from '@/domain/fruit';
import { calculatePurchaseWeightG, MG_PER_G } from '@/domain/portions';
import type { SourceStatus } from '@/domain/shopping/contributions';
import { resetItemQuantity, sumEdibleWeightMg } from '@/domain/shopping/items';
import type { FruitItem, ShoppingList } from '@/domain/shopping/shoppingList';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters } from '@/hooks/runtime';
import { useUpdateShoppingItem } from '@/hooks/shoppingLists';
import { capitalizeText } from '@/i18n/phrases';

import { FruitTile } from '../fruits/FruitImage';
import { ShopUnitRow } from '../fruits/ShopUnitRow';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Stats } from '../ui/Stats';

type Props = { list: ShoppingList; item: FruitItem; sources: SourceStatus[]; onClose: () => void };

/** Explains a fruit's quantity: its total weight and each platter's part. */
export function FruitItemSheet({ list: { id: listId, units }, item, sources, onClose }: Props): ReactNode {
  const { formatNumber, formatWeight, formatUnitCount, formatUnitSize } = useFormatters();
  const updateItem = useUpdateShoppingItem(listId);
  const fruit = getFruit(useFruitsById(), item.fruitId);
  const countedFruit = { countNoun: fruit.countNoun, unitLabel: item.unitLabel };
  const edibleWeightMg = sumEdibleWeightMg(item.sources);
  const weightsMgByPlatterId = new Map(item.sources.map((source) => [source.platterId, source.edibleWeightMg]));

  function formatPurchaseWeight(weightMg: number): string {
    return formatWeight(calculatePurchaseWeightG(weightMg, fruit), units);
  }

  return (
    <Sheet
      title={fruit.name}
      subtitle={capitalizeText(formatUnitSize(item, units))}
      leading={<FruitTile fruitId={fruit.id} size={54} />}
      onClose={onClose}
    >
      <Stats
        isSequence
        stats={[
          {
            value: formatWeight(edibleWeightMg / MG_PER_G, units),
            label: t('shopping.edibleWeight', { count: item.sources.length }),
          },
          { value: formatPurchaseWeight(edibleWeightMg), label: t('studio.purchaseWeight') },
          {
            value: formatUnitCount(item.computedUnits, countedFruit),
            label: t(item.isManual ? 'shopping.needed' : 'studio.toBuy'),
          },
        ]}
      />
      {item.isManual && (
        <Notice
          icon="create-outline"
          text={t('shopping.manualNotice', { quantity: formatUnitCount(item.quantityUnits, countedFruit) })}
          action={{
            label: t('shopping.resetTo', { quantity: formatNumber(item.computedUnits) }),
            onPress: () => updateItem({ itemId: item.id, updateItem: resetItemQuantity }),
          }}
        />
      )}
      {item.sources.length > 0 && (
        <Section title={t('shopping.byPlatter')} note={t('studio.purchaseWeight')}>
          <RowCard>
            {sources.map(({ platterId, platterName, isRemoved }) => {
              const weightMg = weightsMgByPlatterId.get(platterId);
              return (
                weightMg !== undefined && (
                  <ListRow
                    key={platterId}
                    title={platterName}
                    warning={isRemoved && t('shopping.sourceRemoved')}
                    trailing={<AppText variant="heading">{formatPurchaseWeight(weightMg)}</AppText>}
                  />
                )
              );
            })}
          </RowCard>
        </Section>
      )}
      <RowCard>
        <ShopUnitRow fruit={fruit} units={units} />
      </RowCard>
    </Sheet>
  );
}
