import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, pressButton, pressCheckbox, pressRadio, pressTab } from '../support/actions';
import { buildPlatter } from '../support/fixtures';
import { openFruitPicker } from '../support/flows';
import { launchApp, launchStudio } from '../support/launchApp';
import { revealAllRows } from '../support/nativeEvents';
import {
  getButton,
  getFruitNames,
  getHeading,
  getSelectedTabName,
  getTextGroup,
  getTexts,
  getZoneShares,
  queryButton,
} from '../support/queries';

describe('the grid', () => {
  beforeEach(async () => {
    await launchApp({ url: '/fruits' });
  });

  test('has all 44 fruits', async () => {
    await revealAllRows(getButton('Strawberries'), getFruitNames);

    expect(new Set(getFruitNames()).size).toBe(44);
  });

  test('names the month and the region', () => {
    expect(screen.getByText('44 fruits · November in North America')).toBeOnTheScreen();
  });

  test('the card of an in-season fruit has a badge, the name and pairing chips', async () => {
    await pressCheckbox('Citrus');

    expect(getTexts(getButton(/^Oranges · /))).toEqual(['In season', 'Oranges', 'Mint', 'Kiwi']);
  });

  test('the card of an out-of-season fruit has no badge', async () => {
    await pressCheckbox('Citrus');

    expect(getTexts(getButton(/^Blood oranges · /))).toEqual(['Blood oranges', 'Mint', 'Kiwi']);
  });

  test('search finds a fruit by another common name', async () => {
    await enterText('Search 44 fruits', ' ROCKMELONS ');

    expect(getFruitNames()).toEqual(['Cantaloupe']);
  });

  test('the result count is shown', async () => {
    await pressCheckbox('Melon');

    expect(screen.getByText('4 fruits · November in North America')).toBeOnTheScreen();
  });

  test('the result count is announced', async () => {
    await pressCheckbox('Melon');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('4 fruits');
  });

  test('the result count is not announced on another tab', async () => {
    await pressCheckbox('In season now');
    await pressTab('Settings');
    await pressButton('Region');

    await pressRadio('Australia and New Zealand');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Region');
  });

  test('search, category and season combine', async () => {
    await enterText('Search 44 fruits', 'fruit');
    await pressCheckbox('Tropical');
    await pressCheckbox('In season now');

    expect(getFruitNames()).toEqual(['Star fruit']);
  });

  test('a second press on a category removes its filter', async () => {
    await pressCheckbox('Melon');

    await pressCheckbox('Melon');

    expect(screen.getByText(/^44 fruits/)).toBeOnTheScreen();
  });

  test('filters with no match offer to clear them', async () => {
    await pressCheckbox('Melon');
    await pressCheckbox('In season now');
    expect(getHeading('No fruits match')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(screen.getByText(/^44 fruits/)).toBeOnTheScreen();
  });

  test('the search is kept after a visit to a detail', async () => {
    await enterText('Search 44 fruits', 'pitaya');
    await pressButton('Dragon fruit');

    await pressButton('Back');

    expect(getFruitNames()).toEqual(['Dragon fruit']);
  });
});

describe('the detail', () => {
  test('has the season, the unit weight, the yield and the tip', async () => {
    await launchApp({ url: '/fruits' });

    await pressButton('Strawberries');

    expect(screen.getByText('Best from February')).toBeOnTheScreen();
    expect(screen.getByText('North America: Sold all year, best from February to September.')).toBeOnTheScreen();
    expect(getTextGroup('per punnet')).toEqual(['454 g', 'per punnet']);
    expect(getTextGroup('edible')).toEqual(['94%', 'edible']);
    expect(screen.getByText(/^Rinse with the leaves on/)).toBeOnTheScreen();
  });

  test('says when a fruit that is not sold all year is back', async () => {
    await launchApp({ url: '/fruit/fig' });

    expect(screen.getByText('Back in June')).toBeOnTheScreen();
  });

  test('a flavor chip filters the catalog to that flavor', async () => {
    await launchApp({ url: '/fruit/watermelon' });

    await pressButton('Feta');

    expect(getSelectedTabName()).toBe('Fruits');
    expect(getFruitNames()).toEqual(['Watermelon', 'Pomegranate']);
  });

  test('a fruit chip replaces the search with that fruit and its pairings', async () => {
    await launchApp({ url: '/fruits' });
    await enterText('Search 44 fruits', 'grapefruit');
    await pressButton('Grapefruit');

    await pressButton('Pomelo');

    expect(screen.getByText(/^8 fruits/)).toBeOnTheScreen();
    expect(getFruitNames().slice(0, 3)).toEqual(['Pomelo', 'Grapefruit', 'Limes']);
  });

  test('a pairing filter can be removed', async () => {
    await launchApp({ url: '/fruit/watermelon' });
    await pressButton('Feta');

    await pressButton('Remove filter: Pairs with feta');

    expect(screen.getByText(/^44 fruits/)).toBeOnTheScreen();
  });

  test('outside picking mode, does not offer "Use this fruit"', async () => {
    await launchApp({ url: '/fruit/kiwi' });

    expect(queryButton('Use this fruit')).not.toBeOnTheScreen();
  });

  test('outside picking mode, starts a platter with the fruit', async () => {
    await launchApp({ url: '/fruit/kiwi' });

    await pressButton('Start a platter with this fruit');

    expect(getZoneShares()).toEqual(['Kiwi 100%']);
  });
});

describe('picking mode', () => {
  test('"Use this fruit" fills the zone and returns to the Studio', async () => {
    await launchStudio();
    await openFruitPicker('Kiwi');
    await enterText('Search 44 fruits', 'pineapple');
    await pressButton('Pineapple');

    await pressButton('Use this fruit');

    expect(getZoneShares()).toEqual(['Red grapes 60%', 'Pineapple 40%']);
  });

  test('the button on a card fills an empty zone without opening the detail', async () => {
    await launchApp();
    await pressButton('Start blank');
    await pressButton('Empty zone');
    await pressButton('Choose fruit');

    await pressButton('Use Oranges');

    expect(getZoneShares()).toEqual(['Oranges 100%']);
  });

  test('puts first the in-season fruit that pairs with the ring', async () => {
    await launchStudio(buildPlatter({ sharesByFruitId: { pomelo: 100 } }));

    await openFruitPicker('Pomelo');

    expect(getFruitNames().slice(0, 4)).toEqual(['Grapefruit', 'Limes', 'Pineapple', 'Papaya']);
  });

  test('a pairing chip filters the picker and stays in picking mode', async () => {
    await launchStudio();
    await openFruitPicker('Kiwi');
    await enterText('Search 44 fruits', 'watermelon');
    await pressButton('Watermelon');

    await pressButton('Feta');

    expect(getFruitNames()).toEqual(['Watermelon', 'Pomegranate']);
    expect(getButton('Use Pomegranate')).toBeOnTheScreen();
  });

  test('starts without the search of the previous pick', async () => {
    await launchStudio();
    await openFruitPicker('Kiwi');
    await enterText('Search 44 fruits', 'pineapple');
    await pressButton('Back');

    await pressButton('Change fruit');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});
