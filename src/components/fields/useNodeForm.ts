import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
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

// react-hook-form's path types cannot expand the recursive `JsonValue`.
interface FormValues {
  label: string;
  config: Record<string, unknown>;
  rowDrafts: Record<string, unknown>;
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
  const { watch, getValues, setValue } = useForm<FormValues>({
    defaultValues: { label: node.label, config: savedConfig, rowDrafts: {} },
  });
  const values = watch();
  const { label } = values;
  const config = values.config as JsonObject;
  const rowDrafts = values.rowDrafts as RowDrafts;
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
    setLabel: newLabel => setValue('label', newLabel),
    setFieldValue(fieldName, value) {
      const oldNode = {
        ...node,
        label: getValues('label'),
        config: getValues('config') as JsonObject,
      };
      const newConfig = { ...oldNode.config, [fieldName]: value };
      setValue('label', getUpdatedLabel(oldNode, newConfig, otherNodes));
      setValue('config', newConfig);
    },
    setRowDraft: (fieldName, rows) =>
      setValue('rowDrafts', { ...getValues('rowDrafts'), [fieldName]: rows }),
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
        setValue('config', preparedConfig);
        setValue('rowDrafts', {});
      }
      return { ...preparedNode, config: preparedConfig };
    },
  };
}
