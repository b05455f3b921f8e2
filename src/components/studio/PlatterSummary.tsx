import { t } from 'i18next';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { calculatePlatterCost, dividePrices } from '@/domain/prices';
import { calculateSurplusWeightG } from '@/domain/surplus';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters, useOpenDraft } from '@/hooks/runtime';
import { useCanTrim } from '@/hooks/useCanTrim';
import { describeUnpricedFruit } from '@/i18n/phrases';

import { TrimSheet } from './TrimSheet';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** The surplus and, once a fruit has a price, the cost. */
export function PlatterSummary(): ReactNode {
  // Deferred, because this card is usually out of view while the ring and the guest count are edited.
  const draft = useDeferredValue(useOpenDraft((openDraft) => openDraft));
  const { formatWeight, formatPrices } = useFormatters();
  const fruitsById = useFruitsById();
  const canTrim = useCanTrim(draft);
  const [isTrimming, setIsTrimming] = useState(false);
  const cost = calculatePlatterCost(draft, fruitsById);

  return (
    <>
      <RowCard>
        {cost.totals.length > 0 && (
          <ListRow
            icon="pricetag-outline"
            title={t('studio.cost')}
            details={[
              t('studio.perGuest', { amount: formatPrices(dividePrices(cost.totals, draft.guestCount)) }),
              describeUnpricedFruit(cost),
            ]}
            trailing={<AppText variant="heading">{formatPrices(cost.totals)}</AppText>}
          />
        )}
        <ListRow
          icon="leaf-outline"
          title={t('trim.surplusTitle')}
          details={t('trim.surplusDetails')}
          trailing={
            <AppText variant="heading">{formatWeight(calculateSurplusWeightG(draft, fruitsById), draft.units)}</AppText>
          }
        />
        {canTrim && (
          <ListRow
            icon="cut-outline"
            title={t('trim.title')}
            details={t('trim.offerDetails')}
            trailingIcon="chevron-forward"
            onPress={() => setIsTrimming(true)}
          />
        )}
      </RowCard>
      {isTrimming && <TrimSheet draft={draft} onClose={() => setIsTrimming(false)} />}
    </>
  );
}
