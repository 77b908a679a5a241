import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';
import { AppText, Banner, Card, CollapsibleSection } from '../../shared';
import { ScrollTarget } from '../FormScroll';
import { ResultCard } from './ResultCard';
import { SampleInput } from './SampleInput';
import type { TryIt } from './useTryIt';

export const RESULT_TARGET_NAME = '$result';

/** The sample values of Try it, and its progress or result. */
export function TryItPanel({ tryIt }: { tryIt: TryIt }): ReactElement {
  const { colors } = useTheme();
  const { samples, edits, outcome } = tryIt;
  return (
    <>
      {samples.length > 0 && (
        <View style={styles.samples}>
          <CollapsibleSection
            title={t('forms.tryIt.samples')}
            summary={samples.map(({ label }) => label).join(', ')}
          >
            {samples.map((sample, index) => (
              <SampleInput
                key={sample.id}
                sample={sample}
                editedText={edits[sample.id]}
                hint={
                  index === samples.length - 1
                    ? t('forms.tryIt.samplesHint')
                    : undefined
                }
                onChangeText={text => tryIt.editSample(sample.id, text)}
              />
            ))}
          </CollapsibleSection>
        </View>
      )}
      {outcome.status !== 'idle' && (
        <ScrollTarget name={RESULT_TARGET_NAME}>
          {outcome.status === 'running' && (
            <Card variant="inset" aria-live="polite" style={styles.progress}>
              <ActivityIndicator aria-hidden color={colors.primary} />
              <AppText tone="muted">{t('forms.tryIt.running')}</AppText>
            </Card>
          )}
          {outcome.status === 'notStarted' && (
            <Banner tone="error" text={outcome.message} />
          )}
          {outcome.status === 'finished' && (
            <ResultCard
              node={outcome.node}
              step={outcome.step}
              isOutdated={tryIt.isOutdated}
            />
          )}
        </ScrollTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The header's touch target already has space above its text.
  samples: { marginTop: -spacing.md },
  progress: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
