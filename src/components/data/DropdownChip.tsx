import { useState, type ReactElement } from 'react';
import { Chip, OptionSheet, type SheetOption } from '../shared';

interface DropdownChipProps<Value extends string | null> {
  /** The sheet's title, and the start of the chip's accessible name. */
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onValueChange(value: Value): void;
}

/** Shows the chosen option, and opens the list of options. */
export function DropdownChip<Value extends string | null>(
  props: DropdownChipProps<Value>,
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    props.options.find(({ value }) => value === props.value)?.label ?? '';
  return (
    <>
      <Chip
        variant="dropdown"
        label={label}
        aria-label={`${props.title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...props}
        isOpen={isOpen}
        onRequestClose={() => setIsOpen(false)}
      />
    </>
  );
}
