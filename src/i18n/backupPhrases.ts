import { t } from 'i18next';

import { MAX_BACKUP_SIZE_MB } from '@/domain/backup';
import type { BackupProblem } from '@/domain/parseBackup';

import { formatList } from './phrases';

type RecordCounts = { platterCount: number; listCount: number; shopUnitCount?: number };

/** "4 platters and 3 shopping lists". A count of 0 is left out. */
export function describeBackupContents({ platterCount, listCount, shopUnitCount = 0 }: RecordCounts): string {
  const phrases = [
    platterCount > 0 && t('platters.count', { count: platterCount }),
    listCount > 0 && t('shopping.listCount', { count: listCount }),
    shopUnitCount > 0 && t('shopUnit.count', { count: shopUnitCount }),
  ].filter((phrase) => phrase !== false);
  return phrases.length > 0 ? formatList(phrases) : t('data.onlySettings');
}

/** "There is a problem with the guest count in platter 2." */
export function describeBackupProblem(problem: BackupProblem): string {
  if (problem.kind !== 'invalidRecord') return t(`data.problems.${problem.kind}`, { maxSizeMb: MAX_BACKUP_SIZE_MB });

  const { section, recordNumber, fieldName } = problem;
  const location = t(`data.sections.${section}`, {
    recordNumber,
    context: recordNumber === null ? undefined : 'record',
  });
  const labelsByFieldName: Partial<Record<string, string>> = t('data.fields', { returnObjects: true });
  const field = fieldName && labelsByFieldName[fieldName];
  return field ? t('data.problems.invalidField', { location, field }) : t('data.problems.invalidRecord', { location });
}
