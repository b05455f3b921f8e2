import { createStore, type StoreApi } from 'zustand';

import type { FruitFilter } from '@/domain/fruitFilter';

/** `browsing` is the Fruits tab; `picking` chooses the fruit of a zone. */
export type CatalogMode = 'browsing' | 'picking';

export type CatalogFilter = Omit<FruitFilter, 'inSeasonMonth'> & { isInSeasonOnly: boolean };

export type CatalogFilters = Record<CatalogMode, CatalogFilter>;

export const EMPTY_CATALOG_FILTER: CatalogFilter = { query: '', isInSeasonOnly: false, category: null, pairing: null };

/** The filters live outside the catalog screens because a pairing chip in a fruit's detail also sets them. */
export function createCatalogFiltersStore(): StoreApi<CatalogFilters> {
  return createStore<CatalogFilters>(() => ({ browsing: EMPTY_CATALOG_FILTER, picking: EMPTY_CATALOG_FILTER }));
}
