import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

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
  const isFocused = useIsFocused();
  const hasShownList = useRef(false);

  // A list that was erased while its tab was hidden closes. Only a link to a missing list shows "not found".
  useEffect(() => {
    if (query.data) hasShownList.current = true;
    if (query.data === null && hasShownList.current && isFocused) navigateToLists();
  }, [query.data, isFocused]);

  return (
    <Screen isInTabs>
      {(!query.data || query.isError) && <ScreenHeader onBack={navigateToLists} />}
      <QueryBoundary query={query}>
        {(found) => (found ? <ListDetail key={listId} {...found} /> : <NotFoundState subject="list" />)}
      </QueryBoundary>
    </Screen>
  );
}
