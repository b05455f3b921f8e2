import { initializeI18n } from '..';
import { createFormatters } from '../formatters';

const formatters = createFormatters('en-US');

beforeAll(() => initializeI18n());

test.each([
  [1, 'bunch', '1 bunch'],
  [2, 'bunch', '2 bunches'],
  [1, 'each', '1 mango'],
  [8, 'each', '8 mangoes'],
  [0, 'punnet', '0 punnets'],
  [1200, 'case', '1,200 cases'],
])('counts %i × %s as %j', (count, unitLabel, expected) => {
  expect(formatters.formatUnitCount(count, { unitLabel, countNoun: { one: 'mango', other: 'mangoes' } })).toBe(
    expected,
  );
});

test.each([
  ['bunch', 500, 'metric', '500 g bunches'],
  ['each', 210, 'metric', 'about 210 g each'],
  ['bag', 907, 'imperial', '2 lb bags'],
])('describes the unit %s of %i g in %s as %j', (unitLabel, unitWeightG, units, expected) => {
  expect(formatters.formatUnitSize({ unitLabel, unitWeightG }, units)).toBe(expected);
});

test.each([
  [249, 'USD', 'en-US', '$2.49'],
  [123_450, 'EUR', 'de-DE', '1.234,50\u00a0€'],
  [300, 'JPY', 'en-US', '¥300'],
  [1250, 'KWD', 'en-US', 'KWD\u00a01.250'],
])('shows %i minor units of %s in %s as %s', (amountMinor, currencyCode, languageTag, expected) => {
  expect(createFormatters(languageTag).formatPrices([{ amountMinor, currencyCode }])).toBe(expected);
});

test('joins different currencies with a plus sign', () => {
  const prices = ['USD', 'EUR'].map((currencyCode) => ({ amountMinor: 100, currencyCode }));

  expect(formatters.formatPrices(prices)).toBe('$1.00 + €1.00');
});

// A time without an offset is local, so the cases hold in every time zone.
test.each([
  ['2026-03-01T00:00', '2026-03-01T23:59', 'Today'],
  ['2026-02-28T23:59', '2026-03-01T00:01', 'Yesterday'],
  ['2025-12-31T00:00', '2026-01-01T23:59', 'Yesterday'],
  ['2026-02-27T23:59', '2026-03-01T00:01', 'Feb 27'],
  ['2025-12-19T12:00', '2026-03-01T12:00', 'Dec 19, 2025'],
])('shows %s on %s as %j', (localTime, currentLocalTime, expected) => {
  expect(formatters.formatDay(new Date(localTime).toISOString(), new Date(currentLocalTime))).toBe(expected);
});

test('shows a date and time in the order of the locale', () => {
  const timestamp = new Date('2026-03-01T14:05').toISOString();

  expect(createFormatters('en-GB').formatDateTime(timestamp)).toBe('1 Mar 2026, 14:05');
});
