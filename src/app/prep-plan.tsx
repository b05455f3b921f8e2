import type { ReactNode } from 'react';

import { PrepPlanView } from '@/components/prep/PrepPlanView';
import { NotFoundScreen } from '@/components/shell/NotFoundState';
import { findZoneProblem } from '@/domain/designs';
import { useDraft } from '@/hooks/runtime';

/** The prep plan of the platter that is open in the Studio. */
export default function PrepPlanScreen(): ReactNode {
  const draft = useDraft((state) => state.draft);
  return draft && !findZoneProblem(draft.zones) ? (
    <PrepPlanView design={draft} />
  ) : (
    <NotFoundScreen subject="platter" />
  );
}
