import { getFruit, type Fruit } from './fruit';
import { sumNumbers } from './numbers';
import type { ZoneShare } from './platter';

export const MG_PER_G = 1000;

export type PortionPlatter = { guestCount: number; portionPct: number; zones: ZoneShare[] };
export type PortionFruit = Pick<Fruit, 'portionGPerGuest' | 'yieldPct' | 'unitWeightG'>;
type PurchasedFruit = Pick<Fruit, 'yieldPct' | 'unitWeightG'>;

export type PurchaseQuantity = {
  fruitId: string;
  edibleWeightG: number;
  purchaseWeightG: number;
  purchaseUnits: number;
};

/** Returns an integer, because `portionPct` is a multiple of 10. */
export function calculateEdibleWeightMg(
  { guestCount, portionPct }: Omit<PortionPlatter, 'zones'>,
  { portionGPerGuest }: Pick<Fruit, 'portionGPerGuest'>,
  sharePct: number,
): number {
  return (guestCount * portionGPerGuest * MG_PER_G * portionPct * sharePct) / (100 * 100);
}

/** Sums the edible weight of each fruit over all zones of all platters, in order of first appearance. */
export function calculateEdibleWeightsMg(
  platters: PortionPlatter[],
  fruitsById: ReadonlyMap<string, PortionFruit>,
): Map<string, number> {
  const weightsMgByFruitId = new Map<string, number>();
  for (const platter of platters) {
    for (const { fruitId, sharePct } of platter.zones) {
      if (fruitId === null) continue;
      const zoneWeightMg = calculateEdibleWeightMg(platter, getFruit(fruitsById, fruitId), sharePct);
      weightsMgByFruitId.set(fruitId, (weightsMgByFruitId.get(fruitId) ?? 0) + zoneWeightMg);
    }
  }
  return weightsMgByFruitId;
}

export function calculatePurchaseWeightG(edibleWeightMg: number, { yieldPct }: Pick<Fruit, 'yieldPct'>): number {
  return (edibleWeightMg * 100) / (yieldPct * MG_PER_G);
}

/** Returns the edible weight of one purchase unit, as an integer. */
export function calculateUnitEdibleWeightMg({ yieldPct, unitWeightG }: PurchasedFruit): number {
  return (unitWeightG * MG_PER_G * yieldPct) / 100;
}

export function calculatePurchaseUnits(edibleWeightMg: number, fruit: PurchasedFruit): number {
  // Both operands are integers: an inexact intermediate quotient can make Math.ceil add one unit.
  return Math.ceil(edibleWeightMg / calculateUnitEdibleWeightMg(fruit));
}

export function calculatePurchaseQuantities(
  platters: PortionPlatter[],
  fruitsById: ReadonlyMap<string, PortionFruit>,
): PurchaseQuantity[] {
  return Array.from(calculateEdibleWeightsMg(platters, fruitsById), ([fruitId, edibleWeightMg]) => {
    const fruit = getFruit(fruitsById, fruitId);
    return {
      fruitId,
      edibleWeightG: edibleWeightMg / MG_PER_G,
      purchaseWeightG: calculatePurchaseWeightG(edibleWeightMg, fruit),
      purchaseUnits: calculatePurchaseUnits(edibleWeightMg, fruit),
    };
  });
}

/** The quantity of one fruit over all its zones. Undefined when no zone holds it. */
export function calculateFruitQuantity(
  platter: PortionPlatter,
  fruitId: string | null,
  fruitsById: ReadonlyMap<string, PortionFruit>,
): PurchaseQuantity | undefined {
  const zones = platter.zones.filter((zone) => zone.fruitId === fruitId);
  return calculatePurchaseQuantities([{ ...platter, zones }], fruitsById).at(0);
}

export function calculateServedWeightG(platter: PortionPlatter, fruitsById: ReadonlyMap<string, PortionFruit>): number {
  return sumNumbers([...calculateEdibleWeightsMg([platter], fruitsById).values()]) / MG_PER_G;
}
