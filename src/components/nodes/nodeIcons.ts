import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AppWindow from 'lucide-react-native/icons/app-window';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Braces from 'lucide-react-native/icons/braces';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListTree from 'lucide-react-native/icons/list-tree';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import Pointer from 'lucide-react-native/icons/pointer';
import Reply from 'lucide-react-native/icons/reply';
import Route from 'lucide-react-native/icons/route';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Split from 'lucide-react-native/icons/split';
import Table2 from 'lucide-react-native/icons/table-2';
import TableProperties from 'lucide-react-native/icons/table-properties';
import Tags from 'lucide-react-native/icons/tags';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Timer from 'lucide-react-native/icons/timer';
import Variable from 'lucide-react-native/icons/variable';
import Webhook from 'lucide-react-native/icons/webhook';
import Wifi from 'lucide-react-native/icons/wifi';
import type { NodeIconName } from '../../nodes/iconNames';

export const NODE_ICONS: Record<NodeIconName, LucideIcon> = {
  pointer: Pointer,
  bell: Bell,
  webhook: Webhook,
  'alarm-clock': AlarmClock,
  'text-quote': TextQuote,
  tags: Tags,
  'message-square-reply': MessageSquareReply,
  'scan-search': ScanSearch,
  sparkles: Sparkles,
  'list-tree': ListTree,
  globe: Globe,
  braces: Braces,
  split: Split,
  route: Route,
  hourglass: Hourglass,
  timer: Timer,
  variable: Variable,
  hash: Hash,
  'table-2': Table2,
  'table-properties': TableProperties,
  wifi: Wifi,
  bluetooth: Bluetooth,
  flashlight: Flashlight,
  'app-window': AppWindow,
  'bell-ring': BellRing,
  reply: Reply,
};
