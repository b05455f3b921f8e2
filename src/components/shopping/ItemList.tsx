import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { SourceStatus } from '@/domain/shopping/contributions';
import { calculateListProgress, setItemChecked } from '@/domain/shopping/items';
import type { ShoppingItem, ShoppingList } from '@/domain/shopping/shoppingList';
import { useUpdateShoppingItem } from '@/hooks/shoppingLists';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { playConfirmHaptic } from '@/services/haptics';
import { MOTION_DURATION_MS, SPACING } from '@/theme/tokens';

import { ItemRow } from './ItemRow';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/Section';

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type Props = {
  list: ShoppingList;
  sources: SourceStatus[];
  onOpenItem: (itemId: string) => void;
  onAddItem: () => void;
};

export function ItemList({ list: { id: listId, items, units }, sources, onOpenItem, onAddItem }: Props): ReactNode {
  const { t } = useTranslation();
  const updateItem = useUpdateShoppingItem(listId);
  const ignoreDoubleTap = useDoubleTapGuard();
  const openItems = items.filter((item) => !item.checked);
  const checkedItems = items.filter((item) => item.checked);
  const { isFinished } = calculateListProgress(items);
  const hasStatusRow = isFinished || items.length === 0;

  function toggleItem({ id: itemId, checked }: ShoppingItem): void {
    // The second tap of a double tap would land on the row that slid into this position.
    ignoreDoubleTap(() => {
      playConfirmHaptic();
      updateItem({ itemId, updateItem: (item) => setItemChecked(item, !checked) });
    });
  }

  function renderRow(item: ShoppingItem, position: { isFirst: boolean; isLast: boolean }): ReactNode {
    return (
      <Animated.View key={item.id} layout={ROW_TRANSITION}>
        <CardSegment {...position}>
          <ItemRow
            item={item}
            units={units}
            sources={sources}
            onToggle={toggleItem}
            onUpdate={updateItem}
            onOpen={onOpenItem}
          />
        </CardSegment>
      </Animated.View>
    );
  }

  // Both cards are one keyed array, so that a checked row keeps its view and slides from one to the other.
  return (
    <View>
      {[
        hasStatusRow && (
          <CardSegment key="status" isFirst isLast={false}>
            <ListRow
              icon={isFinished ? 'checkmark-done' : 'basket-outline'}
              title={t(isFinished ? 'shopping.finished.title' : 'shopping.noItems.title')}
              details={t(isFinished ? 'shopping.finished.message' : 'shopping.noItems.message')}
            />
          </CardSegment>
        ),
        ...openItems.map((item, index) => renderRow(item, { isFirst: index === 0 && !hasStatusRow, isLast: false })),
        <Animated.View key="addItem" layout={ROW_TRANSITION} style={styles.betweenCards}>
          <CardSegment isFirst={openItems.length === 0 && !hasStatusRow} isLast>
            <Button variant="plain" icon="add" label={t('shopping.addItem')} onPress={onAddItem} />
          </CardSegment>
          {checkedItems.length > 0 && <SectionHeading title={t('shopping.inBasket')} />}
        </Animated.View>,
        ...checkedItems.map((item, index) =>
          renderRow(item, { isFirst: index === 0, isLast: index === checkedItems.length - 1 }),
        ),
      ]}
    </View>
  );
}

const styles = StyleSheet.create({
  betweenCards: { gap: SPACING.md },
});
