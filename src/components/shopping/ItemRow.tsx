import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Units } from '@/domain/platter';
import type { SourceStatus } from '@/domain/shopping/contributions';
import { setItemQuantity } from '@/domain/shopping/items';
import { MAX_MANUAL_QUANTITY, type ShoppingItem } from '@/domain/shopping/shoppingList';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters } from '@/hooks/runtime';
import type { ItemUpdate } from '@/hooks/shoppingLists';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { formatItemName } from '@/i18n/phrases';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { FruitItemNotes } from './FruitItemNotes';
import { FruitImage } from '../fruits/FruitImage';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Stepper } from '../ui/Stepper';
import { Touchable } from '../ui/Touchable';

const IMAGE_SIZE = 38;

type Props = {
  item: ShoppingItem;
  units: Units;
  /** All sources of the list. */
  sources: SourceStatus[];
  onToggle: (item: ShoppingItem) => void;
  onUpdate: (update: ItemUpdate) => void;
  onOpen: (itemId: string) => void;
};

export const ItemRow = memo(function ItemRow({ item, units, sources, onToggle, onUpdate, onOpen }: Props): ReactNode {
  const { formatUnitSize } = useFormatters();
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const name = formatItemName(item, useFruitsById());
  const isSkipped = item.quantityUnits === 0;
  const isMuted = item.checked || isSkipped;
  const notes = item.kind === 'fruit' && <FruitItemNotes item={item} sources={sources} />;

  return (
    <View testID="shopping-item" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={item.checked}
        onPress={() => onToggle(item)}
        style={styles.checkbox}
      >
        <View style={styles.firstLine}>
          <CheckMark isChecked={item.checked} />
          {!isNarrow && (
            <View style={[layout.centered, styles.image, isMuted && styles.muted]}>
              {item.kind === 'fruit' ? (
                <FruitImage fruitId={item.fruitId} size={IMAGE_SIZE} />
              ) : (
                <Icon name="basket-outline" size={26} color="brand" />
              )}
            </View>
          )}
        </View>
      </Touchable>
      <View style={styles.content}>
        <Touchable
          accessibilityHint={t('shopping.itemHint')}
          onPress={() => onOpen(item.id)}
          style={[styles.summary, isSingleColumn && styles.fullWidth]}
        >
          <AppText
            variant="bodyStrong"
            color={isMuted ? 'textSecondary' : 'text'}
            style={isSkipped && styles.struckThrough}
          >
            {name}
          </AppText>
          {item.kind === 'fruit' && (
            <AppText variant="caption" color="textSecondary">
              {formatUnitSize(item, units, isNarrow || units === 'imperial' ? 'short' : undefined)}
            </AppText>
          )}
        </Touchable>
        {isSingleColumn && notes}
        <Stepper
          isSmall
          label={t('shopping.quantityOf', { name })}
          value={item.quantityUnits}
          min={0}
          max={MAX_MANUAL_QUANTITY}
          onChange={(getValue) =>
            onUpdate({
              itemId: item.id,
              updateItem: (current) => setItemQuantity(current, getValue(current.quantityUnits)),
            })
          }
        />
        {!isSingleColumn && notes}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 6 },
  checkbox: { paddingLeft: 10, paddingRight: 6, paddingTop: SPACING.sm },
  firstLine: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  image: { width: IMAGE_SIZE, marginRight: 2 },
  muted: { opacity: 0.5 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
  },
  summary: { flexGrow: 1, flexBasis: 96, justifyContent: 'center' },
  fullWidth: { flexBasis: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
