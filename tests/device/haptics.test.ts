import { impactAsync, selectionAsync } from 'expo-haptics';

import { playConfirmHaptic, playStepHaptic } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

test('marks a step with selection feedback', () => {
  playStepHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('marks a confirmation with a light impact', () => {
  playConfirmHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
