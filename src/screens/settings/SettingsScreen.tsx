import type { ReactNode } from 'react';
import { AiSettingsSection } from '../../components/ai/AiSettingsSection';
import { PermissionsSettingsSection } from '../../components/permissions/PermissionsSettingsSection';
import { AboutSettingsSection } from '../../components/settings/AboutSettingsSection';
import { AppearanceSettingsSection } from '../../components/settings/AppearanceSettingsSection';
import { DataSettingsSection } from '../../components/transfer/DataSettingsSection';
import { SecretsSettingsSection } from '../../components/web/SecretsSettingsSection';
import { WebhookSettingsSection } from '../../components/webhooks/WebhookSettingsSection';
import { Screen, ScreenHeader, ScrollBody } from '../../components/layout';
import { t } from '../../i18n';

export function SettingsScreen(): ReactNode {
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.title')}
          subtitle={t('settings.subtitle')}
        />
      }
    >
      <ScrollBody>
        <AiSettingsSection />
        <WebhookSettingsSection />
        <SecretsSettingsSection />
        <PermissionsSettingsSection />
        <AppearanceSettingsSection />
        <DataSettingsSection />
        <AboutSettingsSection />
      </ScrollBody>
    </Screen>
  );
}
