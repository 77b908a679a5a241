import type { JsonObject, JsonValue } from '../../model/json';
import type { FieldDescriptor, FieldKind } from '../../nodes/fields';

/** What the form hands to the component of each field. */
export interface FieldProps<Field extends FieldDescriptor = FieldDescriptor> {
  field: Field;
  value: JsonValue | undefined;
  onChange(value: JsonValue): void;
  /** Sets another property of the config, such as one that this field invalidates. */
  onChangeField(name: string, value: JsonValue): void;
  error: string | undefined;
  /** The whole form's current values. */
  config: JsonObject;
  /** Resolves `template` from the latest upstream values, or else from examples. */
  resolveSample(template: string): JsonValue;
}

/** The props of the component for fields of `Kind`. */
export type FieldKindProps<Kind extends FieldKind> = FieldProps<
  FieldDescriptor & { kind: Kind }
>;
