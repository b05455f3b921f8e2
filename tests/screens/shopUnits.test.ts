import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressLastButton, pressRadio } from '../support/actions';
import { buildPlatter, buildPricedShopUnit, GARDEN_PARTY } from '../support/fixtures';
import { launchApp, launchList } from '../support/launchApp';
import { getButton, getItemTexts, getTextGroup } from '../support/queries';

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

    expect(screen.getByText('Total $4.98')).toBeOnTheScreen();
    expect(screen.getByText('1 fruit not priced')).toBeOnTheScreen();
  });

  test('changing the weight unit converts the current weight', async () => {
    await launchShopUnitSheet();

    await pressRadio('kg');

    expect(screen.getByLabelText('Weight per bunch')).toHaveDisplayValue('0.5');
  });

  test('changing the weight unit keeps a typed number', async () => {
    await launchShopUnitSheet();
    await enterText('Weight per bunch', '8');

    await pressRadio('kg');

    expect(screen.getByLabelText('Weight per bunch')).toHaveDisplayValue('8');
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

    expect(screen.getByText('Total $4.00')).toBeOnTheScreen();
    expect(screen.getByText('1 fruit not priced')).toBeOnTheScreen();
    expect(screen.queryByText('A pack size has changed')).not.toBeOnTheScreen();
  });

  test('Reset restores the catalog’s size and removes the price', async () => {
    await launchShopUnitSheet({
      shopUnits: [{ ...buildPricedShopUnit('grape', 300), unitLabel: 'bag', unitWeightG: 900 }],
    });

    await pressButton('Reset');

    expect(screen.getByText('500 g bunches · no price')).toBeOnTheScreen();
  });
});
