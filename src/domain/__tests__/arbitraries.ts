import * as fc from 'fast-check';

import { UNIT_LABELS } from '../fruit';
import { OCCASIONS, PORTION_LEVELS, UNIT_SYSTEMS } from '../platter';
import { nameSchema } from '../schemas/fields';
import { balanceShares } from '../shares';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

export const SEED = 20_260_101;
export const FRUIT_IDS = ['grape', 'kiwi', 'melon', 'fig'];

export const fruitIdArbitrary = fc.constantFrom(...FRUIT_IDS);

/** The shares of a draft, with any total. */
export const sharesArbitrary = fc.oneof(
  ...[15, 100].map((max) => fc.array(fc.integer({ min: 5, max }), { minLength: 1, maxLength: 12 })),
);

export const nameArbitrary = fc
  .oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constantFrom('🍓'.repeat(60), 'حفلة أحمد', 'Fête\n"50/50" %_'))
  .map((text) => nameSchema.safeParse(text).data)
  .filter((name) => name !== undefined);

const savedZonesArbitrary = fc
  .tuple(sharesArbitrary, fc.array(fruitIdArbitrary, { minLength: 12, maxLength: 12 }))
  .map(([shares, fruitIds]) => buildZones(balanceShares(shares).map((sharePct, index) => [fruitIds[index], sharePct])));

/** Every field of a design that can be saved, except its id. */
export const designFieldsArbitrary = fc.record({
  name: nameArbitrary,
  occasion: fc.constantFrom(...OCCASIONS),
  guestCount: fc.integer({ min: 1, max: 500 }),
  units: fc.constantFrom(...UNIT_SYSTEMS),
  eventMonth: fc.option(fc.integer({ min: 1, max: 12 })),
  portionPct: fc.constantFrom(...PORTION_LEVELS.map((level) => level.portionPct)),
  templateId: fc.constantFrom(null, 'brunch'),
  zones: savedZonesArbitrary,
});

export const purchaseUnitArbitraries = {
  unitLabel: fc.constantFrom(...UNIT_LABELS),
  // Round weights often divide a purchase weight exactly, which is where a floating-point error adds a unit.
  unitWeightG: fc.oneof(fc.constantFrom(1, 10, 50, 250, 500), fc.integer({ min: 1, max: 50_000 })),
};

const fruitFieldsArbitrary = fc.record({
  ...purchaseUnitArbitraries,
  yieldPct: fc.oneof(fc.constantFrom(35, 55, 70), fc.integer({ min: 1, max: 100 })),
  portionGPerGuest: fc.integer({ min: 1, max: 300 }),
});

export const fruitsByIdArbitrary = fc
  .tuple(...FRUIT_IDS.map((fruitId) => fruitFieldsArbitrary.map((fields) => buildFruit(fruitId, fields))))
  .map(indexFruits);
