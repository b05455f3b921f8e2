import { z } from 'zod/mini';

import { BACKUP_APP_ID, BACKUP_VERSION, REPLACEMENT_CHARACTER, type Backup } from './backup';
import { createBackupSchema } from './schemas/backup';

export type BackupProblem =
  | { kind: 'tooLarge' | 'unreadable' | 'damaged' | 'wrongEncoding' | 'notBackup' | 'newerVersion' }
  | { kind: 'invalidRecord'; section: keyof Backup; recordNumber: number | null; fieldName: string | null };

export type BackupParseResult = { backup: Backup } | { problem: BackupProblem };

const appSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
const versionSchema = z.object({ version: z.int().check(z.positive()) });

/** `path` is the location of a validation issue, such as ['platters', 2, 'guestCount']. */
function describeInvalidRecord([section, ...recordPath]: PropertyKey[]): BackupProblem {
  const [recordIndex] = recordPath;
  return {
    kind: 'invalidRecord',
    section: section as keyof Backup,
    recordNumber: typeof recordIndex === 'number' ? recordIndex + 1 : null,
    fieldName: recordPath.findLast((key) => typeof key === 'string') ?? null,
  };
}

export function parseBackup(text: string, knownFruitIds: ReadonlySet<string>): BackupParseResult {
  // Decoding a file that is not UTF-8 produces this character, and serializeBackup never writes it.
  if (text.includes(REPLACEMENT_CHARACTER)) return { problem: { kind: 'wrongEncoding' } };

  let json: unknown;
  try {
    // trim also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { problem: { kind: 'damaged' } };
  }

  if (!appSchema.safeParse(json).success) return { problem: { kind: 'notBackup' } };
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) return { problem: { kind: 'damaged' } };
  if (version > BACKUP_VERSION) return { problem: { kind: 'newerVersion' } };

  const result = createBackupSchema(knownFruitIds).safeParse(json);
  return result.success ? { backup: result.data } : { problem: describeInvalidRecord(result.error.issues[0].path) };
}
