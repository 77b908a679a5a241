import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Grants = {
  notificationAccess: boolean;
  postNotifications: boolean;
  exactAlarms: boolean;
  batteryExemption: boolean;
  displayOverApps: boolean;
  nearbyDevices: boolean;
};

export interface Spec extends TurboModule {
  getGrants(): Promise<Grants>;
  /** `permission` is a key of `Grants`. */
  openPermissionSettings(permission: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const NativePermissionSettings = TurboModuleRegistry.getEnforcing<Spec>(
  'CuewirePermissionSettings',
);
