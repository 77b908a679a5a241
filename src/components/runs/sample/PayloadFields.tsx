import type { ReactElement } from 'react';
import { t } from '../../../i18n';
import type { JsonObject } from '../../../model/json';
import type { TriggerDefinition } from '../../../nodes/definition';
import type { FieldDescriptor } from '../../../nodes/fields';
import { getFieldComponent } from '../../fields/fieldComponents';
import { CollapsibleSection, TextField } from '../../shared';
import type { PayloadDraft } from './usePayloadDraft';

interface PayloadFieldsProps {
  trigger: TriggerDefinition<JsonObject>;
  draft: PayloadDraft;
}

/** The trigger's payload form, or a JSON editor. */
export function PayloadFields({
  trigger,
  draft,
}: PayloadFieldsProps): ReactElement {
  if (trigger.payloadEditor === 'json') {
    return (
      <TextField
        isMono
        multiline
        label={t('runs.sample.json')}
        value={draft.typedJson ?? JSON.stringify(draft.payload, null, 2)}
        error={draft.jsonError}
        onChangeText={draft.setTypedJson}
      />
    );
  }

  function renderField(field: FieldDescriptor): ReactElement {
    const FieldComponent = getFieldComponent(field);
    return (
      <FieldComponent
        key={field.name}
        field={field}
        value={draft.payload[field.name]}
        onChange={value => draft.setProperty(field.name, value)}
        onChangeField={draft.setProperty}
        error={undefined}
        config={draft.payload}
        resolveSample={template => template}
      />
    );
  }

  const fields = trigger.getPayloadFields?.() ?? [];
  const advancedFields = fields.filter(field => field.isAdvanced);
  return (
    <>
      {fields.filter(field => !field.isAdvanced).map(renderField)}
      {advancedFields.length > 0 && (
        <CollapsibleSection>
          {advancedFields.map(renderField)}
        </CollapsibleSection>
      )}
    </>
  );
}
