import type { ReactElement } from 'react';
import { KeyGuide } from '../../components/ai/KeyGuide';
import { KeySection } from '../../components/ai/KeySection';
import { KeyStatusChip } from '../../components/ai/keyStatus';
import { ModelPicker } from '../../components/ai/ModelPicker';
import { UsageSection } from '../../components/ai/UsageSection';
import { useKeyEditor } from '../../components/ai/useKeyEditor';
import { useProviderState } from '../../components/ai/useProviderState';
import { Screen, ScreenHeader, ScrollBody } from '../../components/layout';
import { AppText, Banner, Button, Section } from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getProviderName } from '../../model/aiProvider';
import { showErrorToast } from '../../store/showErrorToast';

export function ProviderSettingsScreen(): ReactElement {
  const { provider } = useRouteParams<'ProviderSettings'>();
  const navigation = useAppNavigation();
  const { ai } = useServices();
  const { keyStatus, model } = useProviderState(provider);
  const editor = useKeyEditor(provider);
  const isConfigured = keyStatus !== 'missing';

  return (
    <Screen
      header={
        <ScreenHeader
          title={getProviderName(provider)}
          subtitle={t('ai.settings.subtitle')}
          onBack={navigation.goBack}
          status={<KeyStatusChip status={editor.status} />}
        />
      }
    >
      <ScrollBody>
        {keyStatus === 'unreadable' && (
          <Banner tone="warning" text={t('ai.settings.unreadableNotice')} />
        )}
        {editor.draft !== null && <KeyGuide provider={provider} />}
        <KeySection provider={provider} editor={editor} />
        {isConfigured && (
          <>
            <Section title={t('ai.model.label')}>
              <ModelPicker
                provider={provider}
                choice={{
                  value: model,
                  title: model,
                  subtitle: t('ai.model.stepsUseIt'),
                }}
                onChange={newModel =>
                  ai.setModel(provider, newModel).catch(showErrorToast)
                }
              />
            </Section>
            <UsageSection provider={provider} />
          </>
        )}
        <Section title={t('ai.settings.privacyTitle')}>
          <AppText variant="caption" tone="muted">
            {t(`ai.providers.${provider}.privacy`)}
          </AppText>
        </Section>
        {isConfigured && (
          <Button
            variant="destructive"
            label={t('ai.settings.remove')}
            isDisabled={editor.isBusy}
            onPress={editor.removeKey}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
