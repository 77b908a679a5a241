import type { JsonObject } from '../../src/model/json';
import type { Workflow } from '../../src/model/workflow';
import type { AppServices } from '../../src/services/appServices';
import {
  createTemplateDraft,
  type TemplateId,
} from '../../src/services/templates/templates';

/** Returns a draft of the template, with `configsByLabel` merged into its nodes' configs. */
export async function fillTemplate(
  services: AppServices,
  templateId: TemplateId,
  configsByLabel: Record<string, JsonObject> = {},
): Promise<Workflow> {
  const draft = await createTemplateDraft(services, templateId);
  return {
    ...draft,
    nodes: draft.nodes.map(node => ({
      ...node,
      config: { ...node.config, ...configsByLabel[node.label] },
    })),
  };
}
