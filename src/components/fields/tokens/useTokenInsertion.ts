import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import {
  insertToken,
  type TextSelection,
} from '../../../workflow/samples/insertToken';

interface TokenInsertion {
  inputProps: Pick<
    TextInputProps,
    'value' | 'selection' | 'onChangeText' | 'onSelectionChange'
  >;
  insertAtCursor(token: string): void;
}

/** Tracks an input's cursor, and controls it only to place it behind an inserted token. */
export function useTokenInsertion(
  value: string,
  onChange: (value: string) => void,
): TokenInsertion {
  const selectionRef = useRef<TextSelection | null>(null);
  const [insertion, setInsertion] = useState<{
    text: string;
    selection: TextSelection;
  } | null>(null);

  return {
    inputProps: {
      value,
      selection: insertion?.text === value ? insertion.selection : undefined,
      onChangeText(text) {
        // Deleting forward or replacing all text may report no selection change.
        const previousEnd = selectionRef.current?.end ?? value.length;
        const offset = Math.max(0, previousEnd + text.length - value.length);
        selectionRef.current = { start: offset, end: offset };
        setInsertion(null);
        onChange(text);
      },
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setInsertion(null);
      },
    },
    insertAtCursor(token) {
      const { text, cursorOffset } = insertToken(
        value,
        selectionRef.current,
        token,
      );
      const selection = { start: cursorOffset, end: cursorOffset };
      selectionRef.current = selection;
      setInsertion({ text, selection });
      onChange(text);
    },
  };
}
