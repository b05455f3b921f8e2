import { t } from 'i18next';
import type { ReactNode } from 'react';

import { OCCASIONS, type PlatterFilter } from '@/domain/platter';

import { Chip, ChipBar } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';

type Props = { filter: PlatterFilter; onChange: (changes: Partial<PlatterFilter>) => void };

export function PlatterFilters({ filter: { query, occasion, isFavoritesOnly }, onChange }: Props): ReactNode {
  return (
    <>
      <SearchField label={t('platters.search')} query={query} onChange={(newQuery) => onChange({ query: newQuery })} />
      <ChipBar>
        <Chip
          role="checkbox"
          label={t('platters.all')}
          isSelected={occasion === null && !isFavoritesOnly}
          onPress={() => onChange({ occasion: null, isFavoritesOnly: false })}
        />
        <Chip
          role="checkbox"
          icon={isFavoritesOnly ? 'star' : 'star-outline'}
          label={t('platters.favorites')}
          isSelected={isFavoritesOnly}
          onPress={() => onChange({ isFavoritesOnly: !isFavoritesOnly })}
        />
        {OCCASIONS.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`occasions.${option}`)}
            isSelected={option === occasion}
            onPress={() => onChange({ occasion: option === occasion ? null : option })}
          />
        ))}
      </ChipBar>
    </>
  );
}
