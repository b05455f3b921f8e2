import { desc, type SQL } from 'drizzle-orm';

import { isFruitItem, type ShoppingItem, type ShoppingList } from '@/domain/shopping/shoppingList';

import type { Connection } from '../database';
import { groupRows, insertRows, isInIds, type Page } from '../rows';
import { itemSources, listSources, shoppingItems, shoppingLists } from '../schema/shoppingLists';

type ItemRow = typeof shoppingItems.$inferSelect;
type ItemSourceRow = typeof itemSources.$inferSelect;

export function convertRowToItem(row: ItemRow, sourceRows: ItemSourceRow[]): ShoppingItem {
  const { id, quantityUnits, checked, name, fruitId, unitLabel, unitWeightG } = row;
  if (name !== null) return { kind: 'text', id, quantityUnits, checked, name };
  if (fruitId === null || unitLabel === null || unitWeightG === null) {
    throw new Error(`Shopping item ${id} has neither a name nor a fruitId with a unit`);
  }

  const { computedUnits, increaseUnits, isManual } = row;
  const sources = sourceRows.map(({ platterId, edibleWeightMg }) => ({ platterId, edibleWeightMg }));
  return {
    kind: 'fruit',
    id,
    quantityUnits,
    checked,
    fruitId,
    unitLabel,
    unitWeightG,
    computedUnits,
    increaseUnits,
    isManual,
    sources,
  };
}

/** Returns whole lists, newest first. */
export async function selectLists(connection: Connection, condition?: SQL, page?: Page): Promise<ShoppingList[]> {
  const query = connection
    .select()
    .from(shoppingLists)
    .where(condition)
    .orderBy(desc(shoppingLists.createdAt), desc(shoppingLists.id));
  const listRows = await (page ? query.limit(page.limit).offset(page.offset) : query);
  if (listRows.length === 0) return [];

  const listIds = listRows.map((row) => row.id);
  const [listSourceRows, itemRows, itemSourceRows] = await Promise.all([
    connection.select().from(listSources).where(isInIds(listSources.listId, listIds)).orderBy(listSources.position),
    connection
      .select()
      .from(shoppingItems)
      .where(isInIds(shoppingItems.listId, listIds))
      .orderBy(shoppingItems.position),
    connection.select().from(itemSources).where(isInIds(itemSources.listId, listIds)).orderBy(itemSources.position),
  ]);
  const getListSourceRows = groupRows(listSourceRows, (row) => row.listId);
  const getItemRows = groupRows(itemRows, (row) => row.listId);
  const getItemSourceRowsOfList = groupRows(itemSourceRows, (row) => row.listId);

  return listRows.map((listRow) => {
    const getItemSourceRows = groupRows(getItemSourceRowsOfList(listRow.id), (row) => row.itemId);
    return {
      ...listRow,
      sources: getListSourceRows(listRow.id).map(({ platterId, platterName }) => ({ platterId, platterName })),
      items: getItemRows(listRow.id).map((itemRow) => convertRowToItem(itemRow, getItemSourceRows(itemRow.id))),
    };
  });
}

/** Stores each list whole, in place of any stored list with its id. */
export async function replaceLists(connection: Connection, lists: ShoppingList[]): Promise<void> {
  const listIds = lists.map((list) => list.id);
  const listSourceRows = lists.flatMap(({ id: listId, sources }) =>
    sources.map((source, position) => ({ ...source, listId, position })),
  );
  const itemRows = lists.flatMap(({ id: listId, items }) =>
    items.map((item, position) => ({ ...item, listId, position })),
  );
  const itemSourceRows = lists.flatMap(({ id: listId, items }) =>
    items
      .filter(isFruitItem)
      .flatMap(({ id: itemId, sources }) =>
        sources.map((source, position) => ({ ...source, listId, itemId, position })),
      ),
  );

  await connection.delete(shoppingLists).where(isInIds(shoppingLists.id, listIds));
  await insertRows(connection, shoppingLists, lists);
  await insertRows(connection, listSources, listSourceRows);
  await insertRows(connection, shoppingItems, itemRows);
  await insertRows(connection, itemSources, itemSourceRows);
}
