import type { ReactNode } from 'react';

import { StudioEditor } from '@/components/studio/StudioEditor';
import { StudioStart } from '@/components/studio/StudioStart';
import { DeferredGuestCountProvider } from '@/hooks/deferredGuestCount';
import { useDraft } from '@/hooks/runtime';

export default function StudioScreen(): ReactNode {
  const platterId = useDraft((state) => state.draft?.id);
  if (!platterId) return <StudioStart />;

  return (
    <DeferredGuestCountProvider key={platterId}>
      <StudioEditor />
    </DeferredGuestCountProvider>
  );
}
