import type { Secret } from '../../model/secret';
import type { Workflow } from '../../model/workflow';
import { omitNullProperties } from '../configSchemas';
import { HTTP_REQUEST_TYPE, httpConfigSchema } from './httpConfig';
import { getSentTemplates, listSecretNames } from './secretTokens';
import { getFixedHost } from './urlTemplate';

export interface SecretUsage extends Secret {
  /** True when only workflows name the secret; `host` is then that of a request, or empty. */
  isMissing: boolean;
  /** Each workflow that uses the secret, with its first node that does. */
  uses: { workflow: Workflow; nodeId: string }[];
}

/** Lists the stored secrets, followed by the missing ones that a workflow names. */
export function listSecretUsages(
  secrets: readonly Secret[],
  workflows: readonly Workflow[],
): SecretUsage[] {
  const usagesByName = new Map<string, SecretUsage>(
    secrets.map(secret => [
      secret.name,
      { ...secret, isMissing: false, uses: [] },
    ]),
  );
  for (const workflow of workflows) {
    for (const node of workflow.nodes.filter(
      ({ type }) => type === HTTP_REQUEST_TYPE,
    )) {
      const config = httpConfigSchema.parse(omitNullProperties(node.config));
      for (const name of listSecretNames(getSentTemplates(config))) {
        const usage = usagesByName.get(name) ?? {
          name,
          host: getFixedHost(config.url) ?? '',
          isMissing: true,
          uses: [],
        };
        if (usage.uses.at(-1)?.workflow !== workflow) {
          usage.uses.push({ workflow, nodeId: node.id });
        }
        usagesByName.set(name, usage);
      }
    }
  }
  return [...usagesByName.values()];
}
