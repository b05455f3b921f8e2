import { calculateZoneArcs } from '../ringGeometry';
import { layoutPieces, type PiecePlacement, type PieceShape, type RingDetail } from '../ringLayout';

const WHEEL_SHAPE: PieceShape = {
  orientation: 'upright',
  rotationOffset: 0,
  rotationJitter: 1,
  widthRatio: 1,
  metrics: {
    full: { length: 0.3, rowPitch: 0.18, piecePitch: 0.16 },
    thumbnail: { length: 0.4, rowPitch: 0.25, piecePitch: 0.3 },
  },
};

function layoutZone(sharePct: number, detail: RingDetail = 'full'): PiecePlacement[] {
  const [arc] = calculateZoneArcs([sharePct]);
  return layoutPieces(arc, WHEEL_SHAPE, detail);
}

function calculateNearestDistance(piece: PiecePlacement, candidates: PiecePlacement[]): number {
  return Math.min(...candidates.map((candidate) => Math.hypot(candidate.x - piece.x, candidate.y - piece.y)));
}

function findMaxSize(pieces: PiecePlacement[]): number {
  return Math.max(...pieces.map((piece) => piece.size));
}

describe('layoutPieces', () => {
  test('returns the same placements for the same arguments', () => {
    expect(layoutZone(35)).toEqual(layoutZone(35));
  });

  test('returns no pieces for a share of 0', () => {
    expect(layoutZone(0)).toEqual([]);
  });

  test('uses fewer pieces in a thumbnail', () => {
    expect(layoutZone(100, 'full')).toHaveLength(69);
    expect(layoutZone(100, 'thumbnail')).toHaveLength(25);
  });

  test('shrinks pieces in a narrow zone', () => {
    expect(findMaxSize(layoutZone(25))).toBeGreaterThan(0.34);
    expect(findMaxSize(layoutZone(3))).toBeLessThan(0.23);
  });

  test('bounds the piece count of an almost empty arc', () => {
    expect(layoutZone(0.01)).toHaveLength(12);
  });

  test('paints rows from the rim to the center', () => {
    const radii = layoutZone(15, 'thumbnail').map((piece) => Math.hypot(piece.x, piece.y).toFixed(1));

    expect(radii).toEqual(['0.7', '0.7', '0.5']);
  });

  test('turns a radial piece toward the rim', () => {
    const radialShape: PieceShape = { ...WHEEL_SHAPE, orientation: 'radial', rotationJitter: 0 };

    const [piece] = layoutPieces({ startAngle: 1, endAngle: 1.4 }, radialShape, 'thumbnail');

    expect(piece.rotation).toBeCloseTo(1.2);
  });

  test('spaces the outer row of a full ring evenly, with no seam', () => {
    const angles = layoutZone(100)
      .filter((piece) => Math.hypot(piece.x, piece.y) > 0.7)
      .map((piece) => (Math.atan2(piece.x, -piece.y) * 180) / Math.PI);

    const gapDegrees = angles.map(
      (angle, index) => Math.round(angles[(index + 1) % angles.length] - angle + 360) % 360,
    );

    expect(new Set(gapDegrees)).toEqual(new Set([12]));
  });

  test('keeps each piece within 0.12 of a previous position when a share grows by 1', () => {
    const shares = Array.from({ length: 94 }, (_, index) => index + 5);

    const distances = shares.flatMap((sharePct) => {
      const previousPieces = layoutZone(sharePct);
      return layoutZone(sharePct + 1).map((piece) => calculateNearestDistance(piece, previousPieces));
    });

    // A new piece bisects a gap of at most 1.5 times piecePitch.
    expect(Math.max(...distances)).toBeLessThan(0.12);
  });
});
