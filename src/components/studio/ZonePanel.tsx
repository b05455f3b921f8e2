import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findTotalProblem } from '@/domain/designs';
import type { Fruit } from '@/domain/fruit';
import { MIN_SHARE_PCT, TOTAL_SHARE_PCT } from '@/domain/platter';
import { isInSeason } from '@/domain/seasons';
import { sumShares, removeZone } from '@/domain/zones';
import { useDraftActions, useFormatters, useOpenDraft } from '@/hooks/runtime';
import { useOpenFruitPicker } from '@/hooks/studioNavigation';
import { useDraftMonth } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useChangeZoneShare, useFruitQuantity, useZoneFruit, useZoneSharePct } from '@/hooks/zones';
import { describeZoneProblem, formatZoneName } from '@/i18n/phrases';
import { dismissConfirmation } from '@/stores/snackbar';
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

function FruitQuantity({ fruit }: { fruit: Fruit }): ReactNode {
  const { formatWeight, formatUnitCount } = useFormatters();
  const units = useOpenDraft((draft) => draft.units);
  const zoneCount = useOpenDraft(({ zones }) => zones.filter((zone) => zone.fruitId === fruit.id).length);
  const quantity = useFruitQuantity(fruit.id);
  if (!quantity) return null;

  return (
    <Stats
      isSequence
      stats={[
        { value: formatWeight(quantity.edibleWeightG, units), label: t('studio.edibleWeight', { count: zoneCount }) },
        { value: formatWeight(quantity.purchaseWeightG, units), label: t('studio.purchaseWeight') },
        { value: formatUnitCount(quantity.purchaseUnits, fruit), label: t('studio.toBuy') },
      ]}
    />
  );
}

function ZoneShare({ zoneId }: { zoneId: string }): ReactNode {
  const sharePct = useZoneSharePct(zoneId);
  const totalPct = useOpenDraft((draft) => sumShares(draft.zones));
  const totalProblem = useOpenDraft((draft) => findTotalProblem(draft.zones));
  const changeShare = useChangeZoneShare(zoneId);

  return (
    <Card style={[layout.spreadRow, styles.shareCard]}>
      <View style={layout.shrink}>
        <AppText variant="bodyStrong">{t('studio.zoneShare')}</AppText>
        <AppText variant="caption" color={totalProblem ? 'danger' : 'textSecondary'}>
          {t('studio.total', { totalPct })}
        </AppText>
        {totalProblem && (
          <AppText variant="caption" color="danger">
            {describeZoneProblem(totalProblem, 'short')}
          </AppText>
        )}
      </View>
      <Stepper
        label={t('studio.zoneShare')}
        suffix="%"
        value={sharePct}
        min={MIN_SHARE_PCT}
        max={TOTAL_SHARE_PCT}
        onChange={changeShare}
      />
    </Card>
  );
}

function ZoneFruit({ zoneId, fruit }: { zoneId: string; fruit: Fruit | null }): ReactNode {
  const { isNarrow } = useLayoutClass();
  const month = useDraftMonth();
  const openFruitPicker = useOpenFruitPicker();

  return (
    <View style={layout.spreadRow}>
      <View style={[layout.row, layout.shrink]}>
        {!isNarrow && <FruitTile fruitId={fruit?.id ?? null} size={54} />}
        <View style={[layout.alignStart, layout.shrink]}>
          <AppText role="heading" variant="figure">
            {formatZoneName(fruit)}
          </AppText>
          {fruit && <SeasonTag fruit={fruit} month={month} />}
        </View>
      </View>
      <Button
        isCompact
        variant={fruit ? 'secondary' : 'primary'}
        label={t(fruit ? 'studio.changeFruit' : 'studio.chooseFruit')}
        onPress={() => openFruitPicker(zoneId)}
      />
    </View>
  );
}

type Props = { zoneId: string; onSwap: (zoneId: string) => void };

/** Edits one zone. It is not modal: the ring above it stays live. */
export function ZonePanel({ zoneId, onSwap }: Props): ReactNode {
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const { editZones, closeZonePanel } = useDraftActions();
  const month = useDraftMonth();
  const fruit = useZoneFruit(zoneId);
  const isOnlyZone = useOpenDraft((draft) => draft.zones.length === 1);

  // A snackbar would cover the ring.
  useEffect(dismissConfirmation, []);

  const header = <ZoneFruit zoneId={zoneId} fruit={fruit} />;
  const footer = (
    <ButtonRow>
      <Button
        isInRow
        variant="danger"
        label={t(isNarrow ? 'common.remove' : 'studio.removeZone')}
        disabled={isOnlyZone}
        onPress={() => editZones((zones) => removeZone(zones, zoneId))}
      />
      {fruit && !isInSeason(fruit, month) && (
        <Button isInRow variant="secondary" label={t('swap.action')} onPress={() => onSwap(zoneId)} />
      )}
      <Button isInRow variant={fruit ? 'primary' : 'secondary'} label={t('common.done')} onPress={closeZonePanel} />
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
      <ZoneShare zoneId={zoneId} />
      {fruit && <FruitQuantity fruit={fruit} />}
      {isSingleColumn && footer}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '54%' },
  shareCard: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
});
