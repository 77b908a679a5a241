import { t } from '../../i18n';
import type { JsonObject } from '../../model/json';
import { normalizeText } from '../../model/text';
import type { WorkflowNode } from '../../model/workflow';
import type {
  ConfigProblem,
  NodeVariant,
  ValidationContext,
} from '../../nodes/definition';
import { getConfig, getDefinition, getVariant } from '../../nodes/registry';
import {
  createUniqueName,
  getLabelProblem,
  getVariableName,
} from '../../workflow/names';
import { validateConfig } from '../../workflow/validateConfig';
import { listRowProblems, type RowDrafts } from './kinds/keyValueRows';

/** Names the node's label among the config's field names. */
export const LABEL_FIELD_NAME = '$label';

export function isSameConfig(first: JsonObject, second: JsonObject): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Ignores the advanced fields, such as a time limit, which do not change the output's shape. */
export function hasSameBasicValues(
  node: WorkflowNode,
  otherConfig: JsonObject,
): boolean {
  const config = getConfig(node);
  return getDefinition(node.type)
    .getFields(config)
    .every(
      ({ name, isAdvanced }) =>
        isAdvanced ||
        JSON.stringify(config[name]) === JSON.stringify(otherConfig[name]),
    );
}

/** Unlike `getVariantId`, accepts a `config` that does not pass its schema yet. */
export function getDraftVariant(type: string, config: JsonObject): NodeVariant {
  return getVariant(type, getDefinition(type).getVariantId?.(config));
}

/** Returns the node's label for `newConfig`: a default label follows the variant. */
export function getUpdatedLabel(
  { type, label, config }: WorkflowNode,
  newConfig: JsonObject,
  otherNodes: readonly WorkflowNode[],
): string {
  const oldVariant = getDraftVariant(type, config);
  const newVariant = getDraftVariant(type, newConfig);
  const isDefaultLabel =
    label.replace(/ \d+$/, '') === (oldVariant.label ?? oldVariant.title);
  return isDefaultLabel && newVariant.id !== oldVariant.id
    ? createUniqueName(
        newVariant.label ?? newVariant.title,
        otherNodes.flatMap(node => [node.label, getVariableName(node)]),
      )
    : label;
}

/** Lists the problems of the edited `node`, one per field, in form order. */
export function validateNodeForm(
  node: WorkflowNode,
  rowDrafts: RowDrafts,
  otherNodes: readonly WorkflowNode[],
  context: ValidationContext,
): ConfigProblem[] {
  const { config } = node;
  const definition = getDefinition(node.type);
  const fields = definition.getFields(config);
  const configProblems = validateConfig(definition, config, context);
  const variableName = definition.getVariableName?.(config);
  const isVariableLabel =
    variableName !== undefined &&
    otherNodes.some(
      ({ label }) => normalizeText(label) === normalizeText(variableName),
    );

  function getMessage(fieldName: string): string | null | undefined {
    if (fieldName === LABEL_FIELD_NAME) {
      return getLabelProblem(node.label, node.id, [node, ...otherNodes]);
    }
    if (isVariableLabel && config[fieldName] === variableName) {
      return t('validation.variableIsLabel');
    }
    return (
      listRowProblems(rowDrafts[fieldName] ?? []).find(Boolean) ??
      configProblems.find(problem => problem.fieldName === fieldName)?.message
    );
  }

  const fieldNames = new Set([
    ...fields.filter(field => !field.isAdvanced).map(({ name }) => name),
    LABEL_FIELD_NAME,
    ...fields.map(({ name }) => name),
    ...configProblems.map(({ fieldName }) => fieldName),
  ]);
  return [...fieldNames].flatMap(fieldName => {
    const message = getMessage(fieldName);
    return message ? [{ fieldName, message }] : [];
  });
}
