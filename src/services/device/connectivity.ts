import NetInfo from '@react-native-community/netinfo';

/** Unknown connectivity counts as online. */
export async function isDeviceOnline(): Promise<boolean> {
  // By default NetInfo on iOS polls a third-party address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const { isConnected } = await NetInfo.fetch();
  return isConnected !== false;
}
