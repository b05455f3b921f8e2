import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  MAX_GUEST_COUNT,
  MAX_ZONE_COUNT,
  MIN_GUEST_COUNT,
  MIN_SHARE_PCT,
  OCCASIONS,
  TOTAL_SHARE_PCT,
  UNIT_SYSTEMS,
} from '@/domain/platter';

import { isBetween, isOneOf, isValidName } from './constraints';

export const platters = sqliteTable(
  'platters',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** `name` without case or accents: SQLite folds only ASCII letters. */
    searchName: text().notNull(),
    occasion: text({ enum: OCCASIONS }).notNull(),
    guestCount: integer().notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    eventMonth: integer(),
    portionPct: integer().notNull(),
    isFavorite: integer({ mode: 'boolean' }).notNull(),
    templateId: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    modifiedAt: text().notNull(),
  },
  (table) => [
    index('platters_updated_at').on(table.updatedAt, table.id),
    check('platters_name', isValidName(table.name)),
    check('platters_occasion', isOneOf(table.occasion, OCCASIONS)),
    check('platters_guest_count', isBetween(table.guestCount, MIN_GUEST_COUNT, MAX_GUEST_COUNT)),
    check('platters_units', isOneOf(table.units, UNIT_SYSTEMS)),
    check('platters_event_month', isBetween(table.eventMonth, 1, 12)),
    check('platters_portion_pct', sql`${table.portionPct} > 0 AND ${table.portionPct} % 10 = 0`),
  ],
);

export const zones = sqliteTable(
  'zones',
  {
    id: text().notNull(),
    platterId: text()
      .notNull()
      .references(() => platters.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    fruitId: text(),
    sharePct: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.platterId, table.position] }),
    check('zones_position', isBetween(table.position, 0, MAX_ZONE_COUNT - 1)),
    check('zones_share_pct', isBetween(table.sharePct, MIN_SHARE_PCT, TOTAL_SHARE_PCT)),
  ],
);
