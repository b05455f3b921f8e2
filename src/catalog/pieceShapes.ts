import type { PieceMetrics, PieceShape } from '@/domain/ringLayout';

const QUARTER_TURN = Math.PI / 2;

/** Three rows of large pieces: the most that 12 zones can hold within the thumbnail's piece budget. */
const ROUND_THUMBNAIL_METRICS: PieceMetrics = { length: 0.37, rowPitch: 0.2, piecePitch: 0.27 };
/** Two dense rows, because a triangle covers less than a circle. */
const WEDGE_THUMBNAIL_METRICS: PieceMetrics = { length: 0.46, rowPitch: 0.26, piecePitch: 0.21 };
/** One row of slices that span the ring. */
const SLICE_THUMBNAIL_METRICS: PieceMetrics = { length: 0.64, rowPitch: 0.25, piecePitch: 0.11 };

function createUprightShape(fullMetrics: PieceMetrics): PieceShape {
  return {
    orientation: 'upright',
    rotationOffset: 0,
    rotationJitter: 1.1,
    widthRatio: 1,
    metrics: { full: fullMetrics, thumbnail: ROUND_THUMBNAIL_METRICS },
  };
}

function createRadialShape(
  widthRatio: number,
  fullMetrics: PieceMetrics,
  thumbnailMetrics: PieceMetrics = ROUND_THUMBNAIL_METRICS,
): PieceShape {
  return {
    orientation: 'radial',
    rotationOffset: 0,
    rotationJitter: 0.2,
    widthRatio,
    metrics: { full: fullMetrics, thumbnail: thumbnailMetrics },
  };
}

/** A slice is drawn horizontally with its skin on top. The rotation leaves the skin uncovered by the next slice. */
function createSliceShape(fullMetrics: PieceMetrics): PieceShape {
  return {
    orientation: 'radial',
    rotationOffset: -QUARTER_TURN,
    rotationJitter: 0.04,
    widthRatio: 0.34,
    metrics: { full: fullMetrics, thumbnail: SLICE_THUMBNAIL_METRICS },
  };
}

export const PIECE_SHAPES = {
  largeWheel: createUprightShape({ length: 0.31, rowPitch: 0.175, piecePitch: 0.16 }),
  wheel: createUprightShape({ length: 0.27, rowPitch: 0.19, piecePitch: 0.155 }),
  smallWheel: createUprightShape({ length: 0.22, rowPitch: 0.15, piecePitch: 0.14 }),
  cluster: createUprightShape({ length: 0.31, rowPitch: 0.18, piecePitch: 0.17 }),
  smallCluster: createUprightShape({ length: 0.24, rowPitch: 0.145, piecePitch: 0.15 }),
  half: createRadialShape(0.8, { length: 0.23, rowPitch: 0.15, piecePitch: 0.145 }),
  largeHalf: createRadialShape(0.8, { length: 0.3, rowPitch: 0.19, piecePitch: 0.15 }),
  wedge: createRadialShape(0.74, { length: 0.34, rowPitch: 0.18, piecePitch: 0.15 }, WEDGE_THUMBNAIL_METRICS),
  slice: createSliceShape({ length: 0.37, rowPitch: 0.28, piecePitch: 0.085 }),
  largeSlice: createSliceShape({ length: 0.42, rowPitch: 0.28, piecePitch: 0.092 }),
} satisfies Record<string, PieceShape>;

export type PieceShapeName = keyof typeof PIECE_SHAPES;
