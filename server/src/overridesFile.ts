import { readFile } from 'node:fs/promises';

import { z } from 'zod/mini';

import fruits from '../../src/catalog/fruits.json';
import { seasonEntrySchema, seasonPayloadSchema } from '../../src/domain/seasonOverrides';
import { REGIONS } from '../../src/domain/settings';

// zod/mini loads no error messages by default.
z.config(z.locales.en());

/** The app skips an unknown fruit, region or field. In the operator's file each one is a typo, so it is rejected. */
const overridesFileSchema = z.pipe(
  seasonPayloadSchema,
  z.array(
    z.strictObject({
      ...seasonEntrySchema.shape,
      fruitId: z.enum(
        fruits.map(({ id }) => id),
        { error: ({ input }) => `Unknown fruit "${input}": expected an id from src/catalog/fruits.json` },
      ),
      region: z.nullish(z.enum(REGIONS)),
    }),
  ),
);

export type SeasonEntry = z.infer<typeof overridesFileSchema>[number];

function formatIssue({ path: [entryIndex, fieldName], message }: z.core.$ZodIssue): string {
  const entryLabel = typeof entryIndex === 'number' ? `entry ${entryIndex + 1}` : 'top level';
  return fieldName ? `  ${entryLabel}, ${String(fieldName)}: ${message}` : `  ${entryLabel}: ${message}`;
}

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    // TextDecoder removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as JSON: ${(error as Error).message}`, { cause: error });
  }
}

/** Rejects with a message that names each invalid entry, counted from 1, and its field. */
export async function readOverridesFile(filePath: string): Promise<SeasonEntry[]> {
  const result = overridesFileSchema.safeParse(await readJsonFile(filePath));
  if (!result.success) {
    throw new Error([`Invalid season overrides in ${filePath}:`, ...result.error.issues.map(formatIssue)].join('\n'));
  }
  return result.data;
}
