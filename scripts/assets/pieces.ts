import type { WebpOptions } from 'sharp';

import { PIECE_IMAGE_SCALE } from '@/domain/ringLayout';

import { buildDrawingMarkup, type Drawing, DRAWING_LENGTH } from './drawings';
import { applyShadow, defineShadow, rasterizeMarkup, type Shadow } from './svg';

/** The radius of a 340 pt plate on a 3x screen. */
const PLATE_RADIUS_PX = 510;
const SUPERSAMPLING_FACTOR = 3;
/** The shadow has no offset, because the app rotates the bitmap. */
const PIECE_SHADOW: Shadow = { blurRadius: 3, offsetY: 0, opacity: 0.6 };
const WEBP_OPTIONS: WebpOptions = { quality: 76, alphaQuality: 60, effort: 6, smartSubsample: true };

/** Renders one piece for the ring. pieceLength is its largest displayed length, in plate radii. */
export function renderPiece(drawing: Drawing, pieceLength: number): Promise<Buffer> {
  const sizePx = Math.ceil(pieceLength * PIECE_IMAGE_SCALE * PLATE_RADIUS_PX);
  const markup = defineShadow(PIECE_SHADOW) + applyShadow(buildDrawingMarkup(drawing));
  return rasterizeMarkup(markup, DRAWING_LENGTH * PIECE_IMAGE_SCALE, sizePx * SUPERSAMPLING_FACTOR)
    .resize(sizePx)
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
