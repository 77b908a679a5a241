import type { DeviceControls } from '../device';
import { NativeActivityLauncher } from '../specs/NativeActivityLauncher';
import { NativeFlashlight } from '../specs/NativeFlashlight';
import { NativeRadios } from '../specs/NativeRadios';

export const deviceControls: DeviceControls = {
  getFlashlightState: () => NativeFlashlight.getState(),
  setFlashlight: isOn => NativeFlashlight.setState(isOn),
  getRadioState: radio => NativeRadios.getState(radio),
  setRadio: (radio, isOn) => NativeRadios.setState(radio, isOn),
  canStartActivity: () => NativeActivityLauncher.canStartActivity(),
  startActivity: target => NativeActivityLauncher.startActivity(target),
  postActivityNotification: ({ target, channelName, title, text }) =>
    NativeActivityLauncher.postActivityNotification(target, channelName, title, text),
};
