import { setImmediate as flushPromises } from 'node:timers/promises';

import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepDeviceScreenAwake } from '@/services/device/keepAwake';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

beforeEach(() => {
  randomUUID.mockReset().mockReturnValueOnce('tag-1').mockReturnValueOnce('tag-2');
  activateKeepAwakeAsync.mockReset().mockResolvedValue(undefined);
  deactivateKeepAwake.mockReset().mockResolvedValue(undefined);
});

test('activates one tag for each caller', () => {
  keepDeviceScreenAwake();
  keepDeviceScreenAwake();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['tag-1'], ['tag-2']]);
});

test('deactivates only the tag of the caller that releases', async () => {
  const releaseFirstLock = keepDeviceScreenAwake();
  keepDeviceScreenAwake();

  releaseFirstLock();
  await flushPromises();

  expect(deactivateKeepAwake.mock.calls).toEqual([['tag-1']]);
});

test('does not deactivate while the activation is pending', async () => {
  activateKeepAwakeAsync.mockReturnValue(new Promise(() => undefined));
  const releaseLock = keepDeviceScreenAwake();

  releaseLock();
  await flushPromises();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('still deactivates after a rejected activation', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  const releaseLock = keepDeviceScreenAwake();

  releaseLock();
  await flushPromises();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('tag-1');
});
