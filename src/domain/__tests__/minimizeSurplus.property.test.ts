import * as fc from 'fast-check';

import { minimizeSurplus } from '../minimizeSurplus';
import { sumNumbers } from '../numbers';
import { calculateServedWeightG } from '../portions';
import { calculateSurplusWeightG } from '../surplus';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

const SEED = 20_250_105;
const ALL_SHARES_PCT = Array.from({ length: 101 }, (_, sharePct) => sharePct);

const fruitFieldsArbitrary = fc.record({
  role: fc.constantFrom('main', 'main', 'main', 'garnish'),
  portionGPerGuest: fc.constantFrom(125, 125, 40),
  yieldPct: fc.integer({ min: 40, max: 100 }),
  unitWeightG: fc.constantFrom(50, 90, 170, 454, 500, 1400, 2000),
});

/** Generates a valid platter whose first `fruitCount` zones hold distinct fruits and whose other zones repeat them. */
function createInputArbitrary({ minFruitCount, maxFruitCount, maxRepeatCount }) {
  return fc
    .record({
      fruitFields: fc.array(fruitFieldsArbitrary, { minLength: minFruitCount, maxLength: maxFruitCount }),
      repeatCount: fc.nat(maxRepeatCount),
      shareWeights: fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 12, maxLength: 12 }),
      guestCount: fc.integer({ min: 1, max: 40 }),
      portionPct: fc.constantFrom(60, 100, 120, 200),
      keptCount: fc.nat(2),
    })
    .map(({ fruitFields, repeatCount, shareWeights, guestCount, portionPct, keptCount }) => {
      const fruits = fruitFields.map((fields, index) => buildFruit(`fruit-${index}`, fields));
      const weights = shareWeights.slice(0, fruits.length + repeatCount);
      const freeSharePct = 100 - 5 * weights.length;
      const shares = weights.map((weight) => 5 + Math.floor((freeSharePct * weight) / sumNumbers(weights)));
      shares[0] += 100 - sumNumbers(shares);
      const zones = buildZones(shares.map((sharePct, index) => [fruits[index % fruits.length].id, sharePct]));
      return {
        platter: { guestCount, portionPct, zones },
        fruitsById: indexFruits(fruits),
        keptFruitIds: fruits.slice(0, keptCount).map(({ id }) => id),
      };
    });
}

function sumFruitShares(zones, fruitId) {
  return sumNumbers(zones.filter((zone) => zone.fruitId === fruitId).map(({ sharePct }) => sharePct));
}

function listAllowedChoices({ platter, keptFruitIds }, fruit, maxGrowthPct) {
  const currentPct = sumFruitShares(platter.zones, fruit.id);
  const zoneCount = platter.zones.filter(({ fruitId }) => fruitId === fruit.id).length;
  const growthPct = fruit.role === 'garnish' ? 0 : maxGrowthPct;
  const unitEdibleMg = fruit.unitWeightG * fruit.yieldPct * 10;
  return ALL_SHARES_PCT.filter((sharePct) =>
    sharePct === 0
      ? !keptFruitIds.includes(fruit.id)
      : sharePct >= 5 * zoneCount && sharePct >= currentPct - 8 && sharePct <= currentPct + growthPct,
  ).map((sharePct) => {
    const edibleMg = (platter.guestCount * fruit.portionGPerGuest * platter.portionPct * sharePct) / 10;
    const surplusMg = (unitEdibleMg - (edibleMg % unitEdibleMg)) % unitEdibleMg;
    return { sharePct, surplusMg, movementPct: Math.abs(sharePct - currentPct) };
  });
}

/** Enumerates every combination of choices that totals 100 and returns the lowest cost. */
function enumerateBestCost(choicesByFruit, maxDropCount) {
  const lastChoicesByTotalPct = ALL_SHARES_PCT.map((totalPct) =>
    choicesByFruit.at(-1).filter(({ sharePct }) => totalPct + sharePct === 100),
  );
  let best = { surplusMg: Infinity };
  function visitFruit(fruitIndex, totalPct, surplusMg, dropCount, movementPct) {
    if (totalPct > 100 || dropCount > maxDropCount) return;
    if (fruitIndex === choicesByFruit.length) {
      const order = surplusMg - best.surplusMg || dropCount - best.dropCount || movementPct - best.movementPct;
      if (order < 0) best = { surplusMg, dropCount, movementPct };
      return;
    }
    const isLastFruit = fruitIndex === choicesByFruit.length - 1;
    for (const choice of isLastFruit ? lastChoicesByTotalPct[totalPct] : choicesByFruit[fruitIndex]) {
      visitFruit(
        fruitIndex + 1,
        totalPct + choice.sharePct,
        surplusMg + choice.surplusMg,
        dropCount + (choice.sharePct === 0 ? 1 : 0),
        movementPct + choice.movementPct,
      );
    }
  }
  visitFruit(0, 0, 0, 0, 0);
  return best;
}

function findBestCostByBruteForce(input) {
  const fruits = [...input.fruitsById.values()];
  const servedMg = Math.round(calculateServedWeightG(input.platter, input.fruitsById) * 1000);
  let best;
  for (const dropLimit of [0, 1, 2, 3]) {
    const choicesByFruit = fruits.map((fruit) => listAllowedChoices(input, fruit, dropLimit === 0 ? 8 : 20));
    best = enumerateBestCost(choicesByFruit, Math.min(dropLimit, Math.max(0, fruits.length - 3)));
    if (best.surplusMg * 4 <= servedMg) break;
  }
  return best;
}

test.each([
  { minFruitCount: 1, maxFruitCount: 4, numRuns: 300 },
  { minFruitCount: 5, maxFruitCount: 6, numRuns: 20 },
])('equals brute force for $minFruitCount to $maxFruitCount fruits', ({ numRuns, ...fruitCounts }) => {
  const property = fc.property(createInputArbitrary({ ...fruitCounts, maxRepeatCount: 2 }), (input) => {
    const { platter, fruitsById, keptFruitIds } = input;

    const proposal = minimizeSurplus(platter, fruitsById, keptFruitIds);

    const movements = [...fruitsById.keys()].map((fruitId) =>
      Math.abs(sumFruitShares(proposal.zones, fruitId) - sumFruitShares(platter.zones, fruitId)),
    );
    expect({
      surplusMg: Math.round(proposal.surplusWeightG * 1000),
      dropCount: proposal.droppedFruitIds.length,
      movementPct: sumNumbers(movements),
    }).toEqual(findBestCostByBruteForce(input));
  });
  fc.assert(property, { seed: SEED, numRuns });
});

describe('for any valid platter', () => {
  function assertProperty(checkProposal) {
    const inputArbitrary = createInputArbitrary({ minFruitCount: 1, maxFruitCount: 12, maxRepeatCount: 4 });
    const property = fc.property(inputArbitrary, (input) => {
      checkProposal(minimizeSurplus(input.platter, input.fruitsById, input.keptFruitIds), input);
    });
    fc.assert(property, { seed: SEED });
  }

  test('the shares total 100', () => {
    assertProperty(({ zones }) => expect(sumNumbers(zones.map(({ sharePct }) => sharePct))).toBe(100));
  });

  test('no zone is under 5', () => {
    assertProperty(({ zones }) => expect(zones.filter(({ sharePct }) => sharePct < 5)).toEqual([]));
  });

  test('the remaining zones keep their ids, fruits and order', () => {
    assertProperty(({ zones, droppedFruitIds }, { platter }) => {
      const remainingZones = platter.zones.filter(({ fruitId }) => !droppedFruitIds.includes(fruitId));
      expect(zones).toMatchObject(remainingZones.map(({ id, fruitId }) => ({ id, fruitId })));
    });
  });

  test('the reported surplus is that of the returned zones', () => {
    assertProperty(({ zones, surplusWeightG }, { platter, fruitsById }) =>
      expect(surplusWeightG).toBe(calculateSurplusWeightG({ ...platter, zones }, fruitsById)),
    );
  });

  test('the surplus never rises', () => {
    assertProperty(({ surplusWeightG }, { platter, fruitsById }) =>
      expect(surplusWeightG).toBeLessThanOrEqual(calculateSurplusWeightG(platter, fruitsById)),
    );
  });
});
