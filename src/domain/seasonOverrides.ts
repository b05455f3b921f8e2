import { z } from 'zod/mini';

import { MONTHS } from './seasons';
import { REGIONS, type Region } from './settings';

export type SeasonOverride = {
  fruitId: string;
  /** Null when the override applies to all regions. */
  region: Region | null;
  seasonMonths: number[];
  fetchedAt: string;
};

/** Accepts any fruit, region and extra field, so that a newer server works with an older app. */
export const seasonEntrySchema = z.looseObject({
  fruitId: z.string(),
  region: z.nullish(z.string()),
  seasonMonths: z.array(z.int().check(z.gte(1), z.lte(12))).check(z.minLength(1)),
  fetchedAt: z.iso.datetime({ offset: true }),
});

export const seasonPayloadSchema = z.array(seasonEntrySchema).check(
  z.superRefine((entries, context) => {
    const seenKeys = new Set<string>();
    entries.forEach(({ fruitId, region }, entryIndex) => {
      const key = JSON.stringify([fruitId, region ?? null]);
      if (seenKeys.has(key)) {
        const message = `Duplicate entry for ${fruitId} in ${region ?? 'all regions'}`;
        context.addIssue({ code: 'custom', path: [entryIndex, 'fruitId'], message });
      }
      seenKeys.add(key);
    });
  }),
);

function isRegion(value: string): value is Region {
  return REGIONS.some((region) => region === value);
}

/** Skips entries for an unknown fruit or region. Throws when any part of `payload` is malformed. */
export function parseSeasonOverrides(payload: unknown, knownFruitIds: ReadonlySet<string>): SeasonOverride[] {
  return seasonPayloadSchema.parse(payload).flatMap(({ fruitId, region = null, seasonMonths, fetchedAt }) => {
    if (!knownFruitIds.has(fruitId)) return [];
    if (region !== null && !isRegion(region)) return [];
    const sortedUniqueMonths = MONTHS.filter((month) => seasonMonths.includes(month));
    return [{ fruitId, region, seasonMonths: sortedUniqueMonths, fetchedAt }];
  });
}
