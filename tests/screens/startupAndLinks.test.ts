import { screen } from '@testing-library/react-native';

import { DRAFT_STORAGE_KEY } from '@/stores/draftRecovery';
import { PREFERENCES_STORAGE_KEY } from '@/stores/preferences';

import { pressButton } from '../support/actions';
import { createKeyValueStorage } from '../support/createTestServices';
import { buildPlatter, GARDEN_PARTY, TODAY } from '../support/fixtures';
import { installApp, launchApp } from '../support/launchApp';
import { getButton, getHeading, getPlatterNames, getSelectedTabName, getTexts } from '../support/queries';

const USER_DATA = { platters: [GARDEN_PARTY] };

describe('at launch', () => {
  test('a database that cannot open gets its own screen, and Retry finds the data', async () => {
    const { services, startApp } = await installApp(USER_DATA);
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await startApp();
    expect(getHeading('Rondelle can’t open your data')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getPlatterNames()).toEqual(['Garden party']);
  });

  test('a database of a newer app gets its own screen and stays unchanged through Retry', async () => {
    const { database, startApp } = await installApp(USER_DATA);
    await database.executeSql('PRAGMA user_version = 99');
    await startApp();

    await pressButton('Retry');

    expect(getHeading('Update Rondelle to continue')).toBeOnTheScreen();
    expect(await database.executeSql('PRAGMA user_version')).toEqual([[99]]);
    expect(await database.executeSql('select name from platters')).toEqual([['Garden party']]);
  });

  test.each([
    ['invalid JSON', '{"draft":{"id"'],
    [
      'an unknown fruit',
      JSON.stringify({
        draft: buildPlatter({ sharesByFruitId: { durian: 100 } }),
        baseline: GARDEN_PARTY,
        isStored: true,
      }),
    ],
  ])('a stored draft with %s is dropped', async (_defect, json) => {
    const keyValueStorage = createKeyValueStorage({ [DRAFT_STORAGE_KEY]: json });

    await launchApp({ services: { keyValueStorage }, url: '/studio' });

    expect(getHeading('What are you serving?')).toBeOnTheScreen();
  });

  test('a corrupt preference takes its default, and the others are kept', async () => {
    const json = JSON.stringify({ appearance: 'sepia', autoRefreshSeason: true });
    const keyValueStorage = createKeyValueStorage({ [PREFERENCES_STORAGE_KEY]: json });

    await launchApp({ services: { keyValueStorage }, url: '/settings' });

    expect(getTexts(getButton('Appearance'))).toEqual(['Appearance', 'Match my phone']);
    expect(screen.getByRole('switch', { name: 'Refresh on launch' })).toBeChecked();
  });

  test('unreadable key-value storage does not block the first screen', async () => {
    const { services, startApp } = await installApp(USER_DATA);
    services.keyValueStorage.getItem.mockRejectedValue(new Error('Storage is corrupt'));

    await startApp();

    expect(getPlatterNames()).toEqual(['Garden party']);
  });
});

test('a render error shows the error boundary, and Retry brings the app back', async () => {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  const getCurrentDate = jest.fn(() => {
    throw new Error('Injected render error');
  });
  await launchApp({ ...USER_DATA, services: { getCurrentDate } });
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  getCurrentDate.mockReturnValue(TODAY);

  await pressButton('Retry');

  expect(getPlatterNames()).toEqual(['Garden party']);
});

describe('a link', () => {
  test('to a platter opens it in the Studio', async () => {
    await launchApp({ ...USER_DATA, url: `/platter/${GARDEN_PARTY.id}` });

    expect(getButton('Rename Garden party')).toBeOnTheScreen();
  });

  test.each([
    ['/platter/missing', 'Platter not found'],
    ['/shopping/missing', 'List not found'],
    ['/fruit/durian', 'Fruit not found'],
    ['/no/such/route', 'Page not found'],
    ['/prep-plan', 'Platter not found'],
    ['/pick-fruit?zoneId=missing', 'Platter not found'],
  ])('to %s shows "%s" with a way home', async (url, expectedHeading) => {
    await launchApp({ ...USER_DATA, url });
    expect(getHeading(expectedHeading)).toBeOnTheScreen();

    await pressButton('Go to My Platters');

    expect(getSelectedTabName()).toBe('My Platters');
  });
});
