import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFruit } from '@/domain/fruit';
import { minimizeSurplus } from '@/domain/minimizeSurplus';
import type { PlatterDesign } from '@/domain/platter';
import { calculatePlatterCost } from '@/domain/prices';
import { calculateSurplusWeightG } from '@/domain/surplus';
import { getFruitIds } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useDraftActions, useFormatters } from '@/hooks/runtime';
import { useIdSelection } from '@/hooks/useIdSelection';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { describeUnpricedFruit, formatFruitList, joinDetails } from '@/i18n/phrases';
import { SPACING } from '@/theme/tokens';

import { FruitImage } from '../fruits/FruitImage';
import { PlatterRing } from '../ring/PlatterRing';
import { AppText } from '../ui/AppText';
import { Button, ButtonRow } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';

function DesignPreview({
  design,
  caption,
  showsCost,
}: {
  design: PlatterDesign;
  caption: string;
  showsCost: boolean;
}): ReactNode {
  const { formatWeight, formatPrices } = useFormatters();
  const { isNarrow } = useLayoutClass();
  const fruitsById = useFruitsById();
  const cost = calculatePlatterCost(design, fruitsById);

  return (
    <View accessible style={styles.preview}>
      <PlatterRing zones={design.zones} size={isNarrow ? 108 : 136} />
      <AppText variant="figure" isCentered style={styles.surplus}>
        {formatWeight(calculateSurplusWeightG(design, fruitsById), design.units)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
      {showsCost && (
        <AppText variant="tag" color="brand" isCentered>
          {joinDetails(formatPrices(cost.totals), describeUnpricedFruit(cost))}
        </AppText>
      )}
    </View>
  );
}

type Props = { draft: PlatterDesign; onClose: () => void };

export function TrimSheet({ draft, onClose }: Props): ReactNode {
  const fruitsById = useFruitsById();
  const { editZones } = useDraftActions();
  const { selectedIds: keptFruitIds, toggleId: toggleKeptFruit } = useIdSelection();

  const { zones, droppedFruitIds } = minimizeSurplus(draft, fruitsById, keptFruitIds);
  const fruitIds = getFruitIds(draft.zones);
  const optionalFruitIds = fruitIds.filter(
    (fruitId) => droppedFruitIds.includes(fruitId) || keptFruitIds.includes(fruitId),
  );
  const hasPrices = fruitIds.some((fruitId) => getFruit(fruitsById, fruitId).price);
  const guests = t('common.guestCount', { count: draft.guestCount });

  function applyProposal(): void {
    editZones(() => zones);
    onClose();
  }

  return (
    <Sheet
      title={t('trim.title')}
      subtitle={
        optionalFruitIds.length > 0
          ? t('trim.manyFruits', { fruitCount: fruitIds.length, guests })
          : t('trim.smallChanges')
      }
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button isInRow variant="secondary" label={t('trim.keepMine')} onPress={onClose} />
          <Button isInRow label={t('trim.apply')} onPress={applyProposal} />
        </ButtonRow>
      }
    >
      <Card style={styles.comparison}>
        <DesignPreview design={draft} caption={t('trim.before')} showsCost={hasPrices} />
        <Icon name="arrow-forward" color="action" />
        <DesignPreview design={{ ...draft, zones }} caption={t('trim.after')} showsCost={hasPrices} />
      </Card>
      {optionalFruitIds.length > 0 && (
        <Card style={layout.tightStack}>
          <AppText variant="small">
            {droppedFruitIds.length > 0
              ? t('trim.skipped', { fruits: formatFruitList(droppedFruitIds, fruitsById) })
              : t('trim.noneSkipped')}
          </AppText>
          <View style={layout.wrappingRow}>
            {optionalFruitIds.map((fruitId) => {
              const { name } = getFruit(fruitsById, fruitId);
              const isKept = keptFruitIds.includes(fruitId);
              return (
                <Chip
                  key={fruitId}
                  role="checkbox"
                  label={name}
                  aria-label={t('trim.keepFruit', { name })}
                  leading={<FruitImage fruitId={fruitId} size={26} />}
                  trailingIcon={isKept ? 'checkmark' : undefined}
                  isSelected={isKept}
                  onPress={() => toggleKeptFruit(fruitId)}
                />
              );
            })}
          </View>
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  preview: { flex: 1, alignSelf: 'flex-start', alignItems: 'center' },
  surplus: { marginTop: 6 },
});
