import { z } from 'zod/mini';
import type { StoreApi } from 'zustand';

import { createDesignSchema } from '@/domain/schemas/design';
import type { KeyValueStorage } from '@/services/types';

import { createDraftStore, hasUnsavedChanges, type DraftState } from './draft';
import { readStoredValue, writeStoredValue } from './storedValues';

export const DRAFT_STORAGE_KEY = 'rondelle.draft';

type RecoveryRecord = Pick<DraftState, 'draft' | 'baseline' | 'isStored'>;

function getRecoveryRecord(state: DraftState): RecoveryRecord | null {
  const { draft, baseline, isStored } = state;
  return hasUnsavedChanges(state) ? { draft, baseline, isStored } : null;
}

/** Creates the draft store with the unsaved draft of the last run, if any, and stores each later change. */
export async function loadDraftStore(
  storage: KeyValueStorage,
  knownFruitIds: ReadonlySet<string>,
): Promise<StoreApi<DraftState>> {
  const recoveryRecord = await readStoredValue(storage, DRAFT_STORAGE_KEY, () => {
    const designSchema = createDesignSchema(knownFruitIds);
    return z.object({ draft: designSchema, baseline: designSchema, isStored: z.boolean() });
  });

  const store = createDraftStore();
  if (recoveryRecord) store.setState(recoveryRecord);

  store.subscribe((state, previous) => {
    if (state.isDraggingDivider) return;
    const hasChanged = state.draft !== previous.draft || state.baseline !== previous.baseline;
    if (hasChanged || previous.isDraggingDivider) {
      writeStoredValue(storage, DRAFT_STORAGE_KEY, () => getRecoveryRecord(store.getState()));
    }
  });
  return store;
}
