import type { Workflow } from '../model/workflow';
import type { ExternalResource } from '../nodes/definition';
import { getConfig, getDefinition } from '../nodes/registry';

/** Lists the distinct names of the resources of `kind` that `workflows` use. */
export function listResourceNames(
  workflows: readonly Workflow[],
  kind: ExternalResource['kind'],
): string[] {
  const names = workflows
    .flatMap(({ nodes }) => nodes)
    .flatMap(
      node =>
        getDefinition(node.type).listExternalResources?.(getConfig(node)) ?? [],
    )
    .filter(resource => resource.kind === kind)
    .map(({ name }) => name);
  return [...new Set(names)];
}
