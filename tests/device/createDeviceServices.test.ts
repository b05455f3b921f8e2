import { DrizzleQueryError } from 'drizzle-orm/errors';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceServices } from '@/services/device/createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
const mockGet = jest.fn().mockResolvedValue({ data: [] });
jest.mock('axios', () => ({ create: () => ({ get: mockGet }) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', regionCode: 'CH', currencyCode: 'CHF', textDirection: 'ltr' },
    { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', textDirection: 'ltr' },
  ],
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn().mockResolvedValue('iVBORw0KGgo=') }));

const SEASON_API_URL = 'https://seasons.example.com';

beforeEach(() => {
  jest.clearAllMocks();
});

test('takes the first preferred locale', () => {
  const { locale } = createDeviceServices(SEASON_API_URL);

  expect(locale).toEqual({ languageTag: 'de-CH', regionCode: 'CH', currencyCode: 'CHF' });
});

test.each([undefined, ''])('has no season source when the address is %p', (seasonApiUrl) => {
  expect(createDeviceServices(seasonApiUrl).seasonSource).toBeNull();
});

test('sends no request on creation', () => {
  createDeviceServices(SEASON_API_URL);

  expect(mockGet).not.toHaveBeenCalled();
});

test('requests the season overrides without cookies', async () => {
  await createDeviceServices(SEASON_API_URL).seasonSource.fetch();

  expect(mockGet).toHaveBeenCalledWith(
    '/season-overrides',
    expect.objectContaining({ baseURL: 'https://seasons.example.com', withCredentials: false }),
  );
});

test('shares text as the message of the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createDeviceServices(SEASON_API_URL).sharing.shareText('2 bunches of grapes');

  expect(Share.share).toHaveBeenCalledWith({ message: '2 bunches of grapes' });
});

test('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(createDeviceServices(SEASON_API_URL).sharing.shareText('Grapes')).resolves.toBeUndefined();
});

test('captures a view as a base64 PNG', async () => {
  const viewRef = { current: {} };

  await expect(createDeviceServices(SEASON_API_URL).captureView(viewRef)).resolves.toBe('iVBORw0KGgo=');
  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'base64' });
});

describe('logError', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });

  test('logs the SQLite error of a failed query and not its parameters', () => {
    const queryError = new DrizzleQueryError('UPDATE platters SET name = ?', ['Brunch'], new Error('disk I/O error'));

    createDeviceServices(SEASON_API_URL).logError(queryError);

    expect(console.warn.mock.calls).toEqual([[new Error('disk I/O error')]]);
  });

  test('logs an error without a cause unchanged', () => {
    createDeviceServices(SEASON_API_URL).logError(new Error('Network Error'));

    expect(console.warn.mock.calls).toEqual([[new Error('Network Error')]]);
  });
});
