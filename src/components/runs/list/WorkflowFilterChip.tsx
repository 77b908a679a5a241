import List from 'lucide-react-native/icons/list';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { formatDateTime } from '../../../i18n/formatTime';
import { DropdownChip } from '../../shared';
import { TriggerBadge } from '../../workflows/TriggerBadge';
import { LoggedNodeBadge } from '../LoggedNodeBadge';
import { listLatestRunPerWorkflow } from './runList';

interface WorkflowFilterChipProps {
  workflowId: string | undefined;
  onChange(workflowId: string | undefined): void;
}

/** Offers the saved workflows, then the deleted and never saved ones that have kept runs. */
export function WorkflowFilterChip({
  workflowId,
  onChange,
}: WorkflowFilterChipProps): ReactElement {
  const services = useServices();
  const nowMs = useNow();
  const workflows = useStore(services.workflows.state);
  const savedIds = new Set(workflows.map(({ id }) => id));
  const isSelectionUnsaved =
    workflowId !== undefined && !savedIds.has(workflowId);
  const [openCount, setOpenCount] = useState(0);
  // This reads every run summary, so it waits until the options are needed.
  const { value: latestRuns } = useAsyncResult(
    useCallback(
      async () =>
        openCount > 0 || isSelectionUnsaved
          ? listLatestRunPerWorkflow(services.runs)
          : null,
      [services, openCount, isSelectionUnsaved],
    ),
  );
  const isSelectionGone =
    isSelectionUnsaved &&
    latestRuns !== null &&
    !latestRuns.some(run => run.workflowId === workflowId);

  useEffect(() => {
    if (isSelectionGone) {
      onChange(undefined);
    }
  }, [isSelectionGone, onChange]);

  return (
    <DropdownChip
      title={t('runs.list.workflowFilter')}
      options={[
        { value: null, label: t('runs.list.allWorkflows'), icon: List },
        ...workflows.map(workflow => ({
          value: workflow.id,
          label: workflow.name,
          leading: <TriggerBadge workflow={workflow} />,
        })),
        ...(latestRuns ?? [])
          .filter(run => !savedIds.has(run.workflowId))
          .map(run => ({
            value: run.workflowId,
            label: run.workflowName,
            leading: <LoggedNodeBadge type={run.triggerType} />,
            description: t('runs.list.unsavedWorkflow', {
              time: formatDateTime(run.startedAt, nowMs),
            }),
          })),
      ]}
      value={workflowId ?? null}
      isSelected={workflowId !== undefined}
      onOpen={() => setOpenCount(count => count + 1)}
      onValueChange={id => onChange(id ?? undefined)}
    />
  );
}
