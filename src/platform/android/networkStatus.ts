import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../network';

export function createNetworkStatus(): NetworkStatus {
  // The probe would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isConnected() {
      // NetInfo's isConnected is also false for `unknown`, its state after a cold start.
      const { type } = await NetInfo.fetch();
      return type !== NetInfoStateType.none;
    },
  };
}
