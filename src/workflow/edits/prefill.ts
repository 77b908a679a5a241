import { listStrings } from '../../model/json';
import { formatToken } from '../../model/template';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { OutputField } from '../../nodes/definition';
import { getConfig, getDefinition } from '../../nodes/registry';
import { listUpstreamNodes } from '../samples/upstreamNodes';
import { getNode, replaceConfig, replaceNode } from './nodeEdits';

interface UpstreamOutput extends OutputField {
  source: WorkflowNode;
}

/** An object, such as a response body, reads as JSON text. A boolean is a branch that was already taken. */
const ACCEPTED_VALUE_TYPES = {
  text: ['text', 'object'],
  object: ['object'],
  any: ['text', 'number', 'object', 'list'],
};

/** Picks from the nearest node with a fitting output. A comparison prefers a label, then a single value. */
function findBestOutput(
  outputs: UpstreamOutput[],
  prefillType: keyof typeof ACCEPTED_VALUE_TYPES,
): UpstreamOutput | undefined {
  const accepted = outputs.filter(({ valueType }) =>
    ACCEPTED_VALUE_TYPES[prefillType].includes(valueType),
  );
  const [first] = accepted;
  if (prefillType !== 'any') {
    return first;
  }
  const nearest = accepted.filter(({ source }) => source === first?.source);
  return (
    nearest.find(({ options }) => options) ??
    nearest.find(
      ({ valueType }) => valueType === 'text' || valueType === 'number',
    ) ??
    first
  );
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
  const output = findBestOutput(
    listUpstreamNodes(workflow, nodeId).flatMap(upstream =>
      upstream.fields.map(field => ({ ...field, source: upstream.node })),
    ),
    prefillType,
  );
  if (!output) {
    return workflow;
  }
  const filledConfig = {
    ...config,
    [name]: formatToken(output.source.label, output.path),
  };
  const listField = fields.find(
    field => field.kind === 'textList' && field.shouldOfferUpstreamOptions,
  );
  if (listField?.kind === 'textList' && output.options) {
    const items = listStrings(config[listField.name]);
    filledConfig[listField.name] =
      items.length > 0 ? items : output.options.slice(0, listField.maxCount);
  }
  // The node may have further empty fields.
  return prefillNode(
    replaceNode(workflow, replaceConfig(node, filledConfig)),
    nodeId,
  );
}
