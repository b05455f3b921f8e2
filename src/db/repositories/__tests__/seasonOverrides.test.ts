import { JANUARY_1 } from '@/domain/__tests__/fruitFixtures';

import { openTestDatabase } from '../../__tests__/databaseFixtures';
import { listSeasonOverrides, replaceSeasonOverrides } from '../seasonOverrides';

function buildOverride(fruitId, region = null) {
  return { fruitId, region, seasonMonths: [8, 9, 10], fetchedAt: JANUARY_1 };
}

test.each([
  ['another fruit', [buildOverride('kiwi')]],
  ['a general and a regional entry for one fruit', [buildOverride('grape'), buildOverride('grape', 'europe')]],
  ['an empty array', []],
])('replaces the stored overrides with %s', async (_description, overrides) => {
  const database = await openTestDatabase();
  await replaceSeasonOverrides(database, [buildOverride('grape')]);

  await replaceSeasonOverrides(database, overrides);

  expect(await listSeasonOverrides(database)).toEqual(overrides);
});
