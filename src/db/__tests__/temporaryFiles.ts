import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'rondelle-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** The file is deleted after the last test of the importing test file. */
export function createDatabasePath() {
  return join(directory, `${randomUUID()}.db`);
}
