import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import {
  AI_PROVIDERS,
  getProviderName,
  type AiProvider,
} from '../../model/aiProvider';
import { promptConfigSchema } from '../../nodes/ai/promptConfig';
import { hasUsableKey } from '../../storage/ai/providerKeyRepository';
import type { FieldProps } from '../fields/fieldProps';
import { Field, ListRow, SegmentedControl } from '../shared';
import { useProviderState } from './useProviderState';

const PROVIDER_OPTIONS = AI_PROVIDERS.map(provider => ({
  value: provider,
  label: getProviderName(provider),
}));

export function AiProviderField({
  field,
  value,
  error,
  onChange,
  onChangeField,
}: FieldProps): ReactElement {
  const navigation = useAppNavigation();
  const provider = promptConfigSchema.shape.provider.parse(value);
  const state = useProviderState(provider);
  const addKeyLabel = t('ai.form.addKey', {
    provider: getProviderName(provider),
  });

  function changeProvider(newProvider: AiProvider): void {
    if (newProvider !== provider) {
      onChange(newProvider);
      // A model id belongs to one provider.
      onChangeField('model', '');
    }
  }

  return (
    <Field label={field.label} error={error}>
      <SegmentedControl
        label={field.label}
        options={PROVIDER_OPTIONS}
        value={provider}
        onValueChange={changeProvider}
      />
      {!hasUsableKey(state) && (
        <ListRow
          position="only"
          icon={KeyRound}
          tone="warning"
          titleTone="warning"
          title={addKeyLabel}
          aria-label={addKeyLabel}
          subtitle={
            state.keyStatus === 'unreadable'
              ? t('ai.settings.keyUnreadable')
              : t('ai.form.noKey')
          }
          hasChevron
          onPress={() => navigation.navigate('ProviderSettings', { provider })}
        />
      )}
    </Field>
  );
}
