import { useMemo, type ReactElement } from 'react';
import { t } from '../../../i18n';
import { formatValue } from '../../../model/json';
import { truncateText } from '../../../model/text';
import type { TrySample } from '../../../workflow/samples/trySamples';
import { TextField } from '../../shared';

const MAX_EDITABLE_LENGTH = 5000;
const MAX_SINGLE_LINE_LENGTH = 40;
const PREVIEW_LENGTH = 200;

interface SampleInputProps {
  sample: TrySample;
  editedText: string | undefined;
  hint: string | undefined;
  onChangeText(text: string): void;
}

export function SampleInput({
  sample: { label, value },
  editedText,
  hint,
  onChangeText,
}: SampleInputProps): ReactElement {
  const text = useMemo(() => formatValue(value), [value]);
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;
  return (
    <TextField
      label={label}
      aria-label={t('forms.tryIt.sampleLabel', { name: label })}
      placeholder={t('forms.tryIt.noSample')}
      hint={isEditable ? hint : t('forms.tryIt.sampleTooLong')}
      isMono={typeof value === 'object'}
      multiline={text.length > MAX_SINGLE_LINE_LENGTH || text.includes('\n')}
      readOnly={!isEditable}
      value={
        isEditable ? (editedText ?? text) : truncateText(text, PREVIEW_LENGTH)
      }
      onChangeText={onChangeText}
    />
  );
}
