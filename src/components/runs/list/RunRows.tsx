import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import type { RunSummary } from '../../../model/run';
import { spacing, useTheme } from '../../../theme';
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
  const { colors } = useTheme();
  const nowMs = useNow();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View
      style={[
        styles.list,
        { borderColor: isScrolled ? colors.border : colors.background },
      ]}
    >
      <DayGroupedList
        entries={summaries}
        nowMs={nowMs}
        getTimestamp={getStartTime}
        renderEntry={(run, position) => (
          <RunRow run={run} position={position} nowMs={nowMs} />
        )}
        onEndReached={onEndReached}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The border separates scrolled rows from the filters above.
  list: { flex: 1, borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
