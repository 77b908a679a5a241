import { useState, type ReactElement } from 'react';
import type { JsonObject } from '../../model/json';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { NodeFormSheet, type SetupProgress } from './NodeFormSheet';

interface NodeConfigSheetProps {
  workflow: Workflow;
  /** The node being edited; `null` closes the sheet. */
  nodeId: string | null;
  /** Shows the errors at once, for "Fix in editor" and guided setup. */
  shouldShowErrors?: boolean;
  /** The form's position in a template's guided setup. */
  progress?: SetupProgress;
  /** Receives the node with its new label and config, unless neither changed. `onClose` follows. */
  onSave(node: WorkflowNode): void;
  onClose(): void;
}

/** The form of one node. Keep it mounted: it holds the Try it outputs for downstream forms. */
export function NodeConfigSheet({
  workflow,
  nodeId,
  shouldShowErrors = false,
  progress,
  onSave,
  onClose,
}: NodeConfigSheetProps): ReactElement | null {
  const [triedOutputs, setTriedOutputs] = useState<
    ReadonlyMap<string, JsonObject>
  >(new Map());
  const node = workflow.nodes.find(({ id }) => id === nodeId);

  return node ? (
    <NodeFormSheet
      key={node.id}
      workflow={workflow}
      node={node}
      triedOutputs={triedOutputs}
      shouldShowErrors={shouldShowErrors}
      progress={progress}
      onTried={output =>
        setTriedOutputs(outputs => new Map(outputs).set(node.id, output))
      }
      onSave={onSave}
      onClose={onClose}
    />
  ) : null;
}
