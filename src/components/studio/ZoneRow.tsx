import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getFruit, type Fruit } from '@/domain/fruit';
import type { Units, Zone } from '@/domain/platter';
import { isZoneOutOfSeason } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useOpenFruitPicker } from '@/hooks/navigation';
import { useDraftActions, useFormatters } from '@/hooks/runtime';
import { useDraftMonth } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useZoneAccessibilityActions } from '@/hooks/useZoneAccessibilityActions';
import { formatUnitNoun, formatZoneName, joinDetails } from '@/i18n/phrases';
import { SPACING } from '@/theme/tokens';

import { ReorderHandle } from './ReorderHandle';
import { SwapButton } from './SwapButton';
import { FruitTile } from '../fruits/FruitImage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

/** A column at the end of the row, or on a narrow screen one line under the fruit's name. */
function PurchaseUnits({ count, fruit, isInline }: { count: number; fruit: Fruit; isInline: boolean }): ReactNode {
  const { formatNumber, formatUnitCount } = useFormatters();
  if (isInline)
    return (
      <AppText variant="smallStrong" color="brand">
        {formatUnitCount(count, fruit)}
      </AppText>
    );

  return (
    <View accessible style={styles.quantity}>
      <AppText variant="figure">{formatNumber(count)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatUnitNoun(count, fruit)}
      </AppText>
    </View>
  );
}

type Props = {
  zone: Zone;
  index: number;
  units: Units;
  /** Both quantities are absent for an empty zone, and when an earlier row counts this fruit. */
  purchaseWeightG?: number;
  purchaseUnits?: number;
  isListTouched: SharedValue<boolean>;
  onSwap: (zoneId: string) => void;
};

export const ZoneRow = memo(function ZoneRow({
  zone,
  index,
  units,
  purchaseWeightG,
  purchaseUnits,
  isListTouched,
  onSwap,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCount, formatWeight } = useFormatters();
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const fruitsById = useFruitsById();
  const { openZonePanel } = useDraftActions();
  const openFruitPicker = useOpenFruitPicker();
  const accessibilityActionProps = useZoneAccessibilityActions(zone.id, index);
  const isOutOfSeason = isZoneOutOfSeason(zone, fruitsById, useDraftMonth());

  const fruit = zone.fruitId === null ? null : getFruit(fruitsById, zone.fruitId);
  const name = formatZoneName(zone, fruitsById);
  const weightText =
    purchaseWeightG === undefined ? fruit && t('studio.countedAbove') : formatWeight(purchaseWeightG, units);
  const details = joinDetails(`${zone.sharePct}%`, weightText);
  const seasonText = fruit && t(isOutOfSeason ? 'fruits.outOfSeason' : 'fruits.inSeason');
  const hasQuantity = fruit !== null && purchaseUnits !== undefined;

  return (
    <CardSegment isFirst={index === 0} isLast={false}>
      <View style={styles.row}>
        <ReorderHandle isListTouched={isListTouched} />
        <View style={styles.content}>
          <Touchable
            aria-label={joinDetails(
              name,
              details,
              isNarrow && hasQuantity && formatUnitCount(purchaseUnits, fruit),
              seasonText,
            )}
            onPress={() => openZonePanel(zone.id)}
            style={[layout.row, styles.summary]}
            {...accessibilityActionProps}
          >
            {!isSingleColumn && <FruitTile fruitId={zone.fruitId} size={isNarrow ? 38 : 48} />}
            <View style={layout.shrink}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
              {isNarrow && hasQuantity && <PurchaseUnits count={purchaseUnits} fruit={fruit} isInline />}
            </View>
          </Touchable>
          <View style={styles.trailing}>
            {!fruit && (
              <Button
                isCompact
                variant="secondary"
                label={t('studio.choose')}
                onPress={() => openFruitPicker(zone.id)}
              />
            )}
            {isOutOfSeason && <SwapButton fruitName={name} onPress={() => onSwap(zone.id)} />}
            {!isNarrow && hasQuantity && <PurchaseUnits count={purchaseUnits} fruit={fruit} isInline={false} />}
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
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  quantity: { minWidth: 60, alignItems: 'flex-end', paddingRight: 6 },
});
