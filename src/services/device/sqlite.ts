import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../types';

const DATABASE_NAME = 'rondelle.db';

export async function openDeviceDatabase(): Promise<SqlExecutor> {
  const database = await openDatabaseAsync(DATABASE_NAME);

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
