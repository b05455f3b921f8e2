import { z } from 'zod/mini';

import {
  MAX_ZONE_COUNT,
  MIN_SHARE_PCT,
  OCCASIONS,
  PORTION_LEVELS,
  TOTAL_SHARE_PCT,
  UNIT_SYSTEMS,
  type PlatterDesign,
} from '../platter';
import {
  createFruitIdSchema,
  createIntegerSchema,
  createUniqueArraySchema,
  guestCountSchema,
  idSchema,
  nameSchema,
} from './fields';

/** Accepts any design that the Studio can hold, so empty zones and a total other than 100 pass. */
export function createDesignSchema(knownFruitIds: ReadonlySet<string>): z.ZodMiniType<PlatterDesign> {
  const zoneSchema = z.object({
    id: idSchema,
    fruitId: z.nullable(createFruitIdSchema(knownFruitIds)),
    sharePct: createIntegerSchema(MIN_SHARE_PCT, TOTAL_SHARE_PCT),
  });

  return z.object({
    id: idSchema,
    name: nameSchema,
    occasion: z.enum(OCCASIONS),
    guestCount: guestCountSchema,
    units: z.enum(UNIT_SYSTEMS),
    eventMonth: z.nullable(createIntegerSchema(1, 12)),
    portionPct: z.literal(PORTION_LEVELS.map((level) => level.portionPct)),
    templateId: z.nullable(idSchema),
    zones: createUniqueArraySchema(zoneSchema, 'id').check(z.minLength(1), z.maxLength(MAX_ZONE_COUNT)),
  });
}
