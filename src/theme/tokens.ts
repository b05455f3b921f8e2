/** Colors that are the same in both appearances: the hero card, the plate on it and the error snackbar. */
const FIXED_COLORS = {
  heroStart: '#35663B',
  heroEnd: '#152A18',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D9E9CC',
  heroControl: '#FFFFFF24',
  heroAccent: '#BCE292',
  onPlate: '#1C2A1E',
  onPlateSecondary: '#55654F',
  handle: '#28502E',
  badge: '#F5B041',
  errorSnackbar: '#7D221C',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F0F6E2',
  card: '#FBFDF6',
  border: '#DCE3D1',
  text: '#1C2A1E',
  textSecondary: '#55654F',
  brand: '#28502E',
  action: '#47682C',
  onAction: '#FFFFFF',
  tagFill: '#DFE9D3',
  warning: '#7A4F0B',
  warningFill: '#FBEBC8',
  danger: '#B03A32',
  dangerFill: '#F9E0DB',
  star: '#C47F08',
  snackbar: '#26282A',
  scrim: '#0A141073',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0A1410',
  card: '#15231C',
  border: '#283A31',
  text: '#EFF6E0',
  textSecondary: '#9FB4A0',
  brand: '#B9D0B4',
  action: '#9CC283',
  onAction: '#12200F',
  tagFill: '#25382B',
  warning: '#F0C777',
  warningFill: '#3B2E12',
  danger: '#F0958D',
  dangerFill: '#3F2320',
  star: '#F0C777',
  snackbar: '#3C4043',
  scrim: '#000000A6',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 22, control: 14, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const MOTION_DURATION_MS = 220;
