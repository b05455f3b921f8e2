import { sample as sampleValues, integer, record, shuffledSubarray, constantFrom } from 'fast-check';

import { bundledCatalog } from '@/catalog/bundledCatalog';
import { serializeBackup } from '@/domain/backup';
import { OCCASIONS } from '@/domain/platter';
import { splitSharesEvenly } from '@/domain/shares';
import { buildShoppingList } from '@/domain/shopping/consolidation';

/** Set BENCH_SEED to measure other random platters. */
const SEED = Number(process.env.BENCH_SEED ?? 1);
const TIMESTAMP = '2027-05-01T12:00:00.000Z';

export const fruitsById = new Map(bundledCatalog.fruits.map((fruit) => [fruit.id, fruit]));
export const consolidationContext = { fruitsById, generateId: () => crypto.randomUUID() };

function buildPlatter({ fruitIds, ...fields }, index) {
  const timestamp = new Date(Date.parse(TIMESTAMP) - index * 3_600_000).toISOString();
  return {
    id: crypto.randomUUID(),
    name: `Platter ${index + 1}`,
    units: 'metric',
    eventMonth: null,
    portionPct: 100,
    templateId: null,
    isFavorite: index % 2 === 1,
    createdAt: timestamp,
    updatedAt: timestamp,
    modifiedAt: timestamp,
    zones: splitSharesEvenly(fruitIds.length).map((sharePct, zoneIndex) => ({
      id: crypto.randomUUID(),
      fruitId: fruitIds[zoneIndex],
      sharePct,
    })),
    ...fields,
  };
}

/** Platters of random fruit, most recently edited first. */
export function buildRandomPlatters(platterCount, { minZoneCount = 5, maxZoneCount = 8, maxGuestCount = 200 } = {}) {
  const fieldsArbitrary = record({
    occasion: constantFrom(...OCCASIONS),
    guestCount: integer({ min: 4, max: maxGuestCount }),
    fruitIds: shuffledSubarray([...fruitsById.keys()], { minLength: minZoneCount, maxLength: maxZoneCount }),
  });
  return sampleValues(fieldsArbitrary, { numRuns: platterCount, seed: SEED, unbiased: true }).map(buildPlatter);
}

/** A backup whose first platter has 12 zones, with a list for every ten platters and two lists of a fixed size. */
export function buildBackupText(platterCount) {
  const platters = buildRandomPlatters(platterCount);
  platters[0].zones = buildRandomPlatters(1, { minZoneCount: 12, maxZoneCount: 12 })[0].zones;

  const buildList = (name, listPlatters, ageInMinutes) =>
    buildShoppingList(
      {
        name,
        platters: listPlatters,
        createdAt: new Date(Date.parse(TIMESTAMP) - ageInMinutes * 60_000).toISOString(),
      },
      consolidationContext,
    );
  const singleFruitPlatters = [...fruitsById.keys()].map((fruitId, index) =>
    buildPlatter({ occasion: 'other', guestCount: 20, fruitIds: [fruitId] }, index),
  );
  const shoppingLists = [
    buildList('20 items', singleFruitPlatters.slice(0, 20), 0),
    buildList('44 items', singleFruitPlatters, 1),
    buildList('3 platters', platters.slice(0, 3), 2),
    buildList('30 platters', platters.slice(0, 30), 3),
    ...platters
      .filter((_platter, index) => index % 10 === 9)
      .map((platter, index) => buildList(`List ${index + 1}`, [platter], 4 + index)),
  ];

  const settings = { defaultGuestCount: 10, units: 'metric', region: 'north-america', modifiedAt: null };
  return serializeBackup({ exportedAt: TIMESTAMP, settings, shopUnits: [], platters, shoppingLists });
}
