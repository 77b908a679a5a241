import { getApiLevelSync, getIpAddress, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../device';

/** What the library reports without a Wi-Fi connection, and after a failure. */
const ABSENT_IP_ADDRESSES = ['0.0.0.0', 'unknown'];

// Getters, so that a headless start does not initialize the native module.
export const deviceInfo: DeviceInfo = {
  get appVersion() {
    return getVersion();
  },
  get apiLevel() {
    return getApiLevelSync();
  },
  async getLocalIpAddress() {
    const ipAddress = await getIpAddress();
    return ABSENT_IP_ADDRESSES.includes(ipAddress) ? null : ipAddress;
  },
};
