import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services, SqlExecutor } from '@/services/types';
import { Platform } from 'react-native';

import { browserServices } from './browserServices';
import { injectDatabaseFault } from './databaseFaults';
import type { DevOptions } from './devOptions';
import { createFakeSeasonSource } from './fakeSeasonSource';
import { buildSampleData } from './sampleData';
import { seedDatabase } from './seedDatabase';

function createClock(startDate: Date | null): () => Date {
  const offsetMs = startDate ? startDate.getTime() - Date.now() : 0;
  return () => new Date(Date.now() + offsetMs);
}

/** The app reads the date in its first render, so this error reaches the error boundary. */
function throwRenderError(): never {
  throw new Error('Injected fault: crash');
}

export function createDevServices(seasonApiUrl: string, { sample, seasonSource, fault, today }: DevOptions): Services {
  const deviceServices = createDeviceServices(seasonApiUrl);
  const getCurrentDate = createClock(today);

  async function openDatabase(): Promise<SqlExecutor> {
    const executeSql = await deviceServices.openDatabase();
    if (sample) await seedDatabase(executeSql, buildSampleData(sample, getCurrentDate()));
    return fault ? injectDatabaseFault(executeSql, fault) : executeSql;
  }

  return {
    ...deviceServices,
    ...(Platform.OS === 'web' ? browserServices : {}),
    openDatabase,
    getCurrentDate: fault === 'crash' ? throwRenderError : getCurrentDate,
    seasonSource: seasonSource ? createFakeSeasonSource(seasonSource) : deviceServices.seasonSource,
  };
}
