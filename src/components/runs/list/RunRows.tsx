import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import type { RunSummary } from '../../../model/run';
import { spacing } from '../../../theme';
import { DayGroupedList } from '../../shared/DayGroupedList';
import { RunRow } from './RunRow';

interface RunRowsProps {
  summaries: RunSummary[];
  onEndReached(): void;
}

function getStartTime({ startedAt }: RunSummary): string {
  return startedAt;
}

export function RunRows({
  summaries,
  onEndReached,
}: RunRowsProps): ReactElement {
  const nowMs = useNow();
  return (
    <DayGroupedList
      entries={summaries}
      nowMs={nowMs}
      getTimestamp={getStartTime}
      renderEntry={(run, position) => (
        <RunRow run={run} position={position} nowMs={nowMs} />
      )}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
