import { z } from 'zod';
import { AppError } from '../../model/appError';
import { formatValue, type JsonValue } from '../../model/json';
import { readPath } from '../../model/path';
import type { ExtractionField, ExtractionType } from './aiClient';
import { createObjectSchema, type StructuredOutput } from './structuredOutput';

interface ValueFormat {
  jsonType: 'string' | 'number' | 'boolean';
  hint?: string;
  valueSchema: z.ZodType<JsonValue>;
}

const VALUE_FORMATS: Record<ExtractionType, ValueFormat> = {
  text: { jsonType: 'string', valueSchema: z.string().trim() },
  number: {
    jsonType: 'number',
    // `parseJson` keeps an integer beyond 2^53 as its digits.
    valueSchema: z.union([z.number(), z.string().regex(/^-?\d{16,}$/)]),
  },
  boolean: { jsonType: 'boolean', valueSchema: z.boolean() },
  date: {
    jsonType: 'string',
    hint: 'A date as YYYY-MM-DD',
    valueSchema: z
      .string()
      .transform(text => text.trim().replace(/T\d\d:\d\d.*$/, ''))
      .pipe(z.iso.date()),
  },
};

/** A name that is not an identifier gets the property `_<index + 1>`, and is passed in the description. */
function getPropertyName(name: string, index: number): string {
  return /^[a-z]\w*$/i.test(name) ? name : `_${index + 1}`;
}

function parseFieldValue(
  { name, type }: ExtractionField,
  value: JsonValue | undefined,
): JsonValue {
  if (value === null || (typeof value === 'string' && value.trim() === '')) {
    return null;
  }
  const result = VALUE_FORMATS[type].valueSchema.safeParse(value);
  if (!result.success) {
    throw new AppError('ai.invalidFieldValue', { name });
  }
  return result.data;
}

export function createExtractionOutput(
  requestedFields: ExtractionField[],
): StructuredOutput {
  const fields = requestedFields.map((field, index) => {
    const name = field.name.trim();
    return { ...field, name, propertyName: getPropertyName(name, index) };
  });
  if (fields.length === 0) {
    throw new AppError('ai.noFields');
  }
  const properties = fields.map(({ name, type, description, propertyName }) => {
    const { jsonType, hint } = VALUE_FORMATS[type];
    const sentences = [name, description.trim(), hint].filter(Boolean);
    return [
      propertyName,
      { type: [jsonType, 'null'], description: sentences.join('. ') },
    ];
  });

  return {
    schema: createObjectSchema(Object.fromEntries(properties)),
    parseAnswer(answer) {
      const entries = fields.map((field): [string, JsonValue] => [
        field.name,
        parseFieldValue(field, readPath(answer, [field.propertyName])),
      ]);
      return {
        text: entries
          .map(([name, value]) => `${name}: ${formatValue(value ?? '–')}`)
          .join('\n'),
        fields: Object.fromEntries(entries),
      };
    },
  };
}
