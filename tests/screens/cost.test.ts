import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { buildPricedShopUnit, GARDEN_PARTY } from '../support/fixtures';
import { launchList, launchStudio } from '../support/launchApp';
import { getTextGroup } from '../support/queries';

const GRAPE_PRICE = buildPricedShopUnit('grape', 300);
const KIWI_PRICE = buildPricedShopUnit('kiwi', 50);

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
