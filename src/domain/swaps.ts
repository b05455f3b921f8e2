import { getFruit, type Fruit, type FruitsById } from './fruit';
import type { Zone } from './platter';
import { isInSeason } from './seasons';
import { getFruitIds } from './zones';

const MAX_SUGGESTION_COUNT = 5;

type SwapSuggestion = { fruit: Fruit; reason: 'pairing' | 'category' };
type SwapContext = { fruitsById: FruitsById; month: number; ringFruitIds: string[] };

function findAllSwapSuggestions(fruit: Fruit, { fruitsById, month, ringFruitIds }: SwapContext): SwapSuggestion[] {
  const isLowPriority = (candidate: Fruit): boolean =>
    candidate.role === 'garnish' || ringFruitIds.includes(candidate.id);
  const buildGroup = (candidates: Fruit[], reason: SwapSuggestion['reason']): SwapSuggestion[] =>
    candidates
      .filter((candidate) => candidate.id !== fruit.id && isInSeason(candidate, month))
      .sort((first, second) => Number(isLowPriority(first)) - Number(isLowPriority(second)))
      .map((candidate) => ({ fruit: candidate, reason }));

  const pairedFruits = fruit.pairsWith.map((fruitId) => getFruit(fruitsById, fruitId));
  const sameCategoryFruits = [...fruitsById.values()].filter(
    (candidate) => candidate.category === fruit.category && !fruit.pairsWith.includes(candidate.id),
  );
  return [...buildGroup(pairedFruits, 'pairing'), ...buildGroup(sameCategoryFruits, 'category')];
}

/**
 * Returns in-season fruit from `pairsWith`, then from the same category. Within each of the two groups, garnish and
 * fruit in `ringFruitIds` come last.
 */
export function findSwapSuggestions(fruit: Fruit, context: SwapContext): SwapSuggestion[] {
  return findAllSwapSuggestions(fruit, context).slice(0, MAX_SUGGESTION_COUNT);
}

function findReplacementFruit(fruit: Fruit, context: SwapContext): Fruit | undefined {
  const candidates = findAllSwapSuggestions(fruit, context).map((suggestion) => suggestion.fruit);
  // A repeated main fruit ranks above a garnish, whose small portion would lower the weight served.
  const mainFruits = candidates.filter(({ role }) => role === 'main');
  return mainFruits.find(({ id }) => !context.ringFruitIds.includes(id)) ?? mainFruits[0] ?? candidates[0];
}

/** Replaces each out-of-season fruit in all of its zones. A fruit that has no suggestion stays. */
export function swapOutOfSeasonZones(zones: Zone[], fruitsById: FruitsById, month: number): Zone[] {
  const originalFruitIds = getFruitIds(zones);
  const replacementIdsByFruitId = new Map<string, string>();
  for (const fruitId of originalFruitIds) {
    const fruit = getFruit(fruitsById, fruitId);
    if (isInSeason(fruit, month)) continue;
    const ringFruitIds = [...originalFruitIds, ...replacementIdsByFruitId.values()];
    const replacement = findReplacementFruit(fruit, { fruitsById, month, ringFruitIds });
    if (replacement) replacementIdsByFruitId.set(fruitId, replacement.id);
  }

  return zones.map((zone) => {
    const replacementId = zone.fruitId && replacementIdsByFruitId.get(zone.fruitId);
    return replacementId ? { ...zone, fruitId: replacementId } : zone;
  });
}
