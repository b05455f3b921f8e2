import { useIsMutating, useQuery, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import type { Database } from '@/db/database';
import { deletePlatter, findPlatter, listPlatters, savePlatter, setPlatterFavorite } from '@/db/repositories/platters';
import { copyDesign, createDesignFromTemplate, extractDesign } from '@/domain/designs';
import { appendNameSuffix } from '@/domain/names';
import {
  EMPTY_PLATTER_FILTER,
  type Platter,
  type PlatterDesign,
  type PlatterFilter,
  type Template,
} from '@/domain/platter';
import { playConfirmHaptic } from '@/services/haptics';
import { useServices } from '@/services/ServicesContext';

import { QUERY_KEYS } from './queryKeys';
import {
  createPagedQuery,
  usePagedQuery,
  type PagedQuery,
  type PagedQueryResult,
  type QueryResult,
} from './queryResults';
import { useRuntime, type Runtime } from './runtime';
import { useSettings } from './settings';
import { useAction, type Action } from './useAction';

/** Shopping lists show whether their platters have changed or were deleted, so they are invalidated too. */
async function invalidatePlatters(queryClient: QueryClient): Promise<void> {
  // The Studio copies the platter that is tapped, so an outdated cached result must never be shown.
  queryClient.removeQueries({ queryKey: QUERY_KEYS.platters, type: 'inactive' });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.platters }),
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.shoppingLists }),
  ]);
}

async function storeDesign({ database, queryClient, getTimestamp }: Runtime, design: PlatterDesign): Promise<Platter> {
  const platter = await savePlatter(database, design, getTimestamp());
  invalidatePlatters(queryClient);
  return platter;
}

export function createPlattersQuery(database: Database, filter: PlatterFilter): PagedQuery<Platter> {
  return createPagedQuery([...QUERY_KEYS.platters, filter], (page) => listPlatters(database, filter, page));
}

export function usePlatters(filter: PlatterFilter = EMPTY_PLATTER_FILTER): PagedQueryResult<Platter> {
  return usePagedQuery(createPlattersQuery(useRuntime().database, filter));
}

/** Null when no platter has this id. */
export function usePlatter(platterId: string): QueryResult<Platter | null> {
  const { database } = useRuntime();
  const { data, isError, refetch } = useQuery({
    queryKey: [...QUERY_KEYS.platters, platterId],
    queryFn: () => findPlatter(database, platterId),
    // The Studio copies the result, so it must never be an outdated cached one.
    gcTime: 0,
  });
  return { data, isError, refetch };
}

const SAVE_DRAFT_MUTATION_KEY = ['saveDraft'];

export function useIsSavingDraft(): boolean {
  return useIsMutating({ mutationKey: SAVE_DRAFT_MUTATION_KEY }) > 0;
}

export function useSaveDraft(): Action<void, Platter> {
  const runtime = useRuntime();
  return useAction({
    mutationKey: SAVE_DRAFT_MUTATION_KEY,
    failureText: t('errors.saveFailed'),
    async run() {
      const { draft, actions } = runtime.draftStore.getState();
      if (!draft) throw new Error('No draft is open');

      const platter = await storeDesign(runtime, draft);
      actions.markSaved(draft);
      playConfirmHaptic();
      return platter;
    },
  });
}

export function useCreatePlatterFromTemplate(): Action<Template, Platter> {
  const runtime = useRuntime();
  const { generateId } = useServices();
  const settings = useSettings();
  return useAction({
    ignoresRepeats: true,
    run: (template: Template) => storeDesign(runtime, createDesignFromTemplate(template, settings, generateId)),
  });
}

export function useDuplicatePlatter(): Action<Platter, Platter> {
  const runtime = useRuntime();
  const { generateId } = useServices();
  return useAction({
    ignoresRepeats: true,
    run(platter: Platter) {
      const name = appendNameSuffix(platter.name, t('platters.copySuffix'));
      return storeDesign(runtime, copyDesign(extractDesign(platter), name, generateId));
    },
  });
}

export function useToggleFavorite(): Action<Platter> {
  const { database, queryClient, getTimestamp } = useRuntime();
  return useAction({
    async run({ id, isFavorite }: Platter) {
      await setPlatterFavorite(database, { id, isFavorite: !isFavorite }, getTimestamp());
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.platters });
    },
  });
}

export function useDeletePlatter(): Action<string> {
  const { database, queryClient, draftStore } = useRuntime();
  return useAction({
    async run(platterId: string) {
      await deletePlatter(database, platterId);
      const { draft, actions } = draftStore.getState();
      if (draft?.id === platterId) actions.closeDraft();
      await invalidatePlatters(queryClient);
    },
  });
}
