export const OCCASIONS = ['brunch', 'picnic', 'holiday', 'wedding', 'other'] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const MIN_GUEST_COUNT = 1;
export const MAX_GUEST_COUNT = 500;
export const MIN_SHARE_PCT = 5;
export const TOTAL_SHARE_PCT = 100;
export const MAX_ZONE_COUNT = 12;
export const STANDARD_PORTION_PCT = 100;

export const PORTION_LEVELS = [
  { id: 'light', portionPct: 60 },
  { id: 'standard', portionPct: STANDARD_PORTION_PCT },
  { id: 'generous', portionPct: 120 },
  { id: 'mainDish', portionPct: 200 },
] as const;

/** `fruitId` is null in an empty zone, which only a draft can have. */
export type ZoneShare = { fruitId: string | null; sharePct: number };

/** A zone's position is its index in `zones`, clockwise from the top of the ring. */
export type Zone = ZoneShare & { id: string };

/** The fields of a platter that the Studio edits. */
export type PlatterDesign = {
  id: string;
  name: string;
  occasion: Occasion;
  guestCount: number;
  units: Units;
  /** Month from 1 to 12, or null to follow the current month. */
  eventMonth: number | null;
  portionPct: number;
  templateId: string | null;
  zones: Zone[];
};

/** Timestamps are ISO 8601 in UTC. */
export type Platter = PlatterDesign & {
  isFavorite: boolean;
  createdAt: string;
  /** Last edit of the design. */
  updatedAt: string;
  /** Last change of any kind, starring included. */
  modifiedAt: string;
};

export type Template = {
  id: string;
  occasion: Exclude<Occasion, 'other'>;
  name: string;
  tagline: string;
  zones: { fruitId: string; sharePct: number }[];
};

export type PlatterFilter = { query: string; occasion: Occasion | null; isFavoritesOnly: boolean };

export const EMPTY_PLATTER_FILTER: PlatterFilter = { query: '', occasion: null, isFavoritesOnly: false };
