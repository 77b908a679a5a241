import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import type { Platform } from '../platform';
import { NativeBackgroundExecution } from '../specs/NativeBackgroundExecution';
import { NativeEventQueue } from '../specs/NativeEventQueue';
import { NativeInstalledApps } from '../specs/NativeInstalledApps';
import { NativeNotificationListener } from '../specs/NativeNotificationListener';
import { NativeSecretStore } from '../specs/NativeSecretStore';
import { NativeSecureRandom } from '../specs/NativeSecureRandom';
import { NativeTimer } from '../specs/NativeTimer';
import { alarmScheduler } from './alarmScheduler';
import { createBackgroundExecution, type AndroidBackgroundExecution } from './backgroundExecution';
import { clipboard } from './clipboard';
import { createClock } from './clock';
import { deviceControls } from './deviceControls';
import { deviceInfo } from './deviceInfo';
import { documentStorage } from './documentStorage';
import { createHttpAdapter } from './httpAdapter';
import { createKeyValueStore } from './keyValueStore';
import { createNativeEventQueue } from './nativeEventQueue';
import { createNetworkStatus } from './networkStatus';
import { createNotificationPoster } from './notificationPoster';
import { permissions } from './permissions';
import { tcpServer } from './tcpServer';
import { refreshTimeZone } from './timeZone';

interface AndroidPlatform extends Platform {
  backgroundExecution: AndroidBackgroundExecution;
}

/** Call it while the bundle loads: it registers the handler of notification presses. */
export function createAndroidPlatform(): AndroidPlatform {
  return {
    keyValueStore: createKeyValueStore(createAsyncStorage('cuewire')),
    secretStore: NativeSecretStore,
    httpAdapter: createHttpAdapter(getAdapter('xhr')),
    networkStatus: createNetworkStatus(),
    clock: createClock(NativeTimer),
    alarmScheduler,
    notificationListener: NativeNotificationListener,
    notificationPoster: createNotificationPoster(),
    deviceControls,
    installedApps: NativeInstalledApps,
    permissions,
    tcpServer,
    // A getter, so that its libraries and their native modules are not loaded at launch.
    get documentStorage() {
      return documentStorage;
    },
    clipboard,
    deviceInfo,
    secureRandom: NativeSecureRandom,
    nativeEventQueue: createNativeEventQueue(NativeEventQueue, refreshTimeZone),
    backgroundExecution: createBackgroundExecution(NativeBackgroundExecution),
  };
}
