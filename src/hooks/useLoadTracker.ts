import { useRef } from 'react';

/**
 * Calls `onAllLoaded` once `partCount` distinct parts have loaded. The returned function gives the load handler of a
 * part, or undefined when nobody waits for the result.
 */
export function useLoadTracker(
  partCount: number,
  onAllLoaded?: () => void,
): (partKey: string | number) => (() => void) | undefined {
  const loadedPartKeys = useRef(new Set<string | number>());

  function markPartLoaded(partKey: string | number): void {
    if (loadedPartKeys.current.has(partKey)) return;
    loadedPartKeys.current.add(partKey);
    if (loadedPartKeys.current.size === partCount) onAllLoaded?.();
  }

  return (partKey) => onAllLoaded && (() => markPartLoaded(partKey));
}
