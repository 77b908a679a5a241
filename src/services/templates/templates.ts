import { t } from '../../i18n';
import {
  createBlankWorkflow,
  type Workflow,
  type WorkflowNode,
} from '../../model/workflow';
import { getDefinition } from '../../nodes/registry';
import { createUniqueName } from '../../workflow/names';
import { workflowSchema } from '../../workflow/workflowSchema';
import type { AppServices } from '../appServices';
import flashlightSwitch from './files/flashlightSwitch.json';
import logSpending from './files/logSpending.json';
import morningBriefing from './files/morningBriefing.json';
import replyWhileDriving from './files/replyWhileDriving.json';
import sortMessages from './files/sortMessages.json';
import summarizeMessages from './files/summarizeMessages.json';
import webhookToNotification from './files/webhookToNotification.json';

/** Export files of one workflow each, in gallery order. */
const FILES_BY_TEMPLATE_ID = {
  logSpending,
  summarizeMessages,
  sortMessages,
  replyWhileDriving,
  morningBriefing,
  webhookToNotification,
  flashlightSwitch,
};

/** The templates whose trigger's default sample would not reach their last step. */
const IDS_WITH_SAMPLE = [
  'summarizeMessages',
  'sortMessages',
  'replyWhileDriving',
] as const;

export type TemplateId = keyof typeof FILES_BY_TEMPLATE_ID;

export const TEMPLATE_IDS = Object.keys(FILES_BY_TEMPLATE_ID) as TemplateId[];

export function getTemplateWorkflow(templateId: TemplateId): Workflow {
  return workflowSchema.parse(FILES_BY_TEMPLATE_ID[templateId].workflows[0]);
}

export function isAiNode({ type }: WorkflowNode): boolean {
  return getDefinition(type).category === 'ai';
}

/** Returns an unsaved copy of the template, and stores a sample payload that suits its test run. */
export async function createTemplateDraft(
  { workflows, ai, platform }: AppServices,
  templateId: TemplateId,
): Promise<Workflow> {
  const { name, nodes, edges } = getTemplateWorkflow(templateId);
  const usedNames = workflows.state.getState().map(workflow => workflow.name);
  const draft = {
    ...createBlankWorkflow(
      createUniqueName(name, usedNames),
      platform.clock.now(),
    ),
    nodes: nodes.map(node =>
      isAiNode(node)
        ? { ...node, config: { ...node.config, ...ai.getNewNodeConfig() } }
        : node,
    ),
    edges,
  };
  const sampleId = IDS_WITH_SAMPLE.find(id => id === templateId);
  if (sampleId) {
    await workflows.updateLocalState(draft.id, {
      samplePayload: t(`templates.samples.${sampleId}`, {
        returnObjects: true,
      }),
    });
  }
  return draft;
}
