import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../../theme';

const STATUS_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** Returns the icon that conveys `tone` without relying on color. */
export function getStatusIcon(tone: Tone): LucideIcon {
  return STATUS_ICONS[tone] ?? Info;
}
