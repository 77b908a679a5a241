import type { Permission as AndroidPermission } from 'react-native';
import type { Permission } from '../device';

const RUNTIME_PERMISSIONS: Partial<Record<Permission, { name: AndroidPermission; minApiLevel: number }>> = {
  postNotifications: { name: 'android.permission.POST_NOTIFICATIONS', minApiLevel: 33 },
  nearbyDevices: { name: 'android.permission.BLUETOOTH_CONNECT', minApiLevel: 31 },
};

/** Returns `null` when no dialog grants `permission` at `apiLevel`. */
export function getRuntimePermission(permission: Permission, apiLevel: number): AndroidPermission | null {
  const runtimePermission = RUNTIME_PERMISSIONS[permission];
  return runtimePermission && apiLevel >= runtimePermission.minApiLevel ? runtimePermission.name : null;
}
