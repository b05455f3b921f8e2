import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import type { Settings } from '@/domain/settings';

import { QUERY_KEYS } from './queryKeys';
import { useRuntime } from './runtime';
import type { Action } from './useAction';
import { useOptimisticAction } from './useOptimisticAction';

type GetSettingsChanges = (settings: Settings) => Partial<Settings>;

export function createSettingsQuery(database: Database): UseSuspenseQueryOptions<Settings> {
  return { queryKey: QUERY_KEYS.settings, queryFn: () => getSettings(database) };
}

/** Never suspends: the launch loads the settings. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useRuntime().database)).data;
}

export function useUpdateSettings(): Action<GetSettingsChanges> {
  const { database, getTimestamp } = useRuntime();
  return useOptimisticAction<GetSettingsChanges, Settings>({
    queryKey: QUERY_KEYS.settings,
    updateCache: (settings, getChanges) => ({ ...settings, ...getChanges(settings) }),
    write: (getChanges) => updateSettings(database, getChanges, getTimestamp()),
  });
}
