import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { PROVIDER_PROFILES, type AiProvider } from '../../model/aiProvider';
import { showToast } from '../../store/toasts';
import { getTint, radii, spacing, useTheme } from '../../theme';
import { AppText, Button, Card, Section } from '../shared';

function openPage(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({
      tone: 'error',
      message: t('ai.settings.browserFailed', { url }),
    }),
  );
}

export function KeyGuide({ provider }: { provider: AiProvider }): ReactElement {
  const { colors } = useTheme();
  const numberSize = 24 * useWindowDimensions().fontScale;
  const { steps, openKeyPage } = t(`ai.providers.${provider}`, {
    returnObjects: true,
  });
  return (
    <Section title={t('ai.settings.guideTitle')}>
      <Card style={styles.card}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View
              style={[
                styles.number,
                getTint(colors.ai),
                { width: numberSize, height: numberSize },
              ]}
            >
              <AppText variant="monoSmall" tone="ai">
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
        <Button
          variant="outline"
          icon={ExternalLink}
          label={openKeyPage}
          onPress={() => openPage(PROVIDER_PROFILES[provider].keyPageUrl)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  text: { flex: 1, paddingTop: 2 },
});
