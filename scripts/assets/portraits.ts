import sharp, { type WebpOptions } from 'sharp';

import type { PortraitArrangement } from '@/catalog/pieceStyles';

import { buildDrawingMarkup, type Drawing, type DrawingTransform } from './drawings';
import { applyShadow, defineShadow, rasterizeMarkup, type Shadow } from './svg';

/** 3x up to 120 pt and 2x at 180 pt. A larger size exceeds the 750 kB budget for fruit bitmaps. */
const PORTRAIT_SIZE_PX = 360;
const CANVAS_VIEW_BOX_SIZE = 200;
const CANVAS_SIZE_PX = 1000;
const TRANSPARENT = '#00000000';
const PORTRAIT_SHADOW: Shadow = { blurRadius: 1.1, offsetY: 1.1, opacity: 0.42 };
const WEBP_OPTIONS: WebpOptions = { quality: 58, alphaQuality: 72, effort: 6, smartSubsample: true };

/** The copies of the drawing, in paint order. */
const ARRANGEMENTS: Record<PortraitArrangement, DrawingTransform[]> = {
  single: [{}],
  pair: [
    { x: -20, y: -15, rotationDeg: -20, scale: 0.9 },
    { x: 17, y: 13, rotationDeg: 14 },
  ],
  spread: [
    { x: -13, y: -14, rotationDeg: -20, scale: 0.95 },
    { x: 13, y: 14, rotationDeg: 16 },
  ],
  fan: [
    { x: -3, y: -25, rotationDeg: -24, scale: 0.92 },
    { x: 0, y: 0, rotationDeg: -12, scale: 0.96 },
    { x: 1, y: 26, rotationDeg: 0 },
  ],
};

/** Renders the square image of rows, cards and the fruit detail, trimmed so that each fruit fills its square. */
export async function renderPortrait(drawing: Drawing, arrangement: PortraitArrangement): Promise<Buffer> {
  const copies = ARRANGEMENTS[arrangement].map((transform) => applyShadow(buildDrawingMarkup(drawing, transform)));
  const markup = defineShadow(PORTRAIT_SHADOW) + copies.join('');
  const canvas = await rasterizeMarkup(markup, CANVAS_VIEW_BOX_SIZE, CANVAS_SIZE_PX).png().toBuffer();
  return sharp(canvas)
    .trim({ background: TRANSPARENT, threshold: 2 })
    .resize(PORTRAIT_SIZE_PX, PORTRAIT_SIZE_PX, { fit: 'contain', background: TRANSPARENT })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
