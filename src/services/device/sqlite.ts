import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor } from '../types';

const DATABASE_NAME = 'rondelle.db';

let databasePromise: Promise<SQLiteDatabase> | null = null;

/**
 * Opens the file once, although the launch repeats on Retry and when Android recreates the activity. On Android all
 * handles of a file share one native connection, which is released when any of them is garbage collected.
 */
function getDatabase(): Promise<SQLiteDatabase> {
  databasePromise ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
    databasePromise = null;
    throw error;
  });
  return databasePromise;
}

export async function openDeviceDatabase(): Promise<SqlExecutor> {
  const database = await getDatabase();

  return async (sql, params) => {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } finally {
      // After a failed statement, finalizeAsync rejects with the bare result code and would hide the original error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}
