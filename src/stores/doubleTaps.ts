export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 20;

/** A tap in window coordinates. `targetId` identifies the control that received it. */
type Tap = { targetId: string; x: number; y: number };

let lastTap: (Tap & { timeMs: number }) | null = null;

/**
 * Records a tap. Returns false for the second half of a double tap that lands on another control, which can only be
 * one that appeared or slid under the finger. Repeated taps on the same control all count.
 */
export function acceptTap(tap: Tap): boolean {
  const timeMs = performance.now();
  const isMisdirected =
    lastTap !== null &&
    lastTap.targetId !== tap.targetId &&
    timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_RADIUS;

  if (!isMisdirected) lastTap = { ...tap, timeMs };
  return !isMisdirected;
}
