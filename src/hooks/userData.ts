import { useIsMutating } from '@tanstack/react-query';
import { t } from 'i18next';

import { findPlatter } from '@/db/repositories/platters';
import { eraseUserData, exportUserData, restoreUserData, type RestoreCounts } from '@/db/repositories/userData';
import { MAX_BACKUP_SIZE_BYTES, serializeBackup, type Backup } from '@/domain/backup';
import { extractDesign } from '@/domain/designs';
import { getKnownFruitIds } from '@/domain/fruit';
import { buildFileName } from '@/domain/names';
import { parseBackup, type BackupParseResult } from '@/domain/parseBackup';
import { findRegionForCountry } from '@/domain/regions';
import { useServices } from '@/services/ServicesContext';
import { hasUnsavedChanges } from '@/stores/draft';
import { DEFAULT_PREFERENCES } from '@/stores/preferences';

import { useRuntime, type Runtime } from './runtime';
import { useAction, type Action } from './useAction';

/** A file that a restore would reject for its size is not shared. */
export function useExportBackup(): Action<void, 'shared' | 'tooLarge'> {
  const { sharing } = useServices();
  const { database, getTimestamp } = useRuntime();

  return useAction({
    ignoresRepeats: true,
    failureText: t('data.exportFailed'),
    async run() {
      const exportedAt = getTimestamp();
      const content = serializeBackup({ exportedAt, ...(await exportUserData(database)) });
      if (new TextEncoder().encode(content).length > MAX_BACKUP_SIZE_BYTES) return 'tooLarge';

      // The en-CA locale writes the local date as YYYY-MM-DD.
      const date = new Date(exportedAt).toLocaleDateString('en-CA');
      const fileName = buildFileName(t('data.fileName', { date }), 'json');
      await sharing.shareFile({ fileName, format: 'json', content, encoding: 'utf8' });
      return 'shared';
    },
  });
}

/** Picks a file and validates it without changing anything. The result is null when the user cancels. */
export function useReadBackup(): Action<void, BackupParseResult | null> {
  const { pickFile, catalog } = useServices();

  return useAction({
    ignoresRepeats: true,
    failureText: t('data.problems.unreadable'),
    async run(): Promise<BackupParseResult | null> {
      const file = await pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { problem: { kind: 'tooLarge' } };

      const text = await file.readText().catch(() => null);
      return text === null ? { problem: { kind: 'unreadable' } } : parseBackup(text, getKnownFruitIds(catalog.fruits));
    },
  });
}

/** A restore may have replaced the open platter. Unsaved changes stay, measured against the restored design. */
async function reloadOpenPlatter({ database, draftStore }: Runtime): Promise<void> {
  const state = draftStore.getState();
  const platter = state.draft && (await findPlatter(database, state.draft.id));
  if (!platter) return;

  if (hasUnsavedChanges(state)) state.actions.markSaved(extractDesign(platter));
  else state.actions.openDraft(extractDesign(platter), { isStored: true });
}

/** `onProgress` receives a fraction from 0 to 1 while the restore runs, and null when it ends. */
export function useRestoreBackup(onProgress: (fraction: number | null) => void): Action<Backup, RestoreCounts> {
  const runtime = useRuntime();
  const { logError } = useServices();

  return useAction({
    ignoresRepeats: true,
    failureText: t('data.restoreFailed'),
    async run(backup: Backup) {
      onProgress(0);
      const counts = await restoreUserData(runtime.database, backup, onProgress).finally(() => onProgress(null));
      // The restore is committed, so a failed read from here on is not its failure.
      await Promise.all([
        runtime.queryClient.invalidateQueries({ refetchType: 'all' }),
        reloadOpenPlatter(runtime).catch(logError),
      ]);
      return counts;
    },
  });
}

const ERASE_MUTATION_KEY = ['eraseUserData'];

export function useIsErasingUserData(): boolean {
  return useIsMutating({ mutationKey: ERASE_MUTATION_KEY }) > 0;
}

export function useEraseUserData(): Action {
  const { locale, deleteTemporaryFiles } = useServices();
  const { database, queryClient, draftStore, preferencesStore, catalogFiltersStore } = useRuntime();

  return useAction({
    mutationKey: ERASE_MUTATION_KEY,
    async run() {
      deleteTemporaryFiles();
      await eraseUserData(database, findRegionForCountry(locale.regionCode));
      draftStore.getState().actions.closeDraft();
      preferencesStore.setState(DEFAULT_PREFERENCES);
      catalogFiltersStore.setState(catalogFiltersStore.getInitialState());
      await queryClient.invalidateQueries({ refetchType: 'all' });
    },
  });
}
