import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import { initializeSettings } from '@/db/repositories/settings';
import { restoreUserData } from '@/db/repositories/userData';
import type { UserData } from '@/domain/backup';
import type { SqlExecutor } from '@/services/types';

/** Merges `userData` into the database as a restore does, so records that were edited since then stay. */
export async function seedDatabase(executeSql: SqlExecutor, userData: UserData): Promise<Database> {
  const database = await migrateDatabase(executeSql);
  await initializeSettings(database, userData.settings.region);
  await restoreUserData(database, userData);
  return database;
}
