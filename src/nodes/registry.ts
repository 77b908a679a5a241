import { t } from '../i18n';
import type { JsonObject } from '../model/json';
import { memoizeByIdentity } from '../model/memoize';
import type { WorkflowNode } from '../model/workflow';
import { AI_NODES } from './ai';
import { omitNullProperties } from './configSchemas';
import { DATA_NODES } from './data';
import type { NodeDefinition, NodeVariant, OutputPort } from './definition';
import { DEVICE_NODES } from './device';
import { LOGIC_NODES } from './logic';
import { TRIGGER_NODES } from './trigger';
import { WEB_NODES } from './web';

/** Every node type, in palette order. */
export const NODE_DEFINITIONS: readonly NodeDefinition[] = [
  ...TRIGGER_NODES,
  ...AI_NODES,
  ...WEB_NODES,
  ...LOGIC_NODES,
  ...DATA_NODES,
  ...DEVICE_NODES,
];

const DEFAULT_VARIANT_ID = 'default';
const definitionsByType = new Map(
  NODE_DEFINITIONS.map(definition => [definition.type, definition]),
);

export function findDefinition(type: string): NodeDefinition | undefined {
  return definitionsByType.get(type);
}

export function getDefinition(type: string): NodeDefinition {
  const definition = findDefinition(type);
  if (!definition) {
    throw new Error(`Unknown node type "${type}"`);
  }
  return definition;
}

/** Returns the node's config with its defaults filled in. */
export const getConfig = memoizeByIdentity((node: WorkflowNode): JsonObject =>
  getDefinition(node.type).configSchema.parse(omitNullProperties(node.config)),
);

export function isTriggerNode(node: WorkflowNode): boolean {
  return getDefinition(node.type).trigger !== undefined;
}

export function getVariantId(node: WorkflowNode): string {
  return (
    getDefinition(node.type).getVariantId?.(getConfig(node)) ??
    DEFAULT_VARIANT_ID
  );
}

const listVariants = memoizeByIdentity((definition: NodeDefinition) =>
  definition.getVariants(),
);

/** Returns the palette entry with `variantId`, or the type's first. */
export function getVariant(
  type: string,
  variantId: string = DEFAULT_VARIANT_ID,
): NodeVariant {
  const variants = listVariants(getDefinition(type));
  return variants.find(({ id }) => id === variantId) ?? variants[0];
}

/** Lists the node's output ports; `error` is last, and absent on a trigger. */
export const getOutputPorts = memoizeByIdentity(
  (node: WorkflowNode): OutputPort[] => {
    const ports = getDefinition(node.type).getPorts?.(getConfig(node)) ?? [
      { id: 'out', label: t('logic.ports.out') },
    ];
    return isTriggerNode(node)
      ? ports
      : [...ports, { id: 'error', label: t('logic.ports.error') }];
  },
);
