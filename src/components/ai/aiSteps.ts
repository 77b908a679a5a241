import type { WorkflowNode } from '../../model/workflow';
import { promptConfigSchema } from '../../nodes/ai/promptConfig';
import { isAiNode } from '../../services/templates/templates';
import type { AiStep } from './costWarningText';

interface AcknowledgeableStep extends AiStep {
  /** Includes the provider, so that a change of recipient asks again. */
  acknowledgementId: string;
}

export function listAiSteps(nodes: WorkflowNode[]): AcknowledgeableStep[] {
  return nodes.filter(isAiNode).map(({ id, label, config }) => {
    const provider = promptConfigSchema.shape.provider.parse(config.provider);
    return { label, provider, acknowledgementId: `${provider}:${id}` };
  });
}
