import {
  STANDARD_PORTION_PCT,
  TOTAL_SHARE_PCT,
  type Platter,
  type PlatterDesign,
  type Template,
  type ZoneShare,
} from './platter';
import type { Settings } from './settings';
import { calculateUnallocatedPct } from './shares';
import { getShares } from './zones';

type DesignDefaults = Pick<Settings, 'defaultGuestCount' | 'units'>;

/** Starts a design with one zone that fills the ring. The zone is empty when `fruitId` is null. */
export function createBlankDesign(
  { name, fruitId }: { name: string; fruitId: string | null },
  { defaultGuestCount, units }: DesignDefaults,
  generateId: () => string,
): PlatterDesign {
  return {
    id: generateId(),
    name,
    occasion: 'other',
    guestCount: defaultGuestCount,
    units,
    eventMonth: null,
    portionPct: STANDARD_PORTION_PCT,
    templateId: null,
    zones: [{ id: generateId(), fruitId, sharePct: TOTAL_SHARE_PCT }],
  };
}

export function createDesignFromTemplate(
  template: Template,
  defaults: DesignDefaults,
  generateId: () => string,
): PlatterDesign {
  return {
    ...createBlankDesign({ name: template.name, fruitId: null }, defaults, generateId),
    occasion: template.occasion,
    templateId: template.id,
    zones: template.zones.map((zone) => ({ ...zone, id: generateId() })),
  };
}

export function extractDesign(platter: Platter): PlatterDesign {
  const { id, name, occasion, guestCount, units, eventMonth, portionPct, templateId, zones } = platter;
  return { id, name, occasion, guestCount, units, eventMonth, portionPct, templateId, zones };
}

export function copyDesign(design: PlatterDesign, name: string, generateId: () => string): PlatterDesign {
  return { ...design, id: generateId(), name, zones: design.zones.map((zone) => ({ ...zone, id: generateId() })) };
}

/** Why a set of zones cannot be saved. */
export type ZoneProblem = { kind: 'underAllocated' | 'overAllocated'; differencePct: number } | { kind: 'emptyZone' };

export function findTotalProblem(zones: ZoneShare[]): ZoneProblem | null {
  const unallocatedPct = calculateUnallocatedPct(getShares(zones));
  if (unallocatedPct > 0) return { kind: 'underAllocated', differencePct: unallocatedPct };
  if (unallocatedPct < 0) return { kind: 'overAllocated', differencePct: -unallocatedPct };
  return null;
}

export function findZoneProblem(zones: ZoneShare[]): ZoneProblem | null {
  const hasEmptyZone = zones.some((zone) => zone.fruitId === null);
  return findTotalProblem(zones) ?? (hasEmptyZone ? { kind: 'emptyZone' } : null);
}
