import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Arbitrary, assert, constantFrom, integer, property } from 'fast-check';

import { clampNumber, sumNumbers } from '@/domain/numbers';
import { MAX_ZONE_COUNT, MIN_SHARE_PCT, TOTAL_SHARE_PCT } from '@/domain/platter';
import { calculateZoneArcs } from '@/domain/ringGeometry';
import { calculatePointAngle } from '@/domain/ringHitTest';
import { layoutPieces, PIECE_IMAGE_SCALE, type PiecePlacement, type RingDetail } from '@/domain/ringLayout';

import { getFruitArt } from '../fruitArt';
import fruits from '../fruits.json';

const FRUIT_ASSETS_DIRECTORY = path.resolve(__dirname, '../../../assets/fruits');
const FRUIT_IDS = fruits.map((fruit) => fruit.id);
const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };
const PIECE_BUDGETS: [RingDetail, number][] = [
  ['full', 200],
  ['thumbnail', 50],
];

const fruitIdArbitrary = constantFrom(...FRUIT_IDS);
const shareArbitrary = integer({ min: MIN_SHARE_PCT, max: TOTAL_SHARE_PCT });
const detailArbitrary: Arbitrary<RingDetail> = constantFrom('full', 'thumbnail');

function layoutZone(fruitId: string, sharePct: number, detail: RingDetail): PiecePlacement[] {
  const [arc] = calculateZoneArcs([sharePct]);
  return layoutPieces(arc, getFruitArt(fruitId).pieceShape, detail);
}

function listAssetPaths(directoryName: string): string[] {
  const directory = path.join(FRUIT_ASSETS_DIRECTORY, directoryName);
  return readdirSync(directory).map((fileName) => path.join(directory, fileName));
}

/** Returns the distance from a piece's center to the nearest divider, negative outside a zone that starts at angle 0. */
function calculateDividerDistance(piece: PiecePlacement, sharePct: number): number {
  const [{ endAngle }] = calculateZoneArcs([sharePct]);
  const angle = calculatePointAngle(piece);
  const dividerAngle = clampNumber(Math.min(angle, endAngle - angle), -Math.PI / 2, Math.PI / 2);
  return Math.hypot(piece.x, piece.y) * Math.sin(dividerAngle);
}

/** Returns the largest piece count of any valid platter, as a knapsack over zones and shares. */
function calculateMaxPieceCount(detail: RingDetail): number {
  const totals = Array.from({ length: TOTAL_SHARE_PCT + 1 }, (_, totalPct) => totalPct);
  const zones = totals.slice(MIN_SHARE_PCT).map((sharePct) => ({
    sharePct,
    pieceCount: Math.max(...FRUIT_IDS.map((fruitId) => layoutZone(fruitId, sharePct, detail).length)),
  }));
  let maxCountByTotal = totals.map(() => 0);
  for (let zoneCount = 1; zoneCount <= MAX_ZONE_COUNT; zoneCount += 1) {
    const previousCounts = maxCountByTotal;
    maxCountByTotal = totals.map((totalPct) => {
      const fittingZones = zones.filter((zone) => zone.sharePct <= totalPct);
      return Math.max(0, ...fittingZones.map((zone) => zone.pieceCount + previousCounts[totalPct - zone.sharePct]));
    });
  }
  return maxCountByTotal[TOTAL_SHARE_PCT];
}

describe('getFruitArt', () => {
  test.each(FRUIT_IDS)('returns images, a shape and a color for %s', (fruitId) => {
    expect(getFruitArt(fruitId)).toEqual({
      pieceImage: expect.anything(),
      portraitImage: expect.anything(),
      pieceShape: expect.objectContaining({ widthRatio: expect.any(Number) }),
      sectorColor: expect.stringMatching(/^#[0-9A-F]{6}$/),
    });
  });

  test('throws for an unknown fruitId', () => {
    expect(() => getFruitArt('durian')).toThrow('Unknown fruitId: durian');
  });
});

describe('fruit assets', () => {
  test.each(['source', 'pieces', 'portraits'])('%s has a file for each catalog fruit', (directoryName) => {
    const fileNames = listAssetPaths(directoryName).map((filePath) => path.parse(filePath).name);

    expect(fileNames).toEqual(expect.arrayContaining(FRUIT_IDS));
  });

  test('bitmaps total at most 750 kB', () => {
    const filePaths = [...listAssetPaths('pieces'), ...listAssetPaths('portraits')];

    const totalBytes = sumNumbers(filePaths.map((filePath) => statSync(filePath).size));

    expect(totalBytes).toBeLessThanOrEqual(750_000);
  });
});

describe('piece shapes', () => {
  test.each(PIECE_BUDGETS)('any valid platter at %s detail has at most %i pieces', (detail, pieceBudget) => {
    expect(calculateMaxPieceCount(detail)).toBeLessThanOrEqual(pieceBudget);
  });

  test('pieces end between the edge of the sector and the rim of the plate', () => {
    const edgeProperty = property(fruitIdArbitrary, shareArbitrary, detailArbitrary, (fruitId, sharePct, detail) => {
      const edgeRadii = layoutZone(fruitId, sharePct, detail).map(
        (piece) => Math.hypot(piece.x, piece.y) + piece.size / PIECE_IMAGE_SCALE / 2,
      );

      expect(Math.max(...edgeRadii)).toBeGreaterThan(0.89);
      expect(Math.max(...edgeRadii)).toBeLessThan(0.96);
    });

    assert(edgeProperty, PROPERTY_OPTIONS);
  });

  test('at most 15% of the width of a piece crosses a divider', () => {
    const partialShareArbitrary = shareArbitrary.filter((sharePct) => sharePct < TOTAL_SHARE_PCT);
    const dividerProperty = property(
      fruitIdArbitrary,
      partialShareArbitrary,
      detailArbitrary,
      (fruitId, sharePct, detail) => {
        const { widthRatio } = getFruitArt(fruitId).pieceShape;

        const overlapRatios = layoutZone(fruitId, sharePct, detail).map((piece) => {
          const width = (piece.size / PIECE_IMAGE_SCALE) * widthRatio;
          return 0.5 - calculateDividerDistance(piece, sharePct) / width;
        });

        expect(Math.max(...overlapRatios)).toBeLessThanOrEqual(0.15);
      },
    );

    assert(dividerProperty, PROPERTY_OPTIONS);
  });
});
