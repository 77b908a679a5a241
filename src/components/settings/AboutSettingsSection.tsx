import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ListGroup, ListRow, Section } from '../shared';

export function AboutSettingsSection(): ReactElement {
  const navigation = useAppNavigation();
  const { appVersion } = useServices().platform.deviceInfo;
  return (
    <Section title={t('settings.about.title')}>
      <ListGroup>
        <ListRow
          icon={Info}
          tone="primary"
          title={t('settings.about.row')}
          subtitle={t('settings.about.rowDescription', { appVersion })}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Section>
  );
}
