import { buildDesign, JANUARY_1 } from '@/domain/__tests__/fruitFixtures';

import { countRows, openTestDatabase } from './databaseFixtures';
import { createSqlExecutor } from '../../../tests/support/sqlite';
import { savePlatter } from '../repositories/platters';
import { getSettings, updateSettings } from '../repositories/settings';
import { settings } from '../schema/settings';

function incrementGuestCount(database) {
  return updateSettings(database, (stored) => ({ defaultGuestCount: stored.defaultGuestCount + 1 }), JANUARY_1);
}

test('concurrent transactions run one at a time', async () => {
  const database = await openTestDatabase();

  await Promise.all(Array.from({ length: 10 }, () => incrementGuestCount(database)));

  expect(await getSettings(database)).toMatchObject({ defaultGuestCount: 20 });
});

test('a read that starts during a transaction does not see its uncommitted rows', async () => {
  const database = await openTestDatabase();
  let pendingRead;

  const transaction = database.runTransaction(async (connection) => {
    await connection.update(settings).set({ defaultGuestCount: 99 });
    pendingRead = getSettings(database);
    await connection.update(settings).set({ units: 'imperial' });
    throw new Error('Injected fault');
  });

  await expect(transaction).rejects.toThrow('Injected fault');
  expect(await pendingRead).toMatchObject({ defaultGuestCount: 10 });
});

describe('a full disk', () => {
  // The row is larger than a page, so it cannot fit in the existing pages.
  const largeDesign = buildDesign('brunch', { templateId: 'a'.repeat(10_000) });
  let executeSql;
  let database;

  beforeEach(async () => {
    executeSql = createSqlExecutor();
    database = await openTestDatabase(executeSql);
    // SQLite raises this limit to the current page count.
    await executeSql('PRAGMA max_page_count = 1');
  });

  test('is reported as the cause of a failed write', async () => {
    await expect(savePlatter(database, largeDesign, JANUARY_1)).rejects.toHaveProperty('cause.code', 'SQLITE_FULL');
  });

  test('allows a retry once there is space', async () => {
    await expect(savePlatter(database, largeDesign, JANUARY_1)).rejects.toThrow();
    await executeSql('PRAGMA max_page_count = 1000');

    await savePlatter(database, largeDesign, JANUARY_1);

    expect(await countRows(executeSql, 'platters')).toBe(1);
  });
});
