import { AppError } from '../../model/appError';
import { formatValue } from '../../model/json';
import { normalizeText, truncateText } from '../../model/text';
import { createObjectSchema, type StructuredOutput } from './structuredOutput';

export const MIN_LABEL_COUNT = 2;
const MAX_QUOTED_ANSWER_LENGTH = 60;
const SPACE_OR_CONTROL_PATTERN = /[^!-\uffff]+/g;

/** Drops empty labels, and those that repeat an earlier one apart from case. */
export function listDistinctLabels(labels: string[]): string[] {
  const keys = labels.map(normalizeText);
  return labels
    .filter((label, index) => {
      const key = normalizeText(label);
      return key !== '' && keys.indexOf(key) === index;
    })
    .map(label => label.trim());
}

/** OpenAI rejects an enum value with a character that JSON escapes. */
function toEnumValue(label: string): string {
  return label
    .replace(/"/g, "'")
    .replace(/\\/g, '/')
    .replace(SPACE_OR_CONTROL_PATTERN, ' ');
}

function getComparisonKey(text: string): string {
  return normalizeText(text).normalize();
}

export function createClassificationOutput(labels: string[]): StructuredOutput {
  const choices = new Map<string, { enumValue: string; label: string }>();
  for (const label of listDistinctLabels(labels)) {
    let enumValue = toEnumValue(label);
    for (let count = 2; choices.has(getComparisonKey(enumValue)); count++) {
      enumValue = `${toEnumValue(label)} (${count})`;
    }
    choices.set(getComparisonKey(enumValue), { enumValue, label });
  }
  if (choices.size < MIN_LABEL_COUNT) {
    throw new AppError('ai.tooFewLabels');
  }

  return {
    schema: createObjectSchema({
      label: {
        type: 'string',
        enum: [...choices.values()].map(({ enumValue }) => enumValue),
      },
    }),
    parseAnswer(answer) {
      const text = formatValue(answer.label);
      const label = choices.get(getComparisonKey(text))?.label;
      if (label === undefined) {
        throw new AppError('ai.unknownLabel', {
          answer: truncateText(text, MAX_QUOTED_ANSWER_LENGTH),
        });
      }
      return { text: label, label };
    },
  };
}
