import { PermissionsAndroid } from 'react-native';
import type { Permissions } from '../device';
import { NativePermissionSettings } from '../specs/NativePermissionSettings';
import { deviceInfo } from './deviceInfo';
import { getRuntimePermission } from './runtimePermissions';

export const permissions: Permissions = {
  getGrants: () => NativePermissionSettings.getGrants(),
  async requestPermission(permission) {
    const runtimePermission = getRuntimePermission(permission, deviceInfo.apiLevel);
    // After two denials Android no longer shows the dialog.
    if (
      runtimePermission === null ||
      (await PermissionsAndroid.request(runtimePermission)) === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN
    ) {
      await NativePermissionSettings.openPermissionSettings(permission);
    }
  },
  openAppSettings: () => NativePermissionSettings.openAppSettings(),
};
