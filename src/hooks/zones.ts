import { getFruit, type Fruit } from '@/domain/fruit';
import type { PlatterDesign, Zone } from '@/domain/platter';
import { calculateFruitQuantity, type PurchaseQuantity } from '@/domain/portions';
import { addEmptyZone, updateZone } from '@/domain/zones';
import { useServices } from '@/services/ServicesContext';

import { useDeferredGuestCount } from './deferredGuestCount';
import { useFruitsById } from './fruits';
import { useDraftActions, useOpenDraft } from './runtime';

/** Changes the share of one zone. Consecutive changes to it are one undo step. */
export function useChangeZoneShare(zoneId: string): (getShare: (sharePct: number) => number) => void {
  const { editZones } = useDraftActions();
  return (getShare) =>
    editZones(
      (zones) => updateZone(zones, zoneId, ({ sharePct }) => ({ sharePct: getShare(sharePct) })),
      `share:${zoneId}`,
    );
}

export function useSetZoneFruit(): (zoneId: string, fruitId: string) => void {
  const { editZones } = useDraftActions();
  return (zoneId, fruitId) => editZones((zones) => updateZone(zones, zoneId, () => ({ fruitId })));
}

export function useAddZone(): () => void {
  const { generateId } = useServices();
  const { editZones } = useDraftActions();
  return () => editZones((zones) => addEmptyZone(zones, generateId()));
}

function getZone({ zones }: PlatterDesign, zoneId: string): Zone {
  const zone = zones.find(({ id }) => id === zoneId);
  if (!zone) throw new Error(`Unknown zoneId: ${zoneId}`);
  return zone;
}

export function useZoneFruit(zoneId: string): Fruit | null {
  const fruitsById = useFruitsById();
  const fruitId = useOpenDraft((draft) => getZone(draft, zoneId).fruitId);
  return fruitId === null ? null : getFruit(fruitsById, fruitId);
}

export function useZoneSharePct(zoneId: string): number {
  return useOpenDraft((draft) => getZone(draft, zoneId).sharePct);
}

export function useFruitQuantity(fruitId: string | null): PurchaseQuantity | undefined {
  const fruitsById = useFruitsById();
  const guestCount = useDeferredGuestCount();
  return useOpenDraft((draft) => calculateFruitQuantity({ ...draft, guestCount }, fruitId, fruitsById));
}
