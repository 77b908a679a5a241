import { t } from '../../i18n';
import { mapStrings, type JsonObject } from '../../model/json';
import { renameTokens } from '../../model/template';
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

/** The nodes and edges of each template, in gallery order. Their tokens name nodes by id. */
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

/** A node's label, and the fields of its config that depend on the language. */
type NodeTranslation = JsonObject & { label: string };

/** Merges the template's file with its translation. */
export function getTemplateWorkflow(templateId: TemplateId): Workflow {
  const { nodes, edges } = FILES_BY_TEMPLATE_ID[templateId];
  const translationsById: Record<string, NodeTranslation> = t(
    `templateNodes.${templateId}`,
    // i18next's placeholders have the syntax of workflow tokens.
    { returnObjects: true, skipInterpolation: true },
  );
  const labelsById = new Map(
    Object.entries(translationsById).map(([id, { label }]) => [id, label]),
  );
  return workflowSchema.parse({
    ...createBlankWorkflow(t(`templates.items.${templateId}.title`), 0),
    nodes: nodes.map(node => {
      const { label, ...translatedConfig } = translationsById[node.id] ?? {};
      const config = { ...node.config, ...translatedConfig } as JsonObject;
      return {
        ...node,
        label,
        config: mapStrings(config, text => renameTokens(text, labelsById)),
      };
    }),
    edges,
  });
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
