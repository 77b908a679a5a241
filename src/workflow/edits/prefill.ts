import { findUpstreamNodeIds } from '../../model/graph';
import { formatToken } from '../../model/template';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { OutputField } from '../../nodes/definition';
import { getConfig, getDefinition } from '../../nodes/registry';
import { getNode, replaceConfig, replaceNode } from './nodeEdits';

interface UpstreamOutput extends OutputField {
  source: WorkflowNode;
}

const ERROR_OUTPUT: OutputField = {
  path: ['error'],
  valueType: 'text',
  example: '',
};

/** Lists what the ancestors of `nodeId` output on the way to it, nearest first. */
function listUpstreamOutputs(
  { nodes, edges }: Workflow,
  nodeId: string,
): UpstreamOutput[] {
  const upstreamIds = findUpstreamNodeIds(edges, nodeId);
  const succeededIds = new Set(
    edges
      .filter(
        ({ fromPort, toNodeId }) =>
          fromPort !== 'error' &&
          (toNodeId === nodeId || upstreamIds.has(toNodeId)),
      )
      .map(({ fromNodeId }) => fromNodeId),
  );
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  return [...upstreamIds].flatMap(sourceId => {
    const source = nodesById.get(sourceId) as WorkflowNode;
    const outputs = succeededIds.has(sourceId)
      ? getDefinition(source.type).getOutputFields(getConfig(source))
      : [ERROR_OUTPUT];
    return outputs.map(output => ({ ...output, source }));
  });
}

function isOfType({ valueType }: OutputField, prefillType: string): boolean {
  // A boolean is the outcome of a branch that was already taken.
  return prefillType === 'any'
    ? valueType !== 'boolean'
    : valueType === prefillType;
}

/** Fills the node's empty fields that have a `prefillType` from the nearest upstream output. */
export function prefillNode(workflow: Workflow, nodeId: string): Workflow {
  const node = getNode(workflow, nodeId);
  const config = getConfig(node);
  const fields = getDefinition(node.type).getFields(config);
  const emptyField = fields.find(
    field =>
      field.kind === 'template' &&
      field.prefillType &&
      config[field.name] === '',
  );
  if (emptyField?.kind !== 'template' || !emptyField.prefillType) {
    return workflow;
  }
  const { name, prefillType } = emptyField;
  const outputs = listUpstreamOutputs(workflow, nodeId).filter(output =>
    isOfType(output, prefillType),
  );
  const listField = fields.find(
    field => field.kind === 'textList' && field.shouldOfferUpstreamOptions,
  );
  const output =
    (listField &&
      outputs.find(
        ({ source, options }) => options && source === outputs[0]?.source,
      )) ??
    outputs[0];
  if (!output) {
    return workflow;
  }
  const filledConfig = {
    ...config,
    [name]: formatToken(output.source.label, output.path),
  };
  if (listField?.kind === 'textList' && output.options) {
    const items = config[listField.name] as string[];
    filledConfig[listField.name] =
      items.length > 0 ? items : output.options.slice(0, listField.maxCount);
  }
  // The node may have further empty fields.
  return prefillNode(
    replaceNode(workflow, replaceConfig(node, filledConfig)),
    nodeId,
  );
}
