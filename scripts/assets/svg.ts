import sharp, { type Sharp } from 'sharp';

export type Shadow = { blurRadius: number; offsetY: number; opacity: number };

const SHADOW_COLOR = '#2A1206';

/** Defines the filter that `applyShadow` refers to. */
export function defineShadow({ blurRadius, offsetY, opacity }: Shadow): string {
  return `<filter id="shadow" x="-25%" y="-25%" width="150%" height="150%" color-interpolation-filters="sRGB">
    <feDropShadow dx="0" dy="${offsetY}" stdDeviation="${blurRadius}"
      flood-color="${SHADOW_COLOR}" flood-opacity="${opacity}"/>
  </filter>`;
}

export function applyShadow(markup: string): string {
  return `<g filter="url(#shadow)">${markup}</g>`;
}

/** Rasterizes markup in a square view box that is centered on the origin. */
export function rasterizeMarkup(markup: string, viewBoxSize: number, sizePx: number): Sharp {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${markup}</svg>`));
}
