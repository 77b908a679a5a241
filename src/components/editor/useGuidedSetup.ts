import { useEffect, useEffectEvent, useState } from 'react';
import { useValidationContext } from '../../hooks/useValidationContext';
import type { EditorStore } from '../../store/editorStore';
import { sortNodes } from '../../workflow/sortNodes';
import { validateWorkflow } from '../../workflow/validateWorkflow';
import type { SetupProgress } from '../fields/NodeFormSheet';
import type { EditorCommands } from './editorCommands';

export interface GuidedSetup {
  /** The next node that has errors, until none has. */
  nextStep?: SetupProgress & { nodeId: string };
  /** Opens the next form if `nodeId`, whose form was saved, was the next step. */
  continueAfter(nodeId: string): void;
  dismiss(): void;
}

/** Opens the forms of invalid nodes in topological order. Returns `null` when it is not active. */
export function useGuidedSetup(
  store: EditorStore,
  commands: EditorCommands,
  isGuided: boolean,
): GuidedSetup | null {
  const context = useValidationContext();

  function listPendingNodeIds(): string[] {
    const { draft } = store.getState();
    const errorNodeIds = new Set(
      validateWorkflow(draft, context)
        .filter(({ severity }) => severity === 'error')
        .map(({ nodeId }) => nodeId),
    );
    return sortNodes(draft)
      .map(({ id }) => id)
      .filter(nodeId => errorNodeIds.has(nodeId));
  }

  const [initialStepCount, setInitialStepCount] = useState(() =>
    isGuided ? listPendingNodeIds().length : null,
  );

  function openNextForm(): void {
    const [nodeId] = listPendingNodeIds();
    if (nodeId !== undefined && initialStepCount !== null) {
      commands.setUpNode(nodeId);
    }
  }

  const openFirstForm = useEffectEvent(openNextForm);
  useEffect(() => openFirstForm(), []);

  if (initialStepCount === null) {
    return null;
  }
  const pendingNodeIds = listPendingNodeIds();
  const [nextNodeId] = pendingNodeIds;
  const stepCount = Math.max(initialStepCount, pendingNodeIds.length);
  const stepNumber = stepCount - pendingNodeIds.length + 1;
  return {
    nextStep:
      nextNodeId === undefined
        ? undefined
        : { nodeId: nextNodeId, stepNumber, stepCount },
    continueAfter(nodeId) {
      if (nodeId === nextNodeId && !listPendingNodeIds().includes(nodeId)) {
        openNextForm();
      }
    },
    dismiss: () => setInitialStepCount(null),
  };
}
