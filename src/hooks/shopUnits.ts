import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { deleteShopUnit, listShopUnits, saveShopUnit } from '@/db/repositories/shopUnits';
import type { ShopUnit } from '@/domain/catalog';

import { QUERY_KEYS } from './queryKeys';
import { useRuntime } from './runtime';
import { useAction, type Action } from './useAction';

export function createShopUnitsQuery(database: Database): UseSuspenseQueryOptions<ShopUnit[]> {
  return { queryKey: QUERY_KEYS.shopUnits, queryFn: () => listShopUnits(database) };
}

/** Never suspends: the launch loads the shop units. */
export function useShopUnits(): ShopUnit[] {
  return useSuspenseQuery(createShopUnitsQuery(useRuntime().database)).data;
}

export function useSaveShopUnit(): Action<ShopUnit> {
  const { database, queryClient, getTimestamp } = useRuntime();
  return useAction({
    async run(shopUnit: ShopUnit) {
      await saveShopUnit(database, shopUnit, getTimestamp());
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.shopUnits });
    },
  });
}

export function useResetShopUnit(): Action<string> {
  const { database, queryClient } = useRuntime();
  return useAction({
    async run(fruitId: string) {
      await deleteShopUnit(database, fruitId);
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.shopUnits });
    },
  });
}
