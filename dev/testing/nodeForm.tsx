import { act, fireEvent, screen } from '@testing-library/react-native';
import { NodeConfigSheet } from '../../src/components/fields/NodeConfigSheet';
import type { SetupProgress } from '../../src/components/fields/NodeFormSheet';
import type { Workflow, WorkflowNode } from '../../src/model/workflow';
import { renderInApp } from './renderApp';
import type { TestApp } from './testApp';

interface NodeFormOptions {
  app?: TestApp;
  /** Defaults to the workflow's last node. */
  nodeId?: string;
  shouldShowErrors?: boolean;
  progress?: SetupProgress;
}

/** Opens a node's form. `savedNodes` and `closeCount` record its callbacks. */
export async function renderNodeForm(
  workflow: Workflow,
  { app, nodeId, ...sheetProps }: NodeFormOptions = {},
) {
  const calls = { savedNodes: [] as WorkflowNode[], closeCount: 0 };

  function createSheet(openNodeId: string | null) {
    return (
      <NodeConfigSheet
        workflow={workflow}
        nodeId={openNodeId}
        {...sheetProps}
        onSave={node => calls.savedNodes.push(node)}
        onClose={() => calls.closeCount++}
      />
    );
  }

  const firstNodeId = nodeId ?? workflow.nodes.at(-1)?.id ?? null;
  return Object.assign(calls, {
    app: await renderInApp(createSheet(firstNodeId), app),
    /** `null` closes the sheet. */
    openNode: (openNodeId: string | null) =>
      act(async () => screen.rerender(createSheet(openNodeId))),
  });
}

/** Finds a text input by its accessible name. */
export function getInput(label: string) {
  const input = screen
    .getAllByLabelText(label)
    .find(({ props }) => props.onChangeText);
  if (!input) {
    throw new Error(`No text input is labelled "${label}"`);
  }
  return input;
}

export function fillInput(label: string, text: string) {
  fireEvent.changeText(getInput(label), text);
}
