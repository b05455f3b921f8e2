import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs, from the bottom one to the top one. */
export const useOverlayStore = create<{ contentById: ReadonlyMap<string, ReactNode> }>(() => ({
  contentById: new Map(),
}));

export function setOverlay(overlayId: string, content: ReactNode): void {
  useOverlayStore.setState(({ contentById }) => ({ contentById: new Map(contentById).set(overlayId, content) }));
}

export function removeOverlay(overlayId: string): void {
  useOverlayStore.setState(({ contentById }) => ({
    contentById: new Map([...contentById].filter(([id]) => id !== overlayId)),
  }));
}

export function useHasOverlay(): boolean {
  return useOverlayStore(({ contentById }) => contentById.size > 0);
}
