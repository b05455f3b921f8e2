import { t } from 'i18next';
import type { ReactNode } from 'react';

import { FRUIT_CATEGORIES, getFruit } from '@/domain/fruit';
import { useFruitsById } from '@/hooks/fruits';
import { useCurrentMonth } from '@/hooks/today';
import { formatInlineName, formatMonth } from '@/i18n/phrases';
import type { CatalogFilter } from '@/stores/catalogFilters';

import { Chip, ChipBar } from '../ui/Chip';

type Props = Omit<CatalogFilter, 'query'> & { month: number; onChange: (changes: Partial<CatalogFilter>) => void };

export function CatalogChips({ isInSeasonOnly, category, pairing, month, onChange }: Props): ReactNode {
  const fruitsById = useFruitsById();
  const isCurrentMonth = month === useCurrentMonth();
  const pairingLabel =
    pairing &&
    t('fruits.pairsWithName', {
      name: pairing.kind === 'flavor' ? pairing.tag : formatInlineName(getFruit(fruitsById, pairing.fruitId)),
    });

  // The key resets the scroll offset, so that a new pairing chip is in view.
  return (
    <ChipBar key={pairingLabel}>
      {pairingLabel && (
        <Chip
          isSelected
          label={pairingLabel}
          aria-label={t('fruits.removeFilter', { label: pairingLabel })}
          trailingIcon="close"
          onPress={() => onChange({ pairing: null })}
        />
      )}
      <Chip
        role="checkbox"
        icon={isInSeasonOnly ? 'leaf' : 'leaf-outline'}
        label={isCurrentMonth ? t('fruits.inSeasonNow') : t('fruits.inSeasonIn', { month: formatMonth(month) })}
        isSelected={isInSeasonOnly}
        onPress={() => onChange({ isInSeasonOnly: !isInSeasonOnly })}
      />
      {FRUIT_CATEGORIES.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={t(`fruits.categories.${option}`)}
          isSelected={option === category}
          onPress={() => onChange({ category: option === category ? null : option })}
        />
      ))}
    </ChipBar>
  );
}
