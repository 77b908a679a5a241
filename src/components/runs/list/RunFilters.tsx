import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { RUN_STATUSES } from '../../../model/run';
import type { RunFilter } from '../../../services/runs/runHistory';
import { spacing } from '../../../theme';
import { DropdownChip } from '../../shared';
import { WorkflowFilterChip } from './WorkflowFilterChip';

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
          { value: null, label: t('runs.list.anyStatus') },
          ...RUN_STATUSES.map(status => ({
            value: status,
            label: t(`runs.statuses.${status}`),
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
