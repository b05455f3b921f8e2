import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { migrateDatabase, NewerDatabaseError } from '@/db/migrate';
import { initializeSettings } from '@/db/repositories/settings';
import { getKnownFruitIds } from '@/domain/fruit';
import { EMPTY_PLATTER_FILTER } from '@/domain/platter';
import { findRegionForCountry } from '@/domain/regions';
import { createFormatters } from '@/i18n/formatters';
import { useServices } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { createCatalogFiltersStore } from '@/stores/catalogFilters';
import { loadDraftStore } from '@/stores/draftRecovery';
import { loadPreferencesStore } from '@/stores/preferences';
import { loadFonts } from '@/theme/typography';

import { createPlattersQuery } from './platters';
import type { Runtime } from './runtime';
import { createSeasonOverridesQuery } from './seasonOverrides';
import { createSettingsQuery } from './settings';
import { createShopUnitsQuery } from './shopUnits';

export type StartupFailure = 'newerDatabase' | 'cannotOpen';

type Startup =
  { status: 'loading' } | { status: 'ready'; runtime: Runtime } | { status: 'failed'; failure: StartupFailure };

function createQueryClient({ logError }: Services): QueryClient {
  // The default scheduler is a timer, which shows an optimistic update one frame late.
  notifyManager.setScheduler(queueMicrotask);
  // The data is local: it needs no network, and it changes only through the app's own mutations.
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    mutationCache: new MutationCache({ onError: (error) => logError(error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Opens the database and loads what the first screen shows. */
async function loadStoredData(services: Services): Promise<Pick<Runtime, 'database' | 'queryClient'>> {
  const database = await migrateDatabase(await services.openDatabase());
  await initializeSettings(database, findRegionForCountry(services.locale.regionCode));

  const queryClient = createQueryClient(services);
  await Promise.all([
    queryClient.fetchQuery(createSettingsQuery(database)),
    queryClient.fetchQuery(createSeasonOverridesQuery(database)),
    queryClient.fetchQuery(createShopUnitsQuery(database)),
    queryClient.prefetchInfiniteQuery(createPlattersQuery(database, EMPTY_PLATTER_FILTER)),
  ]);
  return { database, queryClient };
}

async function createRuntime(services: Services): Promise<Runtime> {
  const [storedData, draftStore, preferencesStore] = await Promise.all([
    loadStoredData(services),
    loadDraftStore(services.keyValueStorage, getKnownFruitIds(services.catalog.fruits)),
    loadPreferencesStore(services.keyValueStorage),
  ]);
  return {
    ...storedData,
    draftStore,
    preferencesStore,
    catalogFiltersStore: createCatalogFiltersStore(),
    formatters: createFormatters(services.locale.languageTag),
    getTimestamp: () => services.getCurrentDate().toISOString(),
  };
}

async function startApp(services: Services): Promise<Startup> {
  // The failure screen needs the fonts too. If they fail to load, text appears in the system font.
  const [result] = await Promise.allSettled([createRuntime(services), loadFonts()]);
  if (result.status === 'fulfilled') return { status: 'ready', runtime: result.value };

  services.logError(result.reason);
  return { status: 'failed', failure: result.reason instanceof NewerDatabaseError ? 'newerDatabase' : 'cannotOpen' };
}

export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') startApp(services).then(setStartup);
  }, [services, startup.status]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
