import { z } from 'zod/mini';

import type { Backup } from '../backup';
import { findZoneProblem } from '../designs';
import { UNIT_LABELS } from '../fruit';
import { UNIT_SYSTEMS, type Platter } from '../platter';
import { REGIONS } from '../settings';
import { createDesignSchema } from './design';
import {
  createFruitIdSchema,
  createUniqueArraySchema,
  guestCountSchema,
  idSchema,
  nameSchema,
  priceMinorSchema,
  unitWeightSchema,
} from './fields';
import { isFruitItem, type ShoppingList } from '../shopping/shoppingList';

/** Normalizes to UTC with milliseconds, so that timestamps compare as strings. */
const timestampSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.string().check(
    z.overwrite((timestamp) => new Date(timestamp).toISOString()),
    // An offset can move the time out of the four-digit years.
    z.iso.datetime(),
  ),
);
const countSchema = z.int().check(z.nonnegative());
const purchaseUnitShape = { unitLabel: z.enum(UNIT_LABELS), unitWeightG: unitWeightSchema };

function createPlatterSchema(knownFruitIds: ReadonlySet<string>): z.ZodMiniType<Platter> {
  const savedDesignSchema = createDesignSchema(knownFruitIds).check(
    z.refine((design) => findZoneProblem(design.zones) === null, { path: ['zones'] }),
  );
  const metadataSchema = z.object({
    isFavorite: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    modifiedAt: timestampSchema,
  });
  return z.intersection(savedDesignSchema, metadataSchema);
}

function hasConsistentItems({ sources, items }: ShoppingList): boolean {
  const platterIds = new Set(sources.map((source) => source.platterId));
  const fruitItems = items.filter(isFruitItem);
  return (
    new Set(fruitItems.map((item) => item.fruitId)).size === fruitItems.length &&
    fruitItems.every((item) => item.increaseUnits <= item.quantityUnits) &&
    fruitItems.every((item) => item.sources.every((source) => platterIds.has(source.platterId)))
  );
}

function createShoppingListSchema(knownFruitIds: ReadonlySet<string>): z.ZodMiniType<ShoppingList> {
  const itemShape = { id: idSchema, quantityUnits: countSchema, checked: z.boolean() };
  const itemSourceSchema = z.object({ platterId: idSchema, edibleWeightMg: countSchema });
  const itemSchema = z.discriminatedUnion('kind', [
    z.object({ ...itemShape, kind: z.literal('text'), name: nameSchema }),
    z.object({
      ...itemShape,
      ...purchaseUnitShape,
      kind: z.literal('fruit'),
      fruitId: createFruitIdSchema(knownFruitIds),
      computedUnits: countSchema,
      isManual: z.boolean(),
      increaseUnits: countSchema,
      sources: createUniqueArraySchema(itemSourceSchema, 'platterId'),
    }),
  ]);
  const listSourceSchema = z.object({ platterId: idSchema, platterName: nameSchema });

  return z
    .object({
      id: idSchema,
      name: nameSchema,
      units: z.enum(UNIT_SYSTEMS),
      createdAt: timestampSchema,
      modifiedAt: timestampSchema,
      sources: createUniqueArraySchema(listSourceSchema, 'platterId'),
      items: createUniqueArraySchema(itemSchema, 'id'),
    })
    .check(z.refine(hasConsistentItems, { path: ['items'] }));
}

export function createBackupSchema(knownFruitIds: ReadonlySet<string>): z.ZodMiniType<Backup> {
  const priceSchema = z.object({
    amountMinor: priceMinorSchema,
    currencyCode: z.string().check(z.regex(/^[A-Z]{3}$/)),
  });
  const shopUnitSchema = z.object({
    ...purchaseUnitShape,
    fruitId: createFruitIdSchema(knownFruitIds),
    price: z.nullable(priceSchema),
    modifiedAt: timestampSchema,
  });

  return z.object({
    exportedAt: timestampSchema,
    settings: z.object({
      defaultGuestCount: guestCountSchema,
      units: z.enum(UNIT_SYSTEMS),
      region: z.enum(REGIONS),
      modifiedAt: z.nullable(timestampSchema),
    }),
    shopUnits: createUniqueArraySchema(shopUnitSchema, 'fruitId'),
    platters: createUniqueArraySchema(createPlatterSchema(knownFruitIds), 'id'),
    shoppingLists: createUniqueArraySchema(createShoppingListSchema(knownFruitIds), 'id'),
  });
}
