import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTheme, type Tone } from '../../../theme';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

type OptionValue = string | number | null;

export interface SheetOption<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of an icon badge. */
  leading?: ReactElement;
}

interface OptionSheetProps<Value extends OptionValue> extends Pick<
  SheetProps,
  'isOpen' | 'onRequestClose' | 'title' | 'subtitle'
> {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onValueChange: (value: Value) => void;
}

/** A single choice. Choosing an option calls `onRequestClose`, then `onValueChange`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onValueChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              titleTone={isSelected ? 'primary' : undefined}
              subtitle={option.description}
              icon={option.icon}
              tone={option.tone}
              leading={option.leading}
              trailing={
                isSelected && <Check size={20} color={colors.primary} />
              }
              onPress={() => {
                sheetProps.onRequestClose();
                onValueChange(option.value);
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
