import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { promptConfigSchema } from '../../nodes/ai/promptConfig';
import type { FieldProps } from '../fields/fieldProps';
import { Field } from '../shared';
import { ModelPicker } from './ModelPicker';
import { useProviderState } from './useProviderState';

export function AiModelField({
  field,
  value,
  config,
  error,
  onChange,
}: FieldProps): ReactElement {
  const provider = promptConfigSchema.shape.provider.parse(config.provider);
  const model = promptConfigSchema.shape.model.parse(value);
  const settingsChoice = {
    value: '',
    title: t('ai.model.fromSettings'),
    subtitle: useProviderState(provider).model,
  };
  return (
    <Field label={field.label} error={error}>
      <ModelPicker
        provider={provider}
        choice={
          model === ''
            ? settingsChoice
            : {
                value: model,
                title: model,
                subtitle: t('ai.model.onlyThisStep'),
              }
        }
        settingsChoice={settingsChoice}
        onChange={onChange}
      />
    </Field>
  );
}
