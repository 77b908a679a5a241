import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Permission, PermissionGrants } from '../platform/device';
import type { Platform } from '../platform/platform';

export interface PermissionService {
  state: StoreApi<PermissionGrants>;
  /** Reads the grants again. Never rejects: a failed read keeps the last known ones. */
  load(): Promise<void>;
  /** Resolves when the system dialog closes, or as soon as a settings page opens. */
  requestPermission(permission: Permission): Promise<void>;
}

export function createPermissionService({
  permissions,
}: Platform): PermissionService {
  const state = createStore<PermissionGrants>(() => ({
    notificationAccess: false,
    postNotifications: false,
    exactAlarms: false,
    batteryExemption: false,
    displayOverApps: false,
    nearbyDevices: false,
  }));

  async function load(): Promise<void> {
    state.setState(await permissions.getGrants().catch(() => state.getState()));
  }

  return {
    state,
    load,
    async requestPermission(permission) {
      await permissions.requestPermission(permission);
      await load();
    },
  };
}
