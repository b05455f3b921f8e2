import { calculateCost, calculatePlatterCost, dividePrices, formatPriceInput, parsePriceMinor } from '../prices';
import { buildDesign, buildFruit, indexFruits } from './fruitFixtures';

const DOLLAR_PRICE = { amountMinor: 249, currencyCode: 'USD' };
const EURO_PRICE = { amountMinor: 100, currencyCode: 'EUR' };

describe('parsePriceMinor', () => {
  test.each([
    ['2.49', 'USD', 249],
    ['2,49', 'USD', 249],
    [' $2.49 ', 'USD', 249],
    ['2,49 €', 'EUR', 249],
    ['2', 'USD', 200],
    ['2.5', 'USD', 250],
    ['.99', 'USD', 99],
    ['1.15', 'USD', 115],
    ['300', 'JPY', 300],
    ['1.250', 'KWD', 1250],
  ])('reads %j in %s as %i minor units', (text, currencyCode, expected) => {
    expect(parsePriceMinor(text, currencyCode)).toBe(expected);
  });

  test.each(['', '.', '$', '-1', '1e2', '1,299', '1,299.00'])('rejects %j', (text) => {
    expect(parsePriceMinor(text, 'USD')).toBeNaN();
  });

  test('rejects a fraction in a currency that has none', () => {
    expect(parsePriceMinor('2.5', 'JPY')).toBeNaN();
  });
});

test.each([
  [250, 'USD', '2.50'],
  [300, 'JPY', '300'],
  [1250, 'KWD', '1.250'],
])('fills the price field for %i minor units of %s with %s', (amountMinor, currencyCode, expected) => {
  expect(formatPriceInput({ amountMinor, currencyCode })).toBe(expected);
});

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
