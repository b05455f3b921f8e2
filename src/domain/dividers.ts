import { clampNumber } from './numbers';
import { MIN_SHARE_PCT, TOTAL_SHARE_PCT } from './platter';
import { calculateUnallocatedPct } from './shares';

export type ZoneEdge = 'start' | 'end';

/** The zone indexes on each side of a divider, in clockwise order. Null is the bare plate. */
export type Divider = { beforeIndex: number | null; afterIndex: number | null };

/** How many points a divider can move; a positive delta is clockwise. */
export type DividerRange = { minDeltaPct: number; maxDeltaPct: number };

/** A lone zone borders the bare plate, even when it fills the ring. */
export function findDivider(shares: number[], zoneIndex: number, edge: ZoneEdge): Divider {
  const hasBarePlate = shares.length === 1 || calculateUnallocatedPct(shares) > 0;
  const lastIndex = shares.length - 1;

  if (edge === 'start') {
    const wrappedIndex = hasBarePlate ? null : lastIndex;
    return { beforeIndex: zoneIndex > 0 ? zoneIndex - 1 : wrappedIndex, afterIndex: zoneIndex };
  }
  const wrappedIndex = hasBarePlate ? null : 0;
  return { beforeIndex: zoneIndex, afterIndex: zoneIndex < lastIndex ? zoneIndex + 1 : wrappedIndex };
}

function calculateMaxTransferPct(shares: number[], fromIndex: number | null, toIndex: number | null): number {
  const availablePct = fromIndex === null ? calculateUnallocatedPct(shares) : shares[fromIndex] - MIN_SHARE_PCT;
  // When the shares total more than 100, a neighbor can give more than one zone may hold.
  return toIndex === null ? availablePct : Math.min(availablePct, TOTAL_SHARE_PCT - shares[toIndex]);
}

export function calculateDividerRange(shares: number[], { beforeIndex, afterIndex }: Divider): DividerRange {
  return {
    minDeltaPct: -calculateMaxTransferPct(shares, beforeIndex, afterIndex),
    maxDeltaPct: calculateMaxTransferPct(shares, afterIndex, beforeIndex),
  };
}

export function moveDivider(shares: number[], divider: Divider, deltaPct: number): number[] {
  const { minDeltaPct, maxDeltaPct } = calculateDividerRange(shares, divider);
  const allowedDeltaPct = clampNumber(deltaPct, minDeltaPct, maxDeltaPct);

  return shares.map((sharePct, zoneIndex) => {
    if (zoneIndex === divider.beforeIndex) return sharePct + allowedDeltaPct;
    if (zoneIndex === divider.afterIndex) return sharePct - allowedDeltaPct;
    return sharePct;
  });
}
