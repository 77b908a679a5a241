import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/formatTime';
import type { Workflow } from '../../model/workflow';
import { getDefinition } from '../../nodes/registry';

export interface TriggerStatus {
  /** Such as "Next: Tomorrow at 07:30". */
  note: string | null;
  /** Why an enabled trigger cannot fire, such as "Listener off", and how to resolve it. */
  problem: { label: string; onPress(): void } | null;
}

function useNextRunNote({ id }: Workflow): TriggerStatus['note'] {
  const nowMs = useNow();
  const nextRunAtMs = useStore(
    useServices().triggers.state,
    ({ nextRunTimes }) => nextRunTimes.get(id),
  );
  return nextRunAtMs === undefined
    ? null
    : t('triggers.schedule.nextRun', {
        when: formatDateTime(nextRunAtMs, nowMs),
      });
}

function useListenerProblem({
  enabled,
  nodes,
}: Workflow): TriggerStatus['problem'] {
  const navigation = useAppNavigation();
  const status = useStore(useServices().webhooks.state, state => state.status);
  const isListenerNeeded =
    enabled &&
    nodes.some(({ type }) => getDefinition(type).trigger?.requiresListener);
  if (!isListenerNeeded || status === 'starting' || status === 'listening') {
    return null;
  }
  return {
    label: t(`triggers.listenerProblems.${status}`),
    onPress: () => navigation.navigate('WebhookSettings'),
  };
}

export function useTriggerStatus(workflow: Workflow): TriggerStatus {
  return {
    note: useNextRunNote(workflow),
    problem: useListenerProblem(workflow),
  };
}
