import type { z } from 'zod';
import { t } from '../i18n';
import { hasCycle } from '../model/graph';
import { normalizeText } from '../model/text';
import {
  workflowShapeSchema,
  type Workflow,
  type WorkflowNode,
} from '../model/workflow';
import { omitNullProperties } from '../nodes/configSchemas';
import {
  findDefinition,
  getConfig,
  getDefinition,
  getOutputPorts,
  isTriggerNode,
} from '../nodes/registry';
import { getTokenNameProblem } from '../nodes/tokenName';

interface Defect {
  path: PropertyKey[];
  message: string;
}

/** Formats a zod issue for the user; pass it as the `error` option of a parse. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return t('validation.file.missingValue');
  }
  switch (issue.code) {
    case 'invalid_type':
      return t('validation.file.wrongType', { expected: issue.expected });
    case 'invalid_value':
      return t('validation.file.wrongChoice', {
        choices: issue.values.join(', '),
      });
    // Timestamps are the only strings with a format.
    case 'invalid_format':
      return t('validation.file.invalidTime');
    case 'too_big':
      return t('validation.file.overLimit', { limit: Number(issue.maximum) });
    case 'too_small':
      return issue.origin === 'string'
        ? t('validation.file.empty')
        : t('validation.file.invalidValue');
    default:
      return t('validation.file.invalidValue');
  }
}

/** Returns the index of the first repeated key, or -1. */
function findDuplicateIndex(keys: string[]): number {
  const seenKeys = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) {
      return index;
    }
    seenKeys.add(key);
  }
  return -1;
}

/** Tries `getConfig` first, so that a valid config is parsed once and stays cached. */
function findConfigIssue(node: WorkflowNode): z.core.$ZodIssue | undefined {
  try {
    getConfig(node);
    return undefined;
  } catch {
    return getDefinition(node.type).configSchema.safeParse(
      omitNullProperties(node.config),
      { error: describeIssue },
    ).error?.issues[0];
  }
}

function findNodeDefect({ nodes }: Workflow): Defect | null {
  for (const [index, node] of nodes.entries()) {
    const { type, label } = node;
    if (!findDefinition(type)) {
      return {
        path: ['nodes', index, 'type'],
        message: t('validation.file.unknownType', { type }),
      };
    }
    const issue = findConfigIssue(node);
    if (issue) {
      return {
        path: ['nodes', index, 'config', ...issue.path],
        message: issue.message,
      };
    }
    const labelProblem = getTokenNameProblem(label);
    if (labelProblem) {
      return { path: ['nodes', index, 'label'], message: labelProblem };
    }
  }
  return null;
}

function findDuplicateDefect(workflow: Workflow): Defect | null {
  const { nodes, edges } = workflow;
  for (const collection of ['nodes', 'edges'] as const) {
    const ids = workflow[collection].map(({ id }) => id);
    const index = findDuplicateIndex(ids);
    if (index >= 0) {
      return {
        path: [collection, index, 'id'],
        message: t('validation.file.duplicateId', { id: ids[index] }),
      };
    }
  }
  const labelIndex = findDuplicateIndex(
    nodes.map(({ label }) => normalizeText(label)),
  );
  if (labelIndex >= 0) {
    return {
      path: ['nodes', labelIndex, 'label'],
      message: t('validation.file.duplicateLabel', {
        label: nodes[labelIndex]?.label,
      }),
    };
  }
  const edgeIndex = findDuplicateIndex(
    edges.map(edge =>
      JSON.stringify([edge.fromNodeId, edge.fromPort, edge.toNodeId]),
    ),
  );
  return edgeIndex >= 0
    ? {
        path: ['edges', edgeIndex],
        message: t('validation.file.duplicateEdge'),
      }
    : null;
}

function findEdgeDefect({ nodes, edges }: Workflow): Defect | null {
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  for (const [index, edge] of edges.entries()) {
    const source = nodesById.get(edge.fromNodeId);
    const target = nodesById.get(edge.toNodeId);
    if (!source || !target) {
      const end = source ? 'toNodeId' : 'fromNodeId';
      return {
        path: ['edges', index, end],
        message: t('validation.file.danglingEdge', { id: edge[end] }),
      };
    }
    if (!getOutputPorts(source).some(({ id }) => id === edge.fromPort)) {
      return {
        path: ['edges', index, 'fromPort'],
        message: t('validation.file.unknownPort', {
          label: source.label,
          port: edge.fromPort,
        }),
      };
    }
  }
  if (hasCycle([...nodesById.keys()], edges)) {
    return { path: ['edges'], message: t('validation.file.cycle') };
  }
  for (const trigger of nodes.filter(isTriggerNode)) {
    const index = edges.findIndex(({ toNodeId }) => toNodeId === trigger.id);
    if (index >= 0) {
      return {
        path: ['edges', index, 'toNodeId'],
        message: t('validation.file.edgeIntoTrigger', { label: trigger.label }),
      };
    }
  }
  return null;
}

/** Accepts what the editor can produce, incomplete drafts included. */
export const workflowSchema = workflowShapeSchema.superRefine(
  (workflow, context) => {
    const defect =
      findNodeDefect(workflow) ??
      findDuplicateDefect(workflow) ??
      findEdgeDefect(workflow);
    if (defect) {
      context.addIssue({ code: 'custom', ...defect });
    }
  },
);
