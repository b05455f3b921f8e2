import { z } from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/types';

import { readStoredValue, writeStoredValue } from './storedValues';

export const PREFERENCES_STORAGE_KEY = 'rondelle.preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const REFRESH_OUTCOMES = ['succeeded', 'offline', 'failed', 'notConfigured'] as const;
export type RefreshOutcome = (typeof REFRESH_OUTCOMES)[number];

/** Choices and status that belong to this phone and are not part of a backup. */
export type Preferences = {
  appearance: Appearance;
  autoRefreshSeason: boolean;
  /** Time of the last successful refresh. */
  seasonLastRefreshedAt: string | null;
  seasonRefreshOutcome: RefreshOutcome | null;
};

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  autoRefreshSeason: false,
  seasonLastRefreshedAt: null,
  seasonRefreshOutcome: null,
};

/** A corrupt field takes its default, and the other fields are kept. */
function createPreferencesSchema(): z.ZodMiniType<Preferences> {
  return z.object({
    appearance: z.catch(z.enum(APPEARANCES), DEFAULT_PREFERENCES.appearance),
    autoRefreshSeason: z.catch(z.boolean(), DEFAULT_PREFERENCES.autoRefreshSeason),
    seasonLastRefreshedAt: z.catch(z.nullable(z.iso.datetime()), null),
    seasonRefreshOutcome: z.catch(z.nullable(z.enum(REFRESH_OUTCOMES)), null),
  });
}

export async function loadPreferencesStore(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const storedPreferences = await readStoredValue(storage, PREFERENCES_STORAGE_KEY, createPreferencesSchema);
  const store = createStore<Preferences>(() => storedPreferences ?? DEFAULT_PREFERENCES);
  store.subscribe(() => writeStoredValue(storage, PREFERENCES_STORAGE_KEY, store.getState));
  return store;
}
