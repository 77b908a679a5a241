import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Layers from 'lucide-react-native/icons/layers';
import { t } from '../../i18n';
import type { Permission } from '../../platform/device';
import type { Tone } from '../../theme';

interface PermissionDetails {
  icon: LucideIcon;
  tone: Tone;
  /** True when Android asks in a dialog rather than on a settings page. */
  hasSystemDialog?: boolean;
}

export const PERMISSION_DETAILS: Record<Permission, PermissionDetails> = {
  notificationAccess: { icon: Bell, tone: 'trigger' },
  postNotifications: { icon: BellRing, tone: 'device', hasSystemDialog: true },
  exactAlarms: { icon: AlarmClock, tone: 'trigger' },
  nearbyDevices: { icon: Bluetooth, tone: 'web', hasSystemDialog: true },
  batteryExemption: {
    icon: BatteryCharging,
    tone: 'data',
    hasSystemDialog: true,
  },
  displayOverApps: { icon: Layers, tone: 'logic' },
};

/** Returns the label of the button that requests `permission`. */
export function getRequestLabel(permission: Permission): string {
  return PERMISSION_DETAILS[permission].hasSystemDialog
    ? t('permissions.allow')
    : t('permissions.openSettings');
}
