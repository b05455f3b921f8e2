import { buildPrepPlan } from '../prepPlan';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

const defaultPrep = { stage: 'dayBefore', cut: 'Slice', ripeningDays: null, browns: false, cautions: [] };
const prepByFruitId = {
  strawberry: { ...defaultPrep, stage: 'lastMinute', cut: 'Halve' },
  kiwi: { ...defaultPrep, ripeningDays: { min: 3, max: 5 }, cautions: ['latexAllergy', 'pollenAllergy'] },
  pear: {
    ...defaultPrep,
    stage: 'onTheDay',
    ripeningDays: { min: 3, max: 7 },
    browns: true,
    cautions: ['pollenAllergy'],
  },
};
const fruitsById = indexFruits(['strawberry', 'kiwi', 'pear', 'fig'].map((id) => buildFruit(id)));

function buildPlan(fruitIds, guestCount = 20) {
  const zones = buildZones(fruitIds.map((fruitId) => [fruitId, 100 / fruitIds.length]));
  return buildPrepPlan({ guestCount, portionPct: 100, zones }, fruitsById, prepByFruitId);
}

test('sizes the trays from the weight served', () => {
  const plan = buildPlan(['kiwi'], 60);

  expect(plan.trays).toEqual({ trayCount: 2, diameterCm: 46, diameterIn: 18, weightPerTrayG: 3000 });
});

test('lists only the stages that have steps, in time order', () => {
  const plan = buildPlan(['strawberry', 'kiwi']);

  expect(plan.stages.map(({ stage }) => stage)).toEqual(['dayBefore', 'lastMinute']);
});

test('gives a step its cut, its edible weight and its weight per tray', () => {
  const plan = buildPlan(['strawberry', 'kiwi'], 60);

  expect(plan.stages[1].steps).toEqual([
    { fruitId: 'strawberry', cut: 'Halve', edibleWeightG: 3000, weightPerTrayG: 1500 },
  ]);
});

test('merges the zones of one fruit into one step', () => {
  const plan = buildPlan(['kiwi', 'kiwi']);

  expect(plan.stages[0].steps).toMatchObject([{ fruitId: 'kiwi', edibleWeightG: 2000 }]);
});

test('lists the fruit that ripens, longest first', () => {
  const plan = buildPlan(['kiwi', 'strawberry', 'pear', 'pear']);

  expect(plan.ripening).toEqual([
    { fruitId: 'pear', purchaseUnits: 2, minDays: 3, maxDays: 7 },
    { fruitId: 'kiwi', purchaseUnits: 1, minDays: 3, maxDays: 5 },
  ]);
});

test('lists the fruit that browns', () => {
  expect(buildPlan(['kiwi', 'pear']).browningFruitIds).toEqual(['pear']);
});

test('lists only the cautions that apply, each with its fruit', () => {
  expect(buildPlan(['pear', 'kiwi']).cautions).toEqual([
    { caution: 'latexAllergy', fruitIds: ['kiwi'] },
    { caution: 'pollenAllergy', fruitIds: ['pear', 'kiwi'] },
  ]);
});

test('has no steps for an empty zone', () => {
  expect(buildPlan([null]).stages).toEqual([]);
});

test('throws for a fruit without prep data', () => {
  expect(() => buildPlan(['fig'])).toThrow('prepByFruitId has no entry for fruitId: fig');
});
