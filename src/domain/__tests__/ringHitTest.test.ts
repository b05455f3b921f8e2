import { calculatePointAngle, findZoneIndexAtPoint, unwrapAngle } from '../ringHitTest';

const RADIANS_PER_DEGREE = Math.PI / 180;

test.each([
  [{ x: 0, y: -1 }, 0],
  [{ x: 1, y: 0 }, 90],
  [{ x: 0, y: 1 }, 180],
  [{ x: -1, y: 0 }, 270],
])('%j is %i degrees clockwise from the top', (point, expectedDegrees) => {
  expect(calculatePointAngle(point) / RADIANS_PER_DEGREE).toBeCloseTo(expectedDegrees);
});

test.each([
  [350, 10, 370],
  [10, 350, -10],
  [90, 100, 100],
])('a drag from %i to %i degrees continues at %i', (previousDegrees, degrees, expectedDegrees) => {
  const angle = unwrapAngle(degrees * RADIANS_PER_DEGREE, previousDegrees * RADIANS_PER_DEGREE);

  expect(angle / RADIANS_PER_DEGREE).toBeCloseTo(expectedDegrees);
});

test.each([
  ['the first zone at the top', [50, 25, 25], { x: 0, y: -0.6 }, 0],
  ['the last zone just before the top', [50, 25, 25], { x: -0.01, y: -0.6 }, 2],
  ['the later zone on a divider', [50, 25, 25], { x: 0, y: 0.6 }, 1],
  ['the adjacent zone on the rim', [50, 25, 25], { x: 0.95, y: 0 }, 0],
  ['the scaled zone on an overfull ring', [100, 100], { x: -0.6, y: 0 }, 1],
  ['nothing on the bare plate', [50], { x: -0.6, y: 0 }, null],
  ['nothing in the center bowl', [100], { x: 0.2, y: 0.1 }, null],
  ['nothing off the plate', [100], { x: 0.8, y: 0.8 }, null],
])('a tap finds %s', (_description, shares, point, expectedIndex) => {
  expect(findZoneIndexAtPoint(shares, point)).toBe(expectedIndex);
});
