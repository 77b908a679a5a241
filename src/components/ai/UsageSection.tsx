import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { AiProvider } from '../../model/aiProvider';
import { sumUsage } from '../../storage/ai/usageRepository';
import { spacing } from '../../theme';
import { AppText, Card, Section } from '../shared';

const PERIODS = ['day', 'month'] as const;

export function UsageSection({
  provider,
}: {
  provider: AiProvider;
}): ReactElement {
  const log = useStore(useServices().ai.usage);
  const nowMs = useNow();
  return (
    <Section title={t('ai.usage.title')}>
      <View style={styles.cards}>
        {PERIODS.map(period => {
          const totals = sumUsage(log, period, nowMs, provider);
          return (
            <Card
              key={period}
              accessible
              testID={`ai-usage-${period}`}
              style={styles.card}
            >
              <AppText variant="bodyStrong">{t(`ai.usage.${period}`)}</AppText>
              <UsageCount
                label={t('ai.usage.calls')}
                value={totals.callCount}
              />
              <UsageCount
                label={t('ai.usage.tokens')}
                value={totals.tokenCount}
              />
            </Card>
          );
        })}
      </View>
    </Section>
  );
}

function UsageCount({
  label,
  value,
}: {
  label: string;
  value: number;
}): ReactElement {
  return (
    <View style={styles.count}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="mono">{t('ai.usage.count', { value })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: spacing.xs },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
