import { getFruit } from './fruit';
import { sumNumbers } from './numbers';
import {
  calculateEdibleWeightsMg,
  calculatePurchaseUnits,
  calculateUnitEdibleWeightMg,
  MG_PER_G,
  type PortionFruit,
  type PortionPlatter,
} from './portions';

/** Returns the edible weight that whole purchase units hold beyond `edibleWeightMg`, as an integer. */
export function calculateFruitSurplusMg(edibleWeightMg: number, fruit: PortionFruit): number {
  return calculatePurchaseUnits(edibleWeightMg, fruit) * calculateUnitEdibleWeightMg(fruit) - edibleWeightMg;
}

/** Returns the edible weight that is bought for `platter` and not served. */
export function calculateSurplusWeightG(
  platter: PortionPlatter,
  fruitsById: ReadonlyMap<string, PortionFruit>,
): number {
  const surplusesMg = Array.from(calculateEdibleWeightsMg([platter], fruitsById), ([fruitId, edibleWeightMg]) =>
    calculateFruitSurplusMg(edibleWeightMg, getFruit(fruitsById, fruitId)),
  );
  return sumNumbers(surplusesMg) / MG_PER_G;
}
