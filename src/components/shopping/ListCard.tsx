import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findListChange } from '@/domain/shopping/contributions';
import { calculateListProgress, getItemsToBuy } from '@/domain/shopping/items';
import { hasSource, isFruitItem, type ListWithPlatters } from '@/domain/shopping/shoppingList';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters } from '@/hooks/runtime';
import { useToday } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { joinDetails } from '@/i18n/phrases';
import { SPACING } from '@/theme/tokens';

import { FruitImage } from '../fruits/FruitImage';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';

type Props = {
  listWithPlatters: ListWithPlatters;
  /** In the list picker, the platters that a press adds. */
  addedPlatterIds?: string[];
  onPress: (listId: string) => void;
};

export const ListCard = memo(function ListCard({ listWithPlatters, addedPlatterIds, onPress }: Props): ReactNode {
  const { formatDay } = useFormatters();
  const maxImageCount = useLayoutClass().isNarrow ? 4 : 6;
  const { list } = listWithPlatters;

  const change = findListChange(listWithPlatters, useFruitsById());
  const changeText = change && t(`shopping.changes.${change}`);
  const { itemCount, checkedCount } = calculateListProgress(list.items);
  const progressText = t('shopping.checkedCount', { checkedCount, itemCount });
  const details = joinDetails(progressText, formatDay(list.createdAt, useToday()));
  const isAlreadyListed = addedPlatterIds?.every((platterId) => hasSource(list, platterId));
  const listedText = isAlreadyListed && t('shopping.alreadyListed');
  const fruitItems = getItemsToBuy(list.items).filter(isFruitItem);

  return (
    <TouchableCard
      aria-label={joinDetails(list.name, details, listedText, changeText)}
      onPress={() => onPress(list.id)}
      style={styles.card}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {list.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </View>
        <Icon
          name={addedPlatterIds && !isAlreadyListed ? 'add-circle-outline' : 'chevron-forward'}
          color="textSecondary"
        />
      </View>
      <View style={styles.images}>
        {fruitItems.slice(0, maxImageCount).map((item) => (
          <FruitImage key={item.id} fruitId={item.fruitId} size={40} />
        ))}
        {fruitItems.length > maxImageCount && <Tag label={`+${fruitItems.length - maxImageCount}`} />}
      </View>
      <ProgressBar fraction={itemCount === 0 ? 0 : checkedCount / itemCount} label={progressText} />
      {(listedText || changeText) && (
        <View style={layout.wrappingRow}>
          {listedText && <Tag icon="checkmark" label={listedText} />}
          {changeText && <Tag tone="warning" icon="refresh" label={changeText} />}
        </View>
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  images: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
