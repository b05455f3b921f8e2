import { sql } from 'drizzle-orm';

import type { SqlExecutor } from '@/services/types';

import { createDatabase, type Database } from './database';
import generatedMigrations from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** The SQL of each migration. A database's `user_version` is the number of migrations applied to it. */
export const MIGRATIONS: string[] = Object.values(generatedMigrations.migrations);

export class NewerDatabaseError extends Error {
  constructor(userVersion: number, migrationCount: number) {
    super(`user_version ${userVersion} exceeds the migration count ${migrationCount}`);
  }
}

/** Applies each pending migration in its own transaction and returns the ready database. */
export async function migrateDatabase(executeSql: SqlExecutor, migrations: string[] = MIGRATIONS): Promise<Database> {
  const [[storedVersion]] = await executeSql('PRAGMA user_version', []);
  const userVersion = Number(storedVersion);
  if (userVersion > migrations.length) throw new NewerDatabaseError(userVersion, migrations.length);

  // Overwrites deleted rows, which would otherwise stay in the file's free pages even after an erase.
  await executeSql('PRAGMA secure_delete = ON', []);

  const database = createDatabase(executeSql);
  for (let index = userVersion; index < migrations.length; index += 1) {
    // A migration that rebuilds a table drops the old one, which would cascade to its child rows.
    await executeSql('PRAGMA foreign_keys = OFF', []);
    await database.runTransaction(async (connection) => {
      for (const statement of migrations[index].split(STATEMENT_SEPARATOR)) {
        await connection.run(sql.raw(statement));
      }
      const violations = await connection.all(sql`PRAGMA foreign_key_check`);
      if (violations.length > 0)
        throw new Error(`Migration ${index} leaves ${violations.length} foreign key violations`);
      await connection.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
  await executeSql('PRAGMA foreign_keys = ON', []);
  return database;
}
