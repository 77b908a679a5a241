import { useStore } from 'zustand';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/formatTime';
import type { Workflow } from '../../model/workflow';

export interface TriggerStatus {
  /** Such as "Next: Tomorrow at 07:30". */
  note: string | null;
  /** Why an enabled trigger cannot fire, such as "Listener off", and how to resolve it. */
  problem: { label: string; onPress(): void } | null;
}

export function useTriggerStatus(workflow: Workflow): TriggerStatus {
  const { triggers } = useServices();
  const nowMs = useNow();
  const nextRunAtMs = useStore(triggers.state, ({ nextRunTimes }) =>
    nextRunTimes.get(workflow.id),
  );
  return {
    note:
      nextRunAtMs === undefined
        ? null
        : t('triggers.schedule.nextRun', {
            when: formatDateTime(nextRunAtMs, nowMs),
          }),
    problem: null,
  };
}
