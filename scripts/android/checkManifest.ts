import { findCaptures, findKotlinSubclasses, joinWithoutComments } from './parseSources';
import type { AndroidProject } from './project';

const NAMESPACE = 'app.cuewire';

const ELEMENTS_BY_SUPERCLASS: Record<string, string> = {
  Application: 'application',
  ReactActivity: 'activity',
  Service: 'service',
  NotificationListenerService: 'service',
  BroadcastReceiver: 'receiver',
};

/** Maps a text in the sources or the manifest to the permissions that it requires. */
const PERMISSIONS_BY_USAGE: Record<string, string[]> = {
  OkHttpClient: ['INTERNET'],
  'NetInfo.refresh': ['ACCESS_NETWORK_STATE'],
  isWifiEnabled: ['ACCESS_WIFI_STATE'],
  setWifiEnabled: ['CHANGE_WIFI_STATE'],
  BluetoothAdapter: ['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT'],
  newWakeLock: ['WAKE_LOCK'],
  startForeground: ['FOREGROUND_SERVICE'],
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE: ['FOREGROUND_SERVICE_SPECIAL_USE'],
  setExactAndAllowWhileIdle: ['SCHEDULE_EXACT_ALARM'],
  'action.BOOT_COMPLETED': ['RECEIVE_BOOT_COMPLETED'],
  ACTION_REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: ['REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'],
  canDrawOverlays: ['SYSTEM_ALERT_WINDOW'],
};

/** Checks that the manifest and the Kotlin sources have the same components. */
export function checkComponents({ manifest, kotlinFiles }: AndroidProject): string[] {
  const declaredComponents = findCaptures(
    joinWithoutComments(manifest),
    /<(application|activity|service|receiver)\s[^>]*?android:name="(\.[\w.]+)"/g,
  ).map(([element, name]) => `<${element}> ${NAMESPACE}${name}`);
  const definedComponents = findKotlinSubclasses(kotlinFiles).flatMap(({ superclassName, qualifiedName }) => {
    const element = ELEMENTS_BY_SUPERCLASS[superclassName];
    return element ? [`<${element}> ${qualifiedName}`] : [];
  });
  return [
    ...definedComponents
      .filter(component => !declaredComponents.includes(component))
      .map(component => `The manifest does not declare ${component}`),
    ...declaredComponents
      .filter(component => !definedComponents.includes(component))
      .map(component => `No Kotlin class defines ${component}`),
  ];
}

/** Checks that the manifest requests each permission that the sources name or need. */
export function checkPermissions({ manifest, kotlinFiles, adapterFiles }: AndroidProject): string[] {
  const manifestSource = joinWithoutComments(manifest);
  const source = joinWithoutComments(...Object.values(kotlinFiles), ...Object.values(adapterFiles));
  const requestedPermissions = findCaptures(
    manifestSource,
    /<uses-permission(?![^>]*tools:node="remove")[^>]*"android\.permission\.(\w+)"/g,
  ).flat();
  const requiredPermissions = new Set([
    ...findCaptures(source, /(?:Manifest|android)\.permission\.(\w+)/g).flat(),
    ...Object.entries(PERMISSIONS_BY_USAGE)
      .filter(([usage]) => source.includes(usage) || manifestSource.includes(usage))
      .flatMap(([, permissions]) => permissions),
  ]);
  return [...requiredPermissions]
    .filter(permission => !requestedPermissions.includes(permission))
    .map(permission => `The manifest does not request ${permission}`);
}
