import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, pressButton, pressCheckbox } from '../support/actions';
import { launchApp } from '../support/launchApp';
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

  test('has all 44 fruits, and names the month and the region', async () => {
    await revealAllRows(getButton('Strawberries'), getFruitNames);

    expect(new Set(getFruitNames()).size).toBe(44);
    expect(screen.getByText('44 fruits · November in North America')).toBeOnTheScreen();
  });

  test('a card has pairing chips, and a badge only when its fruit is in season', async () => {
    await pressCheckbox('Citrus');

    expect(getTexts(getButton(/^Oranges · /))).toEqual(['In season', 'Oranges', 'Mint', 'Kiwi']);
    expect(getTexts(getButton(/^Blood oranges · /))).toEqual(['Blood oranges', 'Mint', 'Kiwi']);
  });

  test('search finds a fruit by another common name', async () => {
    await enterText('Search 44 fruits', ' ROCKMELONS ');

    expect(getFruitNames()).toEqual(['Cantaloupe']);
  });

  test('the result count is shown and announced', async () => {
    await pressCheckbox('Melon');

    expect(screen.getByText('4 fruits · November in North America')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('4 fruits');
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

    expect(screen.getByText('Back in February')).toBeOnTheScreen();
    expect(screen.getByText('North America: Sold all year, best from February to September.')).toBeOnTheScreen();
    expect(getTextGroup('per punnet')).toEqual(['454 g', 'per punnet']);
    expect(getTextGroup('edible')).toEqual(['94%', 'edible']);
    expect(screen.getByText(/^Rinse with the leaves on/)).toBeOnTheScreen();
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

  test('outside picking mode, starts a platter with the fruit', async () => {
    await launchApp({ url: '/fruit/kiwi' });
    expect(queryButton('Use this fruit')).not.toBeOnTheScreen();

    await pressButton('Start a platter with this fruit');

    expect(getZoneShares()).toEqual(['Kiwi 100%']);
  });
});
