import { useRef, useState } from 'react';

import { moveDivider, type Divider } from '@/domain/dividers';
import { applyShares, getShares } from '@/domain/zones';
import { playStepHaptic } from '@/services/haptics';

import { useRuntime } from './runtime';

type DividerDrag = {
  /**
   * How far to rotate the ring, in share points, or null when it is at rest. The first zone always starts at the top,
   * so while its start is dragged the ring rotates with the finger and the other zones appear to stay still.
   */
  rotationPct: number | null;
  startDrag: (divider: Divider) => void;
  stepDrag: (deltaPct: number) => void;
  endDrag: () => void;
};

/** Applies the drag of a divider to the draft, as one undo step. */
export function useDividerDrag(): DividerDrag {
  const { draftStore } = useRuntime();
  const { editZones, setDraggingDivider } = draftStore.getState().actions;
  const dragStart = useRef<{ divider: Divider; shares: number[] } | null>(null);
  const [rotationPct, setRotationPct] = useState<number | null>(null);

  function startDrag(divider: Divider): void {
    dragStart.current = { divider, shares: getShares(draftStore.getState().draft?.zones ?? []) };
    setDraggingDivider(true);
  }

  function stepDrag(deltaPct: number): void {
    if (!dragStart.current) return;
    const { divider, shares } = dragStart.current;
    editZones((zones) => applyShares(zones, moveDivider(shares, divider, deltaPct)), 'dividerDrag');
    if (divider.afterIndex === 0) setRotationPct(deltaPct);
    playStepHaptic();
  }

  function endDrag(): void {
    dragStart.current = null;
    setRotationPct(null);
    setDraggingDivider(false);
  }

  return { rotationPct, startDrag, stepDrag, endDrag };
}
