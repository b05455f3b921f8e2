import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects these calls, and the action that they mark has still succeeded.

export function playStepHaptic(): void {
  selectionAsync().catch(() => undefined);
}

export function playConfirmHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
