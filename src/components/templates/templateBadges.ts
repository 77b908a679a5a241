import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Inbox from 'lucide-react-native/icons/inbox';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wallet from 'lucide-react-native/icons/wallet';
import Webhook from 'lucide-react-native/icons/webhook';
import type { TemplateId } from '../../services/templates/templates';
import type { Tone } from '../../theme';

export const TEMPLATE_BADGES: Record<
  TemplateId,
  { icon: LucideIcon; tone: Tone }
> = {
  logSpending: { icon: Wallet, tone: 'data' },
  summarizeMessages: { icon: Sparkles, tone: 'ai' },
  sortMessages: { icon: Inbox, tone: 'logic' },
  replyWhileDriving: { icon: Car, tone: 'device' },
  morningBriefing: { icon: Sunrise, tone: 'trigger' },
  webhookToNotification: { icon: Webhook, tone: 'web' },
  flashlightSwitch: { icon: Flashlight, tone: 'device' },
};
