import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { isSameName } from '../../storage/tables/tableNames';
import { formatExample } from '../fields/formatExample';
import { Chip, ChipRow, Field, TextField } from '../shared';

interface NamePickerProps {
  label: string;
  names: string[];
  value: string;
  onChange(value: string): void;
  /** The chip that opens the text input. */
  otherLabel: string;
  /** Adds a chip for the empty value. */
  noneLabel?: string;
  example: string;
  hint?: string;
  error?: string;
}

/** Picks one of `names`, or takes a typed name. Without names it is a text input. */
export function NamePicker({
  label,
  names,
  value,
  onChange,
  otherLabel,
  noneLabel,
  example,
  hint,
  error,
}: NamePickerProps): ReactElement {
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const selectedName = names.includes(value)
    ? value
    : names.find(name => isSameName(name, value));
  const isTyping =
    isOtherChosen ||
    names.length === 0 ||
    (value !== '' && selectedName === undefined);

  function renderChip(name: string, chipLabel: string): ReactElement {
    return (
      <Chip
        key={name}
        role="radio"
        label={chipLabel}
        isSelected={!isTyping && name === (selectedName ?? '')}
        onPress={() => {
          setIsOtherChosen(false);
          onChange(name);
        }}
      />
    );
  }

  return (
    <Field label={label} {...(!isTyping && { hint, error })}>
      {names.length > 0 && (
        <ChipRow role="radiogroup" aria-label={label}>
          {noneLabel !== undefined && renderChip('', noneLabel)}
          {names.map(name => renderChip(name, name))}
          <Chip
            role="radio"
            icon={Plus}
            label={otherLabel}
            isSelected={isTyping}
            onPress={() => {
              setIsOtherChosen(true);
              onChange(isTyping ? value : '');
            }}
          />
        </ChipRow>
      )}
      {isTyping && (
        <TextField
          aria-label={label}
          hint={hint}
          error={error}
          placeholder={formatExample(example)}
          autoCapitalize="none"
          autoFocus={isOtherChosen}
          value={value}
          onChangeText={text => {
            // Typing through an existing name must not hide the input.
            setIsOtherChosen(true);
            onChange(text);
          }}
        />
      )}
    </Field>
  );
}
