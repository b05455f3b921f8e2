import type { WebpOptions } from 'sharp';

import { PIECE_IMAGE_SCALE } from '@/domain/ringLayout';

import { buildDrawingMarkup, type Drawing, DRAWING_LENGTH } from './drawings';
import { applyShadow, defineShadow, rasterizeMarkup, type Shadow } from './svg';

/** The radius of a 340 pt plate on a 3x screen. */
const PLATE_RADIUS_PX = 510;
const SUPERSAMPLING_FACTOR = 3;
/** The shadow has no offset, because the app rotates the bitmap. */
const PIECE_SHADOW: Shadow = { blurRadius: 2.6, offsetY: 0, opacity: 0.7 };
/** The sprig lies alone in the white bowl, where the shadow of a piece would look like a halo. */
const MINT_SHADOW: Shadow = { blurRadius: 1.1, offsetY: 0, opacity: 0.4 };
/** The length of the sprig, in plate radii. */
const MINT_LENGTH = 0.44;
const WEBP_OPTIONS: WebpOptions = { quality: 72, alphaQuality: 60, effort: 6, smartSubsample: true };

/** Renders one piece for the ring. pieceLength is its length at full detail, in plate radii. */
export function renderPiece(drawing: Drawing, pieceLength: number, shadow: Shadow = PIECE_SHADOW): Promise<Buffer> {
  const sizePx = Math.ceil(pieceLength * PIECE_IMAGE_SCALE * PLATE_RADIUS_PX);
  const markup = defineShadow(shadow) + applyShadow(buildDrawingMarkup(drawing));
  return rasterizeMarkup(markup, DRAWING_LENGTH * PIECE_IMAGE_SCALE, sizePx * SUPERSAMPLING_FACTOR)
    .resize(sizePx)
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

export function renderMint(drawing: Drawing): Promise<Buffer> {
  return renderPiece(drawing, MINT_LENGTH, MINT_SHADOW);
}
