import * as fc from 'fast-check';

import { SEED } from '@/domain/__tests__/arbitraries';
import { buildUserData } from '@/domain/shopping/__tests__/listFixtures';
import { isFruitItem } from '@/domain/shopping/shoppingList';
import { sumShares } from '@/domain/zones';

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

function listFruitItems({ shoppingLists }) {
  return shoppingLists.flatMap((list) => list.items).filter(isFruitItem);
}

function getManualQuantitiesByItemId(userData) {
  const manualItems = listFruitItems(userData).filter((item) => item.isManual);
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

/** Runs random user operations and restarts, and calls `checkState` after each operation. */
function assertInvariant(checkState) {
  const property = fc.asyncProperty(inputsArbitrary, async (inputs) => {
    const databasePath = createDatabasePath();
    let executeSql = await openConnection(databasePath);
    let database = await seedTestDatabase(initialUserData, executeSql);
    const runOperation = createOperationRunner();
    const expectedManualQuantities = getManualQuantitiesByItemId(initialUserData);

    for (const input of inputs) {
      updateManualQuantities(expectedManualQuantities, await runOperation(database, input), input);
      const userData = await exportUserData(database);
      if (input.restartsAfterwards) {
        executeSql = await openConnection(databasePath);
        database = await openTestDatabase(executeSql);
      }
      await checkState({ userData, expectedManualQuantities, database, executeSql });
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: 20 });
}

describe('through random user operations and restarts', () => {
  test('the shares of each platter total 100', async () => {
    await assertInvariant(({ userData }) => {
      expect(userData.platters.filter(({ zones }) => sumShares(zones) !== 100)).toEqual([]);
    });
  });

  test('no list repeats a fruit', async () => {
    await assertInvariant(({ userData }) => {
      for (const { items } of userData.shoppingLists) {
        const fruitIds = items.filter(isFruitItem).map((item) => item.fruitId);
        expect(fruitIds.filter((fruitId, index) => fruitIds.indexOf(fruitId) !== index)).toEqual([]);
      }
    });
  });

  test('an item that is not manual has its computed quantity', async () => {
    await assertInvariant(({ userData }) => {
      const computedItems = listFruitItems(userData).filter((item) => !item.isManual);
      expect(computedItems.filter((item) => item.quantityUnits !== item.computedUnits)).toEqual([]);
    });
  });

  test('a checked item has no increase', async () => {
    await assertInvariant(({ userData }) => {
      expect(listFruitItems(userData).filter((item) => item.checked && item.increaseUnits > 0)).toEqual([]);
    });
  });

  test('a manual quantity changes only when it is set, reset or deleted with its list', async () => {
    await assertInvariant(({ userData, expectedManualQuantities }) => {
      expect(getManualQuantitiesByItemId(userData)).toEqual(expectedManualQuantities);
    });
  });

  test('no foreign key is violated', async () => {
    await assertInvariant(async ({ executeSql }) => {
      expect(await executeSql('PRAGMA foreign_key_check')).toEqual([]);
    });
  });

  test('a restart changes no data', async () => {
    await assertInvariant(async ({ userData: userDataBeforeRestart, database }) => {
      expect(await exportUserData(database)).toEqual(userDataBeforeRestart);
    });
  });
});
