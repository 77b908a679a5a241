import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { ActionMenuSheet } from '../shared';

interface EdgeMenuSheetProps {
  edgeName: string;
  onInsertNode(): void;
  onDelete(): void;
  onClose(): void;
}

export function EdgeMenuSheet({
  edgeName,
  onInsertNode,
  onDelete,
  onClose,
}: EdgeMenuSheetProps): ReactElement {
  return (
    <ActionMenuSheet
      isOpen
      title={edgeName}
      subtitle={t('canvas.menu.connection')}
      icon={Spline}
      onRequestClose={onClose}
      actions={[
        {
          label: t('canvas.menu.insertNode'),
          icon: BetweenHorizontalStart,
          onPress: onInsertNode,
        },
        {
          label: t('canvas.menu.deleteConnection'),
          icon: Trash,
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
