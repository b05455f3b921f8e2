import { screen } from '@testing-library/react-native';

import { doubleTapButton, enterText, holdButton, pressButton, pressCheckbox, pressTab } from '../support/actions';
import { buildList, buildPlatter, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { chooseMenuItem } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { revealAllRows, swipePlatterCard } from '../support/nativeEvents';
import {
  getButton,
  getCheckbox,
  getHeading,
  getItemNames,
  getPlatterNames,
  getTabs,
  getTexts,
  getZoneShares,
} from '../support/queries';

const PLATTERS = [GARDEN_PARTY, OFFICE_LUNCH];

test('the tabs are in order', async () => {
  await launchApp();

  expect(getTabs().flatMap(getTexts)).toEqual(['Studio', 'Fruits', 'My Platters', 'Shopping', 'Settings']);
});

describe('the list', () => {
  test('a card has the name, the guests, the zones, the occasion and the date', async () => {
    await launchApp({ platters: PLATTERS });

    expect(getTexts(getButton('Office lunch'))).toEqual(['Office lunch', '4 guests · 2 zones', 'Picnic', 'Oct 20']);
  });

  test('starring does not change the order', async () => {
    await launchApp({ platters: PLATTERS });

    await pressCheckbox('Favorite: Office lunch');

    expect(getCheckbox('Favorite: Office lunch')).toBeChecked();
    expect(getPlatterNames()).toEqual(['Garden party', 'Office lunch']);
  });

  test('loads the next page at its end', async () => {
    const names = Array.from({ length: 23 }, (_, index) => `Platter ${index + 1}`);
    const platters = names.map((name, index) =>
      buildPlatter({ name, updatedAt: new Date(2026, 9, 30 - index).toISOString() }),
    );
    await launchApp({ platters });
    expect(getPlatterNames()).not.toContain('Platter 21');

    await revealAllRows(getButton('Platter 1'), getPlatterNames);

    expect(getPlatterNames()).toEqual(names);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    const beachDay = buildPlatter({ name: 'Beach café', occasion: 'picnic', isFavorite: true });
    await launchApp({ platters: [{ ...GARDEN_PARTY, isFavorite: true }, OFFICE_LUNCH, beachDay] });
  });

  test('an occasion shows only its platters', async () => {
    await pressCheckbox('Picnic');

    expect(getPlatterNames()).toEqual(['Beach café', 'Office lunch']);
  });

  test('an occasion and Favorites combine', async () => {
    await pressCheckbox('Picnic');
    await pressCheckbox('Favorites');

    expect(getPlatterNames()).toEqual(['Beach café']);
  });

  test('search ignores case and accents', async () => {
    await enterText('Search by name', 'CAFE');

    expect(getPlatterNames()).toEqual(['Beach café']);
  });

  test('no match has its own state', async () => {
    await pressCheckbox('Wedding');

    expect(getHeading('No platters match')).toBeOnTheScreen();
  });

  test('"Clear filters" shows every platter', async () => {
    await pressCheckbox('Wedding');

    await pressButton('Clear filters');

    expect(getPlatterNames()).toHaveLength(3);
  });
});

describe.each([
  ['a swipe', swipePlatterCard],
  ['the menu', (name) => pressButton(`More for ${name}`)],
])('%s', (_method, revealActions) => {
  beforeEach(async () => {
    await launchApp({ platters: PLATTERS });
    await revealActions('Office lunch');
  });

  test('marks a favorite', async () => {
    await pressButton('Favorite');

    expect(getCheckbox('Favorite: Office lunch')).toBeChecked();
  });

  test('makes one copy for a double tap on Duplicate', async () => {
    await doubleTapButton('Duplicate');

    expect(getPlatterNames()).toEqual(['Office lunch copy', 'Garden party', 'Office lunch']);
  });

  test('deletes after a confirmation', async () => {
    await pressButton('Delete');
    expect(getHeading('Delete “Office lunch”?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getPlatterNames()).toEqual(['Garden party']);
  });
});

describe('a copy', () => {
  test('of a favorite has no star', async () => {
    await launchApp({ platters: [buildPlatter({ isFavorite: true })] });

    await chooseMenuItem('Garden party', 'Duplicate');

    expect(getCheckbox('Favorite: Garden party copy')).not.toBeChecked();
  });

  test('is edited without changing the original', async () => {
    await launchApp({ platters: [GARDEN_PARTY] });
    await chooseMenuItem('Garden party', 'Duplicate');
    await pressButton('Open copy');

    await pressButton('Split evenly');
    await pressButton('Save');
    await pressTab('My Platters');
    await pressButton('Garden party');

    expect(getZoneShares()).toEqual(['Red grapes 60%', 'Kiwi 40%']);
  });
});

describe('the confirmation of a deletion', () => {
  test('names the lists that use the platter', async () => {
    const shoppingLists = [buildList([GARDEN_PARTY], 'Weekend shop'), buildList([OFFICE_LUNCH], 'Monday order')];
    await launchApp({ platters: PLATTERS, shoppingLists });

    await chooseMenuItem('Garden party', 'Delete');

    expect(screen.getByText(/^It is used by “Weekend shop”\./)).toBeOnTheScreen();
  });

  test('keeps the platter when canceled', async () => {
    await launchApp({ platters: PLATTERS });
    await chooseMenuItem('Garden party', 'Delete');

    await pressButton('Cancel');

    expect(getPlatterNames()).toEqual(['Garden party', 'Office lunch']);
  });
});

describe('selection', () => {
  beforeEach(async () => {
    await launchApp({ platters: PLATTERS });
  });

  test('"Add to shopping list" is disabled until a platter is selected', async () => {
    await pressButton('Select');

    expect(getButton('Add to shopping list')).toBeDisabled();
  });

  test('a long press selects the platter', async () => {
    await holdButton('Office lunch');

    expect(getHeading('1 selected')).toBeOnTheScreen();
    expect(getCheckbox('Office lunch')).toBeChecked();
  });

  test('Cancel clears it', async () => {
    await holdButton('Office lunch');

    await pressButton('Cancel');
    await pressButton('Select');

    expect(getHeading('0 selected')).toBeOnTheScreen();
  });

  test('platters selected under different searches go on one new list', async () => {
    await holdButton('Garden party');
    await enterText('Search by name', 'office');
    await pressCheckbox('Office lunch');

    await pressButton('Add to shopping list');
    await pressButton('Create list');

    expect(getHeading('Garden party + 1 more')).toBeOnTheScreen();
    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges']);
  });
});

test('the selection survives going back from the list picker', async () => {
  await launchApp({ platters: [buildPlatter()] });
  await pressButton('Select');
  await pressCheckbox(/^Garden party/);
  await pressButton('Add to shopping list');

  await pressButton('Close');
  await pressButton('Back');

  expect(getHeading('1 selected')).toBeOnTheScreen();
});
