import { getFruit, type FruitsById } from '../fruit';
import type { PlatterDesign } from '../platter';
import { calculateEdibleWeightsMg } from '../portions';
import { isFruitItem, isSameUnit, type ListSource, type ListWithPlatters, type ShoppingList } from './shoppingList';

/** The edible weight of each fruit that one platter adds to a list. */
export type Contribution = ListSource & { weightsMgByFruitId: Map<string, number> };

export function calculateContribution(platter: PlatterDesign, fruitsById: FruitsById): Contribution {
  return {
    platterId: platter.id,
    platterName: platter.name,
    weightsMgByFruitId: calculateEdibleWeightsMg([platter], fruitsById),
  };
}

export function getStoredContributions(list: ShoppingList): Contribution[] {
  const contributionsByPlatterId = new Map<string, Contribution>(
    list.sources.map((source) => [source.platterId, { ...source, weightsMgByFruitId: new Map() }]),
  );
  for (const item of list.items.filter(isFruitItem)) {
    for (const { platterId, edibleWeightMg } of item.sources) {
      contributionsByPlatterId.get(platterId)?.weightsMgByFruitId.set(item.fruitId, edibleWeightMg);
    }
  }
  return [...contributionsByPlatterId.values()];
}

/** A deleted platter keeps its stored contribution. */
export function calculateCurrentContributions(
  { list, platters }: ListWithPlatters,
  fruitsById: FruitsById,
): Contribution[] {
  const plattersById = new Map(platters.map((platter) => [platter.id, platter]));
  return getStoredContributions(list).map((storedContribution) => {
    const platter = plattersById.get(storedContribution.platterId);
    return platter ? calculateContribution(platter, fruitsById) : storedContribution;
  });
}

function isSameContribution(first: Contribution, second: Contribution): boolean {
  return (
    first.platterName === second.platterName &&
    first.weightsMgByFruitId.size === second.weightsMgByFruitId.size &&
    [...first.weightsMgByFruitId].every(([fruitId, weightMg]) => second.weightsMgByFruitId.get(fruitId) === weightMg)
  );
}

type ListChange = 'platter' | 'unit';

/** Returns what Recalculate would bring up to date, or null when the list is current. */
export function findListChange(listWithPlatters: ListWithPlatters, fruitsById: FruitsById): ListChange | null {
  const { list } = listWithPlatters;
  const currentContributions = calculateCurrentContributions(listWithPlatters, fruitsById);
  const hasChangedPlatter = getStoredContributions(list).some(
    (storedContribution, index) => !isSameContribution(storedContribution, currentContributions[index]),
  );
  if (hasChangedPlatter) return 'platter';

  const hasChangedUnit = list.items
    .filter(isFruitItem)
    .some((item) => !item.isManual && !isSameUnit(item, getFruit(fruitsById, item.fruitId)));
  return hasChangedUnit ? 'unit' : null;
}

export type SourceStatus = ListSource & { isRemoved: boolean };

export function getSourceStatuses(sources: ListSource[], platters: PlatterDesign[]): SourceStatus[] {
  const existingPlatterIds = new Set(platters.map((platter) => platter.id));
  return sources.map((source) => ({ ...source, isRemoved: !existingPlatterIds.has(source.platterId) }));
}
