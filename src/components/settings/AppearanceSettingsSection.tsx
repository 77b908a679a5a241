import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showErrorToast } from '../../store/showErrorToast';
import { Card, Section, SegmentedControl } from '../shared';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSettingsSection(): ReactElement {
  const { settings } = useServices();
  const selectedTheme = useStore(settings.state, ({ theme }) => theme);
  return (
    <Section title={t('settings.theme.title')}>
      <Card>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={selectedTheme}
          onValueChange={theme =>
            settings
              .update(current => ({ ...current, theme }))
              .catch(showErrorToast)
          }
        />
      </Card>
    </Section>
  );
}
