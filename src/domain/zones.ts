import { getFruit, type FruitsById } from './fruit';
import { sumNumbers } from './numbers';
import { MAX_ZONE_COUNT, type Zone, type ZoneShare } from './platter';
import { isInSeason } from './seasons';
import { appendShare, balanceShares, splitSharesEvenly } from './shares';

export function getShares(zones: ZoneShare[]): number[] {
  return zones.map((zone) => zone.sharePct);
}

export function sumShares(zones: ZoneShare[]): number {
  return sumNumbers(getShares(zones));
}

/** Sums the shares of each fruit, in order of first appearance. */
export function sumSharesByFruitId(zones: ZoneShare[]): Map<string, number> {
  const sharesByFruitId = new Map<string, number>();
  for (const { fruitId, sharePct } of zones) {
    if (fruitId !== null) sharesByFruitId.set(fruitId, (sharesByFruitId.get(fruitId) ?? 0) + sharePct);
  }
  return sharesByFruitId;
}

export function getFruitIds(zones: ZoneShare[]): string[] {
  return [...sumSharesByFruitId(zones).keys()];
}

export function isZoneOutOfSeason({ fruitId }: ZoneShare, fruitsById: FruitsById, month: number): boolean {
  return fruitId !== null && !isInSeason(getFruit(fruitsById, fruitId), month);
}

/** Keeps the identity of each unchanged zone, so that its row does not render again. */
export function applyShares(zones: Zone[], shares: number[]): Zone[] {
  return zones.map((zone, index) => (zone.sharePct === shares[index] ? zone : { ...zone, sharePct: shares[index] }));
}

export function updateZone(zones: Zone[], zoneId: string, getChanges: (zone: Zone) => Partial<ZoneShare>): Zone[] {
  return zones.map((zone) => (zone.id === zoneId ? { ...zone, ...getChanges(zone) } : zone));
}

export function addEmptyZone(zones: Zone[], zoneId: string): Zone[] {
  if (zones.length === MAX_ZONE_COUNT) return zones;
  const shares = appendShare(getShares(zones));
  return [...applyShares(zones, shares), { id: zoneId, fruitId: null, sharePct: shares[zones.length] }];
}

export function removeZone(zones: Zone[], zoneId: string): Zone[] {
  return zones.length === 1 ? zones : zones.filter((zone) => zone.id !== zoneId);
}

export function moveZone(zones: Zone[], fromIndex: number, toIndex: number): Zone[] {
  if (toIndex < 0 || toIndex >= zones.length) return zones;
  const otherZones = zones.filter((_zone, index) => index !== fromIndex);
  return [...otherZones.slice(0, toIndex), zones[fromIndex], ...otherZones.slice(toIndex)];
}

export function balanceZones(zones: Zone[]): Zone[] {
  return applyShares(zones, balanceShares(getShares(zones)));
}

export function splitZonesEvenly(zones: Zone[]): Zone[] {
  return applyShares(zones, splitSharesEvenly(zones.length));
}
