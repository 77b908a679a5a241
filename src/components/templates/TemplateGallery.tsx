import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import {
  getTemplateWorkflow,
  TEMPLATE_IDS,
} from '../../services/templates/templates';
import { spacing, useTheme } from '../../theme';
import { Screen, ScreenHeader, ScrollBody } from '../layout';
import { AppText, Card, IconBadge } from '../shared';
import { NodeIconRow } from '../workflows/NodeIconRow';
import { TEMPLATE_BADGES } from './templateBadges';

export function TemplateGallery(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('templates.title')}
          subtitle={t('templates.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollBody contentContainerStyle={styles.content}>
        {TEMPLATE_IDS.map(templateId => (
          <Card
            key={templateId}
            onPress={() => navigation.push('Templates', { templateId })}
            style={styles.card}
          >
            <IconBadge {...TEMPLATE_BADGES[templateId]} size={40} />
            <View style={styles.details}>
              <AppText variant="heading">
                {t(`templates.items.${templateId}.title`)}
              </AppText>
              <AppText variant="caption" tone="muted" style={styles.tagline}>
                {t(`templates.items.${templateId}.tagline`)}
              </AppText>
              <NodeIconRow workflow={getTemplateWorkflow(templateId)} />
            </View>
            <View style={styles.chevron}>
              <ChevronRight size={18} color={colors.muted} />
            </View>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md + 2 },
  details: { flex: 1 },
  tagline: { marginBottom: spacing.sm },
  chevron: { justifyContent: 'center' },
});
