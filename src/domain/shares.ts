import { sumNumbers } from './numbers';
import { MAX_ZONE_COUNT, MIN_SHARE_PCT, TOTAL_SHARE_PCT } from './platter';

/** Negative when the shares total more than 100. */
export function calculateUnallocatedPct(shares: number[]): number {
  return TOTAL_SHARE_PCT - sumNumbers(shares);
}

/** Adds or subtracts one point at a time, earlier zones first, until the total is 100. */
export function balanceShares(shares: number[]): number[] {
  if (shares.length === 0 || shares.length > MAX_ZONE_COUNT) {
    throw new Error(`shares.length must be from 1 to ${MAX_ZONE_COUNT}: ${shares.length}`);
  }

  const balancedShares = shares.map((sharePct) => Math.max(sharePct, MIN_SHARE_PCT));
  let unallocatedPct = calculateUnallocatedPct(balancedShares);
  const stepPct = Math.sign(unallocatedPct);

  for (let index = 0; unallocatedPct !== 0; index = (index + 1) % shares.length) {
    if (balancedShares[index] + stepPct >= MIN_SHARE_PCT) {
      balancedShares[index] += stepPct;
      unallocatedPct -= stepPct;
    }
  }
  return balancedShares;
}

export function splitSharesEvenly(zoneCount: number): number[] {
  return balanceShares(new Array<number>(zoneCount).fill(MIN_SHARE_PCT));
}

/** Scales `shares` down to `targetTotalPct`, in whole numbers and never below the minimum. */
function shrinkShares(shares: number[], targetTotalPct: number): number[] {
  const totalPct = sumNumbers(shares);
  const shrunkShares = [...shares];

  for (let excessPct = totalPct - targetTotalPct; excessPct > 0; excessPct -= 1) {
    // Distance above the exact proportional share, multiplied by totalPct to stay an integer.
    const distances = shrunkShares.map((sharePct, index) =>
      sharePct > MIN_SHARE_PCT ? sharePct * totalPct - shares[index] * targetTotalPct : -Infinity,
    );
    shrunkShares[distances.lastIndexOf(Math.max(...distances))] -= 1;
  }
  return shrunkShares;
}

/** Appends the share of a new zone: the unallocated share if it is large enough, otherwise an equal share. */
export function appendShare(shares: number[]): number[] {
  const unallocatedPct = calculateUnallocatedPct(shares);
  if (unallocatedPct >= MIN_SHARE_PCT) return [...shares, unallocatedPct];

  const equalSharePct = Math.floor(TOTAL_SHARE_PCT / (shares.length + 1));
  return [...shrinkShares(shares, TOTAL_SHARE_PCT - equalSharePct), equalSharePct];
}
