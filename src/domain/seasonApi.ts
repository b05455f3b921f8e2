export const SEASON_OVERRIDES_PATH = '/season-overrides';

/** The deadline for a whole refresh, the response body included. */
export const REFRESH_TIMEOUT_MS = 10_000;
