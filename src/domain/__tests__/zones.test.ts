import {
  addEmptyZone,
  applyShares,
  balanceZones,
  getFruitIds,
  getShares,
  isZoneOutOfSeason,
  moveZone,
  removeZone,
  splitZonesEvenly,
  sumSharesByFruitId,
  updateZone,
} from '../zones';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

const zones = buildZones([
  ['grape', 40],
  ['kiwi', 30],
  ['fig', 20],
]);

test('sums the shares of a repeated fruit', () => {
  const sharesByFruitId = sumSharesByFruitId([...zones, { fruitId: 'grape', sharePct: 5 }]);

  expect(Object.fromEntries(sharesByFruitId)).toEqual({ grape: 45, kiwi: 30, fig: 20 });
});

test('the fruit ids omit an empty zone', () => {
  expect(getFruitIds([...zones, { fruitId: null, sharePct: 5 }])).toEqual(['grape', 'kiwi', 'fig']);
});

test.each([
  ['fig', 1, true],
  ['fig', 9, false],
  [null, 1, false],
])('a zone of %s is out of season in month %i: %s', (fruitId, month, expected) => {
  const fruitsById = indexFruits([buildFruit('fig', { seasonMonths: [9] })]);

  expect(isZoneOutOfSeason({ fruitId, sharePct: 100 }, fruitsById, month)).toBe(expected);
});

test('changing a share changes only that zone', () => {
  expect(getShares(updateZone(zones, 'zone-1', ({ sharePct }) => ({ sharePct: sharePct + 1 })))).toEqual([40, 31, 20]);
});

test('applying shares keeps the identity of an unchanged zone', () => {
  expect(applyShares(zones, [40, 25, 25])[0]).toBe(zones[0]);
});

test('a new zone is empty and comes last', () => {
  expect(addEmptyZone(buildZones([['grape', 100]]), 'new')).toEqual([
    { id: 'zone-0', fruitId: 'grape', sharePct: 50 },
    { id: 'new', fruitId: null, sharePct: 50 },
  ]);
});

test('a 13th zone is not added', () => {
  const twelveZones = buildZones(new Array(12).fill(['grape', 5]));

  expect(addEmptyZone(twelveZones, 'new')).toBe(twelveZones);
});

test('removing a zone leaves a gap', () => {
  expect(getShares(removeZone(zones, 'zone-1'))).toEqual([40, 20]);
});

test('the only zone is not removed', () => {
  expect(removeZone(buildZones([['grape', 100]]), 'zone-0')).toHaveLength(1);
});

test.each([
  [0, 2, ['kiwi', 'fig', 'grape']],
  [2, 1, ['grape', 'fig', 'kiwi']],
  [0, -1, ['grape', 'kiwi', 'fig']],
  [2, 3, ['grape', 'kiwi', 'fig']],
])('moving zone %i to index %i gives %j', (fromIndex, toIndex, expected) => {
  expect(getFruitIds(moveZone(zones, fromIndex, toIndex))).toEqual(expected);
});

test('Balance spreads the remainder over the zones', () => {
  expect(getShares(balanceZones(zones))).toEqual([44, 33, 23]);
});

test('Split evenly ignores the current shares', () => {
  expect(getShares(splitZonesEvenly(zones))).toEqual([34, 33, 33]);
});
