import { z } from 'zod/mini';

import { countCodePoints, MAX_NAME_LENGTH, normalizeName } from '../names';
import { MAX_GUEST_COUNT, MIN_GUEST_COUNT } from '../platter';
import { MAX_PRICE_MINOR } from '../prices';

export const MAX_UNIT_WEIGHT_G = 50_000;

export function createIntegerSchema(min: number, max: number): z.ZodMiniType<number, number> {
  return z.int().check(z.minimum(min), z.maximum(max));
}

/** Reads typed digits as an integer. Outer spaces and leading zeros are allowed; "2.5" and "1e2" are not. */
export function createIntegerTextSchema(min: number, max: number): z.ZodMiniType<number, string> {
  const digitsSchema = z.string().check(z.trim(), z.regex(/^\d+$/));
  return z.pipe(z.pipe(digitsSchema, z.transform(Number)), createIntegerSchema(min, max));
}

export function createFruitIdSchema(knownFruitIds: ReadonlySet<string>): z.ZodMiniType<string, string> {
  return z.string().check(z.refine((fruitId) => knownFruitIds.has(fruitId)));
}

/** Reports a repeated value of `keyName` at the element that repeats it. */
export function createUniqueArraySchema<Element>(
  elementSchema: z.ZodMiniType<Element>,
  keyName: keyof Element,
): z.ZodMiniType<Element[]> {
  return z.array(elementSchema).check(
    z.superRefine((elements, context) => {
      const seenKeys = new Set<unknown>();
      elements.forEach((element, index) => {
        if (seenKeys.has(element[keyName])) context.addIssue({ code: 'custom', path: [index, keyName] });
        seenKeys.add(element[keyName]);
      });
    }),
  );
}

/** SQLite cannot store U+0000 or an unpaired surrogate as text. */
const CONTROL_CHARACTER_OR_UNPAIRED_SURROGATE = /[\p{Cc}\p{Cs}]/u;

function isStorableText(text: string): boolean {
  return !CONTROL_CHARACTER_OR_UNPAIRED_SURROGATE.test(text);
}

export const idSchema = z.string().check(z.minLength(1), z.refine(isStorableText));

export const nameSchema = z.string().check(
  z.overwrite(normalizeName),
  z.minLength(1),
  z.refine(isStorableText),
  z.refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH),
);

export const guestCountSchema = createIntegerSchema(MIN_GUEST_COUNT, MAX_GUEST_COUNT);
export const unitWeightSchema = createIntegerSchema(1, MAX_UNIT_WEIGHT_G);
export const priceMinorSchema = createIntegerSchema(0, MAX_PRICE_MINOR);
