import { getFruit, type Fruit, type FruitsById } from '../fruit';
import type { PlatterDesign } from '../platter';
import { calculatePurchaseUnits, calculateUnitEdibleWeightMg } from '../portions';
import {
  calculateContribution,
  calculateCurrentContributions,
  getStoredContributions,
  type Contribution,
} from './contributions';
import { sumEdibleWeightMg } from './items';
import {
  isFruitItem,
  isTextItem,
  type FruitItem,
  type ItemSource,
  type ListWithPlatters,
  type ShoppingList,
} from './shoppingList';

export type ConsolidationContext = { fruitsById: FruitsById; generateId: () => string };

type RebuildRules = { keepsManualQuantities: boolean; updatesUnits: boolean };

/** Adding or removing a platter applies only that change. */
const SOURCE_CHANGE_RULES: RebuildRules = { keepsManualQuantities: true, updatesUnits: false };

function createEmptyItem(id: string, { id: fruitId, unitLabel, unitWeightG }: Fruit): FruitItem {
  return {
    kind: 'fruit',
    id,
    fruitId,
    unitLabel,
    unitWeightG,
    computedUnits: 0,
    quantityUnits: 0,
    increaseUnits: 0,
    isManual: false,
    checked: false,
    sources: [],
  };
}

/** Returns null when the item was never checked. */
function countBoughtUnits({ checked, quantityUnits, increaseUnits }: FruitItem): number | null {
  return checked || increaseUnits > 0 ? quantityUnits - increaseUnits : null;
}

function rebuildItem(item: FruitItem, sources: ItemSource[], fruit: Fruit, rules: RebuildRules): FruitItem {
  const staysManual = item.isManual && rules.keepsManualQuantities;
  const { unitLabel, unitWeightG } = rules.updatesUnits && !staysManual ? fruit : item;
  const purchasedFruit = { yieldPct: fruit.yieldPct, unitWeightG };
  const edibleWeightMg = sumEdibleWeightMg(sources);
  const computedUnits = calculatePurchaseUnits(edibleWeightMg, purchasedFruit);
  if (staysManual) return { ...item, sources, computedUnits };

  const rebuiltItem = {
    ...item,
    unitLabel,
    unitWeightG,
    sources,
    computedUnits,
    quantityUnits: computedUnits,
    isManual: false,
  };
  const boughtUnits = countBoughtUnits(item);
  if (boughtUnits === null) return rebuiltItem;

  // Compare weights and not counts, because the unit may have changed since the check.
  const boughtEdibleWeightMg = boughtUnits * calculateUnitEdibleWeightMg({ ...fruit, unitWeightG: item.unitWeightG });
  const increaseUnits = calculatePurchaseUnits(Math.max(0, edibleWeightMg - boughtEdibleWeightMg), purchasedFruit);
  return { ...rebuiltItem, increaseUnits, checked: increaseUnits === 0 };
}

function groupSourcesByFruitId(contributions: Contribution[]): Map<string, ItemSource[]> {
  const sourcesByFruitId = new Map<string, ItemSource[]>();
  for (const { platterId, weightsMgByFruitId } of contributions) {
    for (const [fruitId, edibleWeightMg] of weightsMgByFruitId) {
      const sources = sourcesByFruitId.get(fruitId) ?? [];
      sources.push({ platterId, edibleWeightMg });
      sourcesByFruitId.set(fruitId, sources);
    }
  }
  return sourcesByFruitId;
}

/** Existing fruit keeps its position; new fruit follows it, before the text items. */
function rebuildList(
  list: ShoppingList,
  contributions: Contribution[],
  rules: RebuildRules,
  { fruitsById, generateId }: ConsolidationContext,
): ShoppingList {
  const sourcesByFruitId = groupSourcesByFruitId(contributions);
  const existingItems = list.items.filter(isFruitItem);
  const newItems = [...sourcesByFruitId.keys()]
    .filter((fruitId) => !existingItems.some((item) => item.fruitId === fruitId))
    .map((fruitId) => createEmptyItem(generateId(), getFruit(fruitsById, fruitId)));

  const fruitItems = [...existingItems, ...newItems]
    .map((item) =>
      rebuildItem(item, sourcesByFruitId.get(item.fruitId) ?? [], getFruit(fruitsById, item.fruitId), rules),
    )
    .filter((item) => item.sources.length > 0 || item.isManual);

  return {
    ...list,
    sources: contributions.map(({ platterId, platterName }) => ({ platterId, platterName })),
    items: [...fruitItems, ...list.items.filter(isTextItem)],
  };
}

export function addPlattersToList(
  list: ShoppingList,
  platters: PlatterDesign[],
  context: ConsolidationContext,
): ShoppingList {
  const listedPlatterIds = new Set(list.sources.map((source) => source.platterId));
  const newContributions = platters
    .filter((platter) => !listedPlatterIds.has(platter.id))
    .map((platter) => calculateContribution(platter, context.fruitsById));
  if (newContributions.length === 0) return list;

  return rebuildList(list, [...getStoredContributions(list), ...newContributions], SOURCE_CHANGE_RULES, context);
}

export function removePlatterFromList(
  list: ShoppingList,
  platterId: string,
  context: ConsolidationContext,
): ShoppingList {
  const contributions = getStoredContributions(list).filter((contribution) => contribution.platterId !== platterId);
  return rebuildList(list, contributions, SOURCE_CHANGE_RULES, context);
}

export function recalculateList(
  listWithPlatters: ListWithPlatters,
  { keepsManualQuantities }: Pick<RebuildRules, 'keepsManualQuantities'>,
  context: ConsolidationContext,
): ShoppingList {
  const contributions = calculateCurrentContributions(listWithPlatters, context.fruitsById);
  return rebuildList(listWithPlatters.list, contributions, { keepsManualQuantities, updatesUnits: true }, context);
}

export function buildShoppingList(
  { name, platters, createdAt }: { name: string; platters: PlatterDesign[]; createdAt: string },
  context: ConsolidationContext,
): ShoppingList {
  if (platters.length === 0) throw new Error('platters must not be empty');
  const emptyList = {
    id: context.generateId(),
    name,
    units: platters[0].units,
    createdAt,
    modifiedAt: createdAt,
    sources: [],
    items: [],
  };
  return addPlattersToList(emptyList, platters, context);
}
