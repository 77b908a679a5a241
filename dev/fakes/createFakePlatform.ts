import type { Platform } from '../../src/platform/platform';
import {
  createFakeAiProviders,
  type FakeAiProviders,
} from './ai/createFakeAiProviders';
import {
  createFakeClock,
  settlePromises,
  type FakeClock,
  type PhoneClock,
} from './clocks';
import {
  createFakeClipboard,
  createFakeDeviceControls,
  createFakeDeviceInfo,
  createFakeInstalledApps,
  createFakeSecureRandom,
} from './fakeDevice';
import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
} from './fakeKeyValueStore';
import {
  createFakeNetworkStatus,
  createFakeTcpServer,
  unreachableHttpAdapter,
  type FakeTcpServer,
} from './fakeNetwork';
import {
  createFakeNotificationListener,
  createFakeNotificationPoster,
  type FakeNotificationListener,
  type FakeNotificationPoster,
} from './fakeNotifications';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import {
  createFakeAlarmScheduler,
  createFakeBackgroundExecution,
  createFakeNativeEventQueue,
  type FakeNativeEventQueue,
} from './fakeScheduling';
import {
  createFakeDocumentStorage,
  createFakeSecretStore,
  type FakeDocumentStorage,
  type FakeSecretStore,
} from './fakeStorage';
import { createPhone, type Phone } from './phoneState';

export interface FakePlatform extends Platform {
  /** Read it with `getState()`; change it with `setState({...})`. */
  phone: Phone;
  aiProviders: FakeAiProviders;
  clock: FakeClock;
  keyValueStore: FakeKeyValueStore;
  secretStore: FakeSecretStore;
  documentStorage: FakeDocumentStorage;
  nativeEventQueue: FakeNativeEventQueue;
  notificationListener: FakeNotificationListener;
  notificationPoster: FakeNotificationPoster;
  permissions: FakePermissions;
  tcpServer: FakeTcpServer;
  /**
   * Simulates process death: further writes are lost, and timers, subscribers
   * and fake TCP listeners are dropped. Stored data, queued events and the
   * alarm remain, so new services over the same platform are a restart.
   */
  killProcess(): Promise<void>;
}

interface PlatformOverrides extends Partial<Platform> {
  phone?: Phone;
  clock?: PhoneClock;
  keyValueStore?: FakeKeyValueStore;
}

/**
 * Builds a whole fake phone. An `httpAdapter` in `overrides` receives the
 * requests that the AI fake does not answer, unless the phone is offline.
 */
export function createFakePlatform<
  Overrides extends PlatformOverrides = object,
>(overrides?: Overrides): Omit<FakePlatform, keyof Overrides> & Overrides;
export function createFakePlatform({
  phone = createPhone(),
  clock = createFakeClock(),
  keyValueStore = createFakeKeyValueStore(),
  httpAdapter = unreachableHttpAdapter,
  ...otherOverrides
}: PlatformOverrides = {}): Platform &
  Pick<FakePlatform, 'phone' | 'aiProviders' | 'killProcess'> {
  const nativeEventQueue = createFakeNativeEventQueue(phone);
  const notificationPoster = createFakeNotificationPoster(phone);
  const tcpServer = createFakeTcpServer();
  const aiProviders = createFakeAiProviders();
  const onlineHttpAdapter = aiProviders.wrapAdapter(httpAdapter);

  async function killProcess(): Promise<void> {
    keyValueStore.haltAtWrite(1);
    await settlePromises();
    clock.cancelTimers();
    nativeEventQueue.removeSubscribers();
    notificationPoster.removeSubscribers();
    tcpServer.closeListeners();
    phone.setState({ isExecuting: false });
    keyValueStore.haltAtWrite(Infinity);
  }

  return {
    phone,
    aiProviders,
    killProcess,
    clock,
    keyValueStore,
    nativeEventQueue,
    notificationPoster,
    tcpServer,
    httpAdapter: config =>
      phone.getState().isConnected
        ? onlineHttpAdapter(config)
        : unreachableHttpAdapter(config),
    secretStore: createFakeSecretStore(phone),
    networkStatus: createFakeNetworkStatus(phone),
    alarmScheduler: createFakeAlarmScheduler(phone, clock, nativeEventQueue),
    notificationListener: createFakeNotificationListener(
      phone,
      clock,
      nativeEventQueue,
    ),
    deviceControls: createFakeDeviceControls(phone),
    installedApps: createFakeInstalledApps(phone),
    permissions: createFakePermissions(phone),
    documentStorage: createFakeDocumentStorage(phone),
    clipboard: createFakeClipboard(phone),
    deviceInfo: createFakeDeviceInfo(phone),
    secureRandom: createFakeSecureRandom(),
    backgroundExecution: createFakeBackgroundExecution(phone),
    ...otherOverrides,
  };
}
