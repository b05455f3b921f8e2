import type { ReactNode } from 'react';

import { StudioEditor } from '@/components/studio/StudioEditor';
import { StudioStart } from '@/components/studio/StudioStart';
import { useDraft } from '@/hooks/runtime';

export default function StudioScreen(): ReactNode {
  const draft = useDraft((state) => state.draft);
  return draft ? <StudioEditor key={draft.id} draft={draft} /> : <StudioStart />;
}
