import { startTransition, useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 1000;

/**
 * False until the JavaScript thread has been idle once since the mount or the last change of `resetKey`. Content that
 * is out of view depends on it, so that it does not delay the content in view.
 */
export function useHasBeenIdle(resetKey = ''): boolean {
  const [idleKey, setIdleKey] = useState<string | null>(null);

  useEffect(() => {
    const callbackId = requestIdleCallback(() => startTransition(() => setIdleKey(resetKey)), {
      timeout: IDLE_TIMEOUT_MS,
    });
    return () => cancelIdleCallback(callbackId);
  }, [resetKey]);

  return idleKey === resetKey;
}
