import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  createTemplateDraft,
  getTemplateWorkflow,
  type TemplateId,
} from '../../services/templates/templates';
import { showErrorToast } from '../../store/showErrorToast';
import { spacing } from '../../theme';
import { BottomActionBar, Screen, ScreenHeader, ScrollBody } from '../layout';
import { AppText, Button, IconBadge, Section } from '../shared';
import { StepsDiagram } from './StepsDiagram';
import { TEMPLATE_BADGES } from './templateBadges';
import { TemplateRequirements } from './TemplateRequirements';

export function TemplateDetail({
  templateId,
}: {
  templateId: TemplateId;
}): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const [workflow] = useState(() => getTemplateWorkflow(templateId));

  async function openEditor(): Promise<void> {
    const draft = await createTemplateDraft(services, templateId);
    const params = { workflowId: draft.id, draft, isGuided: true };
    // The editor replaces the template screens, so that leaving it shows the workflow list.
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Editor', params }],
      }),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`templates.items.${templateId}.title`)}
          subtitle={t('templates.detailSubtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollBody>
        <View style={styles.summary}>
          <IconBadge {...TEMPLATE_BADGES[templateId]} size={48} />
          <AppText variant="heading" style={styles.tagline}>
            {t(`templates.items.${templateId}.tagline`)}
          </AppText>
        </View>
        <AppText>{t(`templates.items.${templateId}.description`)}</AppText>
        <Section title={t('templates.needsTitle')}>
          <TemplateRequirements workflow={workflow} />
        </Section>
        <Section title={t('templates.stepsTitle')}>
          <StepsDiagram workflow={workflow} />
        </Section>
      </ScrollBody>
      <BottomActionBar>
        <Button
          label={t('templates.use')}
          onPress={() => openEditor().catch(showErrorToast)}
        />
      </BottomActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { flex: 1 },
});
