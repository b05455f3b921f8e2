import { useDeferredValue } from 'react';

/** False in a component's first render, then true in an interruptible one. Content that can wait a frame depends on it. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
