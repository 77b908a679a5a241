import type { RefObject } from 'react';
import { createId } from '../../model/id';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { ValidationContext } from '../../nodes/definition';
import { getConfig, getDefinition, isTriggerNode } from '../../nodes/registry';
import type { AppServices } from '../../services/appServices';
import { createValidationContext } from '../../services/validationContext';
import type { EditorStore, NodePlacement } from '../../store/editorStore';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import {
  addNodeAfter,
  connectNodes,
  deleteEdge,
  insertNode,
  type EdgeSource,
} from '../../workflow/edits/edgeEdits';
import {
  addNode,
  createNodeFromVariant,
  deleteNode,
  duplicateNode,
  getNode,
  moveNode,
} from '../../workflow/edits/nodeEdits';
import { updateNode } from '../../workflow/edits/updateNode';
import { autoLayout } from '../../workflow/layout/autoLayout';
import { CARD_HEIGHT } from '../../workflow/layout/cardLayout';
import { validateConfig } from '../../workflow/validateConfig';
import { validateWorkflow } from '../../workflow/validateWorkflow';
import type { CanvasControls } from '../canvas/Canvas';
import type { CanvasHandlers, NodeAction } from '../canvas/canvasEvents';
import { promptForWorkflowName } from '../workflows/workflowDialogs';
import { listMostSevereProblems } from './listMostSevereProblems';
import { askErrorPortQuestion, needsInput } from './nodeSetup';

/** Everything that changes the draft or the view. A refused edit shows its reason. */
export interface EditorCommands extends CanvasHandlers {
  openPalette(placement: NodePlacement): void;
  addNode(type: string, variantId: string, placement: NodePlacement): void;
  updateNode(node: WorkflowNode): void;
  deleteEdge(edgeId: string): void;
  /** Selects and centers the node. */
  showNode(nodeId: string): void;
  /** Shows the node and opens its form with the errors. Ignores a node that is gone. */
  openNodeErrors(nodeId: string): void;
  /** Shows the node and opens its form without errors. */
  setUpNode(nodeId: string): void;
  showNextProblem(): void;
  fitToScreen(): void;
  tidyUp(): void;
  renameWorkflow(): Promise<void>;
}

export function createEditorCommands(
  store: EditorStore,
  canvasRef: RefObject<CanvasControls | null>,
  services: AppServices,
): EditorCommands {
  const { applyEdit, selectNode, openSheet } = store.getState();
  const getDraft = (): Workflow => store.getState().draft;
  const getValidationContext = (): ValidationContext =>
    createValidationContext(services.secrets.state.getState());

  /** The new, unconnected steps whose form has not been opened. */
  const pendingNodeIds = new Set<string>();

  function tryEdit(edit: (draft: Workflow) => Workflow): boolean {
    try {
      applyEdit(edit);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  function isIncomplete(nodeId: string): boolean {
    const node = getNode(getDraft(), nodeId);
    const definition = getDefinition(node.type);
    return (
      validateConfig(definition, getConfig(node), getValidationContext())
        .length > 0
    );
  }

  function openForm(nodeId: string, shouldShowErrors: boolean): void {
    pendingNodeIds.delete(nodeId);
    selectNode(nodeId);
    openSheet({ kind: 'form', nodeId, shouldShowErrors });
  }

  function openPalette(placement: NodePlacement): void {
    openSheet({ kind: 'palette', placement });
  }

  function revealNode(nodeId: string): void {
    const node = getNode(getDraft(), nodeId);
    selectNode(nodeId);
    // Selecting can add a button above the toolbar; the canvas learns its inset on the next render.
    requestAnimationFrame(() => canvasRef.current?.revealNode(node));
  }

  function showNode(nodeId: string): void {
    selectNode(nodeId);
    canvasRef.current?.centerNode(getNode(getDraft(), nodeId));
  }

  function openNodeErrors(nodeId: string): void {
    if (getDraft().nodes.some(({ id }) => id === nodeId)) {
      showNode(nodeId);
      openForm(nodeId, true);
    }
  }

  function fitToScreen(): void {
    canvasRef.current?.fitWorkflow(getDraft());
  }

  function placeNode(
    draft: Workflow,
    node: WorkflowNode,
    placement: NodePlacement,
  ): Workflow {
    switch (placement.kind) {
      case 'afterPort':
        return addNodeAfter(draft, node, placement.source, placement.center);
      case 'onEdge':
        return insertNode(draft, node, placement.edge);
      case 'center':
        return addNode(
          draft,
          node,
          canvasRef.current?.getCenter() ?? { x: 0, y: 0 },
        );
    }
  }

  function startSetup(nodeId: string): void {
    if (isIncomplete(nodeId) || needsInput(getNode(getDraft(), nodeId))) {
      openForm(nodeId, false);
    }
  }

  async function finishConnection(
    source: EdgeSource,
    newNodeId: string | null,
  ): Promise<void> {
    const changedNode = await askErrorPortQuestion(getDraft(), source);
    if (changedNode) {
      tryEdit(draft => updateNode(draft, changedNode));
    }
    if (newNodeId !== null) {
      startSetup(newNodeId);
    }
  }

  function addPaletteNode(
    type: string,
    variantId: string,
    placement: NodePlacement,
  ): void {
    const node = createNodeFromVariant(
      type,
      variantId,
      getDefinition(type).category === 'ai'
        ? services.ai.getNewNodeConfig()
        : {},
    );
    if (!tryEdit(draft => placeNode(draft, node, placement))) {
      return;
    }
    revealNode(node.id);
    // The form of an unconnected step would have no outputs to offer.
    if (placement.kind === 'afterPort') {
      void finishConnection(placement.source, node.id);
    } else if (placement.kind === 'onEdge' || isTriggerNode(node)) {
      startSetup(node.id);
    } else {
      pendingNodeIds.add(node.id);
    }
  }

  function connect(source: EdgeSource, toNodeId: string): void {
    if (tryEdit(draft => connectNodes(draft, source, toNodeId))) {
      const isNew = pendingNodeIds.delete(toNodeId);
      void finishConnection(source, isNew ? toNodeId : null);
    }
  }

  function handleNodeAction(nodeId: string, action: NodeAction): void {
    switch (action) {
      case 'open':
        return openForm(nodeId, isIncomplete(nodeId));
      case 'menu':
        selectNode(nodeId);
        return openSheet({ kind: 'nodeMenu', nodeId });
      case 'connect':
        return openSheet({ kind: 'connect', nodeId });
      case 'delete':
        return applyEdit(draft => deleteNode(draft, nodeId));
      case 'duplicate': {
        const copyId = createId();
        if (tryEdit(draft => duplicateNode(draft, nodeId, copyId))) {
          revealNode(copyId);
        }
      }
    }
  }

  /** Goes to the problem after the selected node's; warnings count once no error is left. */
  function showNextProblem(): void {
    const problems = listMostSevereProblems(
      validateWorkflow(getDraft(), getValidationContext()),
    );
    const { selectedNodeId, draft } = store.getState();
    const selectedIndex = problems
      .map(({ nodeId }) => nodeId)
      .lastIndexOf(selectedNodeId);
    const problem = problems[(selectedIndex + 1) % problems.length];
    if (!draft.nodes.some(isTriggerNode)) {
      openPalette({ kind: 'center', category: 'trigger' });
    } else if (problem?.nodeId) {
      const { nodeId, severity, isStructural, message } = problem;
      if (severity === 'error' && !isStructural && isIncomplete(nodeId)) {
        openNodeErrors(nodeId);
      } else {
        showNode(nodeId);
        showToast({ tone: severity, message });
      }
    }
  }

  return {
    openPalette,
    showNode,
    openNodeErrors,
    setUpNode(nodeId) {
      showNode(nodeId);
      openForm(nodeId, false);
    },
    showNextProblem,
    fitToScreen,
    addNode: addPaletteNode,
    updateNode: node => tryEdit(draft => updateNode(draft, node)),
    deleteEdge: edgeId => applyEdit(draft => deleteEdge(draft, edgeId)),
    tidyUp() {
      tryEdit(autoLayout);
      fitToScreen();
    },
    async renameWorkflow() {
      const name = await promptForWorkflowName(getDraft().name);
      if (name !== null) {
        applyEdit(draft => ({ ...draft, name }));
      }
    },
    onNodeAction: handleNodeAction,
    onNodeMove: (nodeId, offset) =>
      tryEdit(draft => moveNode(draft, nodeId, offset)),
    onConnect: connect,
    onAddAfter(source, point) {
      // The new card's input port goes where the connection was dropped.
      const center = point && { x: point.x, y: point.y + CARD_HEIGHT / 2 };
      openPalette({ kind: 'afterPort', source, center });
    },
    onEdgePress: edge => openSheet({ kind: 'edgeMenu', edge }),
    onBackgroundPress: () => selectNode(null),
  };
}
