import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { ListGroup, ListRow, Section, StatusChip } from '../shared';
import { useSecretUsages } from './useSecretUsages';

export function SecretsSettingsSection(): ReactElement {
  const navigation = useAppNavigation();
  const usages = useSecretUsages();
  const missingCount = usages.filter(({ isMissing }) => isMissing).length;
  const savedCount = usages.length - missingCount;
  return (
    <Section title={t('web.secrets.sectionTitle')}>
      <ListGroup>
        <ListRow
          icon={LockKeyhole}
          tone="web"
          title={t('web.secrets.title')}
          subtitle={
            savedCount === 0
              ? t('web.secrets.purpose')
              : t('web.secrets.savedCount', { savedCount })
          }
          trailing={
            missingCount > 0 && (
              <StatusChip
                tone="warning"
                label={t('web.secrets.missingCount', { missingCount })}
              />
            )
          }
          hasChevron={missingCount === 0}
          onPress={() => navigation.navigate('Secrets')}
        />
      </ListGroup>
    </Section>
  );
}
