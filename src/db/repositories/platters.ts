import { and, eq, sql } from 'drizzle-orm';

import { findZoneProblem } from '@/domain/designs';
import type { Platter, PlatterDesign, PlatterFilter } from '@/domain/platter';
import { normalizeSearchText } from '@/domain/search';

import type { Database } from '../database';
import type { Page } from '../rows';
import { replacePlatters, selectPlatters } from './platterRows';
import { platters } from '../schema/platters';

export function listPlatters(database: Database, filter: PlatterFilter, page?: Page): Promise<Platter[]> {
  const searchWords = normalizeSearchText(filter.query).split(' ').filter(Boolean);
  const condition = and(
    filter.occasion ? eq(platters.occasion, filter.occasion) : undefined,
    filter.isFavoritesOnly ? eq(platters.isFavorite, true) : undefined,
    // Unlike LIKE, instr gives "%" and "_" no special meaning.
    ...searchWords.map((word) => sql`instr(${platters.searchName}, ${word}) > 0`),
  );
  return database.runQueries((connection) => selectPlatters(connection, condition, page));
}

export async function findPlatter(database: Database, platterId: string): Promise<Platter | null> {
  const foundPlatters = await database.runQueries((connection) =>
    selectPlatters(connection, eq(platters.id, platterId)),
  );
  return foundPlatters.at(0) ?? null;
}

/** Creates or updates the platter. An update keeps the stored `isFavorite` and `createdAt`. */
export function savePlatter(database: Database, design: PlatterDesign, timestamp: string): Promise<Platter> {
  return database.runTransaction(async (connection) => {
    const zoneProblem = findZoneProblem(design.zones);
    if (zoneProblem) throw new Error(`Invalid zones in platter ${design.id}: ${zoneProblem.kind}`);

    const storedRows = await connection
      .select({ isFavorite: platters.isFavorite, createdAt: platters.createdAt })
      .from(platters)
      .where(eq(platters.id, design.id));
    const keptFields = storedRows.at(0) ?? { isFavorite: false, createdAt: timestamp };

    const platter = { ...design, ...keptFields, updatedAt: timestamp, modifiedAt: timestamp };
    await replacePlatters(connection, [platter]);
    return platter;
  });
}

export async function setPlatterFavorite(
  database: Database,
  { id, isFavorite }: Pick<Platter, 'id' | 'isFavorite'>,
  modifiedAt: string,
): Promise<void> {
  await database.runQueries((connection) =>
    connection.update(platters).set({ isFavorite, modifiedAt }).where(eq(platters.id, id)),
  );
}

export async function deletePlatter(database: Database, platterId: string): Promise<void> {
  await database.runTransaction((connection) => connection.delete(platters).where(eq(platters.id, platterId)));
}
