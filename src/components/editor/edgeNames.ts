import { t } from '../../i18n';
import type { Edge, Workflow } from '../../model/workflow';
import { getOutputPorts } from '../../nodes/registry';
import type { EdgeSource } from '../../workflow/edits/edgeEdits';
import { getNode } from '../../workflow/edits/nodeEdits';

/** Names a port: "Bank alert", or "Big spend? (true)". */
export function formatSource(workflow: Workflow, source: EdgeSource): string {
  const node = getNode(workflow, source.fromNodeId);
  const port = getOutputPorts(node).find(({ id }) => id === source.fromPort);
  return source.fromPort === 'out'
    ? node.label
    : t('canvas.portName', { label: node.label, port: port?.label });
}

export function formatEdge(workflow: Workflow, edge: Edge): string {
  return t('canvas.edgeName', {
    source: formatSource(workflow, edge),
    target: getNode(workflow, edge.toNodeId).label,
  });
}
