/** `busy` means that another app holds the camera. */
export type FlashlightState = 'on' | 'off' | 'busy' | 'unsupported';
export type Radio = 'wifi' | 'bluetooth';
export type RadioState = 'on' | 'off' | 'unsupported';

export type ActivityTarget =
  | { kind: 'app'; packageName: string }
  | { kind: 'wifiPanel' | 'bluetoothEnableDialog' | 'bluetoothSettings' };

export interface ActivityNotification {
  target: ActivityTarget;
  channelName: string;
  title: string;
  text: string;
}

export interface DeviceControls {
  getFlashlightState(): Promise<FlashlightState>;
  /** Resolves to the state after the attempt. */
  setFlashlight(isOn: boolean): Promise<FlashlightState>;
  getRadioState(radio: Radio): Promise<RadioState>;
  /** Resolves to `false` when Android refuses the change. */
  setRadio(radio: Radio, isOn: boolean): Promise<boolean>;
  /** False when Android would silently block `startActivity`. */
  canStartActivity(): Promise<boolean>;
  /** Resolves to `false` when no activity handles `target`. */
  startActivity(target: ActivityTarget): Promise<boolean>;
  /**
   * Posts a notification whose press starts the target.
   * Resolves to `false` when the permission or the channel is blocked.
   */
  postActivityNotification(
    notification: ActivityNotification,
  ): Promise<boolean>;
}

export interface InstalledApp {
  packageName: string;
  label: string;
  /** A URI that `Image` can load. */
  iconUri: string;
}

export interface InstalledApps {
  /** Lists the launchable apps, except this one. */
  listApps(): Promise<InstalledApp[]>;
  /** Resolves to `null` when `packageName` is not installed or launchable. */
  getAppLabel(packageName: string): Promise<string | null>;
}

export type Permission =
  | 'notificationAccess'
  | 'postNotifications'
  | 'exactAlarms'
  | 'batteryExemption'
  | 'displayOverApps'
  | 'nearbyDevices';

export type PermissionGrants = Record<Permission, boolean>;

export interface Permissions {
  /** A permission that this Android version lacks counts as granted. */
  getGrants(): Promise<PermissionGrants>;
  /** Shows the system dialog, or opens the settings page that grants it. */
  requestPermission(permission: Permission): Promise<void>;
  /** Opens App info, where restricted settings can be allowed. */
  openAppSettings(): Promise<void>;
}

export interface DeviceInfo {
  appVersion: string;
  apiLevel: number;
  /** Resolves to `null` without a local network. */
  getLocalIpAddress(): Promise<string | null>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface SecureRandom {
  /** Returns `byteCount` cryptographically secure bytes as hexadecimal. */
  getRandomHex(byteCount: number): Promise<string>;
}
