import { and, desc, eq } from 'drizzle-orm';

import { addPlattersToList, buildShoppingList, type ConsolidationContext } from '@/domain/shopping/consolidation';
import type { ListWithPlatters, ShoppingItem, ShoppingList } from '@/domain/shopping/shoppingList';

import type { Connection, Database } from '../database';
import { groupRows, type Page } from '../rows';
import { selectPlattersByIds } from './platterRows';
import { convertRowToItem, replaceLists, selectLists } from './shoppingListRows';
import { listSources, shoppingItems, shoppingLists } from '../schema/shoppingLists';

function getPlatterIds(list: ShoppingList): string[] {
  return list.sources.map((source) => source.platterId);
}

async function attachPlatters(connection: Connection, lists: ShoppingList[]): Promise<ListWithPlatters[]> {
  const platters = await selectPlattersByIds(connection, lists.flatMap(getPlatterIds));
  const getPlatters = groupRows(platters, (platter) => platter.id);
  return lists.map((list) => ({ list, platters: getPlatterIds(list).flatMap(getPlatters) }));
}

async function selectExistingList(connection: Connection, listId: string): Promise<ShoppingList> {
  const lists = await selectLists(connection, eq(shoppingLists.id, listId));
  if (lists.length === 0) throw new Error(`Unknown listId: ${listId}`);
  return lists[0];
}

export function listShoppingLists(database: Database, page?: Page): Promise<ListWithPlatters[]> {
  return database.runQueries(async (connection) =>
    attachPlatters(connection, await selectLists(connection, undefined, page)),
  );
}

export function findShoppingList(database: Database, listId: string): Promise<ListWithPlatters | null> {
  return database.runQueries(async (connection) => {
    const lists = await selectLists(connection, eq(shoppingLists.id, listId));
    return (await attachPlatters(connection, lists)).at(0) ?? null;
  });
}

export async function findListNamesUsingPlatter(database: Database, platterId: string): Promise<string[]> {
  const rows = await database.runQueries((connection) =>
    connection
      .select({ name: shoppingLists.name })
      .from(shoppingLists)
      .innerJoin(listSources, eq(listSources.listId, shoppingLists.id))
      .where(eq(listSources.platterId, platterId))
      .orderBy(desc(shoppingLists.createdAt)),
  );
  return rows.map((row) => row.name);
}

export function createShoppingList(
  database: Database,
  { name, platterIds }: { name: string; platterIds: string[] },
  context: ConsolidationContext,
  createdAt: string,
): Promise<ShoppingList> {
  return database.runTransaction(async (connection) => {
    const platters = await selectPlattersByIds(connection, platterIds);
    const list = buildShoppingList({ name, platters, createdAt }, context);
    await replaceLists(connection, [list]);
    return list;
  });
}

export function addShoppingListPlatters(
  database: Database,
  { listId, platterIds }: { listId: string; platterIds: string[] },
  context: ConsolidationContext,
  modifiedAt: string,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const storedList = await selectExistingList(connection, listId);
    const list = addPlattersToList(storedList, await selectPlattersByIds(connection, platterIds), context);
    if (list !== storedList) await replaceLists(connection, [{ ...list, modifiedAt }]);
  });
}

/** Applies `updateList` to the stored list inside one transaction, so that it overwrites no concurrent change. */
export function updateShoppingList(
  database: Database,
  listId: string,
  updateList: (stored: ListWithPlatters) => ShoppingList,
  modifiedAt: string,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const [stored] = await attachPlatters(connection, [await selectExistingList(connection, listId)]);
    await replaceLists(connection, [{ ...updateList(stored), modifiedAt }]);
  });
}

/** Stores the quantity and check state that `updateItem` derives from the stored item. */
export function updateShoppingItem(
  database: Database,
  { listId, itemId }: { listId: string; itemId: string },
  updateItem: (stored: ShoppingItem) => ShoppingItem,
  modifiedAt: string,
): Promise<void> {
  const isItemRow = and(eq(shoppingItems.listId, listId), eq(shoppingItems.id, itemId));

  return database.runTransaction(async (connection) => {
    const itemRows = await connection.select().from(shoppingItems).where(isItemRow);
    if (itemRows.length === 0) throw new Error(`Unknown itemId: ${itemId}`);

    const item = updateItem(convertRowToItem(itemRows[0], []));
    const fruitFields = item.kind === 'fruit' ? { isManual: item.isManual, increaseUnits: item.increaseUnits } : {};
    await connection
      .update(shoppingItems)
      .set({ quantityUnits: item.quantityUnits, checked: item.checked, ...fruitFields })
      .where(isItemRow);
    await connection.update(shoppingLists).set({ modifiedAt }).where(eq(shoppingLists.id, listId));
  });
}

export async function deleteShoppingList(database: Database, listId: string): Promise<void> {
  await database.runTransaction((connection) => connection.delete(shoppingLists).where(eq(shoppingLists.id, listId)));
}
