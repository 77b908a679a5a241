import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXTRACTION_TYPES, type ExtractionField } from '../../api/ai/aiClient';
import { t } from '../../i18n';
import {
  getExtractionFieldProblem,
  MAX_EXTRACTION_FIELD_COUNT,
  promptConfigSchema,
} from '../../nodes/ai/promptConfig';
import { spacing } from '../../theme';
import type { FieldProps } from '../fields/fieldProps';
import { AddEntryChip, RemoveEntryButton } from '../fields/listControls';
import { SuggestionChips } from '../fields/SuggestionChips';
import { Card, Chip, Field, OptionSheet, TextField } from '../shared';

const SUGGESTED_TYPES = ['number', 'text', 'date'] as const;

export function ExtractionFieldsField({
  field,
  value,
  error,
  onChange,
}: FieldProps): ReactElement {
  const fields = promptConfigSchema.shape.fields.parse(value);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const canAddField = fields.length < MAX_EXTRACTION_FIELD_COUNT;
  const problems = fields.map((_, index) =>
    error ? getExtractionFieldProblem(fields, index) : null,
  );
  const suggestions = SUGGESTED_TYPES.map(type => ({
    type,
    ...t(`ai.extraction.suggestions.${type}`, { returnObjects: true }),
  })).filter(
    suggestion => !fields.some(({ name }) => name === suggestion.name),
  );

  function addField(newField: ExtractionField): void {
    setAddedIndex(newField.name === '' ? fields.length : null);
    onChange([...fields, newField]);
  }

  return (
    <Field
      label={field.label}
      hint={field.hint}
      error={problems.some(Boolean) ? null : error}
    >
      {fields.map((entry, index) => (
        <ExtractionFieldCard
          key={index}
          number={index + 1}
          entry={entry}
          error={problems[index]}
          shouldFocus={index === addedIndex}
          onChange={newEntry =>
            onChange(fields.map(other => (other === entry ? newEntry : other)))
          }
          onRemove={() => onChange(fields.filter(other => other !== entry))}
        />
      ))}
      {canAddField && (
        <>
          <SuggestionChips
            items={suggestions}
            getLabel={({ name }) => name}
            onAdd={addField}
          />
          <AddEntryChip
            label={t('ai.extraction.add')}
            onPress={() =>
              addField({ name: '', type: 'text', description: '' })
            }
          />
        </>
      )}
    </Field>
  );
}

interface ExtractionFieldCardProps {
  /** Counts from 1, for the accessible names. */
  number: number;
  entry: ExtractionField;
  error: string | null | undefined;
  shouldFocus: boolean;
  onChange(entry: ExtractionField): void;
  onRemove(): void;
}

function ExtractionFieldCard({
  number,
  entry,
  error,
  shouldFocus,
  onChange,
  onRemove,
}: ExtractionFieldCardProps): ReactElement {
  const [isChoosingType, setIsChoosingType] = useState(false);
  const types = t('ai.extraction.types', { returnObjects: true });
  return (
    <Card style={styles.card}>
      <Field error={error}>
        <View style={styles.row}>
          <TextField
            isMono
            autoFocus={shouldFocus}
            aria-label={t('ai.extraction.name', { number })}
            placeholder={t('ai.extraction.namePlaceholder')}
            value={entry.name}
            onChangeText={name => onChange({ ...entry, name })}
            style={styles.nameInput}
          />
          <Chip
            variant="dropdown"
            label={types[entry.type].label}
            aria-label={t('ai.extraction.typeLabel', {
              number,
              type: types[entry.type].label,
            })}
            onPress={() => setIsChoosingType(true)}
          />
          <RemoveEntryButton
            label={t('ai.extraction.remove', { number })}
            onPress={onRemove}
          />
        </View>
      </Field>
      <TextField
        aria-label={t('ai.extraction.description', { number })}
        placeholder={t('ai.extraction.descriptionPlaceholder')}
        value={entry.description}
        onChangeText={description => onChange({ ...entry, description })}
      />
      <OptionSheet
        isOpen={isChoosingType}
        title={t('ai.extraction.typeTitle')}
        options={EXTRACTION_TYPES.map(type => ({
          value: type,
          ...types[type],
        }))}
        value={entry.type}
        onValueChange={type => onChange({ ...entry, type })}
        onRequestClose={() => setIsChoosingType(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  nameInput: { flex: 1, marginRight: spacing.sm },
});
