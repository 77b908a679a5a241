import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { listTokenSuggestions } from '../../../workflow/samples/suggestions';
import type { TokenSource } from '../../../workflow/samples/tokenSources';
import { AppText, Chip } from '../../shared';

interface TokenChipsProps {
  fieldLabel: string;
  sources: readonly TokenSource[];
  onInsert(token: string): void;
  onOpenPicker(): void;
}

/** As many as usually fit on one line of a small phone. */
const MAX_CHIP_COUNT = 3;

/** The likeliest tokens, then the chip that opens the picker. */
export function TokenChips({
  fieldLabel,
  sources,
  onInsert,
  onOpenPicker,
}: TokenChipsProps): ReactElement {
  const suggestions = listTokenSuggestions(sources).slice(0, MAX_CHIP_COUNT);
  const hasSuggestions = suggestions.length > 0;
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="muted">
        {t('forms.tokens.insert')}
      </AppText>
      {suggestions.map(({ token, label, fullLabel, category }) => (
        <Chip
          key={token}
          variant="token"
          label={label}
          aria-label={t('forms.tokens.insertToken', { name: fullLabel })}
          tone={category ?? 'primary'}
          onPress={() => onInsert(token)}
        />
      ))}
      <Chip
        variant="token"
        label={t(hasSuggestions ? 'forms.tokens.more' : 'forms.tokens.browse')}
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
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -2,
    // The chips' touch targets extend into the gap before the next field.
    marginBottom: -10,
  },
});
