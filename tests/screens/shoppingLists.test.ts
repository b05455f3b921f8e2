import { screen } from '@testing-library/react-native';

import { doubleTapButton, pressButton, pressCheckbox, pressLastButton, pressTab } from '../support/actions';
import { buildList, buildPlatter, buildPricedShopUnit, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { chooseMenuItem, openList, removeListPlatter, submitName } from '../support/flows';
import { launchApp, launchList } from '../support/launchApp';
import { getButton, getHeading, getItemNames, getItemTexts, getTextGroup, getTexts } from '../support/queries';

const PLATTERS = [GARDEN_PARTY, OFFICE_LUNCH];

test('a fresh install reaches a shopping list in four taps', async () => {
  await launchApp();

  await pressButton('From template');
  await pressButton('Holiday');
  await pressButton('Add to shopping list');
  await pressButton('Create list');

  expect(getItemNames()).toEqual(['Pomegranate', 'Pears', 'Persimmons', 'Red grapes', 'Oranges', 'Kiwi']);
});

test('a computed quantity above 9,999 can be decreased', async () => {
  await launchList([buildPlatter({ guestCount: 500 })], {
    shopUnits: [{ ...buildPricedShopUnit('kiwi', 1), unitWeightG: 2 }],
  });
  await pressLastButton('Recalculate');
  expect(getButton('Kiwi quantity: 16,448')).toBeOnTheScreen();

  await pressButton('Kiwi quantity: decrease');

  expect(getButton('Kiwi quantity: 16,447')).toBeOnTheScreen();
});

describe('the list of lists', () => {
  test('without lists or platters, leads to a first platter', async () => {
    await launchApp({ url: '/shopping' });
    expect(getHeading('No shopping lists yet')).toBeOnTheScreen();

    await pressButton('Choose platters');
    await pressButton('From template');
    await pressButton('Holiday');

    expect(getButton('Rename Winter open house')).toBeOnTheScreen();
  });

  test('shows the name, the counts and the date, with a check that was just made', async () => {
    await launchApp({ platters: PLATTERS, shoppingLists: [buildList(PLATTERS)] });
    await openList();
    await pressCheckbox('Kiwi');

    await pressButton('Back');

    expect(getTexts(getButton('Weekend shop'))).toEqual(['Weekend shop', '1 of 3 checked · Nov 2']);
  });

  test('has one list after a double tap on "Create list"', async () => {
    await launchApp({ platters: PLATTERS, url: '/shopping' });
    await pressButton('New list');
    await pressCheckbox('Garden party');
    await pressButton('Continue with 1 platter');

    await doubleTapButton('Create list');
    await pressButton('Back');

    expect(screen.getAllByText('Garden party').length).toBe(1);
  });

  test('appears after a second press on the Shopping tab', async () => {
    await launchList();

    await pressTab('Shopping');

    expect(getHeading('Shopping')).toBeOnTheScreen();
  });
});

describe('the menu of a list', () => {
  beforeEach(async () => {
    await launchList();
  });

  test('renames it', async () => {
    await chooseMenuItem('Weekend shop', 'Rename list');

    await submitName('Friday market');
    await pressButton('Back');

    expect(getButton('Friday market')).toBeOnTheScreen();
  });

  test('deletes it after a confirmation', async () => {
    await chooseMenuItem('Weekend shop', 'Delete list');

    await pressButton('Delete');

    expect(getHeading('No shopping lists yet')).toBeOnTheScreen();
  });

  test('keeps it when the deletion is canceled', async () => {
    await chooseMenuItem('Weekend shop', 'Delete list');

    await pressButton('Cancel');

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi']);
  });
});

describe('the platters of a list', () => {
  async function addPlatterThroughPicker(platterName) {
    await pressTab('My Platters');
    await chooseMenuItem(platterName, 'Add to shopping list');
    await pressButton('Weekend shop');
  }

  test('a platter added through the picker is summed with the list before rounding', async () => {
    await launchList([GARDEN_PARTY], { platters: PLATTERS });

    await addPlatterThroughPicker('Office lunch');

    expect(getItemTexts('Red grapes')).toEqual(['Red grapes', '500 g bunches', '2', 'Garden party, Office lunch']);
  });

  test('the picker marks a list that already holds the platter', async () => {
    await launchList();
    await pressTab('My Platters');

    await chooseMenuItem('Garden party', 'Add to shopping list');

    expect(getTexts(getButton('Weekend shop'))).toContain('Already on this list');
  });

  test('adding the same platter again changes nothing', async () => {
    await launchList();

    await addPlatterThroughPicker('Garden party');

    expect(getItemTexts('Kiwi')).toEqual(['Kiwi', 'about 90 g each', '8', 'Garden party']);
  });

  test('a platter can be added from the list’s menu', async () => {
    await launchList([GARDEN_PARTY], { platters: PLATTERS });
    await chooseMenuItem('Weekend shop', 'Platters on this list');

    await pressButton('Add platters');
    await pressCheckbox('Office lunch');
    await pressButton('Add 1 platter');

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges']);
  });

  test('removing a platter subtracts its fruit from the list', async () => {
    await launchList(PLATTERS);

    await removeListPlatter('Garden party');

    expect(getItemNames()).toEqual(['Red grapes', 'Oranges']);
    expect(getButton('Red grapes quantity: 1')).toBeOnTheScreen();
  });

  test('an emptied list offers to add platters', async () => {
    await launchList();
    await removeListPlatter('Garden party');

    await pressButton('Add platters');

    expect(screen.getByRole('heading', { name: 'Choose platters' })).toBeOnTheScreen();
  });

  test('an item shows its total weight and each platter’s part', async () => {
    await launchList(PLATTERS);

    await pressButton('Red grapes');

    expect(getTextGroup('990 g')).toEqual(['990 g', 'before cutting']);
    expect(getTextGroup('Garden party')).toEqual(['Garden party', '781 g']);
    expect(getTextGroup('Office lunch')).toEqual(['Office lunch', '208 g']);
  });
});

test.each([
  ['going back', () => pressButton('Back')],
  ['changing the tab', () => pressTab('Settings')],
])('an open list keeps the screen awake until %s', async (_action, leaveList) => {
  const releaseScreen = jest.fn();
  const keepScreenAwake = jest.fn(() => releaseScreen);
  await launchList([GARDEN_PARTY], { services: { keepScreenAwake } });
  expect(releaseScreen).not.toHaveBeenCalled();

  await leaveList();

  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(releaseScreen).toHaveBeenCalledTimes(1);
});
