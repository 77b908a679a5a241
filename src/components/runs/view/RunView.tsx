import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { isRunFinished, type Run, type Step } from '../../../model/run';
import { spacing } from '../../../theme';
import { Banner, Button, KEEP_SCROLL_OFFSET } from '../../shared';
import { TestRowsBanner } from '../../workflows/TestRowsBanner';
import { findFailedStep } from '../describeRun';
import { RUN_STATUS_TONES } from '../RunStatusChip';
import { ProgressCard } from './ProgressCard';
import { RunActionBar } from './RunActionBar';
import { StepItem } from './StepItem';
import { useRunActions } from './useRunActions';

/** About as many steps as a small screen shows without scrolling. */
const VISIBLE_STEP_COUNT = 5;

/** A run's progress, timeline and actions. */
export function RunView({ run }: { run: Run }): ReactElement {
  const { cancelRun, replayRun, fixStep } = useRunActions(run);
  const listRef = useRef<FlashListRef<Step>>(null);
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const failedStep = findFailedStep(run);
  const failedIndex = failedStep ? run.steps.indexOf(failedStep) : -1;
  const isInterrupted = run.steps.some(
    ({ errorCode }) => errorCode === 'engine.interrupted',
  );

  function toggleStep({ nodeId }: Step): void {
    setExpandedIds(ids =>
      ids.includes(nodeId) ? ids.filter(id => id !== nodeId) : [...ids, nodeId],
    );
  }

  const header = (
    <View style={styles.header}>
      <ProgressCard run={run} />
      {run.error !== null && !failedStep && (
        <Banner
          tone={RUN_STATUS_TONES[run.status]}
          title={isInterrupted ? run.error : undefined}
          text={isInterrupted ? t('runs.view.interrupted') : run.error}
        />
      )}
      {failedIndex >= VISIBLE_STEP_COUNT && (
        <Button
          variant="destructive"
          icon={ArrowDown}
          label={t('runs.view.showStep')}
          onPress={() => listRef.current?.scrollToIndex({ index: failedIndex })}
        />
      )}
      <TestRowsBanner run={run} />
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={run.steps}
        keyExtractor={({ nodeId }) => nodeId}
        renderItem={({ item, index }) => (
          <StepItem
            step={item}
            isLast={index === run.steps.length - 1}
            isExpanded={expandedIds.includes(item.nodeId)}
            isErrorHandled={run.status === 'succeeded'}
            onToggle={toggleStep}
            onFix={fixStep}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
      />
      <RunActionBar
        isFinished={isRunFinished(run)}
        onCancel={cancelRun}
        onReplay={replayRun}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
