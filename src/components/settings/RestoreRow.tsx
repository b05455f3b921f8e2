import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import type { Backup } from '@/domain/backup';
import type { BackupParseResult } from '@/domain/parseBackup';
import { useFormatters } from '@/hooks/runtime';
import { useReadBackup, useRestoreBackup } from '@/hooks/userData';
import { describeBackupContents, describeBackupProblem } from '@/i18n/backupPhrases';
import { showSnackbar } from '@/stores/snackbar';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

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
          ? t('data.restored', { contents: describeBackupContents(counts) })
          : t('data.nothingNewer'),
      });
    });
  }

  if (progress !== null) {
    return (
      <Dialog title={t('data.restoring')} message={t('data.keepOpen')}>
        <ProgressBar fraction={progress} label={t('data.restoring')} />
      </Dialog>
    );
  }

  const contents = describeBackupContents({
    platterCount: backup.platters.length,
    listCount: backup.shoppingLists.length,
    shopUnitCount: backup.shopUnits.length,
  });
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
          message={`${describeBackupProblem(result.problem)} ${t('data.nothingChanged')}`}
          onDismiss={closeDialog}
        >
          <Button label={t('data.chooseAnother')} onPress={pickBackup} />
          <Button variant="secondary" label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
