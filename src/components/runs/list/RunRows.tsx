import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useScrollBorder } from '../../../hooks/useScrollBorder';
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
  const { borderStyle, handleScroll } = useScrollBorder();
  return (
    <View style={[styles.list, borderStyle]}>
      <DayGroupedList
        entries={summaries}
        nowMs={nowMs}
        getTimestamp={getStartTime}
        renderEntry={(run, position) => (
          <RunRow run={run} position={position} nowMs={nowMs} />
        )}
        onEndReached={onEndReached}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
