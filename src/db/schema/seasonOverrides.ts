import { check, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { REGIONS } from '@/domain/settings';

import { isOneOf } from './constraints';

export const seasonOverrides = sqliteTable(
  'season_overrides',
  {
    fruitId: text().notNull(),
    /** Null applies the override to every region. */
    region: text({ enum: REGIONS }),
    seasonMonths: text({ mode: 'json' }).$type<number[]>().notNull(),
    fetchedAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('season_overrides_fruit_region').on(table.fruitId, table.region),
    check('season_overrides_region', isOneOf(table.region, REGIONS)),
  ],
);
