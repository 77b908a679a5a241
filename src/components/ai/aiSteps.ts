import type { WorkflowNode } from '../../model/workflow';
import { promptConfigSchema } from '../../nodes/ai/promptConfig';
import { getConfig } from '../../nodes/registry';
import { isAiNode } from '../../services/templates/templates';
import type { AiStep } from './costWarningText';

interface AcknowledgeableStep extends AiStep {
  /** Includes the provider, so that a change of recipient asks again. */
  acknowledgementId: string;
}

export function listAiSteps(nodes: WorkflowNode[]): AcknowledgeableStep[] {
  return nodes.filter(isAiNode).map(node => {
    const { id, label } = node;
    const provider = promptConfigSchema.shape.provider.parse(
      getConfig(node).provider,
    );
    return { label, provider, acknowledgementId: `${provider}:${id}` };
  });
}
