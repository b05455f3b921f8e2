import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { buildList, buildPricedShopUnit, GARDEN_PARTY } from '../support/fixtures';
import { eraseAllData, openList, openYourData } from '../support/flows';
import { launchApp, launchStudio } from '../support/launchApp';
import { getButton, getHeading, getPlatterNames } from '../support/queries';

const USER_DATA = {
  settings: { defaultGuestCount: 24 },
  shopUnits: [buildPricedShopUnit('grape', 300)],
  platters: [GARDEN_PARTY],
  shoppingLists: [buildList([GARDEN_PARTY])],
};

describe('"Erase all data"', () => {
  describe('with a platter and a list open', () => {
    beforeEach(async () => {
      await launchStudio(GARDEN_PARTY, USER_DATA);
      await openList();
      await openYourData();
      await eraseAllData();
    });

    test('opens an empty My Platters', () => {
      expect(getHeading('No platters yet')).toBeOnTheScreen();
    });

    test('resets the settings', async () => {
      await pressTab('Settings');

      expect(getButton('Default guests: 10')).toBeOnTheScreen();
    });

    test.each([
      ['Studio', 'What are you serving?'],
      ['Shopping', 'No shopping lists yet'],
    ])('returns the %s tab to "%s"', async (tabName, expectedHeading) => {
      await pressTab(tabName);

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    });
  });

  test('deletes the cached copies of shared files', async () => {
    const { services } = await launchApp({ ...USER_DATA, url: '/your-data' });

    await eraseAllData();

    expect(services.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('keeps the data when canceled', async () => {
    await launchApp({ ...USER_DATA, url: '/your-data' });
    await pressButton('Erase all data');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getPlatterNames()).toEqual(['Garden party']);
  });
});

test('a running erase offers no Cancel', async () => {
  const { database } = await launchApp(USER_DATA);
  await openYourData();
  database.blockStatements(/^commit/);

  await eraseAllData();

  expect(getHeading('Erasing…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
});
