import { memoizeByIdentity } from '../../model/memoize';
import type { Workflow } from '../../model/workflow';
import { getConfig } from '../../nodes/registry';
import {
  normalizeWebhookPath,
  WEBHOOK_TRIGGER_TYPE,
  webhookConfigSchema,
} from '../../nodes/trigger/webhook';

interface WebhookRoute {
  path: string;
  workflow: Workflow;
}

/** Lists the workflows with a webhook trigger, enabled or not. */
export const listWebhookRoutes = memoizeByIdentity(
  (workflows: readonly Workflow[]): WebhookRoute[] =>
    workflows.flatMap(workflow => {
      const trigger = workflow.nodes.find(
        ({ type }) => type === WEBHOOK_TRIGGER_TYPE,
      );
      return trigger
        ? [
            {
              path: normalizeWebhookPath(
                webhookConfigSchema.parse(getConfig(trigger)).path,
              ),
              workflow,
            },
          ]
        : [];
    }),
);
