import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepDeviceScreenAwake(): () => void {
  const tag = randomUUID();
  // Android rejects either call while the app has no activity. The screen then follows its normal timeout.
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
