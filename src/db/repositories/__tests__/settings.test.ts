import { JANUARY_2 } from '@/domain/__tests__/fruitFixtures';

import { openTestDatabase } from '../../__tests__/databaseFixtures';
import { getSettings, initializeSettings, updateSettings } from '../settings';

const INITIAL_SETTINGS = { defaultGuestCount: 10, units: 'metric', region: 'north-america', modifiedAt: null };

test('the first launch stores the defaults', async () => {
  expect(await getSettings(await openTestDatabase())).toEqual(INITIAL_SETTINGS);
});

test('a later launch in another region keeps the stored region', async () => {
  const database = await openTestDatabase();

  await initializeSettings(database, 'europe');

  expect(await getSettings(database)).toEqual(INITIAL_SETTINGS);
});

test('an update changes the given field and modifiedAt', async () => {
  const database = await openTestDatabase();

  await updateSettings(database, () => ({ units: 'imperial' }), JANUARY_2);

  expect(await getSettings(database)).toEqual({ ...INITIAL_SETTINGS, units: 'imperial', modifiedAt: JANUARY_2 });
});
