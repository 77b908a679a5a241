import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { listTokenSuggestions } from '../../../workflow/samples/suggestions';
import type { TokenSource } from '../../../workflow/samples/tokenSources';
import { AppText, Chip } from '../../shared';
import { CHIP_GAP, countFittingChips } from './countFittingChips';

interface TokenChipsProps {
  fieldLabel: string;
  sources: readonly TokenSource[];
  onInsert(token: string): void;
  onOpenPicker(): void;
}

/** One line: the likeliest tokens that fit, then the chip that opens the picker. */
export function TokenChips({
  fieldLabel,
  sources,
  onInsert,
  onOpenPicker,
}: TokenChipsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const suggestions = listTokenSuggestions(sources);
  const caption = t('forms.tokens.insert');
  const pickerLabel = t(
    suggestions.length > 0 ? 'forms.tokens.more' : 'forms.tokens.browse',
  );
  const chipCount = countFittingChips(
    suggestions.map(({ label }) => label),
    { caption, pickerLabel, width: width - 2 * spacing.lg, fontScale },
  );
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
      {suggestions
        .slice(0, chipCount)
        .map(({ token, label, fullLabel, category }) => (
          <View key={token} style={styles.suggestion}>
            <Chip
              variant="token"
              label={label}
              aria-label={t('forms.tokens.insertToken', { name: fullLabel })}
              tone={category ?? 'primary'}
              onPress={() => onInsert(token)}
            />
          </View>
        ))}
      <Chip
        variant="token"
        label={pickerLabel}
        aria-label={t('forms.tokens.insertInto', { label: fieldLabel })}
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: CHIP_GAP,
    marginTop: -2,
    // The chips' touch targets extend into the gap before the next field.
    marginBottom: -10,
  },
  suggestion: { flexShrink: 1 },
});
