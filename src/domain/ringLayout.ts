import { type Arc, FULL_TURN, convertPolarToPoint, RING_INNER_RADIUS, RING_OUTER_RADIUS } from './ringGeometry';

export type RingDetail = 'full' | 'thumbnail';

/** Lengths in unit coordinates, before a narrow zone shrinks them. */
export type PieceMetrics = {
  /** The longest extent of the drawing. */
  length: number;
  /** The distance between adjacent rows. */
  rowPitch: number;
  /** The target distance between adjacent pieces in a row. */
  piecePitch: number;
};

export type PieceShape = {
  /** `radial` turns the drawing's top toward the rim. `upright` keeps highlights on the same side across the zone. */
  orientation: 'radial' | 'upright';
  /** Radians added to the orientation. */
  rotationOffset: number;
  /** The largest pseudorandom deviation of the rotation, in radians. */
  rotationJitter: number;
  /** The extent of a placed piece along its row, as a fraction of its length. */
  widthRatio: number;
  metrics: Record<RingDetail, PieceMetrics>;
};

/** The center and side of a piece's square bitmap in unit coordinates, and its clockwise rotation in radians. */
export type PiecePlacement = { x: number; y: number; size: number; rotation: number };

/** The side of a piece's bitmap divided by the length of its drawing. The margin holds the shadow. */
export const PIECE_IMAGE_SCALE = 1.16;

/** The outer row overlaps the sector's edge, so that fruit forms the outline of the ring. */
const FIRST_ROW_EDGE_RADIUS = RING_OUTER_RADIUS + 0.022;
/** No row is added after the one that reaches this radius, under the center bowl. */
const LAST_ROW_EDGE_RADIUS = RING_INNER_RADIUS - 0.01;
/** The fraction of a piece's width that stays between the dividers. */
const CONTAINED_WIDTH_RATIO = 0.84;
/** Bounds the row count where a narrow zone shrinks its pieces. */
const MIN_ROW_PITCH: Record<RingDetail, number> = { full: 0.075, thumbnail: 0.205 };
/** A row whose outer edge is below this radius would be hidden by the center bowl. */
const MIN_VISIBLE_EDGE_RADIUS = RING_INNER_RADIUS + 0.04;
/** Fillers are smaller pieces under both ends of the outer rows. They cover the gaps along the dividers. */
const FILLER_ROW_COUNT: Record<RingDetail, number> = { full: 2, thumbnail: 0 };
const FILLER_SCALE = 0.66;
const RADIUS_JITTER_RATIO = 0.025;
const SIZE_JITTER_RATIO = 0.04;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const ANGLE_TOLERANCE = 1e-9;
const JITTER_SEEDS = { radius: 1, size: 2, rotation: 3 };

type Row = { radius: number; pieceLength: number; pieceWidth: number; piecePitch: number };

/**
 * Covers a zone with concentric rows of pieces and returns them in paint order: fillers, then rim to center.
 * Jitter depends only on a piece's row and index, so a small change of the arc moves each piece a small distance.
 */
export function layoutPieces(arc: Arc, shape: PieceShape, detail: RingDetail): PiecePlacement[] {
  const sweepAngle = arc.endAngle - arc.startAngle;
  if (sweepAngle <= 0) {
    return [];
  }
  const isFullTurn = sweepAngle >= FULL_TURN - ANGLE_TOLERANCE;
  const rows = calculateRows(sweepAngle, shape, detail);

  const fillerRows = isFullTurn ? [] : rows.slice(0, FILLER_ROW_COUNT[detail]).map(createFillerRow);
  const fillers = fillerRows.flatMap((row, rowIndex) => {
    const insetAngle = calculateInsetAngle(row);
    return placePieces([arc.startAngle + insetAngle, arc.endAngle - insetAngle], row, rowIndex, shape);
  });
  const pieces = rows.flatMap((row, rowIndex) => {
    const angles = isFullTurn ? distributeAroundRing(row, rowIndex) : distributeBetweenDividers(row, arc);
    return placePieces(angles, row, rowIndex, shape);
  });
  return [...fillers, ...pieces];
}

function placePieces(angles: number[], row: Row, rowIndex: number, shape: PieceShape): PiecePlacement[] {
  return angles.map((angle, pieceIndex) => {
    const radiusJitter = calculateJitter(JITTER_SEEDS.radius, rowIndex, pieceIndex) * RADIUS_JITTER_RATIO;
    const sizeJitter = calculateJitter(JITTER_SEEDS.size, rowIndex, pieceIndex) * SIZE_JITTER_RATIO;
    const rotationJitter = calculateJitter(JITTER_SEEDS.rotation, rowIndex, pieceIndex) * shape.rotationJitter;
    const { x, y } = convertPolarToPoint(angle, row.radius + radiusJitter * row.pieceLength);
    return {
      x,
      y,
      size: row.pieceLength * (1 + sizeJitter) * PIECE_IMAGE_SCALE,
      rotation: (shape.orientation === 'radial' ? angle : 0) + shape.rotationOffset + rotationJitter,
    };
  });
}

/** Models a piece as an ellipse and shrinks it in each row that is too narrow for it. */
function calculateRows(sweepAngle: number, shape: PieceShape, detail: RingDetail): Row[] {
  const { length, rowPitch, piecePitch } = shape.metrics[detail];
  const width = length * shape.widthRatio * CONTAINED_WIDTH_RATIO;
  const halfAngle = Math.min(sweepAngle, Math.PI) / 2;
  // The radius of the outer edge of a full-size piece that touches both dividers.
  const tangentEdgeRadius = Math.hypot(width / 2 / Math.tan(halfAngle), length / 2) + length / 2;

  const rows: Row[] = [];
  let edgeRadius = FIRST_ROW_EDGE_RADIUS;
  while (edgeRadius > MIN_VISIBLE_EDGE_RADIUS) {
    const scale = Math.min(1, edgeRadius / tangentEdgeRadius);
    const pieceLength = length * scale;
    rows.push({ radius: edgeRadius - pieceLength / 2, pieceLength, pieceWidth: width * scale, piecePitch });
    if (edgeRadius - pieceLength <= LAST_ROW_EDGE_RADIUS) {
      break;
    }
    edgeRadius -= Math.max(rowPitch * scale, MIN_ROW_PITCH[detail]);
  }
  return rows;
}

/** Returns a row of smaller pieces with the same outer edge. */
function createFillerRow(row: Row): Row {
  const pieceLength = row.pieceLength * FILLER_SCALE;
  return {
    ...row,
    radius: row.radius + (row.pieceLength - pieceLength) / 2,
    pieceLength,
    pieceWidth: row.pieceWidth * FILLER_SCALE,
  };
}

/** Returns the angle between a divider and the center of a piece that touches it. */
function calculateInsetAngle(row: Row): number {
  return Math.atan2(row.pieceWidth / 2, Math.sqrt(row.radius ** 2 - (row.pieceLength / 2) ** 2));
}

/** Returns evenly spaced angles whose first and last pieces touch the dividers. A single piece is centered. */
function distributeBetweenDividers(row: Row, arc: Arc): number[] {
  const insetAngle = calculateInsetAngle(row);
  const availableAngle = arc.endAngle - arc.startAngle - 2 * insetAngle;
  const gapCount = Math.round((availableAngle * row.radius) / row.piecePitch);
  if (gapCount < 1) {
    return [(arc.startAngle + arc.endAngle) / 2];
  }
  return createAngleSequence(arc.startAngle + insetAngle, availableAngle / gapCount, gapCount + 1);
}

/** Returns evenly spaced angles of a closed row. Each row starts at another angle, so that no seam forms. */
function distributeAroundRing(row: Row, rowIndex: number): number[] {
  const pieceCount = Math.round((FULL_TURN * row.radius) / row.piecePitch);
  return createAngleSequence(rowIndex * GOLDEN_ANGLE, FULL_TURN / pieceCount, pieceCount);
}

function createAngleSequence(firstAngle: number, stepAngle: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => firstAngle + index * stepAngle);
}

/** Hashes its arguments to a value in [-1, 1). Integer arithmetic gives the same value on every JavaScript engine. */
function calculateJitter(seed: number, rowIndex: number, pieceIndex: number): number {
  // The shifts and multipliers are those of the MurmurHash3 finalizer.
  let hash = (seed << 20) | (rowIndex << 10) | pieceIndex;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}
