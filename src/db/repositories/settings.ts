import type { StoredSettings } from '@/domain/backup';
import { DEFAULT_PLATTER_SETTINGS, type Region, type Settings } from '@/domain/settings';

import type { Connection, Database } from '../database';
import { settings } from '../schema/settings';

const SETTINGS_ROW_ID = 1;

export async function selectSettings(connection: Connection): Promise<StoredSettings> {
  const [{ defaultGuestCount, units, region, modifiedAt }] = await connection.select().from(settings);
  return { defaultGuestCount, units, region, modifiedAt };
}

export async function insertInitialSettings(connection: Connection, region: Region): Promise<void> {
  await connection
    .insert(settings)
    .values({ ...DEFAULT_PLATTER_SETTINGS, id: SETTINGS_ROW_ID, region })
    .onConflictDoNothing();
}

/** Creates the settings row at the first launch, and leaves an existing row unchanged. */
export function initializeSettings(database: Database, region: Region): Promise<void> {
  return database.runQueries((connection) => insertInitialSettings(connection, region));
}

export function getSettings(database: Database): Promise<Settings> {
  return database.runQueries(selectSettings);
}

export function updateSettings(
  database: Database,
  getChanges: (stored: Settings) => Partial<Settings>,
  modifiedAt: string,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const changes = getChanges(await selectSettings(connection));
    await connection.update(settings).set({ ...changes, modifiedAt });
  });
}
