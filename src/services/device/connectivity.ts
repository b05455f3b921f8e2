import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

/** Unknown connectivity counts as online. */
export async function isDeviceOnline(): Promise<boolean> {
  // By default NetInfo on iOS polls a third-party address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is also false for the type "unknown", which Android reports until its first network callback.
  const { type } = await NetInfo.fetch();
  return type !== NetInfoStateType.none;
}
