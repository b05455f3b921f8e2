import { JANUARY_1, JANUARY_2, JANUARY_3 } from '@/domain/__tests__/fruitFixtures';
import { brunch, buildContext, buildUserData, dessert, picnic } from '@/domain/shopping/__tests__/listFixtures';
import { recalculateList } from '@/domain/shopping/consolidation';
import { setItemChecked, setItemQuantity } from '@/domain/shopping/items';

import { createSqlExecutor } from '../../../../tests/support/sqlite';
import { countRows, seedTestDatabase } from '../../__tests__/databaseFixtures';
import { deletePlatter, savePlatter } from '../platters';
import {
  addShoppingListPlatters,
  createShoppingList,
  deleteShoppingList,
  findListNamesUsingPlatter,
  findShoppingList,
  listShoppingLists,
  updateShoppingItem,
  updateShoppingList,
} from '../shoppingLists';

const context = buildContext();
let executeSql;
let database;
/** Has 10 kiwis, then 2 bunches of grapes. */
let list;

function createList(name, platterIds, createdAt) {
  return createShoppingList(database, { name, platterIds }, context, createdAt);
}

async function readList() {
  return (await findShoppingList(database, list.id)).list;
}

function updateKiwiItem(updateItem) {
  return updateShoppingItem(database, { listId: list.id, itemId: list.items[0].id }, updateItem, JANUARY_3);
}

beforeEach(async () => {
  executeSql = createSqlExecutor();
  const userData = buildUserData({ platters: [brunch, dessert, picnic], shoppingLists: [] });
  database = await seedTestDatabase(userData, executeSql);
  list = await createList('Saturday', ['dessert', 'brunch'], JANUARY_1);
});

describe('createShoppingList', () => {
  test('stores the list that it returns', async () => {
    expect(await findShoppingList(database, list.id)).toEqual({ list, platters: [dessert, brunch] });
  });

  test('takes each existing platter once, in the order of selection', async () => {
    const { sources } = await createList('Sunday', ['brunch', 'missing', 'picnic', 'brunch'], JANUARY_2);

    expect(sources.map((source) => source.platterName)).toEqual(['Brunch', 'Picnic']);
  });
});

test.each([
  [undefined, ['Sunday', 'Saturday']],
  [{ limit: 1, offset: 1 }, ['Saturday']],
])('page %j is ordered by creation and not by the last change', async (page, expectedNames) => {
  await createList('Sunday', ['picnic'], JANUARY_2);
  await updateKiwiItem((item) => setItemChecked(item, true));

  const entries = await listShoppingLists(database, page);

  expect(entries.map((entry) => entry.list.name)).toEqual(expectedNames);
});

test('finds the names of the lists that use a platter', async () => {
  await createList('Sunday', ['picnic'], JANUARY_2);
  await createList('Monday', ['picnic', 'brunch'], JANUARY_3);

  expect(await findListNamesUsingPlatter(database, 'brunch')).toEqual(['Monday', 'Saturday']);
});

test('an unknown list is not found', async () => {
  expect(await findShoppingList(database, 'missing')).toBeNull();
});

test('editing a platter leaves its list unchanged', async () => {
  await savePlatter(database, { ...brunch, name: 'Lunch', guestCount: 100 }, JANUARY_2);

  expect(await readList()).toEqual(list);
});

test('deleting a platter leaves its list unchanged', async () => {
  await deletePlatter(database, 'brunch');

  expect(await findShoppingList(database, list.id)).toEqual({ list, platters: [dessert] });
});

describe('addShoppingListPlatters', () => {
  test('stores the merged quantities and sets modifiedAt', async () => {
    await addShoppingListPlatters(database, { listId: list.id, platterIds: ['picnic'] }, context, JANUARY_2);

    expect(await readList()).toMatchObject({
      createdAt: JANUARY_1,
      modifiedAt: JANUARY_2,
      items: [{ quantityUnits: 10 }, { quantityUnits: 5 }],
    });
  });

  test('does not set modifiedAt for a platter that is already on the list', async () => {
    await addShoppingListPlatters(database, { listId: list.id, platterIds: ['brunch'] }, context, JANUARY_2);

    expect(await readList()).toEqual(list);
  });
});

describe('updateShoppingList', () => {
  const recalculateStoredList = (stored) => recalculateList(stored, { keepsManualQuantities: true }, context);

  test('passes the current platters and sets modifiedAt', async () => {
    await savePlatter(database, { ...brunch, guestCount: 20 }, JANUARY_2);

    await updateShoppingList(database, list.id, recalculateStoredList, JANUARY_3);

    expect(await readList()).toMatchObject({
      modifiedAt: JANUARY_3,
      items: [{ quantityUnits: 10 }, { quantityUnits: 4 }],
    });
  });

  test('does not overwrite a pending item update', async () => {
    await Promise.all([
      updateKiwiItem((item) => setItemQuantity(item, 3)),
      updateShoppingList(database, list.id, recalculateStoredList, JANUARY_3),
    ]);

    expect((await readList()).items[0].quantityUnits).toBe(3);
  });

  test('rejects an unknown list', async () => {
    await expect(updateShoppingList(database, 'missing', recalculateStoredList, JANUARY_2)).rejects.toThrow(
      'Unknown listId: missing',
    );
  });
});

describe('updateShoppingItem', () => {
  test('changes only that item and the modifiedAt of its list', async () => {
    const [kiwiItem, grapeItem] = list.items;

    await updateKiwiItem((item) => setItemChecked(setItemQuantity(item, 11), true));

    expect(await readList()).toEqual({
      ...list,
      modifiedAt: JANUARY_3,
      items: [{ ...kiwiItem, quantityUnits: 11, isManual: true, checked: true }, grapeItem],
    });
  });

  test('ten concurrent increments add 10', async () => {
    const incrementQuantity = (item) => setItemQuantity(item, item.quantityUnits + 1);

    await Promise.all(Array.from({ length: 10 }, () => updateKiwiItem(incrementQuantity)));

    expect((await readList()).items[0].quantityUnits).toBe(20);
  });

  test('rejects an item of a deleted list', async () => {
    await deleteShoppingList(database, list.id);

    await expect(updateKiwiItem((item) => setItemChecked(item, true))).rejects.toThrow('Unknown itemId');
  });
});

test.each([
  ['list_sources', 0],
  ['shopping_items', 0],
  ['item_sources', 0],
  ['platters', 3],
])('deleting the list leaves %s with %i rows', async (tableName, expectedRowCount) => {
  await deleteShoppingList(database, list.id);

  expect(await countRows(executeSql, tableName)).toBe(expectedRowCount);
});
