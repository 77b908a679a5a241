import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { t } from '../../i18n';
import type { Run, Step, StepStatus } from '../../model/run';
import { findDefinition } from '../../nodes/registry';
import type { Tone } from '../../theme';
import type { Problem } from '../../workflow/validateWorkflow';

/** A card's problems, or its outcome in a test run. */
export interface CardStatus {
  tone: Tone;
  /** The badge shows an icon or a count. */
  badge: LucideIcon | number;
  /** The badge in words. */
  label: string;
  /** Replaces the card's summary. */
  message?: string;
}

const STEP_BADGES: Record<
  Exclude<StepStatus, 'pending'>,
  Pick<CardStatus, 'tone' | 'badge'>
> = {
  running: { tone: 'primary', badge: Ellipsis },
  ok: { tone: 'success', badge: Check },
  error: { tone: 'error', badge: X },
  skipped: { tone: 'muted', badge: Minus },
};

function getStepMessage(step: Step): string | undefined {
  return step.status === 'ok'
    ? findDefinition(step.type)?.getStepSummary(step)
    : (step.error ?? undefined);
}

/** Maps node ids to statuses. A node's first problem words it, unless its step has run. */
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
    const { nodeId, status } = step;
    if (
      status !== 'pending' &&
      !(status === 'skipped' && statuses.has(nodeId))
    ) {
      statuses.set(nodeId, {
        ...STEP_BADGES[status],
        label: t(`canvas.stepStatuses.${status}`),
        message: getStepMessage(step),
      });
    }
  }
  return statuses;
}
