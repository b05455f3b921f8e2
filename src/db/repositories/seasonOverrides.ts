import type { SeasonOverride } from '@/domain/seasonOverrides';

import type { Database } from '../database';
import { insertRows } from '../rows';
import { seasonOverrides } from '../schema/seasonOverrides';

export function listSeasonOverrides(database: Database): Promise<SeasonOverride[]> {
  return database.runQueries((connection) => connection.select().from(seasonOverrides));
}

export function replaceSeasonOverrides(database: Database, overrides: SeasonOverride[]): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.delete(seasonOverrides);
    await insertRows(connection, seasonOverrides, overrides);
  });
}
