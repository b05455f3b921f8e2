import { addEmptyZone, updateZone } from '@/domain/zones';
import { useServices } from '@/services/ServicesContext';

import { useDraftActions } from './runtime';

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
