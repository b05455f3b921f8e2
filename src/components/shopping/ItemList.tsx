import { t } from 'i18next';
import { memo, useDeferredValue, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SourceStatus } from '@/domain/shopping/contributions';
import { calculateListProgress, setItemChecked } from '@/domain/shopping/items';
import type { ShoppingItem, ShoppingList } from '@/domain/shopping/shoppingList';
import { useUpdateShoppingItem } from '@/hooks/shoppingLists';
import { playConfirmHaptic } from '@/services/haptics';

import { ItemRow } from './ItemRow';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/Section';
import { SlidingColumn, SlidingRow } from '../ui/SlidingColumn';

const STATUS_ROW_KEY = 'status';
const DIVIDING_ROW_KEY = 'dividing';

function getItemRowKey(item: ShoppingItem): string {
  return `item:${item.id}`;
}

type SlidingItemProps = ComponentProps<typeof ItemRow> & { isFirst: boolean; isLast: boolean };

const SlidingItem = memo(function SlidingItem({ isFirst, isLast, ...rowProps }: SlidingItemProps): ReactNode {
  return (
    <SlidingRow rowKey={getItemRowKey(rowProps.item)}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ItemRow {...rowProps} />
      </CardSegment>
    </SlidingRow>
  );
});

function StatusRow({ status }: { status: 'finished' | 'noItems' }): ReactNode {
  return (
    <SlidingRow rowKey={STATUS_ROW_KEY}>
      <CardSegment isFirst isLast={false}>
        <ListRow
          icon={status === 'finished' ? 'checkmark-done' : 'basket-outline'}
          title={t(`shopping.${status}.title`)}
          details={t(`shopping.${status}.message`)}
        />
      </CardSegment>
    </SlidingRow>
  );
}

type DividingRowProps = { isFirst: boolean; hasCheckedItems: boolean; onAddItem: () => void };

/** Ends the card of open items and heads the card of checked ones. */
function DividingRow({ isFirst, hasCheckedItems, onAddItem }: DividingRowProps): ReactNode {
  return (
    <SlidingRow rowKey={DIVIDING_ROW_KEY}>
      <View style={layout.stack}>
        <CardSegment isFirst={isFirst} isLast>
          <Button variant="plain" icon="add" label={t('shopping.addItem')} onPress={onAddItem} />
        </CardSegment>
        {hasCheckedItems && <SectionHeading title={t('shopping.inBasket')} />}
      </View>
    </SlidingRow>
  );
}

type Props = {
  list: ShoppingList;
  sources: SourceStatus[];
  onOpenItem: (itemId: string) => void;
  onAddItem: () => void;
};

export function ItemList({ list: { id: listId, items, units }, sources, onOpenItem, onAddItem }: Props): ReactNode {
  const updateItem = useUpdateShoppingItem(listId);
  // A row shows its check mark first, and moves to the other card in the next render.
  const deferredItems = useDeferredValue(items);
  const checkedItemIds = new Set(deferredItems.filter((item) => item.checked).map((item) => item.id));
  const openItems = items.filter((item) => !checkedItemIds.has(item.id));
  const checkedItems = items.filter((item) => checkedItemIds.has(item.id));
  const { isFinished } = calculateListProgress(deferredItems);
  const hasStatusRow = isFinished || items.length === 0;

  function toggleItem({ id: itemId, checked }: ShoppingItem): void {
    playConfirmHaptic();
    updateItem({ itemId, updateItem: (item) => setItemChecked(item, !checked) });
  }

  const rowProps = { units, sources, onToggle: toggleItem, onUpdate: updateItem, onOpen: onOpenItem };
  const rowKeys = [
    ...(hasStatusRow ? [STATUS_ROW_KEY] : []),
    ...openItems.map(getItemRowKey),
    DIVIDING_ROW_KEY,
    ...checkedItems.map(getItemRowKey),
  ];

  // Both cards are one keyed array, so that a checked row keeps its view and slides from one to the other.
  return (
    <SlidingColumn rowKeys={rowKeys}>
      {hasStatusRow && <StatusRow status={isFinished ? 'finished' : 'noItems'} />}
      {[
        ...openItems.map((item, index) => (
          <SlidingItem key={item.id} item={item} isFirst={index === 0 && !hasStatusRow} isLast={false} {...rowProps} />
        )),
        <DividingRow
          key={DIVIDING_ROW_KEY}
          isFirst={openItems.length === 0 && !hasStatusRow}
          hasCheckedItems={checkedItems.length > 0}
          onAddItem={onAddItem}
        />,
        ...checkedItems.map((item, index) => (
          <SlidingItem
            key={item.id}
            item={item}
            isFirst={index === 0}
            isLast={index === checkedItems.length - 1}
            {...rowProps}
          />
        )),
      ]}
    </SlidingColumn>
  );
}
