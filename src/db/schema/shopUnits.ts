import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNIT_LABELS } from '@/domain/fruit';

import { isOneOf } from './constraints';

/** The size and price in which the user's own shop sells a fruit. */
export const shopUnits = sqliteTable(
  'shop_units',
  {
    fruitId: text().primaryKey(),
    unitLabel: text({ enum: UNIT_LABELS }).notNull(),
    unitWeightG: integer().notNull(),
    priceMinor: integer(),
    currencyCode: text(),
    modifiedAt: text().notNull(),
  },
  (table) => [
    check('shop_units_unit_label', isOneOf(table.unitLabel, UNIT_LABELS)),
    check('shop_units_unit_weight_g', sql`${table.unitWeightG} > 0`),
    check('shop_units_price_minor', sql`${table.priceMinor} >= 0`),
    check('shop_units_currency_code', sql`(${table.priceMinor} IS NULL) = (${table.currencyCode} IS NULL)`),
  ],
);
