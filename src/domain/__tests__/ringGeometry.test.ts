import { buildSectorPath, calculateZoneArcs, FULL_TURN, convertPolarToPoint } from '../ringGeometry';

function calculateArcDegrees(shares: number[]): number[][] {
  return calculateZoneArcs(shares).map((arc) =>
    [arc.startAngle, arc.endAngle].map((angle) => Math.round((angle * 180) / Math.PI)),
  );
}

describe('calculateZoneArcs', () => {
  test('divides the ring in proportion to the shares', () => {
    expect(calculateArcDegrees([50, 30, 20])).toEqual([
      [0, 180],
      [180, 288],
      [288, 360],
    ]);
  });

  test('leaves bare plate when the total is under 100', () => {
    expect(calculateArcDegrees([50, 40])).toEqual([
      [0, 180],
      [180, 324],
    ]);
  });

  test('scales a total over 100 to one turn', () => {
    expect(calculateArcDegrees([90, 30])).toEqual([
      [0, 270],
      [270, 360],
    ]);
  });

  test('ends a total of 100 at exactly one turn', () => {
    const arcs = calculateZoneArcs([9, 9, 9, 9, 8, 8, 8, 8, 8, 8, 8, 8]);

    expect(arcs[11].endAngle).toBe(FULL_TURN);
  });

  test('keeps the angles of other zones bit-identical when a divider moves', () => {
    const originalArcs = calculateZoneArcs([13, 17, 23, 29, 18]);

    const updatedArcs = calculateZoneArcs([14, 16, 23, 29, 18]);

    expect(updatedArcs.slice(2)).toEqual(originalArcs.slice(2));
  });
});

describe('convertPolarToPoint', () => {
  test('maps angle 0 to the top', () => {
    expect(convertPolarToPoint(0, 2)).toEqual({ x: 0, y: -2 });
  });

  test('maps a quarter turn to the right', () => {
    expect(convertPolarToPoint(Math.PI / 2, 2)).toEqual({ x: 2, y: expect.closeTo(0) });
  });
});

describe('buildSectorPath', () => {
  test('scales the sector by plateRadius', () => {
    const path = buildSectorPath({ startAngle: 0, endAngle: Math.PI / 2 }, 100);

    expect(path).toBe('M0,-90A90,90,0,0,1,90,0L30,0A30,30,0,0,0,0,-30Z');
  });
});
