import { JANUARY_1, JANUARY_2 } from '@/domain/__tests__/fruitFixtures';

import { openTestDatabase } from '../../__tests__/databaseFixtures';
import { deleteShopUnit, listShopUnits, saveShopUnit } from '../shopUnits';

const price = { amountMinor: 1299, currencyCode: 'EUR' };
const grapeCase = { fruitId: 'grape', unitLabel: 'case', unitWeightG: 4500, price };
let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await saveShopUnit(database, grapeCase, JANUARY_1);
});

test.each([{ unitWeightG: 9000 }, { price: null }, { price: { ...price, amountMinor: 0 } }])(
  'saving again with %j replaces the unit of that fruit',
  async (changes) => {
    await saveShopUnit(database, { ...grapeCase, ...changes }, JANUARY_2);

    expect(await listShopUnits(database)).toEqual([{ ...grapeCase, ...changes, modifiedAt: JANUARY_2 }]);
  },
);

test('resetting one fruit keeps the others', async () => {
  await saveShopUnit(database, { ...grapeCase, fruitId: 'kiwi' }, JANUARY_2);

  await deleteShopUnit(database, 'grape');

  expect(await listShopUnits(database)).toMatchObject([{ fruitId: 'kiwi' }]);
});
