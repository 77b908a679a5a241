import { getRuntimePermission } from '../runtimePermissions';

describe('getRuntimePermission', () => {
  it.each([
    ['postNotifications', 33, 'android.permission.POST_NOTIFICATIONS'],
    ['postNotifications', 32, null],
    ['nearbyDevices', 31, 'android.permission.BLUETOOTH_CONNECT'],
    ['nearbyDevices', 30, null],
    ['notificationAccess', 36, null],
  ])('maps %s at API level %i to %s', (permission, apiLevel, expected) => {
    expect(getRuntimePermission(permission, apiLevel)).toBe(expected);
  });
});
