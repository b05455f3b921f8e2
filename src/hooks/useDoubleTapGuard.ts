import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs `action` unless it is the second tap of a double tap. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastTapAtMs = useRef(-Infinity);

  return (action) => {
    if (performance.now() - lastTapAtMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAtMs.current = performance.now();
    action();
  };
}
