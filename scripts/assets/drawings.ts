import sharp from 'sharp';

import { resolveAssetPath } from './files';

/** A drawing spans 100 units, centered in the view box `-54 -54 108 108`. */
export const DRAWING_LENGTH = 100;
const DRAWING_VIEW_BOX_SIZE = 108;
const DRAWING_SIZE_PX = 864;

/** A source drawing as a PNG data URI. Rasterizing it first keeps the element ids of drawings from colliding. */
export type Drawing = { dataUri: string };
export type DrawingTransform = { x?: number; y?: number; rotationDeg?: number; scale?: number };

export async function loadDrawing(drawingId: string): Promise<Drawing> {
  const png = await sharp(resolveAssetPath(`fruits/source/${drawingId}.svg`))
    .resize(DRAWING_SIZE_PX)
    .png()
    .toBuffer();
  return { dataUri: `data:image/png;base64,${png.toString('base64')}` };
}

export function buildDrawingMarkup(drawing: Drawing, transform: DrawingTransform = {}): string {
  const { x = 0, y = 0, rotationDeg = 0, scale = 1 } = transform;
  const size = DRAWING_VIEW_BOX_SIZE * scale;
  return `<image href="${drawing.dataUri}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"
    transform="translate(${x} ${y}) rotate(${rotationDeg})"/>`;
}
