import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import type { Edge, Workflow } from '../../model/workflow';
import { NODE_CATEGORIES } from '../../nodes/definition';
import { isTriggerNode } from '../../nodes/registry';
import type { EditorStore, NodePlacement } from '../../store/editorStore';
import { getNode } from '../../workflow/edits/nodeEdits';
import { ConnectSheet } from './ConnectSheet';
import { EdgeMenuSheet } from './EdgeMenuSheet';
import { formatEdge, formatSource } from './edgeNames';
import type { EditorCommands } from './editorCommands';
import { NodeListSheet } from './NodeListSheet';
import { NodeMenuSheet } from './NodeMenuSheet';
import { NodePalette } from './NodePalette';

interface EditorSheetsProps {
  store: EditorStore;
  commands: EditorCommands;
}

const STEP_CATEGORIES = NODE_CATEGORIES.filter(name => name !== 'trigger');

function listNodeEdges({ edges }: Workflow, nodeId: string): Edge[] {
  return edges.filter(
    ({ fromNodeId, toNodeId }) => fromNodeId === nodeId || toNodeId === nodeId,
  );
}

/** Renders the open palette, menu or node list. */
export function EditorSheets({
  store,
  commands,
}: EditorSheetsProps): ReactElement | null {
  const { draft, sheet, openSheet, closeSheet } = useStore(store);
  if (!sheet || sheet.kind === 'form') {
    return null;
  }
  const closeCurrentSheet = (): void => closeSheet(sheet);

  function renderPalette(placement: NodePlacement): ReactElement {
    const source =
      placement.kind === 'onEdge'
        ? placement.edge
        : placement.kind === 'afterPort' && placement.source;
    return (
      <NodePalette
        subtitle={
          source
            ? t('canvas.palette.after', { source: formatSource(draft, source) })
            : undefined
        }
        categories={source ? STEP_CATEGORIES : NODE_CATEGORIES}
        hasTrigger={draft.nodes.some(isTriggerNode)}
        initialCategory={
          placement.kind === 'center' ? placement.category : undefined
        }
        onSelect={(type, variantId) =>
          commands.addNode(type, variantId, placement)
        }
        onClose={closeCurrentSheet}
      />
    );
  }

  switch (sheet.kind) {
    case 'palette':
      return renderPalette(sheet.placement);
    case 'nodeMenu':
      return (
        <NodeMenuSheet
          node={getNode(draft, sheet.nodeId)}
          isConnected={listNodeEdges(draft, sheet.nodeId).length > 0}
          onAction={action => commands.onNodeAction(sheet.nodeId, action)}
          onDisconnect={() =>
            openSheet({ kind: 'disconnect', nodeId: sheet.nodeId })
          }
          onClose={closeCurrentSheet}
        />
      );
    case 'edgeMenu':
      return (
        <EdgeMenuSheet
          edgeName={formatEdge(draft, sheet.edge)}
          onInsertNode={() =>
            commands.openPalette({ kind: 'onEdge', edge: sheet.edge })
          }
          onDelete={() => commands.deleteEdge(sheet.edge.id)}
          onClose={closeCurrentSheet}
        />
      );
    case 'connect':
      return (
        <ConnectSheet
          workflow={draft}
          node={getNode(draft, sheet.nodeId)}
          commands={commands}
          onClose={closeCurrentSheet}
        />
      );
    case 'disconnect':
      return (
        <NodeListSheet
          title={t('canvas.disconnect')}
          subtitle={getNode(draft, sheet.nodeId).label}
          onClose={closeCurrentSheet}
          items={listNodeEdges(draft, sheet.nodeId).map(edge => ({
            node: getNode(
              draft,
              edge.toNodeId === sheet.nodeId ? edge.fromNodeId : edge.toNodeId,
            ),
            description: formatEdge(draft, edge),
            onPress: () => commands.deleteEdge(edge.id),
          }))}
        />
      );
    case 'find':
      return (
        <NodeListSheet
          title={t('canvas.findNode')}
          onClose={closeCurrentSheet}
          items={draft.nodes.map(node => ({
            node,
            onPress: () => commands.showNode(node.id),
          }))}
        />
      );
  }
}
