import * as fc from 'fast-check';

import { SEED } from '@/domain/__tests__/arbitraries';
import { sumNumbers } from '@/domain/numbers';
import { buildUserData } from '@/domain/shopping/__tests__/listFixtures';
import { isFruitItem } from '@/domain/shopping/shoppingList';
import { getShares } from '@/domain/zones';

import { openTestDatabase, seedTestDatabase } from './databaseFixtures';
import { createDatabasePath } from './temporaryFiles';
import { createOperationRunner, inputsArbitrary } from './userOperations';
import { createSqlExecutor } from '../../../tests/support/sqlite';
import { exportUserData } from '../repositories/userData';

const initialUserData = buildUserData();

async function openConnection(databasePath) {
  const executeSql = createSqlExecutor(databasePath);
  // A restart of the app needs no fsync.
  await executeSql('PRAGMA synchronous = OFF');
  return executeSql;
}

function getManualQuantitiesByItemId({ shoppingLists }) {
  const manualItems = shoppingLists.flatMap((list) => list.items).filter((item) => item.isManual);
  return new Map(manualItems.map((item) => [item.id, item.quantityUnits]));
}

/** The model: these are the only operations that may change a manual quantity. */
function updateManualQuantities(quantitiesByItemId, { operationName, list, item }, { quantityUnits }) {
  if (operationName === 'setQuantity' && isFruitItem(item) && quantityUnits !== item.quantityUnits) {
    quantitiesByItemId.set(item.id, quantityUnits);
  } else if (operationName === 'resetQuantity') {
    quantitiesByItemId.delete(item.id);
  } else if (operationName === 'recalculateAndReset' || operationName === 'deleteList') {
    list.items.forEach(({ id }) => quantitiesByItemId.delete(id));
  }
}

function expectConsistentRecords({ platters, shoppingLists }) {
  for (const { zones } of platters) expect(sumNumbers(getShares(zones))).toBe(100);

  for (const { items } of shoppingLists) {
    const fruitItems = items.filter(isFruitItem);
    expect(new Set(fruitItems.map((item) => item.fruitId)).size).toBe(fruitItems.length);
    expect(fruitItems.filter((item) => !item.isManual && item.quantityUnits !== item.computedUnits)).toEqual([]);
    expect(fruitItems.filter((item) => item.checked && item.increaseUnits > 0)).toEqual([]);
  }
}

test('the invariants hold through random user operations and restarts', async () => {
  const property = fc.asyncProperty(inputsArbitrary, async (inputs) => {
    const databasePath = createDatabasePath();
    let executeSql = await openConnection(databasePath);
    let database = await seedTestDatabase(initialUserData, executeSql);
    const runOperation = createOperationRunner();
    const expectedManualQuantities = getManualQuantitiesByItemId(initialUserData);

    for (const input of inputs) {
      updateManualQuantities(expectedManualQuantities, await runOperation(database, input), input);

      const userData = await exportUserData(database);
      expectConsistentRecords(userData);
      expect(getManualQuantitiesByItemId(userData)).toEqual(expectedManualQuantities);
      expect(await executeSql('PRAGMA foreign_key_check')).toEqual([]);

      if (input.restartsAfterwards) {
        executeSql = await openConnection(databasePath);
        database = await openTestDatabase(executeSql);
        expect(await exportUserData(database)).toEqual(userData);
      }
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 20 });
});
