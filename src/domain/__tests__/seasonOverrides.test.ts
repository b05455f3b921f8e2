import { z } from 'zod/mini';

import { parseSeasonOverrides } from '../seasonOverrides';

const knownFruitIds = new Set(['grape', 'fig']);
const grapeEntry = { fruitId: 'grape', seasonMonths: [8, 9, 10], fetchedAt: '2025-01-05T08:00:00Z' };
const grapeOverride = { ...grapeEntry, region: null };

test('applies an entry without a region to all regions', () => {
  expect(parseSeasonOverrides([grapeEntry], knownFruitIds)).toEqual([grapeOverride]);
});

test('accepts one fruit once for each region', () => {
  const payload = [grapeEntry, { ...grapeEntry, region: 'europe' }, { ...grapeEntry, region: 'australia-nz' }];

  const overrides = parseSeasonOverrides(payload, knownFruitIds);

  expect(overrides.map(({ region }) => region)).toEqual([null, 'europe', 'australia-nz']);
});

test('accepts an empty array', () => {
  expect(parseSeasonOverrides([], knownFruitIds)).toEqual([]);
});

test('accepts a fetchedAt with a UTC offset', () => {
  const [override] = parseSeasonOverrides([{ ...grapeEntry, fetchedAt: '2025-01-05T09:00:00+01:00' }], knownFruitIds);

  expect(override.fetchedAt).toBe('2025-01-05T09:00:00+01:00');
});

test.each([
  ['sorts the months', [12, 1]],
  ['removes a repeated month', [1, 12, 12]],
])('%s', (_description, seasonMonths) => {
  const [override] = parseSeasonOverrides([{ ...grapeEntry, seasonMonths }], knownFruitIds);

  expect(override.seasonMonths).toEqual([1, 12]);
});

test.each([
  ['an unknown fruitId', [{ ...grapeEntry, fruitId: 'durian' }, grapeEntry]],
  ['an unknown region', [{ ...grapeEntry, region: 'asia' }, grapeEntry]],
  ['an extra field', [{ ...grapeEntry, note: 'late harvest' }]],
])('skips %s', (_description, payload) => {
  expect(parseSeasonOverrides(payload, knownFruitIds)).toEqual([grapeOverride]);
});

test.each([
  ['an object', { overrides: [grapeEntry] }],
  ['null', null],
  ['HTML', '<!doctype html><title>Sign in to Wi-Fi</title>'],
  ['an empty body', ''],
  ['a null entry', [null]],
  ['month 0', [{ ...grapeEntry, seasonMonths: [0] }]],
  ['month 13', [{ ...grapeEntry, seasonMonths: [13] }]],
  ['a fractional month', [{ ...grapeEntry, seasonMonths: [1.5] }]],
  ['a month as a string', [{ ...grapeEntry, seasonMonths: ['8'] }]],
  ['empty seasonMonths', [{ ...grapeEntry, seasonMonths: [] }]],
  ['a missing fruitId', [{ ...grapeEntry, fruitId: undefined }]],
  ['a fetchedAt that is not a timestamp', [{ ...grapeEntry, fetchedAt: 'yesterday' }]],
  ['a fetchedAt on February 30', [{ ...grapeEntry, fetchedAt: '2025-02-30T08:00:00Z' }]],
  [
    'the same fruit twice for one region',
    [
      { ...grapeEntry, region: 'europe' },
      { ...grapeEntry, region: 'europe' },
    ],
  ],
  ['the same fruit twice for all regions', [grapeEntry, { ...grapeEntry, region: null }]],
  ['one invalid entry among valid ones', [grapeEntry, { ...grapeEntry, fruitId: 'fig', seasonMonths: [] }]],
])('rejects %s', (_description, payload) => {
  expect(() => parseSeasonOverrides(payload, knownFruitIds)).toThrow(z.core.$ZodError);
});
