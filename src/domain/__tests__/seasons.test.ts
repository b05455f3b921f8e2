import { findNextSeasonMonth, findSeasonRanges, isInSeason, isInSeasonAllYear, MONTHS } from '../seasons';

describe('isInSeason', () => {
  test.each([
    [5, false],
    [6, true],
    [7, true],
    [8, false],
  ])('for a June and July fruit, month %i gives %s', (month, expected) => {
    expect(isInSeason({ seasonMonths: [6, 7] }, month)).toBe(expected);
  });
});

describe('isInSeasonAllYear', () => {
  test('is true with all 12 months', () => {
    expect(isInSeasonAllYear({ seasonMonths: MONTHS })).toBe(true);
  });

  test('is false with 11 months', () => {
    expect(isInSeasonAllYear({ seasonMonths: MONTHS.slice(1) })).toBe(false);
  });
});

describe('findNextSeasonMonth', () => {
  test('returns the next in-season month of the same year', () => {
    expect(findNextSeasonMonth({ seasonMonths: [1, 2, 11, 12] }, 5)).toBe(11);
  });

  test('wraps over New Year', () => {
    expect(findNextSeasonMonth({ seasonMonths: [6, 7] }, 12)).toBe(6);
  });

  test('returns the given month when the fruit is in season', () => {
    expect(findNextSeasonMonth({ seasonMonths: [6, 7] }, 7)).toBe(7);
  });
});

describe('findSeasonRanges', () => {
  test('joins consecutive months in any order', () => {
    expect(findSeasonRanges([8, 6, 7])).toEqual([{ firstMonth: 6, lastMonth: 8 }]);
  });

  test('joins a season that spans New Year', () => {
    expect(findSeasonRanges([1, 2, 11, 12])).toEqual([{ firstMonth: 11, lastMonth: 2 }]);
  });

  test('splits at a gap', () => {
    expect(findSeasonRanges([3, 9, 10])).toEqual([
      { firstMonth: 3, lastMonth: 3 },
      { firstMonth: 9, lastMonth: 10 },
    ]);
  });

  test('returns January to December for all 12 months', () => {
    expect(findSeasonRanges(MONTHS)).toEqual([{ firstMonth: 1, lastMonth: 12 }]);
  });
});
