import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { getFruit } from '@/domain/fruit';
import type { Units, Zone } from '@/domain/platter';
import { isZoneOutOfSeason } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useDraftActions, useFormatters } from '@/hooks/runtime';
import { useDraftMonth } from '@/hooks/today';
import { useZoneAccessibilityActions } from '@/hooks/useZoneAccessibilityActions';
import { formatUnitNoun, formatZoneName, joinDetails } from '@/i18n/phrases';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { SwapButton } from './SwapButton';
import { FruitTile } from '../fruits/FruitImage';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

type Props = {
  zone: Zone;
  index: number;
  units: Units;
  /** Both quantities are absent for an empty zone, and when an earlier row counts this fruit. */
  purchaseWeightG?: number;
  purchaseUnits?: number;
  onSwap: (zoneId: string) => void;
};

export const ZoneRow = memo(function ZoneRow({
  zone,
  index,
  units,
  purchaseWeightG,
  purchaseUnits,
  onSwap,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatters();
  const fruitsById = useFruitsById();
  const { openZonePanel } = useDraftActions();
  const startDrag = useReorderableDrag();
  const accessibilityActionProps = useZoneAccessibilityActions(zone.id, index);

  const name = formatZoneName(zone, fruitsById);
  const isOutOfSeason = isZoneOutOfSeason(zone, fruitsById, useDraftMonth());
  const noWeightText = t(zone.fruitId === null ? 'studio.tapToFill' : 'studio.countedAbove');
  const details = joinDetails(
    `${zone.sharePct}%`,
    purchaseWeightG === undefined ? noWeightText : formatWeight(purchaseWeightG, units),
  );
  const seasonText = zone.fruitId && t(isOutOfSeason ? 'fruits.outOfSeason' : 'fruits.inSeason');

  return (
    <CardSegment isFirst={index === 0} isLast={false}>
      <View style={styles.row}>
        <Pressable
          testID="reorder-handle"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPressIn={startDrag}
          style={[layout.centered, styles.handle]}
        >
          <Icon name="reorder-two-outline" size={22} color="textSecondary" />
        </Pressable>
        <View style={styles.content}>
          <Touchable
            aria-label={joinDetails(name, details, seasonText)}
            onPress={() => openZonePanel(zone.id)}
            style={[layout.row, styles.summary]}
            {...accessibilityActionProps}
          >
            <FruitTile fruitId={zone.fruitId} size={48} />
            <View style={layout.shrink}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
            </View>
          </Touchable>
          <View style={[layout.wrappingRow, styles.trailing]}>
            {isOutOfSeason && <SwapButton fruitName={name} onPress={() => onSwap(zone.id)} />}
            {zone.fruitId !== null && purchaseUnits !== undefined && (
              <View accessible style={styles.quantity}>
                <AppText variant="figure">{formatNumber(purchaseUnits)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {formatUnitNoun(purchaseUnits, getFruit(fruitsById, zone.fruitId))}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 14 },
  handle: { width: TOUCH_TARGET, touchAction: 'none' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm + 1,
  },
  summary: { flexGrow: 1, maxWidth: '100%', gap: 10 },
  trailing: { justifyContent: 'flex-end', maxWidth: '100%', columnGap: SPACING.xs },
  quantity: { minWidth: 54, alignItems: 'flex-end' },
});
