// A named import is evaluated at its first use; the default import would be evaluated at launch.
import { create as createHttpClient } from 'axios';

import { REFRESH_TIMEOUT_MS, SEASON_OVERRIDES_PATH } from '@/domain/seasonApi';

import type { SeasonSource } from './types';

export function createHttpSeasonSource(baseUrl: string, timeoutMs: number = REFRESH_TIMEOUT_MS): SeasonSource {
  return {
    async fetch() {
      const response = await createHttpClient().get<unknown>(SEASON_OVERRIDES_PATH, {
        baseURL: baseUrl,
        // On iOS the `timeout` option restarts whenever data arrives, so it does not limit a slow body.
        // React Native has no AbortSignal.timeout; the Expo runtime installs it.
        signal: AbortSignal.timeout(timeoutMs),
        // React Native sends and stores cookies unless this is false.
        withCredentials: false,
      });
      return response.data;
    },
  };
}
