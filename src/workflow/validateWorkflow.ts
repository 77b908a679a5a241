import { t } from '../i18n';
import { findReachableNodeIds, hasCycle } from '../model/graph';
import { memoizeByIdentity } from '../model/memoize';
import { normalizeText } from '../model/text';
import type { Workflow, WorkflowNode } from '../model/workflow';
import type { ValidationContext } from '../nodes/definition';
import {
  getConfig,
  getDefinition,
  getVariant,
  isTriggerNode,
} from '../nodes/registry';
import { getVariableName } from './names';
import { validateConfig } from './validateConfig';
import { createTokenChecker } from './validateTokens';

export interface Problem {
  /** An error blocks enabling and running; a warning blocks nothing. */
  severity: 'error' | 'warning';
  message: string;
  /** `null` for a problem of the whole workflow. */
  nodeId: string | null;
  /** True for the trigger and cycle rules, whose message stands on its own. */
  isStructural: boolean;
}

const getConfigChecker = memoizeByIdentity((context: ValidationContext) =>
  memoizeByIdentity((node: WorkflowNode) =>
    validateConfig(getDefinition(node.type), getConfig(node), context).map(
      ({ message }) => message,
    ),
  ),
);

function validateStructure(
  { nodes, edges }: Workflow,
  triggers: WorkflowNode[],
): Problem[] {
  const problems: Problem[] = [];
  function addProblem(message: string, nodeId: string | null): void {
    problems.push({ severity: 'error', message, nodeId, isStructural: true });
  }
  if (triggers.length === 0) {
    addProblem(t('validation.noTrigger'), null);
  }
  for (const trigger of triggers.slice(1)) {
    addProblem(t('validation.multipleTriggers'), trigger.id);
  }
  if (
    hasCycle(
      nodes.map(({ id }) => id),
      edges,
    )
  ) {
    addProblem(t('validation.cycle'), null);
  }
  return problems;
}

function validateTriggerType(
  node: WorkflowNode,
  triggers: WorkflowNode[],
): string[] {
  const { requiredTriggerType } = getDefinition(node.type);
  if (
    !requiredTriggerType ||
    triggers.some(({ type }) => type === requiredTriggerType)
  ) {
    return [];
  }
  return [
    t('validation.wrongTrigger', {
      trigger: getVariant(requiredTriggerType).title,
    }),
  ];
}

function validateVariableName(
  node: WorkflowNode,
  labelKeys: ReadonlySet<string>,
): string[] {
  return labelKeys.has(normalizeText(getVariableName(node)))
    ? [t('validation.variableIsLabel')]
    : [];
}

function findProblems(
  workflow: Workflow,
  context: ValidationContext,
): Problem[] {
  const { nodes, edges } = workflow;
  const triggers = nodes.filter(isTriggerNode);
  const reachableIds = findReachableNodeIds(
    edges,
    triggers.map(({ id }) => id),
  );
  const labelKeys = new Set(nodes.map(({ label }) => normalizeText(label)));
  const checkConfig = getConfigChecker(context);
  const checkTokens = createTokenChecker(nodes, edges);
  const problems = validateStructure(workflow, triggers);

  for (const node of nodes) {
    const isReachable = reachableIds.has(node.id);
    const errors = [
      ...checkConfig(node),
      ...validateTriggerType(node, triggers),
      ...validateVariableName(node, labelKeys),
    ];
    const warnings = isReachable
      ? checkTokens(node)
      : [t('validation.unreachable'), ...errors];
    for (const message of isReachable ? errors : []) {
      problems.push({
        severity: 'error',
        message,
        nodeId: node.id,
        isStructural: false,
      });
    }
    for (const message of warnings) {
      problems.push({
        severity: 'warning',
        message,
        nodeId: node.id,
        isStructural: false,
      });
    }
  }
  return problems;
}

const getValidator = memoizeByIdentity((context: ValidationContext) =>
  memoizeByIdentity((workflow: Workflow) => findProblems(workflow, context)),
);

/**
 * Lists every problem: the trigger count first, then a cycle, then each node's.
 * The errors of an unreachable node are reported as warnings.
 */
export function validateWorkflow(
  workflow: Workflow,
  context: ValidationContext,
): readonly Problem[] {
  return getValidator(context)(workflow);
}

/** Returns the user-facing reason why `workflow` cannot run, or `null`. */
export function getRunRefusal(
  workflow: Workflow,
  context: ValidationContext,
): string | null {
  const problem = validateWorkflow(workflow, context).find(
    ({ severity }) => severity === 'error',
  );
  if (!problem) {
    return null;
  }
  const label = workflow.nodes.find(({ id }) => id === problem.nodeId)?.label;
  return problem.isStructural
    ? problem.message
    : t('engine.labelledMessage', { label, message: problem.message });
}

function getExclusivePath(workflow: Workflow): string | undefined {
  const trigger = workflow.nodes.find(isTriggerNode);
  return (
    trigger &&
    getDefinition(trigger.type).trigger?.getExclusivePath?.(getConfig(trigger))
  );
}

/** Returns why `workflow` cannot be enabled beside `savedWorkflows`, or `null`. */
export function getEnableRefusal(
  workflow: Workflow,
  savedWorkflows: readonly Workflow[],
  context: ValidationContext,
): string | null {
  const runRefusal = getRunRefusal(workflow, context);
  const path = getExclusivePath(workflow);
  if (runRefusal || path === undefined) {
    return runRefusal;
  }
  const owner = savedWorkflows.find(
    other =>
      other.enabled &&
      other.id !== workflow.id &&
      getExclusivePath(other) === path,
  );
  return owner ? t('validation.pathInUse', { path, name: owner.name }) : null;
}
