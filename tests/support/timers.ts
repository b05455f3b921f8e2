import { act } from '@testing-library/react-native';

const FLUSH_STEP_COUNT = 5;
const FLUSH_STEP_MS = 100;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Finishes the work that an event started, and outlasts the double-tap interval. React renders only when an `act`
 * scope ends, so a chain of renders, effects and queries needs several steps.
 */
export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex += 1) await advanceTime(FLUSH_STEP_MS);
}
