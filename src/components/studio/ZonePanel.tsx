import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFruit } from '@/domain/fruit';
import { MIN_SHARE_PCT, TOTAL_SHARE_PCT, type PlatterDesign, type Zone } from '@/domain/platter';
import { calculatePurchaseQuantities } from '@/domain/portions';
import { sumShares, isZoneOutOfSeason, removeZone } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useOpenFruitPicker } from '@/hooks/navigation';
import { useDraftActions, useFormatters } from '@/hooks/runtime';
import { useDraftMonth } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useChangeZoneShare } from '@/hooks/zoneEdits';
import { formatZoneName } from '@/i18n/phrases';
import { dismissSnackbar } from '@/stores/snackbar';
import { SPACING } from '@/theme/tokens';

import { FruitTile } from '../fruits/FruitImage';
import { SeasonTag } from '../fruits/SeasonTag';
import { AppText } from '../ui/AppText';
import { Button, ButtonRow } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { SheetSurface } from '../ui/SheetSurface';
import { Stats } from '../ui/Stats';
import { Stepper } from '../ui/Stepper';

function FruitQuantity({ draft, fruitId }: { draft: PlatterDesign; fruitId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatUnitCount } = useFormatters();
  const fruitsById = useFruitsById();
  const zones = draft.zones.filter((zone) => zone.fruitId === fruitId);
  const [quantity] = calculatePurchaseQuantities([{ ...draft, zones }], fruitsById);

  return (
    <Stats
      isSequence
      stats={[
        {
          value: formatWeight(quantity.edibleWeightG, draft.units),
          label: t('studio.edibleWeight', { count: zones.length }),
        },
        { value: formatWeight(quantity.purchaseWeightG, draft.units), label: t('studio.purchaseWeight') },
        { value: formatUnitCount(quantity.purchaseUnits, getFruit(fruitsById, fruitId)), label: t('studio.toBuy') },
      ]}
    />
  );
}

function ZoneFruit({ zone }: { zone: Zone }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayoutClass();
  const fruitsById = useFruitsById();
  const month = useDraftMonth();
  const openFruitPicker = useOpenFruitPicker();
  const isEmpty = zone.fruitId === null;

  return (
    <View style={layout.spreadRow}>
      <View style={[layout.row, layout.shrink]}>
        {!isNarrow && <FruitTile fruitId={zone.fruitId} size={54} />}
        <View style={[layout.alignStart, layout.shrink]}>
          <AppText role="heading" variant="figure">
            {formatZoneName(zone, fruitsById)}
          </AppText>
          {zone.fruitId !== null && <SeasonTag fruit={getFruit(fruitsById, zone.fruitId)} month={month} />}
        </View>
      </View>
      <Button
        isCompact
        variant={isEmpty ? 'primary' : 'secondary'}
        label={t(isEmpty ? 'studio.chooseFruit' : 'studio.changeFruit')}
        onPress={() => openFruitPicker(zone.id)}
      />
    </View>
  );
}

type Props = { draft: PlatterDesign; zone: Zone; onSwap: (zoneId: string) => void };

/** Edits one zone. It is not modal: the ring above it stays live. */
export function ZonePanel({ draft, zone, onSwap }: Props): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const { editZones, closeZonePanel } = useDraftActions();
  const changeShare = useChangeZoneShare(zone.id);
  const isOutOfSeason = isZoneOutOfSeason(zone, useFruitsById(), useDraftMonth());
  const totalPct = sumShares(draft.zones);

  // A snackbar would cover the ring.
  useEffect(dismissSnackbar, []);

  const header = <ZoneFruit zone={zone} />;
  const footer = (
    <ButtonRow>
      <Button
        isInRow
        variant="danger"
        label={t(isNarrow ? 'common.remove' : 'studio.removeZone')}
        disabled={draft.zones.length === 1}
        onPress={() => editZones((zones) => removeZone(zones, zone.id))}
      />
      {isOutOfSeason && <Button isInRow variant="secondary" label={t('swap.action')} onPress={() => onSwap(zone.id)} />}
      <Button isInRow label={t('common.done')} onPress={closeZonePanel} />
    </ButtonRow>
  );

  // With very large text the header and the footer would fill the panel, so they scroll with the content.
  return (
    <SheetSurface
      role="region"
      aria-label={t('studio.zonePanel')}
      header={!isSingleColumn && header}
      footer={!isSingleColumn && footer}
      onDismiss={closeZonePanel}
      style={styles.panel}
    >
      {isSingleColumn && header}
      <Card style={[layout.spreadRow, styles.shareCard]}>
        <View style={layout.shrink}>
          <AppText variant="bodyStrong">{t('studio.zoneShare')}</AppText>
          <AppText variant="caption" color={totalPct === TOTAL_SHARE_PCT ? 'textSecondary' : 'danger'}>
            {t('studio.total', { totalPct })}
          </AppText>
        </View>
        <Stepper
          label={t('studio.zoneShare')}
          suffix="%"
          value={zone.sharePct}
          min={MIN_SHARE_PCT}
          max={TOTAL_SHARE_PCT}
          onChange={changeShare}
        />
      </Card>
      {zone.fruitId !== null && <FruitQuantity draft={draft} fruitId={zone.fruitId} />}
      {isSingleColumn && footer}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '54%' },
  shareCard: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
});
