import { t } from '../i18n';
import { MAX_NAME_LENGTH } from '../model/limits';
import { normalizeText, truncateText } from '../model/text';
import type { WorkflowNode } from '../model/workflow';
import { getTokenNameProblem } from '../nodes/tokenName';
import { getConfig, getDefinition } from '../nodes/registry';
import { getNameLengthProblem } from '../i18n/nameLength';

/** Returns the name of the variable that `node` sets, or empty text. */
export function getVariableName(node: WorkflowNode): string {
  return (
    getDefinition(node.type).getVariableName?.(getConfig(node)).trim() ?? ''
  );
}

/** Returns why the node `nodeId` cannot have `label`, or `null` if it can. */
export function getLabelProblem(
  label: string,
  nodeId: string,
  nodes: readonly WorkflowNode[],
): string | null {
  const syntaxProblem = getTokenNameProblem(label);
  if (syntaxProblem) {
    return syntaxProblem;
  }
  const key = normalizeText(label);
  if (
    nodes.some(node => node.id !== nodeId && normalizeText(node.label) === key)
  ) {
    return t('validation.labelInUse');
  }
  return nodes.some(node => normalizeText(getVariableName(node)) === key)
    ? t('validation.labelIsVariable')
    : null;
}

/** Returns why a workflow cannot have `name`, or `null` if it can. */
export function getWorkflowNameProblem(name: string): string | null {
  return getNameLengthProblem(name);
}

/** Returns a function like `createUniqueName`, whose results also differ from each other. */
export function createNameAllocator(
  usedNames: readonly string[],
): (baseName: string) => string {
  const usedKeys = new Set(usedNames.map(normalizeText));
  /** Spares a long series of names from trying each used number again. */
  const nextNumbersByStem = new Map<string, number>();
  return baseName => {
    const stem = baseName.replace(/ \d{1,3}$/, '');
    let name = truncateText(baseName, MAX_NAME_LENGTH);
    let number = nextNumbersByStem.get(stem) ?? 2;
    while (usedKeys.has(normalizeText(name))) {
      const suffix = ` ${number++}`;
      name = truncateText(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    nextNumbersByStem.set(stem, number);
    usedKeys.add(normalizeText(name));
    return name;
  };
}

/** Returns `baseName`, numbered if `usedNames` holds it: "Price", "Price 2". */
export function createUniqueName(
  baseName: string,
  usedNames: readonly string[],
): string {
  return createNameAllocator(usedNames)(baseName);
}
