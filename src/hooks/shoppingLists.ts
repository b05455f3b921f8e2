import { useQuery, type QueryKey } from '@tanstack/react-query';
import { usePathname } from 'expo-router';

import {
  addShoppingListPlatters,
  createShoppingList,
  deleteShoppingList,
  findListNamesUsingPlatter,
  findShoppingList,
  listShoppingLists,
  updateShoppingItem,
  updateShoppingList,
} from '@/db/repositories/shoppingLists';
import type { ConsolidationContext } from '@/domain/shopping/consolidation';
import type { ListWithPlatters, ShoppingItem, ShoppingList } from '@/domain/shopping/shoppingList';
import { useServices } from '@/services/ServicesContext';

import { useFruitsById } from './fruits';
import { QUERY_KEYS } from './queryKeys';
import { createPagedQuery, usePagedQuery, type PagedQueryResult, type QueryResult } from './queryResults';
import { useRuntime } from './runtime';
import { useAction, type Action } from './useAction';
import { useOptimisticAction } from './useOptimisticAction';

const OVERVIEW_QUERY_KEY = [...QUERY_KEYS.shoppingLists, 'overview'];

function getListQueryKey(listId: string): QueryKey {
  return [...QUERY_KEYS.shoppingLists, 'list', listId];
}

export function useShoppingLists(): PagedQueryResult<ListWithPlatters> {
  const { database } = useRuntime();
  const isListOpen = usePathname().startsWith('/shopping/');
  return usePagedQuery({
    ...createPagedQuery(OVERVIEW_QUERY_KEY, (page) => listShoppingLists(database, page)),
    // Checking an item must not reload every list.
    subscribed: !isListOpen,
    gcTime: Infinity,
  });
}

/** Null when no list has this id. */
export function useShoppingList(listId: string): QueryResult<ListWithPlatters | null> {
  const { database } = useRuntime();
  const { data, isError, refetch } = useQuery({
    queryKey: getListQueryKey(listId),
    queryFn: () => findShoppingList(database, listId),
  });
  return { data, isError, refetch };
}

export function useFindListNamesUsingPlatter(): Action<string, string[]> {
  const { database } = useRuntime();
  return useAction({ run: (platterId: string) => findListNamesUsingPlatter(database, platterId) });
}

/** An action that receives the consolidation context and reloads the lists after its write. */
function useListAction<Input, Result>(
  write: (input: Input, context: ConsolidationContext) => Promise<Result>,
): Action<Input, Result> {
  const { queryClient } = useRuntime();
  const { generateId } = useServices();
  const fruitsById = useFruitsById();

  return useAction({
    ignoresRepeats: true,
    async run(input: Input) {
      const result = await write(input, { fruitsById, generateId });
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.shoppingLists });
      return result;
    },
  });
}

export function useCreateShoppingList(): Action<{ name: string; platterIds: string[] }, ShoppingList> {
  const { database, getTimestamp } = useRuntime();
  return useListAction((input, context) => createShoppingList(database, input, context, getTimestamp()));
}

export function useAddPlattersToList(): Action<{ listId: string; platterIds: string[] }> {
  const { database, getTimestamp } = useRuntime();
  return useListAction((input, context) => addShoppingListPlatters(database, input, context, getTimestamp()));
}

type ListUpdate = (stored: ListWithPlatters, context: ConsolidationContext) => ShoppingList;

export function useUpdateShoppingList(listId: string): Action<ListUpdate> {
  const { database, getTimestamp } = useRuntime();
  return useListAction((updateList, context) =>
    updateShoppingList(database, listId, (stored) => updateList(stored, context), getTimestamp()),
  );
}

export function useDeleteShoppingList(): Action<string> {
  const { database, queryClient } = useRuntime();
  return useAction({
    ignoresRepeats: true,
    async run(listId: string) {
      await deleteShoppingList(database, listId);
      // The list's screen is about to close; reloading it now would show "not found" during the transition.
      await queryClient.invalidateQueries({ queryKey: getListQueryKey(listId), refetchType: 'none' });
      await queryClient.invalidateQueries({ queryKey: OVERVIEW_QUERY_KEY, refetchType: 'all' });
    },
  });
}

export type ItemUpdate = { itemId: string; updateItem: (item: ShoppingItem) => ShoppingItem };

export function useUpdateShoppingItem(listId: string): Action<ItemUpdate> {
  const { database, queryClient, getTimestamp } = useRuntime();

  return useOptimisticAction<ItemUpdate, ListWithPlatters>({
    queryKey: getListQueryKey(listId),
    updateCache: ({ list, platters }, { itemId, updateItem }) => ({
      list: { ...list, items: list.items.map((item) => (item.id === itemId ? updateItem(item) : item)) },
      platters,
    }),
    async write({ itemId, updateItem }) {
      await updateShoppingItem(database, { listId, itemId }, updateItem, getTimestamp());
      await queryClient.invalidateQueries({ queryKey: OVERVIEW_QUERY_KEY });
    },
  });
}
