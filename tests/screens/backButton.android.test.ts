import { screen } from '@testing-library/react-native';

import { enterText, pressAndroidBack, pressButton } from '../support/actions';
import { GARDEN_PARTY } from '../support/fixtures';
import { chooseMenuItem, eraseAllData, openFruitPicker, submitName } from '../support/flows';
import { launchApp, launchList, launchStudio } from '../support/launchApp';
import { getButton, getHeading, getSelectedTabName, queryButton } from '../support/queries';

describe('with unsaved changes in the Studio, Back', () => {
  beforeEach(async () => {
    await launchStudio();
    await pressButton('Guests: increase');
  });

  test('asks whether to save', async () => {
    await pressAndroidBack();

    expect(getHeading('Save your changes?')).toBeOnTheScreen();
  });

  test.each([
    ['Save', '11 guests · 2 zones'],
    ['Discard', '10 guests · 2 zones'],
  ])('and then %s shows the platter in My Platters with "%s"', async (answer, expectedDetails) => {
    await pressAndroidBack();

    await pressButton(answer);

    expect(getSelectedTabName()).toBe('My Platters');
    expect(screen.getByText(expectedDetails)).toBeOnTheScreen();
  });

  test('dismisses the leave guard when pressed again', async () => {
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.queryByText('Save your changes?')).not.toBeOnTheScreen();
    expect(getButton('Guests: 11')).toBeOnTheScreen();
  });

  test('closes a sheet without asking', async () => {
    await pressButton('Occasion: Brunch');

    await pressAndroidBack();

    expect(screen.queryByRole('heading', { name: 'Occasion' })).not.toBeOnTheScreen();
    expect(getButton('Guests: 11')).toBeOnTheScreen();
  });

  test('closes the zone panel without asking', async () => {
    await pressButton('Kiwi');

    await pressAndroidBack();

    expect(queryButton('Remove zone')).not.toBeOnTheScreen();
    expect(getSelectedTabName()).toBe('Studio');
  });

  test('returns from the fruit picker without asking', async () => {
    await openFruitPicker('Kiwi');

    await pressAndroidBack();

    expect(getButton('Change fruit')).toBeOnTheScreen();
  });
});

test('Back leaves an unchanged platter without asking', async () => {
  await launchStudio();

  await pressAndroidBack();

  expect(getSelectedTabName()).toBe('My Platters');
});

test('Back asks before it discards typed text', async () => {
  await launchList();
  await pressButton('Add an item');
  await enterText('Name', 'Mint');

  await pressAndroidBack();

  expect(getHeading('Discard what you typed?')).toBeOnTheScreen();
});

test('Back ends the selection of platters', async () => {
  await launchApp({ platters: [GARDEN_PARTY] });
  await pressButton('Select');

  await pressAndroidBack();

  expect(getHeading('My Platters')).toBeOnTheScreen();
});

test('Back cancels the Recalculate dialog', async () => {
  await launchList();
  await pressButton('Kiwi quantity: increase');
  await pressButton('Recalculate');

  await pressAndroidBack();

  expect(queryButton('Keep my changes')).not.toBeOnTheScreen();
  expect(getButton('Kiwi quantity: 9')).toBeOnTheScreen();
});

test('Back goes from a new list to the list of lists', async () => {
  await launchApp({ platters: [GARDEN_PARTY] });
  await chooseMenuItem('Garden party', 'Add to shopping list');
  await submitName('Saturday market', 'Create list');

  await pressAndroidBack();

  expect(getHeading('Shopping')).toBeOnTheScreen();
  expect(getButton('Saturday market')).toBeOnTheScreen();
});

test('Back does not close the dialog of a running erase', async () => {
  const { database } = await launchApp({ url: '/your-data' });
  database.blockStatements(/^commit/);
  await eraseAllData();

  await pressAndroidBack();

  expect(getHeading('Erasing…')).toBeOnTheScreen();
});
