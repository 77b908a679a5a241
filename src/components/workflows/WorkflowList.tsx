import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import { t } from '../../i18n';
import { normalizeText } from '../../model/text';
import type { Workflow } from '../../model/workflow';
import { spacing } from '../../theme';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  KEEP_SCROLL_OFFSET,
} from '../shared';
import { WorkflowExportSheet } from '../transfer/WorkflowExportSheet';
import { describeTrigger } from './describeTrigger';
import { WorkflowCard } from './WorkflowCard';
import { WorkflowMenuSheet } from './WorkflowMenuSheet';

interface WorkflowListProps {
  workflows: readonly Workflow[];
  /** Keeps the workflows whose name, trigger or node labels contain it. */
  query: string;
}

export function WorkflowList({
  workflows,
  query,
}: WorkflowListProps): ReactElement {
  const nowMs = useNow();
  const summaryContext = useSummaryContext();
  const [menuWorkflow, setMenuWorkflow] = useState<Workflow | null>(null);
  const [workflowToExport, setWorkflowToExport] = useState<Workflow | null>(
    null,
  );
  const normalizedQuery = normalizeText(query);

  function matchesQuery(workflow: Workflow): boolean {
    return [
      workflow.name,
      describeTrigger(workflow, summaryContext),
      ...workflow.nodes.map(({ label }) => label),
    ].some(text => normalizeText(text).includes(normalizedQuery));
  }

  return (
    <>
      <FlashList
        data={normalizedQuery ? workflows.filter(matchesQuery) : workflows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <WorkflowCard
            workflow={item}
            nowMs={nowMs}
            onOpenMenu={setMenuWorkflow}
          />
        )}
        // The default would keep a new first item above the viewport.
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="muted"
            title={t('workflows.search.noResults')}
            message={t('workflows.search.noResultsHint')}
          />
        }
      />
      {menuWorkflow && (
        <WorkflowMenuSheet
          workflow={menuWorkflow}
          onExport={() => setWorkflowToExport(menuWorkflow)}
          onRequestClose={() => setMenuWorkflow(null)}
        />
      )}
      {workflowToExport && (
        <WorkflowExportSheet
          workflows={[workflowToExport]}
          onRequestClose={() => setWorkflowToExport(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
