import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';

import { EMPTY_PLATTER_FILTER, type Platter } from '@/domain/platter';
import { usePlatters } from '@/hooks/platters';

import { NoPlattersState } from './NoPlattersState';
import { PlatterFilters } from './PlatterFilters';
import { CardList } from '../ui/CardList';
import { NoMatchState } from '../ui/NoMatchState';
import { QueryBoundary } from '../ui/QueryBoundary';

type Props = { renderPlatter: (platter: Platter) => ReactElement; isEdgeToEdge?: boolean };

function FilteredPlatters({ renderPlatter, isEdgeToEdge }: Props): ReactNode {
  const [filter, setFilter] = useState(EMPTY_PLATTER_FILTER);
  const [shownFilter, setShownFilter] = useState(filter);
  const query = usePlatters(filter);
  if (!query.isPlaceholderData && shownFilter !== filter) setShownFilter(filter);

  return (
    <>
      <PlatterFilters filter={filter} onChange={(changes) => setFilter((current) => ({ ...current, ...changes }))} />
      <QueryBoundary query={query}>
        {(platters) =>
          platters.length === 0 ? (
            <NoMatchState title={t('platters.noMatch')} onClear={() => setFilter(EMPTY_PLATTER_FILTER)} />
          ) : (
            <CardList
              resultKey={JSON.stringify(shownFilter)}
              data={platters}
              renderItem={({ item }) => renderPlatter(item)}
              onEndReached={query.loadNextPage}
              isEdgeToEdge={isEdgeToEdge}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}

/** The saved platters with their search and filters, or the state for having none. */
export function PlatterBrowser(props: Props): ReactNode {
  const query = usePlatters();
  return (
    <QueryBoundary query={query}>
      {(platters) => (platters.length === 0 ? <NoPlattersState /> : <FilteredPlatters {...props} />)}
    </QueryBoundary>
  );
}
