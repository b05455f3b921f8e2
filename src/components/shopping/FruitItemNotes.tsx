import { t } from 'i18next';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SourceStatus } from '@/domain/shopping/contributions';
import { type FruitItem } from '@/domain/shopping/shoppingList';
import { useFormatters } from '@/hooks/runtime';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Tag } from '../ui/Tag';

/** The platters that need the fruit, and the item's status tags. */
export function FruitItemNotes({ item, sources }: { item: FruitItem; sources: SourceStatus[] }): ReactNode {
  const { formatNumber } = useFormatters();
  const itemPlatterIds = new Set(item.sources.map((source) => source.platterId));

  function joinSourceNames({ isRemoved }: { isRemoved: boolean }): string {
    return sources
      .filter((source) => itemPlatterIds.has(source.platterId) && source.isRemoved === isRemoved)
      .map((source) => source.platterName)
      .join(', ');
  }

  const existingNames = item.sources.length > 0 ? joinSourceNames({ isRemoved: false }) : t('shopping.noSource');
  const removedNames = joinSourceNames({ isRemoved: true });
  const computedText = t('shopping.computed', { quantity: formatNumber(item.computedUnits) });
  const isBelowComputed = item.quantityUnits > 0 && item.quantityUnits < item.computedUnits;

  return (
    <View style={styles.notes}>
      {existingNames !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2} style={layout.shrink}>
          {existingNames}
        </AppText>
      )}
      {removedNames !== '' && (
        <View style={[layout.wrappingRow, layout.shrink]}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={layout.shrink}>
            {removedNames}
          </AppText>
          <Tag tone="warning" label={t('shopping.sourceRemoved')} />
        </View>
      )}
      {item.increaseUnits > 0 && (
        <Tag tone="warning" label={t('shopping.increase', { quantity: formatNumber(item.increaseUnits) })} />
      )}
      {item.isManual && (
        <View style={layout.wrappingRow}>
          <Tag label={t('shopping.manual')} />
          {isBelowComputed ? (
            <Tag tone="warning" icon="alert-circle" label={computedText} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {computedText}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingRight: 6,
  },
});
