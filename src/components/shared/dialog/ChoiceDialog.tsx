import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DialogOptions } from '../../../store/dialogs';
import { spacing } from '../../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DialogFrame } from './DialogFrame';

const MAX_ACTIONS_IN_ROW = 2;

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
  const buttons = actions.map(({ id, label, variant = 'text' }) => (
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
        actions.length > MAX_ACTIONS_IN_ROW ? (
          <View style={styles.stack}>{buttons}</View>
        ) : (
          <ButtonRow>{buttons}</ButtonRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
