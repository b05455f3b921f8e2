import { createSqlExecutor } from '../../../tests/support/sqlite';
import { migrateDatabase } from '../migrate';
import { initializeSettings } from '../repositories/settings';
import { restoreUserData } from '../repositories/userData';

/** Prepares the database as a launch does. */
export async function openTestDatabase(executeSql = createSqlExecutor()) {
  const database = await migrateDatabase(executeSql);
  await initializeSettings(database, 'north-america');
  return database;
}

export async function seedTestDatabase(userData, executeSql = createSqlExecutor()) {
  const database = await openTestDatabase(executeSql);
  await restoreUserData(database, userData);
  return database;
}

/** Returns the definition and the rows of every table, without the repositories. */
export async function dumpTables(executeSql) {
  const tables = {};
  for (const [name, definition] of await executeSql("SELECT name, sql FROM sqlite_schema WHERE type = 'table'")) {
    tables[name] = { definition, rows: await executeSql(`SELECT * FROM ${name}`) };
  }
  return tables;
}

export async function countRows(executeSql, tableName) {
  const [[rowCount]] = await executeSql(`SELECT count(*) FROM ${tableName}`);
  return rowCount;
}
