import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import type { PromptOptions } from '../../../store/dialogs';
import { spacing } from '../../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../TextField';
import { DialogFrame } from './DialogFrame';

interface PromptDialogProps extends PromptOptions {
  onClose: (text: string | null) => void;
}

export function PromptDialog({
  title,
  message,
  initialValue = '',
  confirmLabel = t('common.save'),
  validate,
  onClose,
  ...fieldProps
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validate?.(text.trim());

  function submitText(): void {
    setHasSubmitted(true);
    if (!error) {
      onClose(text.trim());
    }
  }

  return (
    <DialogFrame
      title={title}
      message={message}
      // A stray tap outside must not discard typed text.
      onBackdropPress={text === initialValue ? () => onClose(null) : undefined}
      actions={
        <ButtonRow>
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={() => onClose(null)}
          />
          <Button label={confirmLabel} onPress={submitText} />
        </ButtonRow>
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        value={text}
        error={hasSubmitted ? error : null}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={styles.field}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ field: { marginTop: spacing.xs } });
