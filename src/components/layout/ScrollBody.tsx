import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

/** Room below the caret for the field's error and a `BottomActionBar`, which rises with the keyboard. */
const KEYBOARD_CLEARANCE = 128;

/** A screen's padded, scrolling content. It keeps the focused field and its error above the keyboard. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
