import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_GUEST_COUNT, MIN_GUEST_COUNT, UNIT_SYSTEMS } from '@/domain/platter';
import { REGIONS } from '@/domain/settings';

import { isBetween, isOneOf } from './constraints';

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    defaultGuestCount: integer().notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    region: text({ enum: REGIONS }).notNull(),
    /** Null until the user changes a setting, so that any restored settings replace the initial ones. */
    modifiedAt: text(),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_default_guest_count', isBetween(table.defaultGuestCount, MIN_GUEST_COUNT, MAX_GUEST_COUNT)),
    check('settings_units', isOneOf(table.units, UNIT_SYSTEMS)),
    check('settings_region', isOneOf(table.region, REGIONS)),
  ],
);
