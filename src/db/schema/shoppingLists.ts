import { sql } from 'drizzle-orm';
import { check, foreignKey, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { UNIT_LABELS } from '@/domain/fruit';
import { UNIT_SYSTEMS } from '@/domain/platter';

import { isOneOf, isValidName } from './constraints';

export const shoppingLists = sqliteTable(
  'shopping_lists',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    createdAt: text().notNull(),
    modifiedAt: text().notNull(),
  },
  (table) => [
    index('shopping_lists_created_at').on(table.createdAt, table.id),
    check('shopping_lists_name', isValidName(table.name)),
    check('shopping_lists_units', isOneOf(table.units, UNIT_SYSTEMS)),
  ],
);

export const listSources = sqliteTable(
  'list_sources',
  {
    listId: text()
      .notNull()
      .references(() => shoppingLists.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a source outlives its platter. */
    platterId: text().notNull(),
    platterName: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.platterId] }),
    index('list_sources_platter_id').on(table.platterId),
  ],
);

/** A fruit item has `fruitId` and a unit; a text item has `name`. */
export const shoppingItems = sqliteTable(
  'shopping_items',
  {
    listId: text()
      .notNull()
      .references(() => shoppingLists.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    position: integer().notNull(),
    quantityUnits: integer().notNull(),
    checked: integer({ mode: 'boolean' }).notNull(),
    name: text(),
    fruitId: text(),
    unitLabel: text({ enum: UNIT_LABELS }),
    unitWeightG: integer(),
    computedUnits: integer().notNull().default(0),
    increaseUnits: integer().notNull().default(0),
    isManual: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.id] }),
    uniqueIndex('shopping_items_list_fruit').on(table.listId, table.fruitId),
    check('shopping_items_kind', sql`(${table.fruitId} IS NULL) <> (${table.name} IS NULL)`),
    check(
      'shopping_items_unit',
      sql`${table.fruitId} IS NULL OR (${table.unitLabel} IS NOT NULL AND ${table.unitWeightG} IS NOT NULL)`,
    ),
    check('shopping_items_name', isValidName(table.name)),
    check('shopping_items_unit_label', isOneOf(table.unitLabel, UNIT_LABELS)),
    check('shopping_items_unit_weight_g', sql`${table.unitWeightG} > 0`),
    check(
      'shopping_items_counts',
      sql`min(${table.quantityUnits}, ${table.computedUnits}, ${table.increaseUnits}) >= 0`,
    ),
  ],
);

export const itemSources = sqliteTable(
  'item_sources',
  {
    listId: text().notNull(),
    itemId: text().notNull(),
    platterId: text().notNull(),
    position: integer().notNull(),
    edibleWeightMg: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.itemId, table.platterId] }),
    index('item_sources_list_platter').on(table.listId, table.platterId),
    foreignKey({
      columns: [table.listId, table.itemId],
      foreignColumns: [shoppingItems.listId, shoppingItems.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.listId, table.platterId],
      foreignColumns: [listSources.listId, listSources.platterId],
    }).onDelete('cascade'),
    check('item_sources_edible_weight_mg', sql`${table.edibleWeightMg} >= 0`),
  ],
);
