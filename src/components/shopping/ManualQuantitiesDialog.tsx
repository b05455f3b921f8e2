import { t } from 'i18next';
import type { ReactNode } from 'react';

import { recalculateList } from '@/domain/shopping/consolidation';
import { getManualItems } from '@/domain/shopping/items';
import type { ListWithPlatters } from '@/domain/shopping/shoppingList';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters } from '@/hooks/runtime';
import { formatItemName } from '@/i18n/phrases';
import { useServices } from '@/services/ServicesContext';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type Props = ListWithPlatters & {
  onChoose: (options: { keepsManualQuantities: boolean }) => void;
  onCancel: () => void;
};

/** Asks what Recalculate does with manual quantities, and shows each one beside what the platters now need. */
export function ManualQuantitiesDialog({ list, platters, onChoose, onCancel }: Props): ReactNode {
  const { generateId } = useServices();
  const { formatNumber } = useFormatters();
  const fruitsById = useFruitsById();

  const { items } = recalculateList({ list, platters }, { keepsManualQuantities: true }, { fruitsById, generateId });
  const comparisons = getManualItems(items).map((item) =>
    t('shopping.manualQuestion.comparison', {
      name: formatItemName(item, fruitsById),
      quantity: formatNumber(item.quantityUnits),
      computed: formatNumber(item.computedUnits),
    }),
  );

  return (
    <Dialog
      title={t('shopping.manualQuestion.title')}
      message={t('shopping.manualQuestion.message', { count: comparisons.length })}
      note={comparisons.join('\n')}
      onDismiss={onCancel}
    >
      <Button label={t('shopping.manualQuestion.keep')} onPress={() => onChoose({ keepsManualQuantities: true })} />
      <Button
        variant="danger"
        label={t('shopping.manualQuestion.reset')}
        onPress={() => onChoose({ keepsManualQuantities: false })}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
