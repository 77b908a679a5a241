import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Chip } from './Chip';
import { OptionSheet, type SheetOption } from './sheet/OptionSheet';

interface DropdownChipProps<Value extends string | null> {
  /** The sheet's title, and the start of the chip's accessible name. */
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  /** Tints the chip, as for an active filter. */
  isSelected?: boolean;
  onOpen?(): void;
  onValueChange(value: Value): void;
}

/** Shows the chosen option, and opens the list of options. */
export function DropdownChip<Value extends string | null>({
  isSelected,
  onOpen,
  ...sheetProps
}: DropdownChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find(option => option.value === value)?.label ?? '';

  return (
    <>
      <Chip
        variant="dropdown"
        label={label}
        aria-label={t('common.labelledValue', { label: title, value: label })}
        isSelected={isSelected}
        onPress={() => {
          setIsOpen(true);
          onOpen?.();
        }}
      />
      <OptionSheet
        {...sheetProps}
        isOpen={isOpen}
        onRequestClose={() => setIsOpen(false)}
      />
    </>
  );
}
