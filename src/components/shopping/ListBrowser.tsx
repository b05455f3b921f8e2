import type { ReactElement, ReactNode } from 'react';

import { useShoppingLists } from '@/hooks/shoppingLists';

import { ListCard } from './ListCard';
import { CardList } from '../ui/CardList';
import { QueryBoundary } from '../ui/QueryBoundary';

type Props = {
  addedPlatterIds?: string[];
  header?: ReactElement;
  emptyState: ReactNode;
  onPress: (listId: string) => void;
};

export function ListBrowser({ addedPlatterIds, header, emptyState, onPress }: Props): ReactNode {
  const query = useShoppingLists();
  return (
    <QueryBoundary query={query}>
      {(lists) =>
        lists.length === 0 ? (
          emptyState
        ) : (
          <CardList
            data={lists}
            keyExtractor={({ list }) => list.id}
            renderItem={({ item }) => (
              <ListCard listWithPlatters={item} addedPlatterIds={addedPlatterIds} onPress={onPress} />
            )}
            ListHeaderComponent={header}
            onEndReached={query.loadNextPage}
          />
        )
      }
    </QueryBoundary>
  );
}
