import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device';

export const clipboard: Clipboard = {
  getText: () => SystemClipboard.getString(),
  setText: text => SystemClipboard.setString(text),
};
