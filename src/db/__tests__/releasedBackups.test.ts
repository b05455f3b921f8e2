import fruits from '@/catalog/fruits.json';
import { getKnownFruitIds } from '@/domain/fruit';
import { parseBackup } from '@/domain/parseBackup';

import { seedTestDatabase } from './databaseFixtures';
import version1 from './releasedBackups/version1.json';
import { exportUserData } from '../repositories/userData';

test('a version 1 backup restores with all of its data', async () => {
  const { settings, shopUnits, platters, shoppingLists } = version1;

  const { backup } = parseBackup(JSON.stringify(version1), getKnownFruitIds(fruits));

  expect(await exportUserData(await seedTestDatabase(backup))).toEqual({
    settings,
    shopUnits,
    platters,
    shoppingLists,
  });
});
