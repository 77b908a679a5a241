import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  ActivityNotification,
  ActivityTarget,
  FlashlightState,
  InstalledApp,
  Permission,
  PermissionGrants,
  Radio,
  RadioState,
} from '../../src/platform/device';
import type {
  IncomingNotification,
  OutgoingNotification,
} from '../../src/platform/notifications';
import type { NativeEvent } from '../../src/platform/scheduling';
import type { TextDocument } from '../../src/platform/storage';
import { SAMPLE_APPS } from './sampleApps';

/** The JSON-serializable state behind the fakes. It outlives the app's process. */
export interface PhoneState {
  apiLevel: number;
  isConnected: boolean;
  isForeground: boolean;
  grants: PermissionGrants;
  /** When true, `requestPermission` grants nothing. */
  shouldDenyRequests: boolean;
  requestedPermissions: Permission[];
  appSettingsOpenCount: number;
  installedApps: InstalledApp[];
  flashlight: FlashlightState;
  radios: Record<Radio, RadioState>;
  startedActivities: ActivityTarget[];
  activityNotifications: ActivityNotification[];
  postedNotifications: OutgoingNotification[];
  watchedPackages: string[];
  /** The undismissed notifications of other apps. */
  activeNotifications: IncomingNotification[];
  replies: { notificationKey: string; text: string }[];
  nativeEvents: NativeEvent[];
  /** The number of events ever queued; event ids derive from it. */
  nativeEventCount: number;
  alarmAtMs: number | null;
  /** `null` marks a secret that is stored but cannot be decrypted. */
  secrets: Record<string, string | null>;
  clipboardText: string;
  sharedDocuments: TextDocument[];
  savedDocuments: TextDocument[];
  isExecuting: boolean;
  isListening: boolean;
}

export type Phone = StoreApi<PhoneState>;

export function createGrants(isGranted: boolean): PermissionGrants {
  return {
    notificationAccess: isGranted,
    postNotifications: isGranted,
    exactAlarms: isGranted,
    batteryExemption: isGranted,
    displayOverApps: isGranted,
    nearbyDevices: isGranted,
  };
}

/** By default: Android 16, online, in the foreground, every permission granted. */
export function createPhone(initialState?: Partial<PhoneState>): Phone {
  return createStore<PhoneState>(() => ({
    apiLevel: 36,
    isConnected: true,
    isForeground: true,
    grants: createGrants(true),
    shouldDenyRequests: false,
    requestedPermissions: [],
    appSettingsOpenCount: 0,
    installedApps: SAMPLE_APPS,
    flashlight: 'off',
    radios: { wifi: 'on', bluetooth: 'off' },
    startedActivities: [],
    activityNotifications: [],
    postedNotifications: [],
    watchedPackages: [],
    activeNotifications: [],
    replies: [],
    nativeEvents: [],
    nativeEventCount: 0,
    alarmAtMs: null,
    secrets: {},
    clipboardText: '',
    sharedDocuments: [],
    savedDocuments: [],
    isExecuting: false,
    isListening: false,
    ...initialState,
  }));
}

type ListKey = {
  [Key in keyof PhoneState]: PhoneState[Key] extends unknown[] ? Key : never;
}[keyof PhoneState];

export function appendItem<Key extends ListKey>(
  phone: Phone,
  key: Key,
  item: PhoneState[Key][number],
): void {
  phone.setState(state => ({ [key]: [...state[key], item] }));
}
