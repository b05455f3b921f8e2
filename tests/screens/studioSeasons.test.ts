import { screen } from '@testing-library/react-native';

import { pressButton, pressCheckbox, returnToForeground } from '../support/actions';
import { buildCatalog, buildPlatter, GARDEN_PARTY } from '../support/fixtures';
import { chooseEventOption, openFruitPicker } from '../support/flows';
import { launchStudio } from '../support/launchApp';
import {
  getButton,
  getFruitNames,
  getHeading,
  getTexts,
  getZoneLabels,
  getZoneShares,
  queryButton,
} from '../support/queries';

const CHERRY_PLATTER = buildPlatter({ sharesByFruitId: { cherry: 30, kiwi: 70 } });
const SUMMER_PLATTER = buildPlatter({ sharesByFruitId: { cherry: 25, peach: 35, kiwi: 40 } });

/** No stone fruit is in season in November, so these pairings leave nothing to suggest. */
const CATALOG_WITHOUT_SWAPS = buildCatalog({ cherry: { pairsWith: ['apricot'] }, peach: { pairsWith: ['apricot'] } });

describe('Swap', () => {
  test('an out-of-season zone says so', async () => {
    await launchStudio(CHERRY_PLATTER);

    expect(getZoneLabels()).toEqual(['Cherries · 30% · 408 g · Out of season', 'Kiwi · 70% · 1,151 g · In season']);
  });

  test('an out-of-season zone does not block Save', async () => {
    await launchStudio(CHERRY_PLATTER);

    expect(getButton('Save')).toBeEnabled();
  });

  test('gives the reason and the quantity of each suggestion', async () => {
    await launchStudio(buildPlatter({ sharesByFruitId: { cherry: 30, grape: 70 } }));

    await pressButton('Swap Cherries');

    expect(screen.getAllByRole('button', { name: 'Pairs with cherries' }).map(getTexts)).toEqual([
      ['Black grapes', 'Pairs with cherries', '1 bunch'],
      ['Oranges', 'Pairs with cherries', '3 oranges'],
      ['Pears', 'Pairs with cherries', '3 pears'],
      ['Red grapes', 'Pairs with cherries', 'Already on the ring', '3 bunches'],
    ]);
  });

  test('says when the fruit is sold all year', async () => {
    await launchStudio(GARDEN_PARTY, { today: new Date('2027-03-10T12:00:00') });

    await pressButton('Swap Red grapes');

    expect(screen.getByText('Sold all year, best from July to December.')).toBeOnTheScreen();
  });

  test('"Keep it" changes nothing', async () => {
    await launchStudio(CHERRY_PLATTER);
    await pressButton('Swap Cherries');

    await pressButton('Keep it');

    expect(getZoneShares()).toEqual(['Cherries 30%', 'Kiwi 70%']);
  });

  test('says when the fruit has no suggestion', async () => {
    await launchStudio(CHERRY_PLATTER, { services: { catalog: CATALOG_WITHOUT_SWAPS } });

    await pressButton('Swap Cherries');

    expect(screen.getByText('No in-season swap; keep or pick manually')).toBeOnTheScreen();
  });

  test('without a suggestion, "Pick another" opens the picker', async () => {
    await launchStudio(CHERRY_PLATTER, { services: { catalog: CATALOG_WITHOUT_SWAPS } });
    await pressButton('Swap Cherries');

    await pressButton('Pick another');

    expect(getHeading('Choose a fruit')).toBeOnTheScreen();
  });
});

describe('"Swap all"', () => {
  test('replaces every out-of-season fruit and keeps the shares', async () => {
    await launchStudio(SUMMER_PLATTER);
    expect(screen.getByText('2 zones are out of season in November in North America')).toBeOnTheScreen();

    await pressButton('Swap all');

    expect(getZoneShares()).toEqual(['Black grapes 25%', 'Oranges 35%', 'Kiwi 40%']);
  });

  test('is one undo step', async () => {
    await launchStudio(SUMMER_PLATTER);
    await pressButton('Swap all');

    await pressButton('Undo');

    expect(getZoneShares()).toEqual(['Cherries 25%', 'Peaches 35%', 'Kiwi 40%']);
  });

  test('says when no zone has a suggestion', async () => {
    await launchStudio(SUMMER_PLATTER, { services: { catalog: CATALOG_WITHOUT_SWAPS } });

    await pressButton('Swap all');

    expect(screen.getByText('No in-season swap; keep or pick manually')).toBeOnTheScreen();
  });
});

describe('the event month', () => {
  const junePlatter = { ...CHERRY_PLATTER, eventMonth: 6 };

  test('decides which zones are out of season', async () => {
    await launchStudio(CHERRY_PLATTER);

    await chooseEventOption('June');

    expect(queryButton('Swap Cherries')).not.toBeOnTheScreen();
    expect(getButton('Swap Kiwi')).toBeOnTheScreen();
  });

  test('can be cleared with "This month"', async () => {
    await launchStudio(junePlatter);

    await chooseEventOption('This month');

    expect(getButton('Swap Cherries')).toBeOnTheScreen();
  });

  test('decides the swap suggestions', async () => {
    await launchStudio(junePlatter);

    await pressButton('Swap Kiwi');

    expect(screen.getByText('In season in June in North America')).toBeOnTheScreen();
    expect(getButton('Strawberries')).toBeOnTheScreen();
  });

  test('decides the season filter of the picker', async () => {
    await launchStudio(junePlatter);
    await openFruitPicker('Kiwi');

    await pressCheckbox('In season in June');
    await pressCheckbox('Citrus');

    expect(getFruitNames()).toEqual(['Grapefruit', 'Limes']);
  });
});

test('the month is read again when the app returns to the foreground', async () => {
  await launchStudio();
  jest.setSystemTime(new Date('2027-01-01T00:05:00'));

  await returnToForeground();

  expect(getButton('Swap Red grapes')).toBeOnTheScreen();
});
