import { t } from 'i18next';
import type { ReactNode } from 'react';

import { type Fruit } from '@/domain/fruit';
import { calculateFruitQuantity } from '@/domain/portions';
import { findSwapSuggestions } from '@/domain/swaps';
import { getFruitIds, updateZone } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters, useOpenDraft } from '@/hooks/runtime';
import { useSettings } from '@/hooks/settings';
import { useOpenFruitPicker } from '@/hooks/studioNavigation';
import { useDraftMonth } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useSetZoneFruit, useZoneFruit } from '@/hooks/zones';
import { describeAvailability, formatInlineName, formatMonth } from '@/i18n/phrases';

import { FruitTile } from '../fruits/FruitImage';
import { AppText } from '../ui/AppText';
import { Button, ButtonRow } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

type Props = { zoneId: string; onClose: () => void };

export function SwapSheet({ zoneId, onClose }: Props): ReactNode {
  const draft = useOpenDraft((openDraft) => openDraft);
  const fruit = useZoneFruit(zoneId);
  const { formatUnitCount } = useFormatters();
  const { isNarrow } = useLayoutClass();
  const { region } = useSettings();
  const fruitsById = useFruitsById();
  const month = useDraftMonth();
  const setZoneFruit = useSetZoneFruit();
  const openFruitPicker = useOpenFruitPicker();
  if (!fruit) return null;

  const name = formatInlineName(fruit);
  const ringFruitIds = getFruitIds(draft.zones);
  const suggestions = findSwapSuggestions(fruit, { fruitsById, month, ringFruitIds });

  function formatQuantityAfterSwap(newFruit: Fruit): string {
    const zones = updateZone(draft.zones, zoneId, () => ({ fruitId: newFruit.id }));
    const quantity = calculateFruitQuantity({ ...draft, zones }, newFruit.id, fruitsById);
    return formatUnitCount(quantity?.purchaseUnits ?? 0, newFruit);
  }

  function swapFruit(newFruitId: string): void {
    onClose();
    setZoneFruit(zoneId, newFruitId);
  }

  function pickManually(): void {
    onClose();
    openFruitPicker(zoneId);
  }

  return (
    <Sheet
      title={t('swap.title', { name })}
      subtitle={describeAvailability(fruit)}
      leading={<FruitTile fruitId={fruit.id} size={54} />}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button isInRow variant="secondary" label={t('swap.keep')} onPress={onClose} />
          <Button isInRow variant="secondary" label={t('swap.pickAnother')} onPress={pickManually} />
        </ButtonRow>
      }
    >
      {suggestions.length === 0 ? (
        <Notice tone="warning" icon="alert-circle" text={t('swap.none')} />
      ) : (
        <>
          <AppText variant="smallStrong" color="textSecondary">
            {t('swap.suggestions', { month: formatMonth(month), region: t(`regions.${region}`) })}
          </AppText>
          <RowCard>
            {suggestions.map(({ fruit: newFruit, reason }) => (
              <ListRow
                key={newFruit.id}
                leading={<FruitTile fruitId={newFruit.id} size={46} />}
                title={newFruit.name}
                details={[
                  t(`swap.reasons.${reason}`, { name }),
                  newFruit.role === 'garnish' && t('swap.garnish'),
                  ringFruitIds.includes(newFruit.id) && t('swap.alreadyOnRing'),
                ]}
                trailing={
                  <AppText variant="caption" color="textSecondary">
                    {formatQuantityAfterSwap(newFruit)}
                  </AppText>
                }
                trailingIcon={isNarrow ? undefined : 'swap-horizontal'}
                onPress={() => swapFruit(newFruit.id)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Sheet>
  );
}
