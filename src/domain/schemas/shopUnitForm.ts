import { z } from 'zod/mini';

import type { ShopUnit } from '../catalog';
import { parsePriceMinor } from '../currencies';
import { UNIT_LABELS, type UnitLabel } from '../fruit';
import { parseWeightG, WEIGHT_UNITS, type WeightUnit } from '../weights';
import { priceMinorSchema, unitWeightSchema } from './fields';

type ShopUnitFormInput = { unitLabel: UnitLabel; weightText: string; weightUnit: WeightUnit; priceText: string };
type ShopUnitFormOutput = Omit<ShopUnit, 'fruitId'>;

/** An empty `priceText` means that the fruit has no price. */
export function createShopUnitFormSchema(currencyCode: string): z.ZodMiniType<ShopUnitFormOutput, ShopUnitFormInput> {
  function parseForm({ unitLabel, weightText, weightUnit, priceText }: ShopUnitFormInput): ShopUnitFormOutput {
    const price = priceText === '' ? null : { amountMinor: parsePriceMinor(priceText, currencyCode), currencyCode };
    return { unitLabel, unitWeightG: parseWeightG(weightText, weightUnit), price };
  }

  function hasValidWeight(form: ShopUnitFormInput): boolean {
    return unitWeightSchema.safeParse(parseForm(form).unitWeightG).success;
  }

  function hasValidPrice(form: ShopUnitFormInput): boolean {
    const { price } = parseForm(form);
    return price === null || priceMinorSchema.safeParse(price.amountMinor).success;
  }

  const inputSchema = z
    .object({
      unitLabel: z.enum(UNIT_LABELS),
      weightText: z.string(),
      weightUnit: z.enum(WEIGHT_UNITS),
      priceText: z.string().check(z.trim()),
    })
    .check(z.refine(hasValidWeight, { path: ['weightText'] }), z.refine(hasValidPrice, { path: ['priceText'] }));

  return z.pipe(inputSchema, z.transform(parseForm));
}
