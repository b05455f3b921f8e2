import * as fc from 'fast-check';

import { FRUIT_IDS, SEED } from '@/domain/__tests__/arbitraries';
import { JANUARY_3 } from '@/domain/__tests__/fruitFixtures';
import { serializeBackup } from '@/domain/backup';
import { parseBackup } from '@/domain/parseBackup';
import { buildUserData } from '@/domain/shopping/__tests__/listFixtures';

import { seedTestDatabase } from './databaseFixtures';
import { createOperationRunner, inputsArbitrary } from './userOperations';
import { exportUserData } from '../repositories/userData';

const initialUserData = buildUserData();

function serializeAndParse(userData) {
  return parseBackup(serializeBackup({ exportedAt: JANUARY_3, ...userData }), new Set(FRUIT_IDS));
}

async function expectEqualDataOnFreshInstall(database) {
  const userData = await exportUserData(database);

  const { backup, problem } = serializeAndParse(userData);

  expect(problem).toBeUndefined();
  expect(await exportUserData(await seedTestDatabase(backup))).toEqual(userData);
}

test('whatever user operations store, export then restore on a fresh install gives equal data', async () => {
  const property = fc.asyncProperty(inputsArbitrary, async (inputs) => {
    const database = await seedTestDatabase(initialUserData);
    const runOperation = createOperationRunner();

    for (const input of inputs) await runOperation(database, input);

    await expectEqualDataOnFreshInstall(database);
  });

  await fc.assert(property, { seed: SEED + 1, numRuns: 15 });
});

/** Returns one copy of `json` for each of its nested values, with that value replaced. */
function listMutations(json, replacement) {
  if (json === null || typeof json !== 'object') return [];
  return Object.entries(json).flatMap(([key, value]) =>
    [replacement, ...listMutations(value, replacement)].map((mutatedValue) =>
      Array.isArray(json) ? json.with(Number(key), mutatedValue) : { ...json, [key]: mutatedValue },
    ),
  );
}

const BOUNDARY_VALUES = [
  ...[null, -1, 0, 13, 501, Number.MAX_SAFE_INTEGER],
  ...['', '\u0000a', '\ud83c'.repeat(60), 'a'.repeat(61), '9999-12-31T23:59:59-05:00'],
  // Each repeats a key of another record.
  ...['brunch', 'grape', 'mint'],
];

test('a file that is accepted with a boundary value in any field can be stored and exported again', async () => {
  const acceptedBackups = BOUNDARY_VALUES.flatMap((value) => listMutations(initialUserData, value)).flatMap(
    (userData) => serializeAndParse(userData).backup ?? [],
  );

  expect(acceptedBackups).not.toHaveLength(0);
  for (const backup of acceptedBackups) await expectEqualDataOnFreshInstall(await seedTestDatabase(backup));
});
