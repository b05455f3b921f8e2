import { startTransition, useEffect, useState } from 'react';

/**
 * False until the JavaScript thread has been idle once since the mount or the last change of `resetKey`. Content that
 * is out of view depends on it, so that it does not delay the content in view.
 */
export function useHasBeenIdle(resetKey = ''): boolean {
  const [idleKey, setIdleKey] = useState<string | null>(null);

  useEffect(() => {
    const callbackId = requestIdleCallback(() => startTransition(() => setIdleKey(resetKey)));
    return () => cancelIdleCallback(callbackId);
  }, [resetKey]);

  return idleKey === resetKey;
}
