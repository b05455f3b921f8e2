import { formatPriceInput, parsePriceMinor } from '../currencies';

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
