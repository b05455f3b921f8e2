import { calculateZoneArcs, FULL_TURN, RING_INNER_RADIUS, type Point } from './ringGeometry';

/** Returns the angle of `point` from 0 up to a full turn, clockwise from the top. */
export function calculatePointAngle({ x, y }: Point): number {
  'worklet';
  return (Math.atan2(x, -y) + FULL_TURN) % FULL_TURN;
}

/** Adds whole turns to `angle` until it is closest to `previousAngle`, so that a drag can cross the top of the ring. */
export function unwrapAngle(angle: number, previousAngle: number): number {
  'worklet';
  return angle + Math.round((previousAngle - angle) / FULL_TURN) * FULL_TURN;
}

/** Returns null for the center bowl, the bare plate and any point off the plate. `point` is in unit coordinates. */
export function findZoneIndexAtPoint(shares: number[], point: Point): number | null {
  const radius = Math.hypot(point.x, point.y);
  if (radius < RING_INNER_RADIUS || radius > 1) return null;

  const angle = calculatePointAngle(point);
  const zoneIndex = calculateZoneArcs(shares).findIndex((arc) => angle < arc.endAngle);
  return zoneIndex === -1 ? null : zoneIndex;
}
