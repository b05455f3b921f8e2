import { buildZones, indexFruits } from '@/domain/__tests__/fruitFixtures';
import { resolveFruits } from '@/domain/catalog';
import type { FruitsById } from '@/domain/fruit';
import type { Template, Zone } from '@/domain/platter';
import type { Region } from '@/domain/settings';

import { bundledCatalog } from '../bundledCatalog';

export function indexRegionFruits(region: Region): FruitsById {
  return indexFruits(resolveFruits(bundledCatalog, { region, seasonOverrides: [], shopUnits: [] }));
}

export function buildTemplateZones({ zones }: Template): Zone[] {
  return buildZones(zones.map(({ fruitId, sharePct }) => [fruitId, sharePct]));
}
