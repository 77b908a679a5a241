import type { Permission, Permissions } from '../../src/platform/device';
import { appendItem, type Phone } from './phoneState';

/** The API level that introduced each permission newer than minSdk. */
const FIRST_API_LEVELS: Partial<Record<Permission, number>> = {
  exactAlarms: 31,
  nearbyDevices: 31,
  postNotifications: 33,
};

export function isGranted(phone: Phone, permission: Permission): boolean {
  const { apiLevel, grants } = phone.getState();
  return grants[permission] || apiLevel < (FIRST_API_LEVELS[permission] ?? 0);
}

export interface FakePermissions extends Permissions {
  setGranted(permission: Permission, isPermissionGranted: boolean): void;
}

export function createFakePermissions(phone: Phone): FakePermissions {
  function setGranted(
    permission: Permission,
    isPermissionGranted: boolean,
  ): void {
    phone.setState(({ grants }) => ({
      grants: { ...grants, [permission]: isPermissionGranted },
    }));
  }

  return {
    setGranted,
    async getGrants() {
      const grants = { ...phone.getState().grants };
      for (const permission of Object.keys(grants) as Permission[]) {
        grants[permission] = isGranted(phone, permission);
      }
      return grants;
    },
    async requestPermission(permission) {
      appendItem(phone, 'requestedPermissions', permission);
      if (!phone.getState().shouldDenyRequests) {
        setGranted(permission, true);
      }
    },
    openAppSettings: async () =>
      phone.setState(({ appSettingsOpenCount }) => ({
        appSettingsOpenCount: appSettingsOpenCount + 1,
      })),
  };
}
