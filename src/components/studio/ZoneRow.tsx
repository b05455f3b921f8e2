import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { type Fruit } from '@/domain/fruit';
import { isInSeason } from '@/domain/seasons';
import { useDraftActions, useFormatters, useOpenDraft } from '@/hooks/runtime';
import { useOpenFruitPicker } from '@/hooks/studioNavigation';
import { useDraftMonth } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useZoneAccessibilityActions } from '@/hooks/useZoneAccessibilityActions';
import { useFruitQuantity, useZoneFruit, useZoneSharePct } from '@/hooks/zones';
import { formatUnitNoun, formatZoneName, joinDetails } from '@/i18n/phrases';
import { SPACING } from '@/theme/tokens';

import { ReorderHandle } from './ReorderHandle';
import { SwapButton } from './SwapButton';
import { FruitTile } from '../fruits/FruitImage';
import { SeasonBadge } from '../fruits/SeasonBadge';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

function PurchaseUnits({ fruit }: { fruit: Fruit }): ReactNode {
  const { formatNumber } = useFormatters();
  const count = useFruitQuantity(fruit.id)?.purchaseUnits ?? 0;
  return (
    <View accessible style={styles.quantity}>
      <AppText variant="figure">{formatNumber(count)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatUnitNoun(count, fruit)}
      </AppText>
    </View>
  );
}

type SummaryProps = {
  zoneId: string;
  index: number;
  fruit: Fruit | null;
  isOutOfSeason: boolean;
  isCountedAbove: boolean;
};

/** The button that opens the zone panel. On a narrow screen it also holds the purchase units. */
function ZoneSummary({ zoneId, index, fruit, isOutOfSeason, isCountedAbove }: SummaryProps): ReactNode {
  const { formatUnitCount, formatWeight } = useFormatters();
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const { openZonePanel } = useDraftActions();
  const accessibilityActionProps = useZoneAccessibilityActions(zoneId, index);
  const fruitId = fruit?.id ?? null;
  const units = useOpenDraft((draft) => draft.units);
  const sharePct = useZoneSharePct(zoneId);
  const quantity = useFruitQuantity(isCountedAbove ? null : fruitId);

  const name = formatZoneName(fruit);
  const details = joinDetails(
    `${sharePct}%`,
    quantity && formatWeight(quantity.purchaseWeightG, units),
    isCountedAbove && t('studio.countedAbove'),
  );
  const seasonText = fruit && t(isOutOfSeason ? 'fruits.outOfSeason' : 'fruits.inSeason');
  const unitsText = isNarrow && fruit && quantity && formatUnitCount(quantity.purchaseUnits, fruit);

  return (
    <Touchable
      aria-label={joinDetails(name, details, unitsText, seasonText)}
      onPress={() => openZonePanel(zoneId)}
      style={[layout.row, styles.summary]}
      {...accessibilityActionProps}
    >
      {!isSingleColumn && (
        <FruitTile fruitId={fruitId} size={isNarrow ? 40 : 46}>
          {isOutOfSeason && <SeasonBadge style={styles.badge} />}
        </FruitTile>
      )}
      <View style={layout.shrink}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {unitsText && (
          <AppText variant="smallStrong" color="brand">
            {unitsText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

type Props = { zoneId: string; index: number; isListTouched: SharedValue<boolean>; onSwap: (zoneId: string) => void };

export const ZoneRow = memo(function ZoneRow({ zoneId, index, isListTouched, onSwap }: Props): ReactNode {
  const { isNarrow } = useLayoutClass();
  const month = useDraftMonth();
  const openFruitPicker = useOpenFruitPicker();
  const fruit = useZoneFruit(zoneId);
  const isFirstZoneOfFruit = useOpenDraft(
    ({ zones }) => zones.find((zone) => zone.fruitId === fruit?.id)?.id === zoneId,
  );

  const isOutOfSeason = fruit !== null && !isInSeason(fruit, month);

  return (
    <CardSegment isFirst={index === 0} isLast={false}>
      <View style={styles.row}>
        <ReorderHandle isListTouched={isListTouched} />
        <View style={styles.content}>
          <ZoneSummary
            zoneId={zoneId}
            index={index}
            fruit={fruit}
            isOutOfSeason={isOutOfSeason}
            isCountedAbove={fruit !== null && !isFirstZoneOfFruit}
          />
          <View style={styles.trailing}>
            {!fruit && (
              <Button
                isCompact
                variant="secondary"
                label={t('studio.choose')}
                onPress={() => openFruitPicker(zoneId)}
              />
            )}
            {isOutOfSeason && <SwapButton fruitName={fruit.name} onPress={() => onSwap(zoneId)} />}
            {fruit && isFirstZoneOfFruit && !isNarrow && <PurchaseUnits fruit={fruit} />}
          </View>
        </View>
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm + 1,
  },
  summary: { flexGrow: 1, maxWidth: '100%', gap: 10 },
  badge: { top: -7, right: -7, transform: [{ scale: 0.85 }] },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  quantity: { minWidth: 84, alignItems: 'flex-end', paddingRight: 6 },
});
