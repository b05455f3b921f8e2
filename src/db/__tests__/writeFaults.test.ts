import { buildPlatter, JANUARY_1, JANUARY_2 } from '@/domain/__tests__/fruitFixtures';
import { copyDesign, extractDesign } from '@/domain/designs';
import { brunch, buildContext, buildUserData, dessert, picnic } from '@/domain/shopping/__tests__/listFixtures';
import { recalculateList } from '@/domain/shopping/consolidation';
import { setItemQuantity } from '@/domain/shopping/items';

import { dumpTables, seedTestDatabase } from './databaseFixtures';
import { createSqlExecutor } from '../../../tests/support/sqlite';
import { deletePlatter, savePlatter } from '../repositories/platters';
import { replaceSeasonOverrides } from '../repositories/seasonOverrides';
import {
  addShoppingListPlatters,
  createShoppingList,
  deleteShoppingList,
  updateShoppingItem,
  updateShoppingList,
} from '../repositories/shoppingLists';
import { saveShopUnit } from '../repositories/shopUnits';
import { eraseUserData, restoreUserData } from '../repositories/userData';

const userData = buildUserData({ platters: [brunch, dessert, picnic] });
const listId = 'saturday';
const context = { ...buildContext(), generateId: () => 'generated' };
const override = { fruitId: 'grape', region: null, seasonMonths: [9], fetchedAt: JANUARY_1 };

const markNewer = (record) => ({ ...record, modifiedAt: JANUARY_2 });
const newerUserData = {
  settings: markNewer(userData.settings),
  shopUnits: userData.shopUnits.map(markNewer),
  // More platters than one batch holds.
  platters: [markNewer(brunch), ...Array.from({ length: 100 }, (_, index) => buildPlatter(`platter-${index}`))],
  shoppingLists: userData.shoppingLists.map(markNewer),
};

const resetList = (stored) => recalculateList(stored, { keepsManualQuantities: false }, context);

const WRITES = {
  save: (database) => savePlatter(database, { ...extractDesign(brunch), zones: dessert.zones }, JANUARY_2),
  duplicate: (database) =>
    savePlatter(database, copyDesign(extractDesign(brunch), 'Brunch copy', context.generateId), JANUARY_2),
  'delete platter': (database) => deletePlatter(database, 'brunch'),
  'create list': (database) =>
    createShoppingList(database, { name: 'Sunday', platterIds: ['brunch', 'picnic'] }, context, JANUARY_2),
  'add platters': (database) =>
    addShoppingListPlatters(database, { listId, platterIds: ['picnic'] }, context, JANUARY_2),
  recalculate: (database) => updateShoppingList(database, listId, resetList, JANUARY_2),
  'update item': (database) =>
    updateShoppingItem(database, { listId, itemId: 'mint' }, (item) => setItemQuantity(item, 3), JANUARY_2),
  'delete list': (database) => deleteShoppingList(database, listId),
  'replace overrides': (database) => replaceSeasonOverrides(database, [{ ...override, fruitId: 'kiwi' }]),
  'save shop unit': (database) => saveShopUnit(database, { ...userData.shopUnits[0], price: null }, JANUARY_2),
  restore: (database) => restoreUserData(database, newerUserData),
  erase: (database) => eraseUserData(database, 'north-america'),
};

/** After the setup, the statement at `failingIndex` fails once. */
async function setUpDatabase(failingIndex = null) {
  const executeSql = createSqlExecutor();
  const executeSqlSpy = jest.fn(executeSql);
  const database = await seedTestDatabase(userData, executeSqlSpy);
  await replaceSeasonOverrides(database, [override]);

  const statements = [];
  executeSqlSpy.mockImplementation((sql, params) => {
    const shouldFail = statements.length === failingIndex;
    statements.push(sql);
    return shouldFail ? Promise.reject(new Error('Injected fault')) : executeSql(sql, params);
  });
  return { database, statements, readTables: () => dumpTables(executeSql) };
}

describe.each(Object.entries(WRITES))('%s', (_name, runWrite) => {
  let statements;
  let initialTables;
  let writtenTables;

  beforeAll(async () => {
    const reference = await setUpDatabase();
    initialTables = await reference.readTables();
    await runWrite(reference.database);
    writtenTables = await reference.readTables();
    statements = reference.statements;
  });

  test('changes the tables when no statement fails', () => {
    expect(writtenTables).not.toEqual(initialTables);
  });

  test('changes nothing, whichever statement fails', async () => {
    for (const [failingIndex, failedSql] of statements.entries()) {
      const { database, readTables } = await setUpDatabase(failingIndex);

      await expect(runWrite(database)).rejects.toThrow();

      expect({ failedSql, tables: await readTables() }).toEqual({ failedSql, tables: initialTables });
    }
  });

  test('can be retried, whichever statement failed', async () => {
    for (const [failingIndex, failedSql] of statements.entries()) {
      const { database, readTables } = await setUpDatabase(failingIndex);
      await expect(runWrite(database)).rejects.toThrow();

      await runWrite(database);

      expect({ failedSql, tables: await readTables() }).toEqual({ failedSql, tables: writtenTables });
    }
  });
});
