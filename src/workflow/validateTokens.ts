import { t } from '../i18n';
import { createUpstreamTest } from '../model/graph';
import { listStrings } from '../model/json';
import { memoizeByIdentity } from '../model/memoize';
import {
  listTokens,
  NOW_KEY,
  SECRETS_KEY,
  type Token,
} from '../model/template';
import { normalizeText } from '../model/text';
import type { Edge, WorkflowNode } from '../model/workflow';
import { getConfig, getDefinition } from '../nodes/registry';
import { getVariableName } from './names';

/** Lists the tokens in the fields that apply to the node's config. */
export const listNodeTokens = memoizeByIdentity(
  (node: WorkflowNode): Token[] => {
    const config = getConfig(node);
    return getDefinition(node.type)
      .getFields(config)
      .flatMap(field => listStrings(config[field.name]))
      .flatMap(listTokens);
  },
);

/** Returns a function that lists the warnings for one node's tokens. */
export function createTokenChecker(
  nodes: readonly WorkflowNode[],
  edges: readonly Edge[],
): (node: WorkflowNode) => string[] {
  const sourceIdsByKey = new Map<string, string[]>();
  for (const node of nodes) {
    for (const key of [node.label, getVariableName(node)].map(normalizeText)) {
      const sourceIds = sourceIdsByKey.get(key) ?? [];
      sourceIds.push(node.id);
      sourceIdsByKey.set(key, sourceIds);
    }
  }

  function getTokenWarning(
    node: WorkflowNode,
    { key, name }: Token,
  ): string | null {
    if (key === NOW_KEY) {
      return null;
    }
    if (key === SECRETS_KEY) {
      return getDefinition(node.type).acceptsSecrets
        ? null
        : t('validation.secretNotAllowed');
    }
    const sourceIds = sourceIdsByKey.get(key);
    if (!sourceIds) {
      return t('validation.unknownToken', { name });
    }
    return sourceIds.some(sourceId => isUpstream(sourceId, node.id))
      ? null
      : t('validation.tokenNotUpstream', { name });
  }

  const isUpstream = createUpstreamTest(
    nodes.map(({ id }) => id),
    edges,
  );
  return node => [
    ...new Set(
      listNodeTokens(node).flatMap(token => getTokenWarning(node, token) ?? []),
    ),
  ];
}
