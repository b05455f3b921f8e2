import { createShopUnitFormSchema } from '../shopUnitForm';

function parseForm(overrides) {
  const form = { unitLabel: 'case', weightText: '4,5', weightUnit: 'kg', priceText: '12.99', ...overrides };
  return createShopUnitFormSchema('EUR').safeParse(form);
}

function listInvalidFields(overrides) {
  return parseForm(overrides).error.issues.flatMap((issue) => issue.path);
}

test('converts the form to grams and minor units', () => {
  expect(parseForm({}).data).toEqual({
    unitLabel: 'case',
    unitWeightG: 4500,
    price: { amountMinor: 1299, currencyCode: 'EUR' },
  });
});

test.each(['', '  '])('price %j means no price', (priceText) => {
  expect(parseForm({ priceText }).data.price).toBeNull();
});

test('0 is a price', () => {
  expect(parseForm({ priceText: '0' }).data.price).toEqual({ amountMinor: 0, currencyCode: 'EUR' });
});

test('accepts the largest unit of 50 kg', () => {
  expect(parseForm({ weightText: '50' }).data.unitWeightG).toBe(50_000);
});

test.each(['', '0', '0.0004', '50.001', 'heavy'])('reports weight %j kg at its field', (weightText) => {
  expect(listInvalidFields({ weightText })).toEqual(['weightText']);
});

test.each(['-1', '2.499', '10000000', 'free'])('reports price %j at its field', (priceText) => {
  expect(listInvalidFields({ priceText })).toEqual(['priceText']);
});

test('reports both fields at once', () => {
  expect(listInvalidFields({ weightText: '', priceText: 'free' })).toEqual(['weightText', 'priceText']);
});
