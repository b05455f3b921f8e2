import * as fc from 'fast-check';

import { findDivider, moveDivider } from '../dividers';
import { SEED, sharesArbitrary } from './arbitraries';

describe('findDivider', () => {
  test.each([
    [[50, 30, 20], 1, 'start', { beforeIndex: 0, afterIndex: 1 }],
    [[50, 30, 20], 1, 'end', { beforeIndex: 1, afterIndex: 2 }],
    [[50, 30, 20], 0, 'start', { beforeIndex: 2, afterIndex: 0 }],
    [[50, 30, 20], 2, 'end', { beforeIndex: 2, afterIndex: 0 }],
    [[50, 30], 0, 'start', { beforeIndex: null, afterIndex: 0 }],
    [[50, 30], 1, 'end', { beforeIndex: 1, afterIndex: null }],
    [[60], 0, 'end', { beforeIndex: 0, afterIndex: null }],
    [[100], 0, 'end', { beforeIndex: 0, afterIndex: null }],
  ])('in %j, the divider of zone %i at its %s is %j', (shares, zoneIndex, edge, expected) => {
    expect(findDivider(shares, zoneIndex, edge)).toEqual(expected);
  });
});

describe('moveDivider', () => {
  test.each([
    ['moves share between its two neighbors only', [50, 30, 20], 10, [60, 20, 20]],
    ['keeps the later zone at 5', [50, 30, 20], 40, [75, 5, 20]],
    ['keeps the earlier zone at 5', [50, 30, 20], -60, [5, 75, 20]],
    ['takes no more than the bare plate holds', [60], 70, [100]],
    ['gives share to the bare plate', [60], -10, [50]],
    ['stops the earlier zone at 100 on an overfull ring', [90, 60], 50, [100, 50]],
    ['stops the later zone at 100 on an overfull ring', [60, 90], -50, [50, 100]],
  ])('%s', (_description, shares, deltaPct, expected) => {
    expect(moveDivider(shares, findDivider(shares, 0, 'end'), deltaPct)).toEqual(expected);
  });

  test('moves the divider at the top between the last and the first zone', () => {
    expect(moveDivider([50, 30, 20], { beforeIndex: 2, afterIndex: 0 }, 10)).toEqual([40, 30, 30]);
  });

  test('always keeps every share from 5 to 100', () => {
    const dragArbitrary = fc.record({
      zoneIndex: fc.nat(),
      edge: fc.constantFrom('start', 'end'),
      deltaPct: fc.integer({ min: -200, max: 200 }),
    });
    const property = fc.property(sharesArbitrary, dragArbitrary, (shares, { zoneIndex, edge, deltaPct }) => {
      const divider = findDivider(shares, zoneIndex % shares.length, edge);

      expect(moveDivider(shares, divider, deltaPct).filter((sharePct) => sharePct < 5 || sharePct > 100)).toEqual([]);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
