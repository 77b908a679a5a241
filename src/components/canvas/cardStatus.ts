import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { t } from '../../i18n';
import type { Run } from '../../model/run';
import type { Tone } from '../../theme';
import type { Problem } from '../../workflow/validateWorkflow';
import {
  getDisplayStatus,
  getStepSummary,
  type StepDisplayStatus,
} from '../runs/describeStep';

/** A card's problems, or its outcome in a test run. */
export interface CardStatus {
  tone: Tone;
  /** The badge shows an icon or a count. */
  badge: LucideIcon | number;
  /** The badge's accessible name. */
  label: string;
  /** Replaces the card's summary. */
  message?: string;
}

const STEP_BADGES: Record<
  Exclude<StepDisplayStatus, 'pending'>,
  Pick<CardStatus, 'tone' | 'badge'>
> = {
  running: { tone: 'primary', badge: Ellipsis },
  waiting: { tone: 'primary', badge: Hourglass },
  ok: { tone: 'success', badge: Check },
  error: { tone: 'error', badge: X },
  cancelled: { tone: 'muted', badge: Ban },
  skipped: { tone: 'muted', badge: Minus },
};

/** Maps node ids to statuses. The first problem sets the message, unless the node's step has run. */
export function getCardStatuses(
  problems: readonly Problem[],
  testRun: Run | null,
): Map<string | null, CardStatus> {
  const statuses = new Map<string | null, CardStatus>();
  for (const { nodeId, severity, message } of problems) {
    const status = statuses.get(nodeId);
    if (!status) {
      statuses.set(nodeId, {
        tone: severity,
        badge: severity === 'error' ? 1 : TriangleAlert,
        label: t(`canvas.severities.${severity}`),
        message,
      });
    } else if (severity === 'error' && typeof status.badge === 'number') {
      status.badge += 1;
    }
  }
  for (const step of testRun?.steps ?? []) {
    const { nodeId } = step;
    const status = getDisplayStatus(step);
    if (
      status !== 'pending' &&
      !(status === 'skipped' && statuses.has(nodeId))
    ) {
      statuses.set(nodeId, {
        ...STEP_BADGES[status],
        label: t(`runs.stepStatuses.${status}`),
        message:
          status === 'error' ? (step.error ?? undefined) : getStepSummary(step),
      });
    }
  }
  return statuses;
}
