import { t } from 'i18next';
import type { ReactNode } from 'react';

import { findZoneProblem } from '@/domain/designs';
import { useIsSavingDraft, useSaveDraft } from '@/hooks/platters';
import { useDraft, useDraftActions } from '@/hooks/runtime';
import { describeZoneProblem } from '@/i18n/phrases';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function LeaveGuardDialog(): ReactNode {
  const saveDraft = useSaveDraft();
  const isSaving = useIsSavingDraft();
  const { discardChanges, confirmLeave, cancelLeave } = useDraftActions();
  const draft = useDraft((state) => (state.pendingLeave ? state.draft : null));
  if (!draft) return null;

  const problem = findZoneProblem(draft.zones);

  function discardAndLeave(): void {
    discardChanges();
    confirmLeave();
  }

  return (
    <Dialog
      title={t('studio.guard.title')}
      message={t('studio.guard.message', { name: draft.name })}
      note={problem && t('studio.guard.cannotSave', { reason: describeZoneProblem(problem).toLowerCase() })}
      onDismiss={cancelLeave}
    >
      <Button label={t('common.save')} disabled={problem !== null} onPress={() => saveDraft(undefined, confirmLeave)} />
      <Button variant="danger" label={t('common.discard')} disabled={isSaving} onPress={discardAndLeave} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancelLeave} />
    </Dialog>
  );
}
