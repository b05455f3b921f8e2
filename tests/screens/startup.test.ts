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
  describe('a database that cannot open', () => {
    beforeEach(async () => {
      const { services, startApp } = await installApp(USER_DATA);
      services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
      await startApp();
    });

    test('gets its own screen', () => {
      expect(getHeading('Rondelle can’t open your data')).toBeOnTheScreen();
    });

    test('opens with its data after Retry', async () => {
      await pressButton('Retry');

      expect(getPlatterNames()).toEqual(['Garden party']);
    });
  });

  describe('after Retry, a database of a newer app', () => {
    let app;

    beforeEach(async () => {
      app = await installApp(USER_DATA);
      await app.database.executeSql('PRAGMA user_version = 99');
      await app.startApp();
      await pressButton('Retry');
    });

    test('still gets its own screen', () => {
      expect(getHeading('Update Rondelle to continue')).toBeOnTheScreen();
    });

    test('is unchanged', async () => {
      expect(await app.database.executeSql('PRAGMA user_version')).toEqual([[99]]);
      expect(await app.database.executeSql('select name from platters')).toEqual([['Garden party']]);
    });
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

describe('after a render error', () => {
  let getCurrentDate;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    getCurrentDate = jest.fn(() => {
      throw new Error('Injected render error');
    });
    await launchApp({ ...USER_DATA, services: { getCurrentDate } });
  });

  test('the error boundary shows', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('Retry renders the app again', async () => {
    getCurrentDate.mockReturnValue(TODAY);

    await pressButton('Retry');

    expect(getPlatterNames()).toEqual(['Garden party']);
  });
});

describe('a launch from a link', () => {
  test('to a platter opens it in the Studio', async () => {
    await launchApp({ ...USER_DATA, url: `/platter/${GARDEN_PARTY.id}` });

    expect(getButton('Rename Garden party')).toBeOnTheScreen();
  });

  describe.each([
    ['/platter/missing', 'Platter not found'],
    ['/shopping/missing', 'List not found'],
    ['/fruit/durian', 'Fruit not found'],
    ['/no/such/route', 'Page not found'],
    ['/prep-plan', 'Platter not found'],
    ['/pick-fruit?zoneId=missing', 'Platter not found'],
  ])('to %s', (url, expectedHeading) => {
    beforeEach(async () => {
      await launchApp({ ...USER_DATA, url });
    });

    test(`shows "${expectedHeading}"`, () => {
      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    });

    test('offers a button that opens My Platters', async () => {
      await pressButton('Go to My Platters');

      expect(getSelectedTabName()).toBe('My Platters');
    });
  });
});
