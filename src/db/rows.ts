import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Connection } from './database';

/** Keeps a statement far below SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_INSERT = 250;

export type Page = { limit: number; offset: number };

export function splitIntoBatches<Element>(elements: Element[], batchSize: number): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_batch, batchIndex) =>
    elements.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

export async function insertRows<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_INSERT)) {
    await connection.insert(table).values(batch);
  }
}

/** Binds `ids` as one JSON parameter, so that their count has no limit. */
export function isInIds(column: SQLiteColumn, ids: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

/** Returns a lookup from a key to its rows, in their original order. */
export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): (key: string) => Row[] {
  const rowsByKey = new Map<string, Row[]>();
  for (const row of rows) {
    const group = rowsByKey.get(getKey(row)) ?? [];
    group.push(row);
    rowsByKey.set(getKey(row), group);
  }
  return (key) => rowsByKey.get(key) ?? [];
}
