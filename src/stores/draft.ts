import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';

import type { PlatterDesign, Zone } from '@/domain/platter';

import { dismissConfirmation } from './snackbar';

const MAX_UNDO_STEP_COUNT = 100;

type DraftFields = {
  /** Null when no platter is open. */
  draft: PlatterDesign | null;
  /** The design as it was opened or last saved. */
  baseline: PlatterDesign | null;
  /** Whether the database has this platter. */
  isStored: boolean;
  undoStack: PlatterDesign[];
  lastUndoGroup: string | null;
  selectedZoneId: string | null;
  isZonePanelOpen: boolean;
  isDraggingDivider: boolean;
  /** The action that waits for an answer to "Save / Discard / Cancel". */
  pendingLeave: (() => void) | null;
};

export type DraftActions = {
  openDraft: (design: PlatterDesign, options: { isStored: boolean }) => void;
  closeDraft: () => void;
  /** Consecutive edits with the same `undoGroup` form one undo step. */
  editDraft: (getChanges: (draft: PlatterDesign) => Partial<PlatterDesign>, undoGroup?: string) => void;
  editZones: (getZones: (zones: Zone[]) => Zone[], undoGroup?: string) => void;
  undoEdit: () => void;
  markSaved: (design: PlatterDesign) => void;
  discardChanges: () => void;
  openZonePanel: (zoneId: string) => void;
  closeZonePanel: () => void;
  clearSelection: () => void;
  setDraggingDivider: (isDraggingDivider: boolean) => void;
  /** Runs `leave` at once, or holds it while the user decides about unsaved changes. */
  requestLeave: (leave: () => void) => void;
  confirmLeave: () => void;
  cancelLeave: () => void;
};

export type DraftState = DraftFields & { actions: DraftActions };

const NO_SELECTION = { selectedZoneId: null, isZonePanelOpen: false, isDraggingDivider: false };
const NO_HISTORY = { undoStack: [], lastUndoGroup: null };
const NO_DRAFT = { ...NO_SELECTION, ...NO_HISTORY, draft: null, baseline: null, isStored: false };

export function hasUnsavedChanges({ draft, baseline }: DraftState): boolean {
  return !isEqual(draft, baseline);
}

export function createDraftStore(): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => {
    function replaceDraft(draft: PlatterDesign, history: Pick<DraftFields, 'undoStack' | 'lastUndoGroup'>): void {
      // A message such as "Saved" describes the draft before this edit.
      dismissConfirmation();
      const hasSelectedZone = draft.zones.some((zone) => zone.id === get().selectedZoneId);
      set({ draft, ...history, ...(hasSelectedZone ? {} : NO_SELECTION) });
    }

    const actions: DraftActions = {
      openDraft: (design, { isStored }) => set({ ...NO_DRAFT, draft: design, baseline: design, isStored }),
      closeDraft: () => set(NO_DRAFT),

      editDraft(getChanges, undoGroup) {
        const { draft, undoStack, lastUndoGroup } = get();
        if (!draft) return;
        const editedDraft = { ...draft, ...getChanges(draft) };
        if (isEqual(editedDraft, draft)) return;

        replaceDraft(editedDraft, {
          undoStack: undoGroup === lastUndoGroup ? undoStack : [...undoStack, draft].slice(-MAX_UNDO_STEP_COUNT),
          lastUndoGroup: undoGroup ?? null,
        });
      },

      editZones: (getZones, undoGroup) => actions.editDraft(({ zones }) => ({ zones: getZones(zones) }), undoGroup),

      undoEdit() {
        const { undoStack } = get();
        const previousDraft = undoStack.at(-1);
        if (previousDraft) replaceDraft(previousDraft, { undoStack: undoStack.slice(0, -1), lastUndoGroup: null });
      },

      markSaved(design) {
        if (get().draft?.id === design.id) set({ baseline: design, isStored: true, lastUndoGroup: null });
      },

      discardChanges() {
        const { baseline, isStored } = get();
        set(isStored ? { ...NO_SELECTION, ...NO_HISTORY, draft: baseline } : NO_DRAFT);
      },

      openZonePanel: (zoneId) => set({ selectedZoneId: zoneId, isZonePanelOpen: true }),
      closeZonePanel: () => set({ isZonePanelOpen: false, lastUndoGroup: null }),
      clearSelection: () => set(NO_SELECTION),
      setDraggingDivider: (isDraggingDivider) => set({ isDraggingDivider, lastUndoGroup: null }),

      requestLeave(leave) {
        if (hasUnsavedChanges(get())) set({ pendingLeave: leave });
        else leave();
      },

      confirmLeave() {
        const { pendingLeave } = get();
        set({ pendingLeave: null });
        pendingLeave?.();
      },

      cancelLeave: () => set({ pendingLeave: null }),
    };

    return { ...NO_DRAFT, pendingLeave: null, actions };
  });
}
