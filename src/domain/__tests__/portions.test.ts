import * as fc from 'fast-check';

import { calculatePurchaseQuantities, calculateServedWeightG } from '../portions';
import { designFieldsArbitrary, fruitsByIdArbitrary, SEED } from './arbitraries';
import { buildDesign, buildFruit, buildZones, indexFruits } from './fruitFixtures';

const fruitsById = indexFruits([buildFruit('grape'), buildFruit('lime', { portionGPerGuest: 30, yieldPct: 50 })]);

function buildMixedDesign(sharesByFruitId) {
  return buildDesign('mixed', { zones: buildZones(Object.entries(sharesByFruitId)) });
}

test.each([
  { guestCounts: [10], shares: [100], yieldPct: 50, unitWeightG: 250, purchaseWeightG: 2000, purchaseUnits: 8 },
  { guestCounts: [14], shares: [100], yieldPct: 70, unitWeightG: 250, purchaseWeightG: 2000, purchaseUnits: 8 },
  { guestCounts: [10], shares: [35], yieldPct: 70, unitWeightG: 500, purchaseWeightG: 500, purchaseUnits: 1 },
  { guestCounts: [10], shares: [20, 20], yieldPct: 100, unitWeightG: 500, purchaseWeightG: 400, purchaseUnits: 1 },
  { guestCounts: [6, 6], shares: [100], yieldPct: 100, unitWeightG: 500, purchaseWeightG: 1200, purchaseUnits: 3 },
  { guestCounts: [1], shares: [5], yieldPct: 100, unitWeightG: 50_000, purchaseWeightG: 5, purchaseUnits: 1 },
  { guestCounts: [10], shares: [100], yieldPct: 100, unitWeightG: 999, purchaseWeightG: 1000, purchaseUnits: 2 },
])(
  'guests $guestCounts with shares $shares at yield $yieldPct buy $purchaseUnits × $unitWeightG g',
  ({ guestCounts, shares, yieldPct, unitWeightG, purchaseWeightG, purchaseUnits }) => {
    const zones = buildZones(shares.map((sharePct) => ['grape', sharePct]));
    const platters = guestCounts.map((guestCount) => buildDesign('party', { guestCount, zones }));
    const grape = buildFruit('grape', { yieldPct, unitWeightG });

    const quantities = calculatePurchaseQuantities(platters, indexFruits([grape]));

    expect(quantities).toMatchObject([{ purchaseWeightG, purchaseUnits }]);
  },
);

test.each([
  [60, 600],
  [100, 1000],
  [120, 1200],
  [200, 2000],
])('portion level %i serves %i g to 10 guests', (portionPct, expectedWeightG) => {
  expect(calculateServedWeightG(buildDesign('party', { portionPct }), fruitsById)).toBe(expectedWeightG);
});

test('lists each fruit in ring order with its edible and purchase weight', () => {
  expect(calculatePurchaseQuantities([buildMixedDesign({ lime: 10, grape: 90 })], fruitsById)).toEqual([
    { fruitId: 'lime', edibleWeightG: 30, purchaseWeightG: 60, purchaseUnits: 1 },
    { fruitId: 'grape', edibleWeightG: 900, purchaseWeightG: 900, purchaseUnits: 2 },
  ]);
});

test('the served weight is the sum of the edible weights', () => {
  expect(calculateServedWeightG(buildMixedDesign({ lime: 10, grape: 90 }), fruitsById)).toBe(930);
});

test('buys nothing for an empty zone', () => {
  const design = buildDesign('blank', { zones: buildZones([[null, 100]]) });

  expect(calculatePurchaseQuantities([design], fruitsById)).toEqual([]);
});

test('rejects an unknown fruit', () => {
  const design = buildMixedDesign({ durian: 100 });

  expect(() => calculatePurchaseQuantities([design], fruitsById)).toThrow('Unknown fruitId: durian');
});

function calculateUnitsWithBigInt(platters, fruit) {
  let numerator = 0n;
  for (const { guestCount, portionPct, zones } of platters) {
    for (const { sharePct } of zones.filter((zone) => zone.fruitId === fruit.id)) {
      numerator += BigInt(guestCount) * BigInt(fruit.portionGPerGuest) * BigInt(portionPct) * BigInt(sharePct);
    }
  }
  const denominator = 100n * BigInt(fruit.yieldPct) * BigInt(fruit.unitWeightG);
  return Number((numerator + denominator - 1n) / denominator);
}

test('purchase units equal a BigInt calculation', () => {
  const plattersArbitrary = fc.array(designFieldsArbitrary, { minLength: 1, maxLength: 3 });
  const property = fc.property(plattersArbitrary, fruitsByIdArbitrary, (platters, randomFruitsById) => {
    for (const { fruitId, purchaseUnits } of calculatePurchaseQuantities(platters, randomFruitsById)) {
      expect(purchaseUnits).toBe(calculateUnitsWithBigInt(platters, randomFruitsById.get(fruitId)));
    }
  });

  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
