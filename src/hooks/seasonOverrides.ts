import { useIsMutating, useMutation, useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Database } from '@/db/database';
import { listSeasonOverrides, replaceSeasonOverrides } from '@/db/repositories/seasonOverrides';
import { getKnownFruitIds } from '@/domain/fruit';
import { parseSeasonOverrides, type SeasonOverride } from '@/domain/seasonOverrides';
import { useServices } from '@/services/ServicesContext';
import type { RefreshOutcome } from '@/stores/preferences';

import { QUERY_KEYS } from './queryKeys';
import { useRuntime } from './runtime';

const REFRESH_MUTATION = { mutationKey: ['refreshSeasons'] };

export function createSeasonOverridesQuery(database: Database): UseSuspenseQueryOptions<SeasonOverride[]> {
  return { queryKey: QUERY_KEYS.seasonOverrides, queryFn: () => listSeasonOverrides(database) };
}

/** Never suspends: the launch loads the overrides. */
export function useSeasonOverrides(): SeasonOverride[] {
  return useSuspenseQuery(createSeasonOverridesQuery(useRuntime().database)).data;
}

export function useIsRefreshingSeasons(): boolean {
  return useIsMutating(REFRESH_MUTATION) > 0;
}

/** Returns a function that starts a background refresh. Its outcome appears only in Settings. */
export function useRefreshSeasons(): () => void {
  const { seasonSource, isOnline, catalog } = useServices();
  const { database, queryClient, preferencesStore, getTimestamp } = useRuntime();

  async function refreshSeasons(): Promise<RefreshOutcome> {
    if (!seasonSource) return 'notConfigured';
    if (!(await isOnline())) return 'offline';

    const overrides = parseSeasonOverrides(await seasonSource.fetch(), getKnownFruitIds(catalog.fruits));
    await replaceSeasonOverrides(database, overrides);
    preferencesStore.setState({ seasonLastRefreshedAt: getTimestamp() });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.seasonOverrides });
    return 'succeeded';
  }

  const { mutate } = useMutation({
    ...REFRESH_MUTATION,
    mutationFn: refreshSeasons,
    onSettled: (outcome) => preferencesStore.setState({ seasonRefreshOutcome: outcome ?? 'failed' }),
  });

  return () => {
    if (queryClient.isMutating(REFRESH_MUTATION) === 0) mutate();
  };
}

export function useSeasonRefreshOnLaunch(): void {
  const { preferencesStore } = useRuntime();
  const refreshSeasons = useEffectEvent(useRefreshSeasons());

  useEffect(() => {
    if (preferencesStore.getState().autoRefreshSeason) refreshSeasons();
  }, [preferencesStore]);
}
