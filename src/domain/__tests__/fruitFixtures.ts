import type { Fruit, FruitsById } from '../fruit';
import type { Zone } from '../platter';
import { MONTHS } from '../seasons';

/** By default a main fruit that is in season all year, wholly edible, 100 g a guest and sold in 500 g units. */
export function buildFruit(id: string, overrides: Partial<Fruit> = {}): Fruit {
  return {
    id,
    name: id,
    aliases: [],
    countNoun: { one: id, other: `${id}s` },
    category: 'other',
    role: 'main',
    colorHex: '#808080',
    seasonMonths: MONTHS,
    isSoldAllYear: false,
    unitLabel: 'each',
    unitWeightG: 500,
    yieldPct: 100,
    portionGPerGuest: 100,
    pairingTags: [],
    pairsWith: [],
    tip: '',
    ...overrides,
  };
}

export function indexFruits(fruits: Fruit[]): FruitsById {
  return new Map(fruits.map((fruit) => [fruit.id, fruit]));
}

/** Gives the zones the ids `zone-0`, `zone-1` and so on. */
export function buildZones(shares: [fruitId: string | null, sharePct: number][]): Zone[] {
  return shares.map(([fruitId, sharePct], index) => ({ id: `zone-${index}`, fruitId, sharePct }));
}
