import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/shell/NotFoundState';
import { ListDetail } from '@/components/shopping/ListDetail';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { navigateToLists } from '@/hooks/navigation';
import { useShoppingList } from '@/hooks/shoppingLists';

export default function ShoppingListScreen(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const query = useShoppingList(listId);

  return (
    <Screen isInTabs>
      {(!query.data || query.isError) && <ScreenHeader onBack={navigateToLists} />}
      <QueryBoundary query={query}>
        {(found) => (found ? <ListDetail key={listId} {...found} /> : <NotFoundState subject="list" />)}
      </QueryBoundary>
    </Screen>
  );
}
