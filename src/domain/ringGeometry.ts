// Unit coordinates: the plate has radius 1 and center (0, 0), and y points down.
// Angles are radians, clockwise from the top.
import { arc as createArcGenerator } from 'd3-shape';

import { sumNumbers } from './numbers';
import { TOTAL_SHARE_PCT } from './platter';

export const RING_OUTER_RADIUS = 0.9;
/** The radius of the center bowl, which is drawn over the pieces. */
export const RING_INNER_RADIUS = 0.3;
export const FULL_TURN = 2 * Math.PI;

export type Arc = { startAngle: number; endAngle: number };
export type Point = { x: number; y: number };

const generateArcPath = createArcGenerator();

/** The share that a full turn represents: 100, or the total when that is larger. */
export function calculateFullTurnPct(shares: number[]): number {
  return Math.max(sumNumbers(shares), TOTAL_SHARE_PCT);
}

/** Returns one arc per share. A total under 100 leaves bare plate, and a total over 100 is scaled to a full turn. */
export function calculateZoneArcs(shares: number[]): Arc[] {
  const fullTurnPct = calculateFullTurnPct(shares);
  // Accumulate integer shares, not angles, so that an unchanged zone keeps bit-identical angles.
  let cumulativePct = 0;
  return shares.map((sharePct) => {
    const startAngle = (cumulativePct / fullTurnPct) * FULL_TURN;
    cumulativePct += sharePct;
    return { startAngle, endAngle: (cumulativePct / fullTurnPct) * FULL_TURN };
  });
}

export function convertPolarToPoint(angle: number, radius: number): Point {
  'worklet';
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns the SVG path data of a zone, centered on the origin and scaled by plateRadius. */
export function buildSectorPath(arc: Arc, plateRadius: number): string {
  const path = generateArcPath({
    startAngle: arc.startAngle,
    endAngle: arc.endAngle,
    innerRadius: RING_INNER_RADIUS * plateRadius,
    outerRadius: RING_OUTER_RADIUS * plateRadius,
  });
  return path ?? '';
}
