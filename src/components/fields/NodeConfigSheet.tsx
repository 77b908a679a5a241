import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { hasSameBasicValues } from './nodeFormRules';
import { NodeFormSheet, type SetupProgress } from './NodeFormSheet';
import type { TryResult } from './tryIt/useTryIt';

interface NodeConfigSheetProps {
  workflow: Workflow;
  /** The node being edited; `null` closes the sheet. */
  nodeId: string | null;
  /** Shows the errors at once, for a node that is known to have some. */
  shouldShowErrors?: boolean;
  /** The form's position in a template's guided setup. */
  progress?: SetupProgress;
  /** Receives the node with its new label and config, unless neither changed. `onClose` follows. */
  onSave(node: WorkflowNode): void;
  /** Adds a button for the node's menu. Unsaved edits are confirmed first. */
  onOpenMenu?(nodeId: string): void;
  onClose(): void;
}

/** The form of one node. Keep it mounted: it holds the Try it outputs for downstream forms. */
export function NodeConfigSheet({
  workflow,
  nodeId,
  shouldShowErrors = false,
  progress,
  onSave,
  onOpenMenu,
  onClose,
}: NodeConfigSheetProps): ReactElement | null {
  const [tryResults, setTryResults] = useState<ReadonlyMap<string, TryResult>>(
    new Map(),
  );
  const { runs } = useServices();
  const workflowId = workflow.id;

  // A later test run has newer outputs.
  useEffect(
    () =>
      runs.subscribe(run => {
        if (
          run.workflowId === workflowId &&
          run.isTest &&
          run.endedAt !== null
        ) {
          setTryResults(new Map());
        }
      }),
    [runs, workflowId],
  );

  // A result whose config was discarded, edited or undone is not offered.
  const triedOutputs = useMemo(
    () =>
      new Map(
        workflow.nodes.flatMap(triedNode => {
          const result = tryResults.get(triedNode.id);
          return result && hasSameBasicValues(triedNode, result.config)
            ? [[triedNode.id, result.output] as const]
            : [];
        }),
      ),
    [workflow.nodes, tryResults],
  );
  const node = workflow.nodes.find(({ id }) => id === nodeId);

  return node ? (
    <NodeFormSheet
      key={node.id}
      workflow={workflow}
      node={node}
      triedOutputs={triedOutputs}
      shouldShowErrors={shouldShowErrors}
      progress={progress}
      onTried={result =>
        setTryResults(results => new Map(results).set(node.id, result))
      }
      onSave={onSave}
      onOpenMenu={onOpenMenu}
      onClose={onClose}
    />
  ) : null;
}
