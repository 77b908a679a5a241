import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DialogOptions } from '../../../store/dialogs';
import { spacing } from '../../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DialogFrame } from './DialogFrame';

const MAX_ACTIONS_IN_ROW = 2;
/** Above this, a two-word label wraps in half of a 360 dp dialog. */
const MAX_FONT_SCALE_IN_ROW = 1.15;

interface ChoiceDialogProps extends DialogOptions {
  onClose: (actionId: string | null) => void;
}

export function ChoiceDialog({
  title,
  message,
  actions,
  onClose,
}: ChoiceDialogProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  const { fontScale } = useWindowDimensions();
  const isStacked =
    actions.length > MAX_ACTIONS_IN_ROW || fontScale > MAX_FONT_SCALE_IN_ROW;
  // The confirming action is last in a row, and first in a stack.
  const orderedActions =
    isStacked && actions.length <= MAX_ACTIONS_IN_ROW
      ? [...actions].reverse()
      : actions;
  const buttons = orderedActions.map(({ id, label, variant = 'text' }) => (
    <Button
      key={id}
      label={label}
      variant={variant}
      onPress={() => onClose(id)}
    />
  ));
  return (
    <DialogFrame
      title={title}
      message={message}
      onBackdropPress={() => onClose(null)}
      actions={
        isStacked ? (
          <View style={styles.stack}>{buttons}</View>
        ) : (
          <ButtonRow>{buttons}</ButtonRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
