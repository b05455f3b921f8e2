// Only the native module is mocked, so NetInfo's own reachability logic runs.
import nativeNetInfo from '@react-native-community/netinfo/src/internal/nativeModule';

import { isDeviceOnline } from '@/services/device/connectivity';

// Jest resolves the package to its compiled build. Metro uses the source.
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo/src'));
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

test('is online on Wi-Fi', async () => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  await expect(isDeviceOnline()).resolves.toBe(true);
});

test('is offline without a connection', async () => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

  await expect(isDeviceOnline()).resolves.toBe(false);
});

test('is online while the connection type is unknown', async () => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'unknown', isConnected: false });

  await expect(isDeviceOnline()).resolves.toBe(true);
});

test('sends no reachability request', async () => {
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  await isDeviceOnline();

  expect(globalThis.fetch).not.toHaveBeenCalled();
});
