// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { ReactNode } from 'react';
import type { Workflow, WorkflowNode } from '../../model/workflow';

export function NodeConfigSheet(_props: {
  workflow: Workflow;
  /** The node being edited; `null` closes the sheet. */ nodeId: string | null;
  /** Shows the errors at once, for "Fix in editor" and guided setup. */ shouldShowErrors?: boolean;
  /** Receives the node with its new label and config. */ onSave(
    node: WorkflowNode,
  ): void;
  onClose(): void;
}): ReactNode {
  return null;
}
