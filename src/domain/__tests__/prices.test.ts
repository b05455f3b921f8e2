import { calculateCost, calculatePlatterCost, dividePrices } from '../prices';
import { buildDesign, buildFruit, indexFruits } from './fruitFixtures';

const DOLLAR_PRICE = { amountMinor: 249, currencyCode: 'USD' };
const EURO_PRICE = { amountMinor: 100, currencyCode: 'EUR' };

describe('calculateCost', () => {
  test('sums each currency separately', () => {
    const cost = calculateCost([
      { unitCount: 2, price: DOLLAR_PRICE },
      { unitCount: 5, price: EURO_PRICE },
      { unitCount: 1, price: DOLLAR_PRICE },
    ]);

    expect(cost.totals).toEqual([
      { amountMinor: 747, currencyCode: 'USD' },
      { amountMinor: 500, currencyCode: 'EUR' },
    ]);
  });

  test('counts unpriced fruit and gives it no total', () => {
    expect(calculateCost([{ unitCount: 3, price: undefined }])).toEqual({ totals: [], unpricedCount: 1 });
  });

  test.each([DOLLAR_PRICE, undefined])('ignores 0 units at price %j', (price) => {
    expect(calculateCost([{ unitCount: 0, price }])).toEqual({ totals: [], unpricedCount: 0 });
  });
});

test('a platter costs its rounded purchase units', () => {
  const fruitsById = indexFruits([buildFruit('grape', { price: DOLLAR_PRICE })]);

  const cost = calculatePlatterCost(buildDesign('party', { guestCount: 11 }), fruitsById);

  expect(cost).toEqual({ totals: [{ amountMinor: 747, currencyCode: 'USD' }], unpricedCount: 0 });
});

test('the cost for each guest is rounded to a minor unit', () => {
  expect(dividePrices([DOLLAR_PRICE], 10)).toEqual([{ amountMinor: 25, currencyCode: 'USD' }]);
});
