import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readConfig } from '../config';
import { readOverridesFile } from '../overridesFile';

const grapeEntry = { fruitId: 'grape', region: 'europe', seasonMonths: [8, 9], fetchedAt: '2025-01-05T08:00:00Z' };
const figEntry = { fruitId: 'fig', seasonMonths: [7], fetchedAt: '2025-01-05T08:00:00Z' };

let temporaryDirectory;

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rondelle-overrides-'));
});

afterEach(() => {
  rmSync(temporaryDirectory, { recursive: true });
});

function readFileWithText(text) {
  const filePath = path.join(temporaryDirectory, 'overrides.json');
  writeFileSync(filePath, text);
  return readOverridesFile(filePath);
}

test('reads entries with and without a region', async () => {
  await expect(readFileWithText(JSON.stringify([grapeEntry, figEntry]))).resolves.toEqual([grapeEntry, figEntry]);
});

test('reads a file with a byte order mark', async () => {
  await expect(readFileWithText(`\uFEFF${JSON.stringify([grapeEntry])}`)).resolves.toEqual([grapeEntry]);
});

test('the shipped file gives each entry a region', async () => {
  const entries = await readOverridesFile(readConfig({}).overridesPath);

  expect(entries.filter(({ region }) => !region)).toEqual([]);
});

test.each([
  ['month 13', { ...figEntry, seasonMonths: [13] }, 'entry 2, seasonMonths: Too big'],
  ['an invalid fetchedAt', { ...figEntry, fetchedAt: 'today' }, 'entry 2, fetchedAt: Invalid ISO datetime'],
  ['a duplicate', grapeEntry, 'entry 2, fruitId: Duplicate entry for grape in europe'],
  ['a misspelled fruitId', { ...figEntry, fruitId: 'figs' }, 'entry 2, fruitId: Unknown fruit "figs"'],
  ['a misspelled region', { ...figEntry, region: 'eurpoe' }, 'entry 2, region: Invalid option'],
  ['a misspelled field name', { ...figEntry, regoin: 'europe' }, 'entry 2: Unrecognized key: "regoin"'],
])('names the entry and field of %s', async (_description, invalidEntry, expectedMessage) => {
  await expect(readFileWithText(JSON.stringify([grapeEntry, invalidEntry]))).rejects.toThrow(expectedMessage);
});

test('rejects a file that is not an array', async () => {
  await expect(readFileWithText('{}')).rejects.toThrow('top level: Invalid input: expected array');
});

test('names a file that is not JSON', async () => {
  await expect(readFileWithText('[{')).rejects.toThrow(/Cannot read .*overrides\.json as JSON/);
});

test('names a missing file', async () => {
  await expect(readOverridesFile(path.join(temporaryDirectory, 'missing.json'))).rejects.toThrow(
    /missing\.json.*ENOENT/,
  );
});
