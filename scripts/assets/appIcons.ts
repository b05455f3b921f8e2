import { arc as createArcGenerator } from 'd3-shape';
import sharp, { type PngOptions, type Sharp } from 'sharp';

import { PLATE_COLORS } from '@/catalog/plateColors';
import { calculateZoneArcs, convertPolarToPoint } from '@/domain/ringGeometry';

import { buildDrawingMarkup, DRAWING_LENGTH, loadDrawing } from './drawings';
import { applyShadow, defineShadow, rasterizeMarkup, type Shadow } from './svg';

const ICON_SIZE_PX = 1024;
const PNG_OPTIONS: PngOptions = { compressionLevel: 9, adaptiveFiltering: true };

/** The emblem is one round slice on a plate, assembled from sectors of several fruits. */
const EMBLEM_ZONES = [
  { fruitId: 'orange', sharePct: 32, scale: 1 },
  // The drawing's wheel is smaller than the others, to leave room for its bracts.
  { fruitId: 'dragon-fruit', sharePct: 18, scale: 1.1 },
  { fruitId: 'kiwi', sharePct: 28, scale: 1.03 },
  { fruitId: 'blood-orange', sharePct: 22, scale: 1 },
];
const SLICE_RADIUS = DRAWING_LENGTH / 2;
const PLATE_RADIUS = 55;
const DIVIDER_WIDTH = 2.6;
const PLATE_SHADOW: Shadow = { blurRadius: 2.5, offsetY: 2, opacity: 0.45 };
const BACKGROUND_COLORS = { top: '#35663B', bottom: '#1C3A21' };

/** The emblem's diameter as a fraction of the image. Android's safe zone is 0.61 for icons and 0.66 for the splash. */
const EMBLEM_RATIOS = { icon: 0.82, adaptive: 0.56, splash: 0.64 };
/** In the blood orange drawing, only the pith is brighter than this gray level. */
const PITH_THRESHOLD = 218;
/** A blur and a low threshold widen the pith, so that the segments stay separate at launcher size. */
const PITH_BLUR_SIGMA = 6;
const BLURRED_PITH_THRESHOLD = 60;

async function buildEmblemMarkup(): Promise<string> {
  const arcs = calculateZoneArcs(EMBLEM_ZONES.map((zone) => zone.sharePct));
  const sectors = await Promise.all(
    EMBLEM_ZONES.map(async ({ fruitId, scale }, zoneIndex) => {
      const clipPath = createArcGenerator()({ ...arcs[zoneIndex], innerRadius: 0, outerRadius: SLICE_RADIUS });
      return `<clipPath id="${fruitId}"><path d="${clipPath}"/></clipPath>
        <g clip-path="url(#${fruitId})">${buildDrawingMarkup(await loadDrawing(fruitId), { scale })}</g>`;
    }),
  );
  const dividers = arcs.map((arc) => {
    const { x, y } = convertPolarToPoint(arc.startAngle, SLICE_RADIUS);
    return `<line x2="${x}" y2="${y}"/>`;
  });
  return `<circle r="${PLATE_RADIUS}" fill="${PLATE_COLORS.plate}" stroke="${PLATE_COLORS.rim}" stroke-width="0.8"/>
    ${sectors.join('')}
    <g stroke="${PLATE_COLORS.plate}" stroke-width="${DIVIDER_WIDTH}" stroke-linecap="round">${dividers.join('')}</g>`;
}

function rasterizeEmblem(markup: string, emblemRatio: number): Sharp {
  return rasterizeMarkup(markup, (2 * PLATE_RADIUS) / emblemRatio, ICON_SIZE_PX).png(PNG_OPTIONS);
}

function renderOpaqueIcon(emblem: string): Promise<Buffer> {
  const background = `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${BACKGROUND_COLORS.top}"/><stop offset="1" stop-color="${BACKGROUND_COLORS.bottom}"/>
    </linearGradient>
    <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`;
  const markup = background + defineShadow(PLATE_SHADOW) + applyShadow(emblem);
  return rasterizeEmblem(markup, EMBLEM_RATIOS.icon).removeAlpha().toBuffer();
}

/** Android tints a monochrome icon by its alpha channel, so the rind and segments are opaque and the pith is not. */
async function renderMonochromeIcon(): Promise<Buffer> {
  const wheel = buildDrawingMarkup(await loadDrawing('blood-orange'));
  const flattened = await rasterizeEmblem(wheel, EMBLEM_RATIOS.adaptive).flatten({ background: 'white' }).toBuffer();
  const pith = await sharp(flattened).threshold(PITH_THRESHOLD).toBuffer();
  const blurredPith = await sharp(pith).blur(PITH_BLUR_SIGMA).toBuffer();
  const alpha = await sharp(blurredPith).threshold(BLURRED_PITH_THRESHOLD).negate().toColourspace('b-w').toBuffer();
  return sharp({ create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 3, background: 'white' } })
    .joinChannel(alpha)
    .png(PNG_OPTIONS)
    .toBuffer();
}

/** Returns the launcher icons and the splash image, keyed by file name. */
export async function renderAppIcons(): Promise<Record<string, Buffer>> {
  const emblem = await buildEmblemMarkup();
  return {
    'icon.png': await renderOpaqueIcon(emblem),
    'adaptive-foreground.png': await rasterizeEmblem(emblem, EMBLEM_RATIOS.adaptive).toBuffer(),
    'adaptive-monochrome.png': await renderMonochromeIcon(),
    'splash.png': await rasterizeEmblem(emblem, EMBLEM_RATIOS.splash).toBuffer(),
  };
}
