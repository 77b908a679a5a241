import type { AxiosAdapter } from 'axios';
import type {
  Clipboard,
  DeviceControls,
  DeviceInfo,
  InstalledApps,
  Permissions,
  SecureRandom,
} from './device';
import type { NetworkStatus, TcpServer } from './network';
import type { NotificationListener, NotificationPoster } from './notifications';
import type {
  AlarmScheduler,
  BackgroundExecution,
  Clock,
  NativeEventQueue,
} from './scheduling';
import type { DocumentStorage, KeyValueStore, SecretStore } from './storage';

/** Everything that the app needs from the phone. Each entry point builds one. */
export interface Platform {
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  /**
   * Follows no redirect, keeps no cookie, honors `signal` and reports
   * `onDownloadProgress`. A transport failure rejects with an `AxiosError`
   * whose `code` is `ENOTFOUND`, `ECONNREFUSED`, `EHOSTUNREACH` or `ERR_TLS`
   * where the cause is known.
   */
  httpAdapter: AxiosAdapter;
  networkStatus: NetworkStatus;
  clock: Clock;
  alarmScheduler: AlarmScheduler;
  notificationListener: NotificationListener;
  notificationPoster: NotificationPoster;
  deviceControls: DeviceControls;
  installedApps: InstalledApps;
  permissions: Permissions;
  tcpServer: TcpServer;
  documentStorage: DocumentStorage;
  clipboard: Clipboard;
  deviceInfo: DeviceInfo;
  secureRandom: SecureRandom;
  nativeEventQueue: NativeEventQueue;
  backgroundExecution: BackgroundExecution;
}
