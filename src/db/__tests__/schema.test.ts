import { buildUserData } from '@/domain/shopping/__tests__/listFixtures';

import { seedTestDatabase } from './databaseFixtures';
import { createSqlExecutor } from '../../../tests/support/sqlite';

async function updateRows(tableName, assignment) {
  const executeSql = createSqlExecutor();
  await seedTestDatabase(buildUserData(), executeSql);
  await executeSql(`UPDATE ${tableName} SET ${assignment}`);
}

test.each([
  ['platters', "name = ''", 'platters_name'],
  ['platters', `name = '${'a'.repeat(61)}'`, 'platters_name'],
  ['platters', "occasion = 'gala'", 'platters_occasion'],
  ['platters', 'guest_count = 0', 'platters_guest_count'],
  ['platters', 'guest_count = 501', 'platters_guest_count'],
  ['platters', "units = 'stones'", 'platters_units'],
  ['platters', 'event_month = 13', 'platters_event_month'],
  ['platters', 'portion_pct = 75', 'platters_portion_pct'],
  ['zones', 'position = 12', 'zones_position'],
  ['zones', 'share_pct = 4', 'zones_share_pct'],
  ['zones', 'share_pct = 101', 'zones_share_pct'],
  ['settings', 'id = 2', 'settings_single_row'],
  ['settings', 'default_guest_count = 501', 'settings_default_guest_count'],
  ['settings', "units = 'stones'", 'settings_units'],
  ['settings', "region = 'asia'", 'settings_region'],
  ['shop_units', "unit_label = 'crate'", 'shop_units_unit_label'],
  ['shop_units', 'unit_weight_g = 0', 'shop_units_unit_weight_g'],
  ['shop_units', 'price_minor = -1', 'shop_units_price_minor'],
  ['shop_units', 'currency_code = NULL', 'shop_units_currency_code'],
  ['shopping_lists', "name = ''", 'shopping_lists_name'],
  ['shopping_lists', "units = 'stones'", 'shopping_lists_units'],
  ['shopping_items', "name = 'Mint'", 'shopping_items_kind'],
  ['shopping_items', "name = '' WHERE id = 'mint'", 'shopping_items_name'],
  ['shopping_items', 'unit_label = NULL', 'shopping_items_unit'],
  ['shopping_items', "unit_label = 'crate'", 'shopping_items_unit_label'],
  ['shopping_items', 'unit_weight_g = 0', 'shopping_items_unit_weight_g'],
  ['shopping_items', 'quantity_units = -1', 'shopping_items_counts'],
  ['item_sources', 'edible_weight_mg = -1', 'item_sources_edible_weight_mg'],
])('%s rejects %s', async (tableName, assignment, constraintName) => {
  await expect(updateRows(tableName, assignment)).rejects.toMatchObject({
    message: `CHECK constraint failed: ${constraintName}`,
  });
});

test.each([
  ['zones', 'platter_id'],
  ['list_sources', 'list_id'],
  ['shopping_items', 'list_id'],
  ['item_sources', 'item_id'],
  ['item_sources', 'platter_id'],
])('%s.%s must refer to an existing row', async (tableName, columnName) => {
  await expect(updateRows(tableName, `${columnName} = 'missing' WHERE rowid = 1`)).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
});

test('a list cannot have two items of one fruit', async () => {
  await expect(updateRows('shopping_items', "fruit_id = 'grape' WHERE fruit_id = 'kiwi'")).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });
});
