import * as fc from 'fast-check';

import { sumNumbers } from '../numbers';
import { appendShare, balanceShares, splitSharesEvenly } from '../shares';
import { SEED, sharesArbitrary } from './arbitraries';

function expectValidShares(shares, zoneCount) {
  expect(shares).toHaveLength(zoneCount);
  expect(sumNumbers(shares)).toBe(100);
  expect(shares.filter((sharePct) => sharePct < 5 || !Number.isInteger(sharePct))).toEqual([]);
}

describe('balanceShares', () => {
  test.each([
    { shares: [40, 30, 20], expected: [44, 33, 23] },
    { shares: [80, 35, 5], expected: [70, 25, 5] },
    { shares: [51, 50], expected: [50, 50] },
    { shares: [100, 6, 6], expected: [90, 5, 5] },
    { shares: [60, 40], expected: [60, 40] },
    { shares: [5], expected: [100] },
    { shares: [98, 2], expected: [95, 5] },
  ])('turns $shares into $expected', ({ shares, expected }) => {
    expect(balanceShares(shares)).toEqual(expected);
  });

  test.each([0, 13])('rejects %i zones', (zoneCount) => {
    expect(() => balanceShares(new Array(zoneCount).fill(5))).toThrow('shares.length must be from 1 to 12');
  });

  test('always totals 100 with no zone under 5', () => {
    const property = fc.property(sharesArbitrary, (shares) => expectValidShares(balanceShares(shares), shares.length));

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});

describe('appendShare', () => {
  test.each([
    { shares: [40, 30], expected: [40, 30, 30] },
    { shares: [95], expected: [95, 5] },
    { shares: [96], expected: [50, 50] },
    { shares: [100], expected: [50, 50] },
    { shares: [60, 40], expected: [40, 27, 33] },
    { shares: [95, 5], expected: [62, 5, 33] },
    { shares: [100, 100], expected: [34, 33, 33] },
  ])('turns $shares into $expected', ({ shares, expected }) => {
    expect(appendShare(shares)).toEqual(expected);
  });

  test('always totals 100 with no zone under 5', () => {
    const property = fc.property(sharesArbitrary, (shares) => {
      fc.pre(shares.length < 12);
      expectValidShares(appendShare(shares), shares.length + 1);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});

test.each([
  [1, [100]],
  [3, [34, 33, 33]],
  [12, [9, 9, 9, 9, 8, 8, 8, 8, 8, 8, 8, 8]],
])('splits %i zones evenly as %j', (zoneCount, expected) => {
  expect(splitSharesEvenly(zoneCount)).toEqual(expected);
});
