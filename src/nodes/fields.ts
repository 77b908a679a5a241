interface BaseField {
  /** The config property that the field edits. */
  name: string;
  label: string;
  hint?: string;
  /** Shown under "More options". */
  isAdvanced?: boolean;
  /** Makes the field required; the error while it is empty, such as "Add a title". */
  requiredMessage?: string;
}

export interface ChoiceOption {
  value: string;
  label: string;
}

/** Plain text without tokens. */
interface TextField extends BaseField {
  kind: 'text';
  example: string;
  /** Turns off capitalization and autocorrection. */
  isCode?: boolean;
}

/** Text with tokens. */
interface TemplateField extends BaseField {
  kind: 'template';
  /** Without one, the empty input asks for a token. */
  example?: string;
  isMultiline?: boolean;
  isCode?: boolean;
  /** While empty, connecting the node inserts the nearest upstream output of this type. */
  prefillType?: 'text' | 'object' | 'any';
}

interface ChoiceField extends BaseField {
  kind: 'choice';
  options: ChoiceOption[];
  /** Scrolls the options on one line instead of wrapping them. */
  isSingleLine?: boolean;
}

/** An integer. A `duration` is in milliseconds, entered as a number and a unit. */
interface RangeField extends BaseField {
  kind: 'number' | 'duration';
  min: number;
  max: number;
  unit?: string;
}

/** A list of distinct short texts. */
interface TextListField extends BaseField {
  kind: 'textList';
  example: string;
  maxCount: number;
  /** Splits the typed text into items at each comma. */
  isCommaSeparated?: boolean;
  /** Offers the `options` of upstream outputs, such as classification labels. */
  shouldOfferUpstreamOptions?: boolean;
}

/** A map from plain names to text with tokens. */
interface KeyValueField extends BaseField {
  kind: 'keyValue';
  keyExample: string;
  valueExample?: string;
  addLabel: string;
  /** Offers each likely upstream output as a complete row. */
  shouldOfferUpstreamValues?: boolean;
}

interface ToggleField extends BaseField {
  kind: 'toggle';
  /** Asked when the `error` port gets its first edge while the toggle is off; confirming turns it on. */
  errorPortQuestion?: string;
}

/** A field whose component needs no further parameters. */
interface SimpleField extends BaseField {
  kind:
    | 'aiProvider'
    | 'aiModel'
    | 'extractionFields'
    | 'jsonPath'
    | 'amountPreview'
    | 'table'
    | 'column'
    | 'rowFilter'
    | 'app'
    | 'apps'
    | 'time'
    | 'weekdays'
    | 'webhookPath';
}

/** Describes one input of a node's form, for both the form and validation. */
export type FieldDescriptor =
  | TextField
  | TemplateField
  | ChoiceField
  | RangeField
  | TextListField
  | KeyValueField
  | ToggleField
  | SimpleField;

export type FieldKind = FieldDescriptor['kind'];
