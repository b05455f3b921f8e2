import type { ReactElement, ReactNode } from 'react';

import { useShoppingLists } from '@/hooks/shoppingLists';

import { ListCard } from './ListCard';
import { CardList } from '../ui/CardList';
import type { IconName } from '../ui/Icon';
import { QueryBoundary } from '../ui/QueryBoundary';

type Props = { cardIcon: IconName; header?: ReactElement; emptyState: ReactNode; onPress: (listId: string) => void };

export function ListBrowser({ cardIcon, header, emptyState, onPress }: Props): ReactNode {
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
            renderItem={({ item }) => <ListCard listWithPlatters={item} icon={cardIcon} onPress={onPress} />}
            ListHeaderComponent={header}
            onEndReached={query.loadNextPage}
          />
        )
      }
    </QueryBoundary>
  );
}
