import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { confirmDiscardChanges } from '../../store/dialogs';
import { showToast } from '../../store/toasts';
import {
  Banner,
  Button,
  Sheet,
  TextField,
  type TextFieldProps,
} from '../shared';
import { createSecretFormSchema, type SecretDraft } from './secretFormSchema';

interface SecretFormSheetProps {
  /** The secret whose value is entered. Without it, the form also asks for a name. */
  name?: string;
  initialHost: string;
  onSave?(name: string): void;
  onClose(): void;
}

/** Adds or replaces a secret. It is open while mounted, and never shows a stored value. */
export function SecretFormSheet({
  name,
  initialHost,
  onSave,
  onClose,
}: SecretFormSheetProps): ReactElement {
  const { secrets } = useServices();
  const [saveError, setSaveError] = useState<string | null>(null);
  const isNew = name === undefined;
  const usedNames = isNew
    ? secrets.state.getState().map(secret => secret.name)
    : null;
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm<SecretDraft>({
    defaultValues: { name: name ?? '', host: initialHost, value: '' },
    resolver: zodResolver(createSecretFormSchema(usedNames)),
  });

  async function saveSecret(secret: SecretDraft): Promise<void> {
    try {
      await secrets.saveSecret(secret);
      showToast({ message: t('web.secrets.saved') });
      onSave?.(secret.name);
      onClose();
    } catch (error) {
      setSaveError(getErrorMessage(error));
    }
  }

  async function requestClose(): Promise<void> {
    if (!isSubmitting && (!isDirty || (await confirmDiscardChanges()))) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={name ?? t('web.secrets.new')}
      subtitle={t('web.secrets.subtitle')}
      icon={LockKeyhole}
      tone="web"
      onRequestClose={requestClose}
      footer={
        <>
          {saveError && <Banner tone="error" text={saveError} />}
          <Button
            icon={Check}
            label={t('web.secrets.save')}
            isLoading={isSubmitting}
            onPress={handleSubmit(saveSecret)}
          />
        </>
      }
    >
      {isNew && (
        <SecretInput
          control={control}
          name="name"
          label={t('web.secrets.name')}
          placeholder={t('forms.example', { example: 'weather_key' })}
        />
      )}
      <SecretInput
        control={control}
        name="value"
        label={t('web.secrets.value')}
        hint={t('web.secrets.valueHint')}
        placeholder={t('web.secrets.valueExample')}
        autoComplete="off"
        isSecure
      />
      <SecretInput
        control={control}
        name="host"
        label={t('web.secrets.host')}
        hint={t('web.secrets.hostHint')}
        placeholder={t('forms.example', { example: 'api.example.com' })}
        keyboardType="url"
      />
    </Sheet>
  );
}

interface SecretInputProps extends TextFieldProps {
  control: Control<SecretDraft>;
  name: keyof SecretDraft;
}

function SecretInput({
  control,
  name,
  ...inputProps
}: SecretInputProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          isMono
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  );
}
