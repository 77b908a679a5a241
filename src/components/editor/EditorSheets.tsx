import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import type { Edge, Workflow, WorkflowNode } from '../../model/workflow';
import { NODE_CATEGORIES } from '../../nodes/definition';
import {
  getDefinition,
  getVariant,
  getVariantId,
  isTriggerNode,
} from '../../nodes/registry';
import type { EditorStore, NodePlacement } from '../../store/editorStore';
import { getNode } from '../../workflow/edits/nodeEdits';
import type { NodeAction } from '../canvas/canvasEvents';
import { NODE_ICONS } from '../nodes/nodeIcons';
import { ActionMenuSheet } from '../shared';
import { ConnectSheet } from './ConnectSheet';
import { formatEdge, formatSource } from './edgeNames';
import type { EditorCommands } from './editorCommands';
import { NodeListSheet } from './NodeListSheet';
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
  const close = (): void => closeSheet(sheet);

  function renderNodeMenu(node: WorkflowNode): ReactElement {
    const { title, iconName } = getVariant(node.type, getVariantId(node));
    const { category } = getDefinition(node.type);
    const createHandler = (action: NodeAction) => () =>
      commands.onNodeAction(node.id, action);
    return (
      <ActionMenuSheet
        isOpen
        title={node.label}
        subtitle={
          title === node.label ? t(`forms.nodeTypes.${category}`) : title
        }
        icon={NODE_ICONS[iconName]}
        tone={category}
        onRequestClose={close}
        actions={[
          {
            label: t('common.edit'),
            icon: Pencil,
            onPress: createHandler('open'),
          },
          {
            label: t('canvas.menu.connect'),
            icon: Spline,
            onPress: createHandler('connect'),
          },
          {
            label: t('canvas.menu.disconnect'),
            icon: Unlink,
            isDisabled: listNodeEdges(draft, node.id).length === 0,
            onPress: () => openSheet({ kind: 'disconnect', nodeId: node.id }),
          },
          {
            label: t('common.duplicate'),
            icon: Copy,
            onPress: createHandler('duplicate'),
          },
          {
            label: t('common.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: createHandler('delete'),
          },
        ]}
      />
    );
  }

  function renderEdgeMenu(edge: Edge): ReactElement {
    return (
      <ActionMenuSheet
        isOpen
        title={formatEdge(draft, edge)}
        subtitle={t('canvas.menu.connection')}
        icon={Spline}
        onRequestClose={close}
        actions={[
          {
            label: t('canvas.menu.insertNode'),
            icon: BetweenHorizontalStart,
            onPress: () => commands.openPalette({ kind: 'onEdge', edge }),
          },
          {
            label: t('canvas.menu.deleteConnection'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => commands.deleteEdge(edge.id),
          },
        ]}
      />
    );
  }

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
        onClose={close}
      />
    );
  }

  switch (sheet.kind) {
    case 'palette':
      return renderPalette(sheet.placement);
    case 'nodeMenu':
      return renderNodeMenu(getNode(draft, sheet.nodeId));
    case 'edgeMenu':
      return renderEdgeMenu(sheet.edge);
    case 'connect':
      return (
        <ConnectSheet
          workflow={draft}
          node={getNode(draft, sheet.nodeId)}
          commands={commands}
          onClose={close}
        />
      );
    case 'disconnect':
      return (
        <NodeListSheet
          title={t('canvas.disconnect')}
          subtitle={getNode(draft, sheet.nodeId).label}
          onClose={close}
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
          onClose={close}
          items={draft.nodes.map(node => ({
            node,
            onPress: () => commands.showNode(node.id),
          }))}
        />
      );
  }
}
