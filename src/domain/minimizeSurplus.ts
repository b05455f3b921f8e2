import { findZoneProblem } from './designs';
import { getFruit, type Fruit, type FruitsById } from './fruit';
import { sumNumbers } from './numbers';
import { MIN_SHARE_PCT, type Zone } from './platter';
import { calculateEdibleWeightMg, calculateServedWeightG, MG_PER_G, type PortionPlatter } from './portions';
import { findBestAllocations, listShares, type Allocation, type ShareOption } from './shareSearch';
import { calculateFruitSurplusMg, calculateSurplusWeightG } from './surplus';
import { applyShares, getFruitIds, getShares, sumShares } from './zones';

const MAX_SHRINK_PCT = 8;
const NARROW_SEARCH_GROWTH_PCT = 8;
const WIDE_SEARCH_GROWTH_PCT = 20;
const MAX_DROP_COUNT = 3;
const MIN_REMAINING_FRUIT_COUNT = 3;

// Both are percentages of the weight that the input platter serves.
const ACCEPTABLE_SURPLUS_PCT = 25;
const MIN_REDUCTION_PCT = 10;

type TrimPlatter = Omit<PortionPlatter, 'zones'> & { zones: Zone[] };

type TrimProposal = { zones: Zone[]; droppedFruitIds: string[]; surplusWeightG: number };

/** All zones of one fruit. */
type ZoneGroup = { fruit: Fruit; zones: Zone[] };

/** Rounds away the floating-point error of a weight that is a whole number of milligrams. */
function convertToMg(weightG: number): number {
  return Math.round(weightG * MG_PER_G);
}

function groupZonesByFruit(zones: Zone[], fruitsById: FruitsById): ZoneGroup[] {
  return getFruitIds(zones).map((fruitId) => ({
    fruit: getFruit(fruitsById, fruitId),
    zones: zones.filter((zone) => zone.fruitId === fruitId),
  }));
}

function listShareOptions(platter: TrimPlatter, { fruit, zones }: ZoneGroup, maxGrowthPct: number): ShareOption[] {
  const currentSharePct = sumShares(zones);
  const minSharePct = Math.max(currentSharePct - MAX_SHRINK_PCT, zones.length * MIN_SHARE_PCT);
  const maxSharePct = fruit.role === 'garnish' ? currentSharePct : currentSharePct + maxGrowthPct;

  const options: ShareOption[] = [];
  for (let sharePct = minSharePct; sharePct <= maxSharePct; sharePct += 1) {
    const surplusMg = calculateFruitSurplusMg(calculateEdibleWeightMg(platter, fruit, sharePct), fruit);
    options.push({ sharePct, surplusMg, movementPct: Math.abs(sharePct - currentSharePct) });
  }
  return options;
}

function buildDropOption({ zones }: ZoneGroup): ShareOption {
  return { sharePct: 0, surplusMg: 0, movementPct: sumShares(zones) };
}

function selectAllocation(
  platter: TrimPlatter,
  groups: ZoneGroup[],
  { servedWeightMg, keptFruitIds }: { servedWeightMg: number; keptFruitIds: string[] },
): Allocation {
  const isAcceptable = ({ surplusMg }: Allocation): boolean =>
    surplusMg * 100 <= servedWeightMg * ACCEPTABLE_SURPLUS_PCT;

  const narrowOptions = groups.map((group) => listShareOptions(platter, group, NARROW_SEARCH_GROWTH_PCT));
  const [narrowAllocation] = findBestAllocations(narrowOptions, 0);
  if (isAcceptable(narrowAllocation)) return narrowAllocation;

  const wideOptions = groups.map((group) => {
    const options = listShareOptions(platter, group, WIDE_SEARCH_GROWTH_PCT);
    return keptFruitIds.includes(group.fruit.id) ? options : [...options, buildDropOption(group)];
  });
  const maxDropCount = Math.min(MAX_DROP_COUNT, Math.max(0, groups.length - MIN_REMAINING_FRUIT_COUNT));
  const [allocationWithoutDrops, ...allocationsWithDrops] = findBestAllocations(wideOptions, maxDropCount);
  let best = allocationWithoutDrops;
  for (const allocation of allocationsWithDrops) {
    if (allocation.surplusMg < best.surplusMg) best = allocation;
    if (isAcceptable(best)) break;
  }
  return best;
}

/** Adds each point to the smallest zone or takes it from the largest, so no zone falls below MIN_SHARE_PCT. */
function resizeZones(zones: Zone[], totalSharePct: number): Zone[] {
  const shares = getShares(zones);
  while (sumNumbers(shares) < totalSharePct) shares[shares.indexOf(Math.min(...shares))] += 1;
  while (sumNumbers(shares) > totalSharePct) shares[shares.indexOf(Math.max(...shares))] -= 1;
  return applyShares(zones, shares);
}

/**
 * Finds the whole-number shares with the least edible surplus. The narrow search keeps every fruit. While its surplus
 * exceeds ACCEPTABLE_SURPLUS_PCT, the wide search allows more growth and one more dropped fruit at a time. Garnish
 * never grows, and a fruit in `keptFruitIds` is never dropped. Ties go to the fewest drops, then the least movement.
 */
export function minimizeSurplus(
  platter: TrimPlatter,
  fruitsById: FruitsById,
  keptFruitIds: string[] = [],
): TrimProposal {
  const zoneProblem = findZoneProblem(platter.zones);
  if (zoneProblem) throw new Error(`Invalid platter.zones: ${zoneProblem.kind}`);

  const groups = groupZonesByFruit(platter.zones, fruitsById);
  const servedWeightMg = convertToMg(calculateServedWeightG(platter, fruitsById));
  const allocation = selectAllocation(platter, groups, { servedWeightMg, keptFruitIds });
  const sharesPct = listShares(allocation);

  const resizedZones = groups.flatMap(({ zones }, index) =>
    sharesPct[index] > 0 ? resizeZones(zones, sharesPct[index]) : [],
  );
  return {
    zones: platter.zones.flatMap(({ id }) => resizedZones.find((zone) => zone.id === id) ?? []),
    droppedFruitIds: groups.filter((_, index) => sharesPct[index] === 0).map(({ fruit }) => fruit.id),
    surplusWeightG: allocation.surplusMg / MG_PER_G,
  };
}

/** Returns null when the zones are invalid, or when the surplus cannot fall by MIN_REDUCTION_PCT. */
export function findTrimProposal(platter: TrimPlatter, fruitsById: FruitsById): TrimProposal | null {
  if (findZoneProblem(platter.zones)) return null;

  const servedWeightMg = convertToMg(calculateServedWeightG(platter, fruitsById));
  const meetsThreshold = (reductionG: number): boolean =>
    convertToMg(reductionG) * 100 >= servedWeightMg * MIN_REDUCTION_PCT;
  const currentSurplusG = calculateSurplusWeightG(platter, fruitsById);
  if (!meetsThreshold(currentSurplusG)) return null;

  const proposal = minimizeSurplus(platter, fruitsById);
  return meetsThreshold(currentSurplusG - proposal.surplusWeightG) ? proposal : null;
}
