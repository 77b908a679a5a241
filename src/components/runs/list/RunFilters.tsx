import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import Play from 'lucide-react-native/icons/play';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { RUN_STATUSES, type RunStatus } from '../../../model/run';
import type { RunFilter } from '../../../services/runs/runHistory';
import { spacing } from '../../../theme';
import { DropdownChip } from '../../shared';
import { RUN_STATUS_TONES } from '../RunStatusChip';
import { WorkflowFilterChip } from './WorkflowFilterChip';

const STATUS_ICONS: Record<RunStatus, LucideIcon> = {
  queued: Clock,
  running: Play,
  succeeded: Check,
  failed: X,
  cancelled: Ban,
  timed_out: TimerOff,
};

interface RunFiltersProps {
  filter: RunFilter;
  onChange(filter: RunFilter): void;
}

export function RunFilters({
  filter,
  onChange,
}: RunFiltersProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.workflow}>
        <WorkflowFilterChip
          workflowId={filter.workflowId}
          onChange={workflowId => onChange({ ...filter, workflowId })}
        />
      </View>
      <DropdownChip
        title={t('runs.list.statusFilter')}
        options={[
          { value: null, label: t('runs.list.anyStatus'), icon: List },
          ...RUN_STATUSES.map(status => ({
            value: status,
            label: t(`runs.statuses.${status}`),
            icon: STATUS_ICONS[status],
            tone: RUN_STATUS_TONES[status],
          })),
        ]}
        value={filter.status ?? null}
        isSelected={filter.status !== undefined}
        onValueChange={status =>
          onChange({ ...filter, status: status ?? undefined })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  workflow: { flexShrink: 1 },
});
