import type { ReactNode } from 'react';

import { StudioEditor } from '@/components/studio/StudioEditor';
import { StudioStart } from '@/components/studio/StudioStart';
import { useDraft } from '@/hooks/runtime';

export default function StudioScreen(): ReactNode {
  const platterId = useDraft((state) => state.draft?.id);
  return platterId ? <StudioEditor key={platterId} /> : <StudioStart />;
}
