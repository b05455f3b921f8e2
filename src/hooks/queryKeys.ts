/** The first element of every query key. A mutation invalidates by these prefixes. */
export const QUERY_KEYS = {
  settings: ['settings'],
  seasonOverrides: ['seasonOverrides'],
  shopUnits: ['shopUnits'],
  platters: ['platters'],
  shoppingLists: ['shoppingLists'],
} as const;
