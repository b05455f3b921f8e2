import { resolveFruits } from '../catalog';
import { buildFruit } from './fruitFixtures';

const catalog = {
  fruits: [buildFruit('plum', { seasonMonths: [5, 6], unitLabel: 'each', unitWeightG: 70 }), buildFruit('lime')],
  templates: [],
  regionalFruits: { europe: { plum: { seasonMonths: [7, 8], unitLabel: 'punnet', unitWeightG: 500 } } },
  prepByFruitId: {},
};

function resolveEuropeanFruits(options = {}) {
  return resolveFruits(catalog, { region: 'europe', seasonOverrides: [], shopUnits: [], ...options });
}

function buildPlumOverride(region, seasonMonths) {
  return { fruitId: 'plum', region, seasonMonths, fetchedAt: '2025-01-05T08:00:00Z' };
}

test('keeps the catalog values for a region without regional data', () => {
  const fruits = resolveFruits(catalog, { region: 'north-america', seasonOverrides: [], shopUnits: [] });

  expect(fruits).toEqual(catalog.fruits);
});

test('applies the regional months and unit', () => {
  const [plum] = resolveEuropeanFruits();

  expect(plum).toMatchObject({ seasonMonths: [7, 8], unitLabel: 'punnet', unitWeightG: 500 });
});

test('leaves a fruit without regional values, override or shop unit unchanged', () => {
  const [, lime] = resolveEuropeanFruits({
    seasonOverrides: [buildPlumOverride(null, [1])],
    shopUnits: [{ fruitId: 'plum', unitLabel: 'case', unitWeightG: 5000, price: null }],
  });

  expect(lime).toEqual(buildFruit('lime'));
});

test('replaces the regional months with an override for all regions', () => {
  const [plum] = resolveEuropeanFruits({ seasonOverrides: [buildPlumOverride(null, [1])] });

  expect(plum.seasonMonths).toEqual([1]);
});

test('prefers an override for the region to one for all regions', () => {
  const seasonOverrides = [buildPlumOverride(null, [1]), buildPlumOverride('europe', [2])];

  const [plum] = resolveEuropeanFruits({ seasonOverrides });

  expect(plum.seasonMonths).toEqual([2]);
});

test('ignores an override for another region', () => {
  const [plum] = resolveEuropeanFruits({ seasonOverrides: [buildPlumOverride('australia-nz', [1])] });

  expect(plum.seasonMonths).toEqual([7, 8]);
});

test('replaces the regional unit with the shop unit and its price', () => {
  const price = { amountMinor: 1250, currencyCode: 'EUR' };

  const [plum] = resolveEuropeanFruits({
    shopUnits: [{ fruitId: 'plum', unitLabel: 'case', unitWeightG: 5000, price }],
  });

  expect(plum).toMatchObject({ unitLabel: 'case', unitWeightG: 5000, price });
});

test('sets no price for a shop unit without one', () => {
  const [plum] = resolveEuropeanFruits({
    shopUnits: [{ fruitId: 'plum', unitLabel: 'bag', unitWeightG: 900, price: null }],
  });

  expect(plum.price).toBeUndefined();
});
