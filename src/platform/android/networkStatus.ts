import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../network';

export function createNetworkStatus(): NetworkStatus {
  // The probe would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isConnected() {
      // `fetch` would answer from a cache that lags behind the native state.
      const { type } = await NetInfo.refresh();
      // NetInfo's isConnected is also false for `unknown`, its state after a cold start.
      return type !== NetInfoStateType.none;
    },
  };
}
