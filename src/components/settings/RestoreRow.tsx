import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { MAX_BACKUP_SIZE_MB, type Backup } from '@/domain/backup';
import type { BackupParseResult, BackupProblem } from '@/domain/parseBackup';
import { useFormatters } from '@/hooks/runtime';
import { useReadBackup, useRestoreBackup } from '@/hooks/userData';
import { formatList } from '@/i18n/phrases';
import { showSnackbar } from '@/stores/snackbar';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

function describeProblem(problem: BackupProblem): string {
  if (problem.kind !== 'invalidRecord') return t(`data.problems.${problem.kind}`, { maxSizeMb: MAX_BACKUP_SIZE_MB });

  const { section, recordNumber, fieldName } = problem;
  const sectionName = t(`data.sections.${section}`);
  const location = recordNumber === null ? sectionName : t('data.recordInSection', { recordNumber, sectionName });
  return fieldName === null
    ? t('data.problems.invalidRecord', { location })
    : t('data.problems.invalidField', { location, fieldName });
}

function describeCounts({ platterCount, listCount }: { platterCount: number; listCount: number }): string[] {
  return [t('platters.count', { count: platterCount }), t('shopping.listCount', { count: listCount })];
}

function RestoreDialog({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactNode {
  const { formatDateTime } = useFormatters();
  const [progress, setProgress] = useState<number | null>(null);
  const restoreBackup = useRestoreBackup(setProgress);

  function startRestore(): void {
    restoreBackup(backup, (counts) => {
      onClose();
      const hasRestoredRecords = counts.platterCount + counts.listCount > 0;
      showSnackbar({
        text: hasRestoredRecords
          ? t('data.restored', { contents: formatList(describeCounts(counts)) })
          : t('data.nothingNewer'),
      });
    });
  }

  if (progress !== null) {
    return (
      <Dialog title={t('data.restoring.title')} message={t('data.restoring.message')}>
        <ProgressBar fraction={progress} label={t('data.restoring.title')} />
      </Dialog>
    );
  }

  const contents = formatList([
    ...describeCounts({ platterCount: backup.platters.length, listCount: backup.shoppingLists.length }),
    t('shopUnit.count', { count: backup.shopUnits.length }),
  ]);
  return (
    <Dialog
      title={t('data.confirmRestore.title')}
      message={t('data.confirmRestore.message', { time: formatDateTime(backup.exportedAt), contents })}
      onDismiss={onClose}
    >
      <Button label={t('data.confirmRestore.action')} onPress={startRestore} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function RestoreRow(): ReactNode {
  const readBackup = useReadBackup();
  const [result, setResult] = useState<BackupParseResult | null>(null);
  const closeDialog = (): void => setResult(null);
  const pickBackup = (): void => readBackup(undefined, setResult);

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('data.restore')}
        details={t('data.restoreDetails')}
        onPress={pickBackup}
      />
      {result && 'backup' in result && <RestoreDialog backup={result.backup} onClose={closeDialog} />}
      {result && 'problem' in result && (
        <Dialog
          title={t('data.cannotRestore')}
          message={`${describeProblem(result.problem)} ${t('data.nothingChanged')}`}
          onDismiss={closeDialog}
        >
          <Button label={t('data.chooseAnother')} onPress={pickBackup} />
          <Button variant="secondary" label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
