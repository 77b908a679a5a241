import { Buffer } from 'buffer';
import type {
  Clipboard,
  DeviceControls,
  DeviceInfo,
  InstalledApp,
  InstalledApps,
  Radio,
  SecureRandom,
} from '../../src/platform/device';
import { isGranted } from './fakePermissions';
import { appendItem, type Phone } from './phoneState';

/** The API level from which Android refuses to let an app switch each radio. */
const RADIO_LOCK_API_LEVELS: Record<Radio, number> = {
  wifi: 29,
  bluetooth: 33,
};
const BACKGROUND_START_LOCK_API_LEVEL = 29;

export function findInstalledApp(
  phone: Phone,
  packageName: string,
): InstalledApp | undefined {
  return phone
    .getState()
    .installedApps.find(app => app.packageName === packageName);
}

export function createFakeDeviceControls(phone: Phone): DeviceControls {
  function canStartActivity(): boolean {
    const { apiLevel, isForeground } = phone.getState();
    return (
      isForeground ||
      apiLevel < BACKGROUND_START_LOCK_API_LEVEL ||
      isGranted(phone, 'displayOverApps')
    );
  }

  return {
    getFlashlightState: async () => phone.getState().flashlight,
    async setFlashlight(isOn) {
      const { flashlight } = phone.getState();
      if (flashlight === 'on' || flashlight === 'off') {
        phone.setState({ flashlight: isOn ? 'on' : 'off' });
      }
      return phone.getState().flashlight;
    },
    getRadioState: async radio => phone.getState().radios[radio],
    async setRadio(radio, isOn) {
      const { apiLevel, radios } = phone.getState();
      const isAllowed =
        radios[radio] !== 'unsupported' &&
        apiLevel < RADIO_LOCK_API_LEVELS[radio] &&
        (radio === 'wifi' || isGranted(phone, 'nearbyDevices'));
      if (isAllowed) {
        phone.setState({ radios: { ...radios, [radio]: isOn ? 'on' : 'off' } });
      }
      return isAllowed;
    },
    canStartActivity: async () => canStartActivity(),
    async startActivity(target) {
      if (
        target.kind === 'app' &&
        !findInstalledApp(phone, target.packageName)
      ) {
        return false;
      }
      // Android reports no error when it blocks a start from the background.
      if (canStartActivity()) {
        appendItem(phone, 'startedActivities', target);
      }
      return true;
    },
    async postActivityNotification(notification) {
      const isAllowed = isGranted(phone, 'postNotifications');
      if (isAllowed) {
        appendItem(phone, 'activityNotifications', notification);
      }
      return isAllowed;
    },
  };
}

export function createFakeInstalledApps(phone: Phone): InstalledApps {
  return {
    listApps: async () => [...phone.getState().installedApps],
    getAppLabel: async packageName =>
      findInstalledApp(phone, packageName)?.label ?? null,
  };
}

export function createFakeDeviceInfo(phone: Phone): DeviceInfo {
  return {
    appVersion: '1.0.0',
    get apiLevel() {
      return phone.getState().apiLevel;
    },
    // The development listeners bind to loopback, so the shown URL works.
    getLocalIpAddress: async () =>
      phone.getState().isConnected ? '127.0.0.1' : null,
  };
}

export function createFakeClipboard(phone: Phone): Clipboard {
  return {
    getText: async () => phone.getState().clipboardText,
    setText: clipboardText => phone.setState({ clipboardText }),
  };
}

export function createFakeSecureRandom(): SecureRandom {
  return {
    getRandomHex: async byteCount =>
      Buffer.from(crypto.getRandomValues(new Uint8Array(byteCount))).toString(
        'hex',
      ),
  };
}
