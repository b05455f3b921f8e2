import type { Fruit, FruitCategory } from './fruit';
import { searchFruits } from './fruitSearch';
import { isInSeason } from './seasons';

export type PairingFilter = { kind: 'fruit'; fruitId: string } | { kind: 'flavor'; tag: string };

/** An empty `query` and each null field match all fruits. */
export type FruitFilter = {
  query: string;
  inSeasonMonth: number | null;
  category: FruitCategory | null;
  pairing: PairingFilter | null;
};

/** Two fruits pair when either one lists the other. */
function arePaired(first: Fruit, second: Fruit): boolean {
  return first.pairsWith.includes(second.id) || second.pairsWith.includes(first.id);
}

function filterByPairing(fruits: Fruit[], pairing: PairingFilter): Fruit[] {
  if (pairing.kind === 'flavor') return fruits.filter(({ pairingTags }) => pairingTags.includes(pairing.tag));

  const selectedFruit = fruits.find(({ id }) => id === pairing.fruitId);
  if (!selectedFruit) return [];
  return [selectedFruit, ...fruits.filter((fruit) => arePaired(fruit, selectedFruit))];
}

/** Keeps the order of `fruits`, except that the best matches of the query and the fruit of a pairing come first. */
export function filterFruits(fruits: Fruit[], { query, inSeasonMonth, category, pairing }: FruitFilter): Fruit[] {
  const candidates = (pairing ? filterByPairing(fruits, pairing) : fruits)
    .filter((fruit) => inSeasonMonth === null || isInSeason(fruit, inSeasonMonth))
    .filter((fruit) => category === null || fruit.category === category);
  return searchFruits(candidates, query);
}

/**
 * Sorts stably into three groups: fruit that pairs with a ring fruit, other fruit, and the ring's own fruit. Within a
 * group, fruit that is in season in `month` comes first.
 */
export function sortByPairing(fruits: Fruit[], ringFruitIds: string[], month: number): Fruit[] {
  const ringFruits = fruits.filter(({ id }) => ringFruitIds.includes(id));
  const otherFruits = fruits.filter(({ id }) => !ringFruitIds.includes(id));
  const isPairedWithRing = (fruit: Fruit): boolean => ringFruits.some((ringFruit) => arePaired(fruit, ringFruit));
  const pairedFruits = otherFruits.filter(isPairedWithRing);
  const unpairedFruits = otherFruits.filter((fruit) => !isPairedWithRing(fruit));

  return [pairedFruits, unpairedFruits, ringFruits].flatMap((group) =>
    group.sort((first, second) => Number(isInSeason(second, month)) - Number(isInSeason(first, month))),
  );
}
