import type { ComponentType } from 'react';
import type { FieldDescriptor, FieldKind } from '../../nodes/fields';
import { AiModelField } from '../ai/AiModelField';
import { AiProviderField } from '../ai/AiProviderField';
import { ExtractionFieldsField } from '../ai/ExtractionFieldsField';
import { AmountPreviewField } from '../data/AmountPreviewField';
import { ColumnField } from '../data/ColumnField';
import { RowFilterField } from '../data/RowFilterField';
import { TableField } from '../data/TableField';
import { AppField } from '../triggers/AppField';
import { AppsField } from '../triggers/AppsField';
import { TimeField } from '../triggers/TimeField';
import { WeekdaysField } from '../triggers/WeekdaysField';
import { JsonPathField } from '../web/JsonPathField';
import { WebhookPathField } from '../webhooks/WebhookPathField';
import type { FieldKindProps, FieldProps } from './fieldProps';
import { ChoiceField } from './kinds/ChoiceField';
import { DurationField } from './kinds/DurationField';
import { KeyValueField } from './kinds/KeyValueField';
import { NumberField } from './kinds/NumberField';
import { PlainTextField } from './kinds/PlainTextField';
import { TemplateField } from './kinds/TemplateField';
import { TextListField } from './kinds/TextListField';
import { ToggleField } from './kinds/ToggleField';

const FIELD_COMPONENTS: {
  [Kind in FieldKind]: ComponentType<FieldKindProps<Kind>>;
} = {
  text: PlainTextField,
  template: TemplateField,
  choice: ChoiceField,
  toggle: ToggleField,
  number: NumberField,
  duration: DurationField,
  textList: TextListField,
  keyValue: KeyValueField,
  aiProvider: AiProviderField,
  aiModel: AiModelField,
  extractionFields: ExtractionFieldsField,
  jsonPath: JsonPathField,
  amountPreview: AmountPreviewField,
  table: TableField,
  column: ColumnField,
  rowFilter: RowFilterField,
  app: AppField,
  apps: AppsField,
  time: TimeField,
  weekdays: WeekdaysField,
  webhookPath: WebhookPathField,
};

export function getFieldComponent(
  field: FieldDescriptor,
): ComponentType<FieldProps> {
  // TypeScript cannot correlate the looked-up component with `field.kind`.
  return FIELD_COMPONENTS[field.kind] as ComponentType<FieldProps>;
}
