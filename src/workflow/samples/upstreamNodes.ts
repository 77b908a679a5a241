import { t } from '../../i18n';
import { findUpstreamNodeIds, groupEdges } from '../../model/graph';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { OutputField } from '../../nodes/definition';
import { getConfig, getDefinition } from '../../nodes/registry';

export interface UpstreamNode {
  node: WorkflowNode;
  /** False when only the node's `error` port leads to the downstream node. */
  canSucceed: boolean;
  /** What the node outputs on the ports that lead there, likeliest first. */
  fields: OutputField[];
}

function getErrorFields(): OutputField[] {
  return [
    {
      path: ['error'],
      valueType: 'text',
      example: t('engine.errors.timedOut'),
    },
    { path: ['errorCode'], valueType: 'text', example: 'engine.timedOut' },
  ];
}

/** Lists the ancestors of `nodeId`, nearest first. */
export function listUpstreamNodes(
  { nodes, edges }: Workflow,
  nodeId: string,
): UpstreamNode[] {
  const upstreamIds = findUpstreamNodeIds(edges, nodeId);
  const edgesBySourceId = groupEdges(
    edges.filter(
      ({ toNodeId }) => toNodeId === nodeId || upstreamIds.has(toNodeId),
    ),
    'fromNodeId',
  );
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  return [...upstreamIds]
    .flatMap(id => nodesById.get(id) ?? [])
    .map(node => {
      const ports = (edgesBySourceId.get(node.id) ?? []).map(
        ({ fromPort }) => fromPort,
      );
      const canSucceed = ports.some(port => port !== 'error');
      const fields = [
        ...(canSucceed
          ? getDefinition(node.type).getOutputFields(getConfig(node))
          : []),
        ...(ports.includes('error') ? getErrorFields() : []),
      ];
      return { node, canSucceed, fields };
    });
}
