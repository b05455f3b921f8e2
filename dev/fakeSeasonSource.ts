import { REFRESH_TIMEOUT_MS } from '@/domain/seasonApi';
import { MONTHS } from '@/domain/seasons';
import type { SeasonSource } from '@/services/types';

import type { SeasonScenario } from './devOptions';

/** Puts figs in season all year, so that a successful refresh is visible in most months. */
const VALID_PAYLOAD = [{ fruitId: 'fig', seasonMonths: MONTHS, fetchedAt: '2027-01-05T08:00:00Z' }];

const FETCH_BY_SCENARIO: Record<SeasonScenario, SeasonSource['fetch']> = {
  valid: () => Promise.resolve(VALID_PAYLOAD),
  malformed: () => Promise.resolve('<html>Sign in to this Wi-Fi network</html>'),
  timeout: () =>
    new Promise((_resolve, reject) => {
      setTimeout(() => reject(new Error(`No response within ${REFRESH_TIMEOUT_MS} ms`)), REFRESH_TIMEOUT_MS);
    }),
  error: () => Promise.reject(new Error('Request failed with status code 500')),
};

export function createFakeSeasonSource(scenario: SeasonScenario): SeasonSource {
  return { fetch: FETCH_BY_SCENARIO[scenario] };
}
