import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAX_NAME_LENGTH } from '@/domain/names';

// A CHECK constraint cannot have bound parameters, so these functions inline their constant arguments.

export function isBetween(expression: SQLiteColumn | SQL, min: number, max: number): SQL {
  return sql`${expression} BETWEEN ${min} AND ${max}`.inlineParams();
}

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN ${values}`.inlineParams();
}

export function isValidName(column: SQLiteColumn): SQL {
  return isBetween(sql`length(${column})`, 1, MAX_NAME_LENGTH);
}
