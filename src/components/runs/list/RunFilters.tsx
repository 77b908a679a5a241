import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { RUN_STATUSES } from '../../../model/run';
import type { RunFilter } from '../../../services/runs/runHistory';
import { spacing } from '../../../theme';
import { Chip, OptionSheet, type SheetOption } from '../../shared';

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label of the option that filters nothing. */
  unfilteredLabel: string;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onValueChange(value: Value | undefined): void;
}

function FilterChip<Value extends string>({
  title,
  unfilteredLabel,
  options,
  value,
  onValueChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    options.find(option => option.value === value)?.label ?? unfilteredLabel;
  return (
    <>
      <Chip
        variant="dropdown"
        label={label}
        aria-label={t('runs.list.filterName', { filter: title, value: label })}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        title={title}
        options={[{ value: null, label: unfilteredLabel }, ...options]}
        value={value ?? null}
        onValueChange={newValue => onValueChange(newValue ?? undefined)}
        onRequestClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface RunFiltersProps {
  filter: RunFilter;
  onChange(filter: RunFilter): void;
}

export function RunFilters({
  filter,
  onChange,
}: RunFiltersProps): ReactElement {
  const workflows = useStore(useServices().workflows.state);
  return (
    <View style={styles.row}>
      <View style={styles.workflow}>
        <FilterChip
          title={t('runs.list.workflowFilter')}
          unfilteredLabel={t('runs.list.allWorkflows')}
          options={workflows.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={filter.workflowId}
          onValueChange={workflowId => onChange({ ...filter, workflowId })}
        />
      </View>
      <FilterChip
        title={t('runs.list.statusFilter')}
        unfilteredLabel={t('runs.list.anyStatus')}
        options={RUN_STATUSES.map(status => ({
          value: status,
          label: t(`runs.statuses.${status}`),
        }))}
        value={filter.status}
        onValueChange={status => onChange({ ...filter, status })}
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
  },
  workflow: { flexShrink: 1 },
});
