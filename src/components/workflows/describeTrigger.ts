import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import type { SummaryContext } from '../../nodes/definition';
import { getConfig, getDefinition, isTriggerNode } from '../../nodes/registry';

/** Returns what starts `workflow`, such as "When Northbank notifies". */
export function describeTrigger(
  workflow: Workflow,
  context: SummaryContext,
): string {
  const node = workflow.nodes.find(isTriggerNode);
  return (
    (node &&
      getDefinition(node.type).trigger?.getDescription(
        getConfig(node),
        context,
      )) ??
    t('workflows.card.noTrigger')
  );
}
