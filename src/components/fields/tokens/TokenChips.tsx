import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { listTokenSuggestions } from '../../../workflow/samples/suggestions';
import type { TokenSource } from '../../../workflow/samples/tokenSources';
import { AppText, Chip } from '../../shared';

interface TokenChipsProps {
  fieldLabel: string;
  sources: readonly TokenSource[];
  onInsert(token: string): void;
  onOpenPicker(): void;
}

/** The likeliest tokens on one line, with the picker's chip always in view. */
export function TokenChips({
  fieldLabel,
  sources,
  onInsert,
  onOpenPicker,
}: TokenChipsProps): ReactElement {
  const suggestions = listTokenSuggestions(sources);
  const hasSuggestions = suggestions.length > 0;
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="muted">
        {t('forms.tokens.insert')}
      </AppText>
      {hasSuggestions && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          fadingEdgeLength={spacing.xl}
          style={styles.scroll}
          contentContainerStyle={styles.chips}
        >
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
        </ScrollView>
      )}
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
    gap: 6,
    marginTop: -2,
    // The chips' touch targets extend into the gap before the next field.
    marginBottom: -10,
  },
  scroll: { flexGrow: 0, flexShrink: 1 },
  chips: { gap: 6 },
});
