import { desc, type SQL } from 'drizzle-orm';

import type { Platter } from '@/domain/platter';
import { normalizeSearchText } from '@/domain/search';

import type { Connection } from '../database';
import { groupRows, insertRows, isInIds, type Page } from '../rows';
import { platters, zones } from '../schema/platters';

/** Returns whole platters, most recently edited first. */
export async function selectPlatters(connection: Connection, condition?: SQL, page?: Page): Promise<Platter[]> {
  const query = connection
    .select()
    .from(platters)
    .where(condition)
    .orderBy(desc(platters.updatedAt), desc(platters.id));
  const platterRows = await (page ? query.limit(page.limit).offset(page.offset) : query);
  if (platterRows.length === 0) return [];

  const platterIds = platterRows.map((row) => row.id);
  const zoneRows = await connection
    .select()
    .from(zones)
    .where(isInIds(zones.platterId, platterIds))
    .orderBy(zones.position);
  const getZoneRows = groupRows(zoneRows, (row) => row.platterId);

  return platterRows.map(({ searchName, ...platterRow }) => ({
    ...platterRow,
    zones: getZoneRows(platterRow.id).map(({ id, fruitId, sharePct }) => ({ id, fruitId, sharePct })),
  }));
}

/** Returns the platters that exist, in the order of `platterIds`. */
export async function selectPlattersByIds(connection: Connection, platterIds: string[]): Promise<Platter[]> {
  const foundPlatters = await selectPlatters(connection, isInIds(platters.id, platterIds));
  const getPlatters = groupRows(foundPlatters, (platter) => platter.id);
  return [...new Set(platterIds)].flatMap(getPlatters);
}

/** Stores each platter whole, in place of any stored platter with its id. */
export async function replacePlatters(connection: Connection, newPlatters: Platter[]): Promise<void> {
  const platterIds = newPlatters.map((platter) => platter.id);
  const platterRows = newPlatters.map((platter) => ({ ...platter, searchName: normalizeSearchText(platter.name) }));
  const zoneRows = newPlatters.flatMap((platter) =>
    platter.zones.map((zone, position) => ({ ...zone, platterId: platter.id, position })),
  );

  await connection.delete(platters).where(isInIds(platters.id, platterIds));
  await insertRows(connection, platters, platterRows);
  await insertRows(connection, zones, zoneRows);
}
