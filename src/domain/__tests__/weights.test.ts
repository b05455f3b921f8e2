import * as fc from 'fast-check';

import { createWeightFormatter, formatWeightInput, parseWeightG } from '../weights';
import { purchaseUnitArbitraries, SEED } from './arbitraries';

describe('createWeightFormatter', () => {
  const formatWeight = createWeightFormatter('en-US');

  test.each([
    [0, '0 g'],
    [0.9, '1 g'],
    [2000, '2,000 g'],
    [9999.4, '9,999 g'],
    [9999.5, '10.0 kg'],
    [12_400, '12.4 kg'],
    [1_234_560, '1,234.6 kg'],
  ])('shows %d g in metric as %s', (weightG, expected) => {
    expect(formatWeight(weightG, 'metric')).toBe(expected);
  });

  test.each([
    [0, '0 oz'],
    [1, '1 oz'],
    [425, '15 oz'],
    [453, '1 lb'],
    [907, '2 lb'],
    [2000, '4 lb 7 oz'],
  ])('shows %d g in imperial as %s', (weightG, expected) => {
    expect(formatWeight(weightG, 'imperial')).toBe(expected);
  });

  test.each([
    [2000, '2.000 g'],
    [12_400, '12,4 kg'],
  ])('shows %d g in a German locale as %s', (weightG, expected) => {
    expect(createWeightFormatter('de-DE')(weightG, 'metric')).toBe(expected);
  });
});

describe('parseWeightG', () => {
  test.each([
    [' 500 ', 'g', 500],
    ['1,500', 'g', 1500],
    ['1.500', 'g', 1500],
    ['12 500', 'g', 12_500],
    ['1.5', 'kg', 1500],
    ['1,5', 'kg', 1500],
    ['.5', 'kg', 500],
    ['2.', 'kg', 2000],
    ['6', 'oz', 170],
    ['2', 'lb', 907],
  ])('reads %j %s as %i g', (text, weightUnit, expectedWeightG) => {
    expect(parseWeightG(text, weightUnit)).toBe(expectedWeightG);
  });

  test.each([
    ['', 'g'],
    ['1.5', 'g'],
    ['0.500', 'g'],
    ['-5', 'g'],
    ['1e2', 'g'],
    ['', 'kg'],
    ['.', 'kg'],
    ['1,000.5', 'kg'],
    ['1/2', 'lb'],
  ])('rejects %j %s', (text, weightUnit) => {
    expect(parseWeightG(text, weightUnit)).toBeNaN();
  });
});

describe('formatWeightInput', () => {
  test.each([
    [1500, 'metric', '1500', 'g'],
    [170, 'imperial', '6', 'oz'],
    [454, 'imperial', '1', 'lb'],
    [500, 'imperial', '1.102', 'lb'],
  ])('fills the field for %i g in %s with %s %s', (weightG, units, text, weightUnit) => {
    expect(formatWeightInput(weightG, units)).toEqual({ text, weightUnit });
  });

  test('an unedited imperial field reads back as the same weight', () => {
    const property = fc.property(purchaseUnitArbitraries.unitWeightG, (weightG) => {
      const { text, weightUnit } = formatWeightInput(weightG, 'imperial');

      expect(parseWeightG(text, weightUnit)).toBe(weightG);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
