import { PLATE_COLORS } from '@/catalog/plateColors';

import { DARK_COLORS, LIGHT_COLORS } from '../tokens';

/** Each foreground token, with the backgrounds on which the components draw it as text. */
const TEXT_BACKGROUNDS = {
  text: ['background', 'card', 'tagFill'],
  textSecondary: ['background', 'card'],
  brand: ['card', 'tagFill'],
  action: ['background', 'card'],
  onAction: ['action'],
  warning: ['background', 'card', 'warningFill'],
  danger: ['background', 'card'],
  onHero: ['heroStart', 'heroEnd', 'snackbar', 'errorSnackbar'],
  onHeroSecondary: ['heroStart', 'heroEnd'],
  heroAccent: ['heroStart', 'heroEnd', 'snackbar'],
  onPlate: ['bowl'],
  onPlateSecondary: ['bowl'],
};

/** The further pairs that appear only as icons, switches and progress bars. */
const ICON_BACKGROUNDS = {
  star: ['card'],
  danger: ['dangerFill'],
  action: ['tagFill'],
  textSecondary: ['tagFill'],
  onAction: ['warning', 'danger'],
  onHero: ['handle', 'heroControl'],
  onPlate: ['badge'],
  badge: ['heroEnd'],
};

function listPairs(backgroundsByForeground) {
  return Object.entries(backgroundsByForeground).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

/** Returns red, green, blue and, if present, alpha, each from 0 to 1. */
function parseHexColor(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

/** The WCAG relative luminance of `hexColor` drawn over the opaque `baseHexColor`. */
function calculateLuminance(hexColor, baseHexColor) {
  const channels = parseHexColor(hexColor);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseHexColor(baseHexColor)
    .map((baseChannel, index) => alpha * channels[index] + (1 - alpha) * baseChannel)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The only translucent token, `heroControl`, is measured over the light end of the hero gradient. */
function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor, LIGHT_COLORS.heroStart));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the calculation gives the known ratio of #767676 on white', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', { ...PLATE_COLORS, ...LIGHT_COLORS }],
  ['dark', { ...PLATE_COLORS, ...DARK_COLORS }],
])('in the %s theme', (_themeName, colors) => {
  test.each(listPairs(TEXT_BACKGROUNDS))('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(listPairs(ICON_BACKGROUNDS))('%s icons on %s have a contrast of 3', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
