import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Database } from '@/db/database';
import type { PlatterDesign } from '@/domain/platter';
import type { Formatters } from '@/i18n/formatters';
import type { CatalogFilters } from '@/stores/catalogFilters';
import type { DraftActions, DraftState } from '@/stores/draft';
import type { Preferences } from '@/stores/preferences';

/** What the app builds from its services during the launch. */
export type Runtime = {
  database: Database;
  queryClient: QueryClient;
  draftStore: StoreApi<DraftState>;
  preferencesStore: StoreApi<Preferences>;
  catalogFiltersStore: StoreApi<CatalogFilters>;
  formatters: Formatters;
  /** The current time in ISO 8601. */
  getTimestamp: () => string;
};

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useFormatters(): Formatters {
  return useRuntime().formatters;
}

export function usePreferences<Selection>(selector: (preferences: Preferences) => Selection): Selection {
  return useStore(useRuntime().preferencesStore, selector);
}

export function useDraft<Selection>(selector: (state: DraftState) => Selection): Selection {
  return useStore(useRuntime().draftStore, selector);
}

/** For components that are mounted only while a platter is open. An array or object is compared shallowly. */
export function useOpenDraft<Selection>(selector: (draft: PlatterDesign) => Selection): Selection {
  return useDraft(
    useShallow(({ draft }) => {
      if (!draft) throw new Error('useOpenDraft requires an open draft');
      return selector(draft);
    }),
  );
}

export function useDraftActions(): DraftActions {
  return useRuntime().draftStore.getState().actions;
}
