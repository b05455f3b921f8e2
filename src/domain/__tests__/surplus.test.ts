import { calculateSurplusWeightG } from '../surplus';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

const fruitsById = indexFruits([
  buildFruit('grape', { unitWeightG: 500 }),
  buildFruit('melon', { unitWeightG: 3000, yieldPct: 50 }),
  buildFruit('orange', { unitWeightG: 250, yieldPct: 70 }),
]);

function calculateSurplus(shares, overrides = {}) {
  return calculateSurplusWeightG(
    { guestCount: 10, portionPct: 100, zones: buildZones(shares), ...overrides },
    fruitsById,
  );
}

test('counts only the edible part of a unit', () => {
  expect(calculateSurplus([['melon', 100]])).toBe(500);
});

test('is exactly 0 when the units are used up', () => {
  expect(calculateSurplus([['orange', 100]], { guestCount: 14 })).toBe(0);
});

test('sums the surplus of all fruits', () => {
  expect(
    calculateSurplus([
      ['grape', 40],
      ['melon', 60],
    ]),
  ).toBe(1000);
});

test('sums the zones of one fruit before rounding', () => {
  expect(
    calculateSurplus([
      ['grape', 20],
      ['grape', 20],
    ]),
  ).toBe(100);
});

test('follows the portion level', () => {
  expect(calculateSurplus([['grape', 100]], { portionPct: 60 })).toBe(400);
});
