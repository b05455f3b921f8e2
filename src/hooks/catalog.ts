import { useStore } from 'zustand';

import type { CatalogFilter, CatalogMode } from '@/stores/catalogFilters';

import { navigateToTab } from './navigation';
import { useDraft, useRuntime } from './runtime';
import { useCurrentMonth, useDraftMonth } from './today';
import { useSetZoneFruit } from './zones';

/** What the catalog and a fruit's detail need to know about their mode. */
export type CatalogSession = {
  mode: CatalogMode;
  zoneId: string | undefined;
  /** The month whose seasons apply. */
  month: number;
  /** In picking mode, puts the fruit in the zone and returns to the Studio. */
  pickFruit: ((fruitId: string) => void) | undefined;
};

/** The mode is `picking` when `zoneId` is a zone of the open platter. */
export function useCatalogSession(zoneId?: string): CatalogSession {
  const currentMonth = useCurrentMonth();
  const draftMonth = useDraftMonth();
  const setZoneFruit = useSetZoneFruit();
  const openZoneId = useDraft((state) => state.draft?.zones.find((zone) => zone.id === zoneId)?.id);

  if (openZoneId === undefined)
    return { mode: 'browsing', zoneId: undefined, month: currentMonth, pickFruit: undefined };

  return {
    mode: 'picking',
    zoneId: openZoneId,
    month: draftMonth,
    pickFruit(fruitId) {
      setZoneFruit(openZoneId, fruitId);
      navigateToTab('/studio');
    },
  };
}

export function useCatalogFilter(mode: CatalogMode): CatalogFilter {
  return useStore(useRuntime().catalogFiltersStore, (filters) => filters[mode]);
}

export function useUpdateCatalogFilter(mode: CatalogMode): (changes: Partial<CatalogFilter>) => void {
  const { catalogFiltersStore } = useRuntime();
  return (changes) => catalogFiltersStore.setState((filters) => ({ [mode]: { ...filters[mode], ...changes } }));
}
