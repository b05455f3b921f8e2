import { useEffect, useState } from 'react';

import { findZoneProblem } from '@/domain/designs';
import { findTrimProposal } from '@/domain/minimizeSurplus';
import type { PlatterDesign } from '@/domain/platter';

import { useFruitsById } from './fruits';
import { useDraft } from './runtime';

const SEARCH_DEBOUNCE_MS = 300;

/** Whether trimming would lower the surplus enough to offer it. The search waits until the edits pause. */
export function useCanTrim(draft: PlatterDesign): boolean {
  const fruitsById = useFruitsById();
  const isDraggingDivider = useDraft((state) => state.isDraggingDivider);
  const [hasProposal, setHasProposal] = useState(false);

  useEffect(() => {
    if (isDraggingDivider) return;
    const timeoutId = setTimeout(
      () => setHasProposal(findTrimProposal(draft, fruitsById) !== null),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [draft, fruitsById, isDraggingDivider]);

  return hasProposal && findZoneProblem(draft.zones) === null;
}
