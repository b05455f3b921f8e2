import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressCheckbox, pressLastButton, pressRadio } from '../support/actions';
import { buildPlatter, buildPricedShopUnit, GARDEN_PARTY } from '../support/fixtures';
import { chooseEventOption } from '../support/flows';
import { launchApp, launchList, launchStudio } from '../support/launchApp';
import { getButton, getItemTexts, getTextGroup, getZoneShares, queryButton } from '../support/queries';

const GRAPE_PRICE = buildPricedShopUnit('grape', 300);
const KIWI_PRICE = buildPricedShopUnit('kiwi', 50);

test('the portion level scales the weight served and the quantities', async () => {
  await launchStudio();
  expect(getTextGroup('served · 125 g a guest')).toContain('1,250 g');

  await chooseEventOption('Main dish');

  expect(getTextGroup('served · 250 g a guest')).toContain('2,500 g');
  expect(getTextGroup('bunches')).toEqual(['4', 'bunches']);
});

test('the month and the portion level are saved with the platter', async () => {
  const { restartApp } = await launchStudio();
  await chooseEventOption('June');
  await chooseEventOption('Light');
  await pressButton('Save');

  await restartApp();
  await pressButton('Garden party');

  expect(getButton('Month and portion: June · Light')).toBeOnTheScreen();
});

describe('cost', () => {
  test('does not show until a price is entered', async () => {
    await launchStudio();

    expect(screen.queryByText(/Cost|\$/)).not.toBeOnTheScreen();
  });

  test('of a platter comes from whole purchase units, in all and for each guest', async () => {
    await launchStudio(GARDEN_PARTY, { shopUnits: [GRAPE_PRICE, KIWI_PRICE] });

    expect(getTextGroup('Cost', 3)).toEqual(['Cost', '$1.00 a guest', '$10.00']);
  });

  test('of a platter says when a fruit has no price', async () => {
    await launchStudio(GARDEN_PARTY, { shopUnits: [GRAPE_PRICE] });

    expect(getTextGroup('Cost', 4)).toEqual(['Cost', '$0.60 a guest', '1 fruit not priced', '$6.00']);
  });

  test('of a list follows a manual quantity', async () => {
    await launchList([GARDEN_PARTY], { shopUnits: [GRAPE_PRICE, KIWI_PRICE] });

    await pressButton('Red grapes quantity: increase');

    expect(screen.getByText('Total $13.00')).toBeOnTheScreen();
  });

  test('keeps the stored currency on a phone with another one', async () => {
    const locale = { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' };

    await launchList([GARDEN_PARTY], { shopUnits: [GRAPE_PRICE, KIWI_PRICE], services: { locale } });

    expect(screen.getByText('Total US$10.00')).toBeOnTheScreen();
  });
});

describe('my shop’s size and price', () => {
  async function launchShopUnitSheet(options) {
    await launchList([GARDEN_PARTY], options);
    await pressButton('Red grapes');
    await pressButton('My shop’s size and price');
  }

  test('a case set in the fruit’s detail changes the quantity in the Studio', async () => {
    await launchApp({ platters: [GARDEN_PARTY], url: '/fruit/grape' });
    await pressButton('My shop’s size and price');

    await pressRadio('Case');
    await enterText('Weight per case', '8000');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Garden party');

    expect(getTextGroup('case')).toEqual(['1', 'case']);
  });

  test('a price with a decimal comma gives the list a total', async () => {
    await launchShopUnitSheet();

    await enterText('Price per bunch (USD)', '2,49');
    await pressButton('Save');
    await pressButton('Close');

    expect(screen.getByText('Total $4.98 · 1 fruit not priced')).toBeOnTheScreen();
  });

  test('an invalid price gets a message with an example', async () => {
    await launchShopUnitSheet();

    await enterText('Price per bunch (USD)', '2.499');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a price like 2.49, with no thousands separator.');
  });

  test('a new size changes a list only after Recalculate', async () => {
    await launchShopUnitSheet();
    await enterText('Weight per bunch', '1000');
    await pressButton('Save');
    await pressButton('Close');
    expect(screen.getByText('A pack size has changed')).toBeOnTheScreen();
    expect(getButton('Red grapes quantity: 2')).toBeOnTheScreen();

    await pressLastButton('Recalculate');

    expect(getItemTexts('Red grapes')).toEqual(['Red grapes', '1,000 g bunches', '1', 'Garden party']);
  });

  test('entering only a price in imperial units keeps the pack size', async () => {
    await launchList([buildPlatter({ units: 'imperial' })]);
    await pressButton('Kiwi');
    await pressButton('My shop’s size and price');

    await enterText('Price each (USD)', '0.50');
    await pressButton('Save');
    await pressButton('Close');

    expect(screen.getByText('Total $4.00 · 1 fruit not priced')).toBeOnTheScreen();
    expect(screen.queryByText('A pack size has changed')).not.toBeOnTheScreen();
  });

  test('Reset restores the catalog’s size and removes the price', async () => {
    await launchShopUnitSheet({ shopUnits: [{ ...GRAPE_PRICE, unitLabel: 'bag', unitWeightG: 900 }] });

    await pressButton('Reset');

    expect(screen.getByText('500 g bunches · no price yet')).toBeOnTheScreen();
  });
});

describe('"Trim leftovers"', () => {
  const melonPlatter = buildPlatter({
    guestCount: 4,
    sharesByFruitId: { grape: 60, kiwi: 15, orange: 15, watermelon: 10 },
  });

  test('is not offered when the surplus cannot fall', async () => {
    await launchStudio(buildPlatter({ sharesByFruitId: { grape: 100 } }));

    expect(getTextGroup('Left over', 3)).toContain('190 g');
    expect(queryButton('Trim leftovers')).not.toBeOnTheScreen();
  });

  test('previews the surplus and the cost before and after', async () => {
    await launchStudio(GARDEN_PARTY, { shopUnits: [GRAPE_PRICE, KIWI_PRICE] });

    await pressButton('Trim leftovers');

    expect(getTextGroup('left over now')).toEqual(['257 g', 'left over now', '$10.00']);
    expect(getTextGroup('left over after')).toEqual(['120 g', 'left over after', '$9.00']);
  });

  test.each([
    ['Use this mix', ['Red grapes 68%', 'Kiwi 32%']],
    ['Keep mine', ['Red grapes 60%', 'Kiwi 40%']],
  ])('"%s" leaves the shares %j', async (answer, expectedShares) => {
    await launchStudio();
    await pressButton('Trim leftovers');

    await pressButton(answer);

    expect(getZoneShares()).toEqual(expectedShares);
  });

  test('updates the proposal when the host keeps a fruit that it would drop', async () => {
    await launchStudio(melonPlatter);
    await pressButton('Trim leftovers');
    expect(screen.getByText('Skip the watermelon. Tap one to keep it.')).toBeOnTheScreen();

    await pressCheckbox('Keep Watermelon');
    await pressButton('Use this mix');

    expect(getZoneShares()).toEqual(['Kiwi 35%', 'Oranges 35%', 'Watermelon 30%']);
  });

  test('is one undo step', async () => {
    await launchStudio(melonPlatter);
    await pressButton('Trim leftovers');
    await pressButton('Use this mix');
    expect(getZoneShares()).toHaveLength(3);

    await pressButton('Undo');

    expect(getZoneShares()).toEqual(['Red grapes 60%', 'Kiwi 15%', 'Oranges 15%', 'Watermelon 10%']);
  });
});
