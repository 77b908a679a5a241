import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatValue, type JsonValue } from '../../model/json';
import { truncateText } from '../../model/text';
import {
  findNumber,
  type NumberOptions,
} from '../../nodes/data/amount/findNumber';
import { extractNumberConfigSchema } from '../../nodes/data/extractNumber';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { formatLine } from '../../nodes/summaryText';
import { getTint, radii, spacing, useTheme } from '../../theme';
import type { FieldProps } from '../fields/fieldProps';
import { AppText, IconButton, TextField } from '../shared';

const MAX_SAMPLE_LENGTH = 1000;

interface Preview {
  isFound: boolean;
  text: string;
  otherNumbers: string;
}

function createPreview(sample: JsonValue, options: NumberOptions): Preview {
  try {
    const { value, candidates } = findNumber(sample, options);
    const missingText =
      candidates.length > 0
        ? t('data.extract.preview.noAmount')
        : t('data.extract.preview.noNumber');
    return {
      isFound: value !== null,
      text: value === null ? missingText : formatLine(String(value)),
      otherNumbers: formatLine(
        candidates.filter(other => other !== value).join(', '),
      ),
    };
  } catch (error) {
    return { isFound: false, text: getErrorMessage(error), otherNumbers: '' };
  }
}

/** Shows what the node takes from the latest upstream value, or from a typed sample. */
export function AmountPreviewField({
  field,
  config,
  resolveSample,
}: FieldProps): ReactElement {
  const { colors } = useTheme();
  const [typedSample, setTypedSample] = useState<string | null>(null);
  const { source, selectionMode, decimalSeparator } =
    extractNumberConfigSchema.parse(config);
  const upstreamSample = resolveSample(source);
  const sample =
    typedSample ??
    (upstreamSample === '' ? t('data.extract.preview.sample') : upstreamSample);
  const { isFound, text, otherNumbers } = useMemo(
    () => createPreview(sample, { selectionMode, decimalSeparator }),
    [sample, selectionMode, decimalSeparator],
  );
  const tone = isFound ? 'data' : 'warning';

  return (
    <View style={styles.field}>
      <TextField
        label={field.label}
        multiline
        value={
          typedSample ?? truncateText(formatValue(sample), MAX_SAMPLE_LENGTH)
        }
        onChangeText={setTypedSample}
        trailing={
          typedSample !== null && (
            <IconButton
              variant="plain"
              tone="muted"
              icon={RotateCcw}
              label={t('data.extract.preview.reset')}
              onPress={() => setTypedSample(null)}
            />
          )
        }
      />
      <View
        accessible
        aria-live="polite"
        testID="amount-preview"
        style={[styles.result, getTint(colors[tone])]}
      >
        <AppText variant="caps" tone={tone}>
          {t('data.extract.preview.result')}
        </AppText>
        <AppText variant={isFound ? 'title' : 'bodyStrong'}>{text}</AppText>
        {otherNumbers !== '' && (
          <AppText variant="caption" tone="muted">
            {t('data.extract.preview.otherNumbers', { otherNumbers })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  result: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
