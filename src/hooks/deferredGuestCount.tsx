import { createContext, use, useDeferredValue, type ReactNode } from 'react';

import { useOpenDraft } from './runtime';

const DeferredGuestCountContext = createContext<number | null>(null);

export function DeferredGuestCountProvider({ children }: { children: ReactNode }): ReactNode {
  const guestCount = useDeferredValue(useOpenDraft((draft) => draft.guestCount));
  return <DeferredGuestCountContext value={guestCount}>{children}</DeferredGuestCountContext>;
}

/**
 * The open platter's guest count, updated in an interruptible render. A guest step changes every zone's quantity, and
 * rendering those must not delay the stepper or its next step.
 */
export function useDeferredGuestCount(): number {
  const guestCount = use(DeferredGuestCountContext);
  if (guestCount === null) throw new Error('useDeferredGuestCount requires a DeferredGuestCountProvider');
  return guestCount;
}
