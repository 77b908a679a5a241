import { useContext, type ReactElement } from 'react';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatTime';
import type { JsonObject } from '../../model/json';
import type { ConfigProblem } from '../../nodes/definition';
import type { FieldDescriptor } from '../../nodes/fields';
import { getDefinition } from '../../nodes/registry';
import { resolveSample } from '../../workflow/samples/tokenSources';
import { AppText, Banner, CollapsibleSection, TextField } from '../shared';
import { getFieldComponent } from './fieldComponents';
import { ScrollTarget } from './FormScroll';
import { RowDraftsContext } from './kinds/keyValueRows';
import { getDraftVariant, LABEL_FIELD_NAME } from './nodeFormRules';
import { TokenScopeContext } from './tokens/TokenScope';
import type { NodeForm } from './useNodeForm';

interface NodeFieldsProps {
  form: NodeForm;
  /** The problems to display. */
  problems: ConfigProblem[];
}

/** Lists the values that are clear without their label, such as "256 tokens". */
function summarizeFields(
  fields: FieldDescriptor[],
  config: JsonObject,
): string {
  return fields
    .flatMap(field => {
      const value = config[field.name];
      if (typeof value !== 'number' || value === 0) {
        return [];
      }
      if (field.kind === 'duration') {
        return formatDuration(value);
      }
      return field.kind === 'number' && field.unit
        ? `${value} ${field.unit}`
        : [];
    })
    .join(' · ');
}

/** The inputs of a node's form: its fields, its name, then the advanced fields. */
export function NodeFields({ form, problems }: NodeFieldsProps): ReactElement {
  const { sources } = useContext(TokenScopeContext);
  const { config, draftNode } = form;
  const fields = getDefinition(draftNode.type).getFields(config);
  const advancedFields = fields.filter(field => field.isAdvanced);
  const errors = new Map(
    problems.map(({ fieldName, message }) => [fieldName, message]),
  );
  const hasAdvancedError = advancedFields.some(({ name }) => errors.has(name));
  const fieldlessProblems = problems.filter(
    ({ fieldName }) =>
      fieldName !== LABEL_FIELD_NAME &&
      !fields.some(({ name }) => name === fieldName),
  );

  function renderField(field: FieldDescriptor): ReactElement {
    const FieldComponent = getFieldComponent(field);
    return (
      <ScrollTarget key={`${field.kind}/${field.name}`} name={field.name}>
        <FieldComponent
          field={field}
          value={config[field.name]}
          onChange={value => form.setFieldValue(field.name, value)}
          onChangeField={form.setFieldValue}
          error={errors.get(field.name)}
          config={config}
          resolveSample={template => resolveSample(sources, template)}
        />
      </ScrollTarget>
    );
  }

  return (
    <RowDraftsContext value={form}>
      {fields.length === 0 && (
        <AppText tone="muted">
          {getDraftVariant(draftNode.type, config).description}
        </AppText>
      )}
      {fields.filter(field => !field.isAdvanced).map(renderField)}
      <ScrollTarget name={LABEL_FIELD_NAME}>
        <TextField
          label={t('forms.nodeName')}
          error={errors.get(LABEL_FIELD_NAME)}
          value={draftNode.label}
          onChangeText={form.setLabel}
        />
      </ScrollTarget>
      {advancedFields.length > 0 && (
        <CollapsibleSection
          summary={summarizeFields(advancedFields, config)}
          shouldExpand={hasAdvancedError}
          isLocked={hasAdvancedError}
        >
          {advancedFields.map(renderField)}
        </CollapsibleSection>
      )}
      {fieldlessProblems.map(({ fieldName, message }) => (
        <ScrollTarget key={fieldName} name={fieldName}>
          <Banner tone="error" text={message} />
        </ScrollTarget>
      ))}
    </RowDraftsContext>
  );
}
