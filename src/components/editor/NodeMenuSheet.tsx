import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { WorkflowNode } from '../../model/workflow';
import { getDefinition, getVariant, getVariantId } from '../../nodes/registry';
import type { NodeAction } from '../canvas/canvasEvents';
import { NODE_ICONS } from '../nodes/nodeIcons';
import { ActionMenuSheet } from '../shared';

interface NodeMenuSheetProps {
  node: WorkflowNode;
  isConnected: boolean;
  onAction(action: NodeAction): void;
  onDisconnect(): void;
  onClose(): void;
}

export function NodeMenuSheet({
  node,
  isConnected,
  onAction,
  onDisconnect,
  onClose,
}: NodeMenuSheetProps): ReactElement {
  const { title, iconName } = getVariant(node.type, getVariantId(node));
  const { category } = getDefinition(node.type);
  return (
    <ActionMenuSheet
      isOpen
      title={node.label}
      subtitle={title === node.label ? t(`forms.nodeTypes.${category}`) : title}
      icon={NODE_ICONS[iconName]}
      tone={category}
      onRequestClose={onClose}
      actions={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => onAction('open'),
        },
        {
          label: t('canvas.menu.connect'),
          icon: Spline,
          onPress: () => onAction('connect'),
        },
        {
          label: t('canvas.menu.disconnect'),
          icon: Unlink,
          isDisabled: !isConnected,
          onPress: onDisconnect,
        },
        {
          label: t('common.duplicate'),
          icon: Copy,
          onPress: () => onAction('duplicate'),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onAction('delete'),
        },
      ]}
    />
  );
}
