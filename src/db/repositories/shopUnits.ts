import { eq } from 'drizzle-orm';

import type { StoredShopUnit } from '@/domain/backup';
import type { ShopUnit } from '@/domain/catalog';

import type { Connection, Database } from '../database';
import { insertRows, isInIds } from '../rows';
import { shopUnits } from '../schema/shopUnits';

export async function selectShopUnits(connection: Connection): Promise<StoredShopUnit[]> {
  const rows = await connection.select().from(shopUnits).orderBy(shopUnits.fruitId);
  return rows.map(({ priceMinor, currencyCode, ...row }) => ({
    ...row,
    price: priceMinor === null || currencyCode === null ? null : { amountMinor: priceMinor, currencyCode },
  }));
}

export async function replaceShopUnits(connection: Connection, newShopUnits: StoredShopUnit[]): Promise<void> {
  const fruitIds = newShopUnits.map((shopUnit) => shopUnit.fruitId);
  const rows = newShopUnits.map(({ price, ...shopUnit }) => ({
    ...shopUnit,
    priceMinor: price?.amountMinor,
    currencyCode: price?.currencyCode,
  }));

  await connection.delete(shopUnits).where(isInIds(shopUnits.fruitId, fruitIds));
  await insertRows(connection, shopUnits, rows);
}

export function listShopUnits(database: Database): Promise<ShopUnit[]> {
  return database.runQueries(selectShopUnits);
}

export function saveShopUnit(database: Database, shopUnit: ShopUnit, modifiedAt: string): Promise<void> {
  return database.runTransaction((connection) => replaceShopUnits(connection, [{ ...shopUnit, modifiedAt }]));
}

export async function deleteShopUnit(database: Database, fruitId: string): Promise<void> {
  await database.runQueries((connection) => connection.delete(shopUnits).where(eq(shopUnits.fruitId, fruitId)));
}
