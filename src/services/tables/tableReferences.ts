import { formatValue } from '../../model/json';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { getConfig, getDefinition } from '../../nodes/registry';
import { isSameName } from '../../storage/tables/tableNames';

/** Lists the config properties of `node` that name the table `tableName`. */
function listReferences(node: WorkflowNode, tableName: string): string[] {
  const config = getConfig(node);
  return getDefinition(node.type)
    .getFields(config)
    .filter(
      ({ kind, name }) =>
        kind === 'table' && isSameName(formatValue(config[name]), tableName),
    )
    .map(({ name }) => name);
}

export function isUsingTable(workflow: Workflow, tableName: string): boolean {
  return workflow.nodes.some(
    node => listReferences(node, tableName).length > 0,
  );
}

/** Returns `workflow` itself if it does not name the table `oldName`. */
export function renameTableReferences(
  workflow: Workflow,
  oldName: string,
  newName: string,
): Workflow {
  if (!isUsingTable(workflow, oldName)) {
    return workflow;
  }
  const nodes = workflow.nodes.map(node => {
    const changes = listReferences(node, oldName).map(name => [name, newName]);
    return {
      ...node,
      config: { ...node.config, ...Object.fromEntries(changes) },
    };
  });
  return { ...workflow, nodes };
}
