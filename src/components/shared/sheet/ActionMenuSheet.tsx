import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionMenuSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onRequestClose' | 'title' | 'subtitle' | 'icon' | 'tone'
> {
  actions: readonly MenuAction[];
}

/** Choosing an action calls `onRequestClose`, then the action's `onPress`. */
export function ActionMenuSheet({
  actions,
  ...sheetProps
}: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isBodyDraggable>
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            titleTone={action.isDestructive ? 'error' : undefined}
            isDisabled={action.isDisabled}
            onPress={() => {
              sheetProps.onRequestClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
