import { MIN_SHARE_PCT, TOTAL_SHARE_PCT } from './platter';

/** Integers that add up over the fruits of a platter. */
type AllocationCost = {
  surplusMg: number;
  /** Distance from the current share, in percentage points. */
  movementPct: number;
};

/** One share that a fruit may take. A share of 0 drops the fruit. */
export type ShareOption = AllocationCost & { sharePct: number };

/** A linked list with one node for each fruit. Each node holds the share and cost summed up to its fruit. */
export type Allocation = AllocationCost & { totalPct: number; previous: Allocation | null };

/** The best allocation of the fruits so far, indexed by total share. */
type AllocationRow = (Allocation | null)[];

/** Indexed by drop count. */
type AllocationTable = AllocationRow[];

function createTable(maxDropCount: number): AllocationTable {
  return Array.from({ length: maxDropCount + 1 }, () => new Array(TOTAL_SHARE_PCT + 1).fill(null));
}

/** Extends each of `previousAllocations`, which ascend by total share, and stores each result that improves `row`. */
function updateRow(
  row: AllocationRow,
  previousAllocations: Allocation[],
  option: ShareOption,
  maxTotalPct: number,
): void {
  const { sharePct, surplusMg: addedSurplusMg, movementPct: addedMovementPct } = option;
  for (let index = 0; index < previousAllocations.length; index += 1) {
    const previous = previousAllocations[index];
    const totalPct = previous.totalPct + sharePct;
    if (totalPct > maxTotalPct) break;

    const best = row[totalPct];
    const surplusMg = previous.surplusMg + addedSurplusMg;
    if (best && surplusMg > best.surplusMg) continue;
    const movementPct = previous.movementPct + addedMovementPct;
    if (best && surplusMg === best.surplusMg && movementPct >= best.movementPct) continue;
    row[totalPct] = { totalPct, surplusMg, movementPct, previous };
  }
}

function addFruit(table: AllocationTable, options: ShareOption[], laterFruitCount: number): AllocationTable {
  const maxDropCount = table.length - 1;
  const nextTable = createTable(maxDropCount);
  for (const [previousDropCount, previousRow] of table.entries()) {
    const previousAllocations = previousRow.filter((allocation) => allocation !== null);
    for (const option of options) {
      const dropCount = previousDropCount + (option.sharePct === 0 ? 1 : 0);
      if (dropCount > maxDropCount) continue;
      // Each later fruit that cannot be dropped needs at least MIN_SHARE_PCT.
      const reservedPct = Math.max(0, laterFruitCount - (maxDropCount - dropCount)) * MIN_SHARE_PCT;
      updateRow(nextTable[dropCount], previousAllocations, option, TOTAL_SHARE_PCT - reservedPct);
    }
  }
  return nextTable;
}

/**
 * Solves a multiple-choice knapsack exactly: selects one option for each fruit so that the shares total 100, with the
 * least surplus and then the least movement. Returns one allocation for each feasible drop count up to
 * `maxDropCount`, fewest drops first.
 */
export function findBestAllocations(optionsByFruit: ShareOption[][], maxDropCount: number): Allocation[] {
  let table = createTable(maxDropCount);
  table[0][0] = { totalPct: 0, surplusMg: 0, movementPct: 0, previous: null };
  for (const [fruitIndex, options] of optionsByFruit.entries()) {
    table = addFruit(table, options, optionsByFruit.length - fruitIndex - 1);
  }
  return table.flatMap((row) => row[TOTAL_SHARE_PCT] ?? []);
}

/** Returns the shares in the order of the fruits. */
export function listShares({ previous, totalPct }: Allocation): number[] {
  return previous ? [...listShares(previous), totalPct - previous.totalPct] : [];
}
