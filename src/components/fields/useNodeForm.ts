import { useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useValidationContext } from '../../hooks/useValidationContext';
import type { JsonObject, JsonValue } from '../../model/json';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { ConfigProblem } from '../../nodes/definition';
import { getConfig, getDefinition } from '../../nodes/registry';
import {
  listRowProblems,
  type KeyValueRow,
  type RowDrafts,
} from './kinds/keyValueRows';
import {
  getUpdatedLabel,
  isSameConfig,
  validateNodeForm,
} from './nodeFormRules';

interface FormValues {
  label: string;
  config: JsonObject;
  rowDrafts: RowDrafts;
}

export interface NodeForm {
  /** The fields' current values; an emptied number is `null`. */
  config: JsonObject;
  /** The node as edited, with a config that passes its schema. */
  draftNode: WorkflowNode;
  rowDrafts: RowDrafts;
  problems: ConfigProblem[];
  isDirty: boolean;
  setLabel(label: string): void;
  setFieldValue(fieldName: string, value: JsonValue): void;
  setRowDraft(fieldName: string, rows: KeyValueRow[]): void;
  /** Runs the definition's `prepareConfig`, shows its result, and resolves to the node to save or try. */
  prepareNode(): Promise<WorkflowNode>;
}

export function useNodeForm(workflow: Workflow, node: WorkflowNode): NodeForm {
  const { nodeServices } = useServices();
  const validationContext = useValidationContext();
  const savedConfig = getConfig(node);
  const [{ label, config, rowDrafts }, setValues] = useState<FormValues>({
    label: node.label,
    config: savedConfig,
    rowDrafts: {},
  });
  const otherNodes = useMemo(
    () => workflow.nodes.filter(({ id }) => id !== node.id),
    [workflow.nodes, node.id],
  );
  const draftNode: WorkflowNode = {
    ...node,
    label,
    config: Object.fromEntries(
      Object.entries(config).map(([name, value]) => [
        name,
        value ?? savedConfig[name] ?? null,
      ]),
    ),
  };

  return {
    config,
    draftNode,
    rowDrafts,
    problems: validateNodeForm(
      { ...node, label, config },
      rowDrafts,
      otherNodes,
      validationContext,
    ),
    isDirty:
      label !== node.label ||
      !isSameConfig(config, savedConfig) ||
      Object.values(rowDrafts).flatMap(listRowProblems).some(Boolean),
    setLabel: newLabel => setValues(values => ({ ...values, label: newLabel })),
    setFieldValue: (fieldName, value) =>
      setValues(values => {
        const oldNode = { ...node, label: values.label, config: values.config };
        const newConfig = { ...values.config, [fieldName]: value };
        return {
          ...values,
          label: getUpdatedLabel(oldNode, newConfig, otherNodes),
          config: newConfig,
        };
      }),
    setRowDraft: (fieldName, rows) =>
      setValues(values => ({
        ...values,
        rowDrafts: { ...values.rowDrafts, [fieldName]: rows },
      })),
    async prepareNode() {
      const definition = getDefinition(node.type);
      const preparedNode = { ...draftNode, label: label.trim() };
      if (!definition.prepareConfig) {
        return preparedNode;
      }
      const preparedConfig = await definition.prepareConfig(
        getConfig(draftNode),
        nodeServices,
      );
      if (!isSameConfig(preparedConfig, config)) {
        setValues(values => ({
          ...values,
          config: preparedConfig,
          rowDrafts: {},
        }));
      }
      return { ...preparedNode, config: preparedConfig };
    },
  };
}
