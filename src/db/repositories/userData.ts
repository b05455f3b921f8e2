import { isNewerRecord, type UserData } from '@/domain/backup';
import type { Region } from '@/domain/settings';

import type { Connection, Database } from '../database';
import { splitIntoBatches } from '../rows';
import { replacePlatters, selectPlatters } from './platterRows';
import { insertInitialSettings, selectSettings } from './settings';
import { replaceLists, selectLists } from './shoppingListRows';
import { replaceShopUnits, selectShopUnits } from './shopUnits';
import { platters } from '../schema/platters';
import { seasonOverrides } from '../schema/seasonOverrides';
import { settings } from '../schema/settings';
import { shoppingLists } from '../schema/shoppingLists';
import { shopUnits } from '../schema/shopUnits';

const RECORDS_PER_PROGRESS_STEP = 100;

/** How many platters and lists a restore added or replaced. */
export type RestoreCounts = { platterCount: number; listCount: number };

export function exportUserData(database: Database): Promise<UserData> {
  return database.runQueries(async (connection) => ({
    settings: await selectSettings(connection),
    shopUnits: await selectShopUnits(connection),
    platters: await selectPlatters(connection),
    shoppingLists: await selectLists(connection),
  }));
}

async function selectNewerRecords<BackupRecord extends { id: string; modifiedAt: string }>(
  connection: Connection,
  table: typeof platters | typeof shoppingLists,
  records: BackupRecord[],
): Promise<BackupRecord[]> {
  const storedRows = await connection.select({ id: table.id, modifiedAt: table.modifiedAt }).from(table);
  const storedModifiedAtById = new Map(storedRows.map((row) => [row.id, row.modifiedAt]));
  return records.filter((record) => isNewerRecord(record.modifiedAt, storedModifiedAtById.get(record.id)));
}

async function restoreSettingsAndShopUnits(connection: Connection, userData: UserData): Promise<void> {
  const storedSettings = await selectSettings(connection);
  if (isNewerRecord(userData.settings.modifiedAt, storedSettings.modifiedAt)) {
    await connection.update(settings).set(userData.settings);
  }

  const storedShopUnits = await selectShopUnits(connection);
  const newerShopUnits = userData.shopUnits.filter(({ fruitId, modifiedAt }) =>
    isNewerRecord(modifiedAt, storedShopUnits.find((stored) => stored.fruitId === fruitId)?.modifiedAt),
  );
  await replaceShopUnits(connection, newerShopUnits);
}

/** Adds missing records and replaces older ones. `onProgress` receives a fraction from 0 to 1. */
export function restoreUserData(
  database: Database,
  userData: UserData,
  onProgress?: (fraction: number) => void,
): Promise<RestoreCounts> {
  return database.runTransaction(async (connection) => {
    await restoreSettingsAndShopUnits(connection, userData);
    const newerPlatters = await selectNewerRecords(connection, platters, userData.platters);
    const newerLists = await selectNewerRecords(connection, shoppingLists, userData.shoppingLists);

    let restoredCount = 0;
    function reportBatch(batch: unknown[]): void {
      restoredCount += batch.length;
      onProgress?.(restoredCount / (newerPlatters.length + newerLists.length));
    }

    for (const batch of splitIntoBatches(newerPlatters, RECORDS_PER_PROGRESS_STEP)) {
      await replacePlatters(connection, batch);
      reportBatch(batch);
    }
    for (const batch of splitIntoBatches(newerLists, RECORDS_PER_PROGRESS_STEP)) {
      await replaceLists(connection, batch);
      reportBatch(batch);
    }
    return { platterCount: newerPlatters.length, listCount: newerLists.length };
  });
}

/** Returns the database to its state after the first launch. */
export function eraseUserData(database: Database, initialRegion: Region): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const table of [shoppingLists, platters, shopUnits, seasonOverrides, settings]) {
      await connection.delete(table);
    }
    await insertInitialSettings(connection, initialRegion);
  });
}
