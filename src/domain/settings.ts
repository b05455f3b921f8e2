import type { Units } from './platter';

export const REGIONS = ['north-america', 'europe', 'australia-nz'] as const;
export type Region = (typeof REGIONS)[number];

export type Settings = {
  defaultGuestCount: number;
  units: Units;
  region: Region;
};

export const DEFAULT_PLATTER_SETTINGS = { defaultGuestCount: 10, units: 'metric' } as const;
