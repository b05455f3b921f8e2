import type { PieceMetrics, PieceShape } from '@/domain/ringLayout';

const QUARTER_TURN = Math.PI / 2;

/** Three rows of large pieces: the most that 12 zones can hold within the thumbnail's piece budget. */
const ROUND_THUMBNAIL_METRICS: PieceMetrics = { length: 0.35, rowPitch: 0.2, piecePitch: 0.26 };
/** One row of slices that span the ring. */
const SLICE_THUMBNAIL_METRICS: PieceMetrics = { length: 0.65, rowPitch: 0.6, piecePitch: 0.11 };

function createUprightShape(fullMetrics: PieceMetrics): PieceShape {
  return {
    orientation: 'upright',
    rotationOffset: 0,
    rotationJitter: 1.1,
    widthRatio: 1,
    metrics: { full: fullMetrics, thumbnail: ROUND_THUMBNAIL_METRICS },
  };
}

function createRadialShape(widthRatio: number, fullMetrics: PieceMetrics): PieceShape {
  return {
    orientation: 'radial',
    rotationOffset: 0,
    rotationJitter: 0.16,
    widthRatio,
    metrics: { full: fullMetrics, thumbnail: ROUND_THUMBNAIL_METRICS },
  };
}

/** A slice is drawn horizontally with its skin on top. The rotation leaves the skin uncovered by the next slice. */
function createSliceShape(fullMetrics: PieceMetrics): PieceShape {
  return {
    orientation: 'radial',
    rotationOffset: -QUARTER_TURN,
    rotationJitter: 0.04,
    widthRatio: 0.4,
    metrics: { full: fullMetrics, thumbnail: SLICE_THUMBNAIL_METRICS },
  };
}

export const PIECE_SHAPES = {
  largeWheel: createUprightShape({ length: 0.32, rowPitch: 0.185, piecePitch: 0.18 }),
  wheel: createUprightShape({ length: 0.27, rowPitch: 0.19, piecePitch: 0.16 }),
  smallWheel: createUprightShape({ length: 0.21, rowPitch: 0.15, piecePitch: 0.135 }),
  cluster: createUprightShape({ length: 0.26, rowPitch: 0.14, piecePitch: 0.15 }),
  half: createRadialShape(0.82, { length: 0.245, rowPitch: 0.145, piecePitch: 0.14 }),
  largeHalf: createRadialShape(0.82, { length: 0.31, rowPitch: 0.185, piecePitch: 0.14 }),
  wedge: createRadialShape(0.85, { length: 0.31, rowPitch: 0.14, piecePitch: 0.17 }),
  slice: createSliceShape({ length: 0.37, rowPitch: 0.28, piecePitch: 0.08 }),
  longSlice: createSliceShape({ length: 0.65, rowPitch: 0.5, piecePitch: 0.095 }),
} satisfies Record<string, PieceShape>;

export type PieceShapeName = keyof typeof PIECE_SHAPES;
