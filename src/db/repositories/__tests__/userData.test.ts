import { readFileSync } from 'node:fs';

import { buildPlatter, JANUARY_1, JANUARY_2, JANUARY_3 } from '@/domain/__tests__/fruitFixtures';
import { brunch, buildList, buildUserData, dessert, picnic } from '@/domain/shopping/__tests__/listFixtures';

import { createSqlExecutor } from '../../../../tests/support/sqlite';
import { countRows, dumpTables, openTestDatabase, seedTestDatabase } from '../../__tests__/databaseFixtures';
import { createDatabasePath } from '../../__tests__/temporaryFiles';
import { deletePlatter, findPlatter, setPlatterFavorite } from '../platters';
import { eraseUserData, exportUserData, restoreUserData } from '../userData';

const userData = buildUserData({ platters: [brunch] });

/** Has the same record ids as `userData`, with other content. */
function buildEditedUserData(modifiedAt) {
  return {
    settings: { defaultGuestCount: 80, units: 'metric', region: 'australia-nz', modifiedAt },
    shopUnits: [{ fruitId: 'grape', unitLabel: 'case', unitWeightG: 4500, price: null, modifiedAt }],
    platters: [{ ...brunch, name: 'Lunch', isFavorite: true, zones: dessert.zones, modifiedAt }],
    shoppingLists: [{ ...buildList([picnic]), id: 'saturday', modifiedAt }],
  };
}

function buildPlatters(platterCount) {
  return Array.from({ length: platterCount }, (_, index) => buildPlatter(`platter-${index}`));
}

describe('restoreUserData', () => {
  test('replaces each older record whole', async () => {
    const database = await seedTestDatabase(userData);
    const newerUserData = buildEditedUserData(JANUARY_2);

    await restoreUserData(database, newerUserData);

    expect(await exportUserData(database)).toEqual(newerUserData);
  });

  test.each([
    ['newer', JANUARY_2],
    ['equally old', JANUARY_1],
  ])('keeps each stored record that is %s', async (_description, modifiedAt) => {
    const storedUserData = buildEditedUserData(modifiedAt);
    const database = await seedTestDatabase(storedUserData);

    await restoreUserData(database, userData);

    expect(await exportUserData(database)).toEqual(storedUserData);
  });

  test('keeps a platter that was only starred after the backup', async () => {
    const database = await seedTestDatabase(userData);
    await setPlatterFavorite(database, { id: 'brunch', isFavorite: true }, JANUARY_3);

    await restoreUserData(database, buildEditedUserData(JANUARY_2));

    expect(await findPlatter(database, 'brunch')).toMatchObject({ name: 'Brunch' });
  });

  test('ignores settings that the user never changed', async () => {
    const database = await openTestDatabase();

    await restoreUserData(database, { ...userData, settings: { ...userData.settings, modifiedAt: null } });

    expect((await exportUserData(database)).settings.region).toBe('north-america');
  });

  test('deletes nothing that the backup lacks', async () => {
    const database = await seedTestDatabase(userData);

    await restoreUserData(database, await exportUserData(await openTestDatabase()));

    expect(await exportUserData(database)).toEqual(userData);
  });

  test('restores a deleted platter', async () => {
    const database = await seedTestDatabase(userData);
    await deletePlatter(database, 'brunch');

    await restoreUserData(database, userData);

    expect(await findPlatter(database, 'brunch')).toEqual(brunch);
  });

  test('is idempotent', async () => {
    const executeSql = createSqlExecutor();
    const database = await seedTestDatabase(userData, executeSql);
    const tablesAfterOneRestore = await dumpTables(executeSql);

    await restoreUserData(database, userData);

    expect(await dumpTables(executeSql)).toEqual(tablesAfterOneRestore);
  });

  test('counts only the records that it adds or replaces', async () => {
    const database = await seedTestDatabase(userData);

    const counts = await restoreUserData(database, { ...userData, platters: [brunch, picnic, dessert] });

    expect(counts).toEqual({ platterCount: 2, listCount: 0 });
  });

  test('reports its progress up to 1', async () => {
    const onProgress = jest.fn();

    await restoreUserData(await openTestDatabase(), { ...userData, platters: buildPlatters(199) }, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [0.995], [1]]);
  });

  test('stores 5,000 platters, more than one statement can bind', async () => {
    const executeSql = createSqlExecutor();

    await restoreUserData(await openTestDatabase(executeSql), { ...userData, platters: buildPlatters(5000) });

    expect(await countRows(executeSql, 'platters')).toBe(5000);
  });
});

describe('eraseUserData', () => {
  test('leaves the tables of a fresh install', async () => {
    const executeFreshSql = createSqlExecutor();
    await openTestDatabase(executeFreshSql);
    const executeSql = createSqlExecutor();
    const database = await seedTestDatabase(userData, executeSql);
    await executeSql("INSERT INTO season_overrides VALUES ('grape', NULL, '[9]', ?)", [JANUARY_1]);

    await eraseUserData(database, 'north-america');

    expect(await dumpTables(executeSql)).toEqual(await dumpTables(executeFreshSql));
  });

  test('leaves no text of earlier deleted platters in the database file', async () => {
    const databasePath = createDatabasePath();
    const executeSql = createSqlExecutor(databasePath);
    const database = await seedTestDatabase({ ...userData, platters: buildPlatters(200) }, executeSql);
    await executeSql("DELETE FROM platters WHERE id <> 'platter-0'");

    await eraseUserData(database, 'north-america');

    expect(readFileSync(databasePath).includes('platter-')).toBe(false);
  });
});
