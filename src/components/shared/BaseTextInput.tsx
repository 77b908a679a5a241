import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SheetContext } from './sheet/SheetContext';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unstyled input that reports its focus to the enclosing sheet, if any. */
export function BaseTextInput({
  value,
  onChangeText,
  ...inputProps
}: BaseTextInputProps): ReactElement {
  const isInSheet = useContext(SheetContext) !== null;
  // State held outside a sheet reaches its content one commit late. Rendering
  // the stale `value` in between would revert the text and move the cursor.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useLayoutEffect(() => setPendingText(null), [pendingText]);

  if (!isInSheet) {
    return (
      <TextInput {...inputProps} value={value} onChangeText={onChangeText} />
    );
  }
  // The library types its ref as gesture-handler's wrapper; the instance is React Native's TextInput.
  const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;
  return (
    <SheetTextInput
      {...inputProps}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={text => {
        setPendingText(text);
        onChangeText?.(text);
      }}
    />
  );
}
