import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AppText, ListGroup, ListRow, Section, StatusChip } from '../shared';
import { PERMISSION_DETAILS } from './permissionDetails';
import { PERMISSIONS } from './permissionNeeds';

export function PermissionsSettingsSection(): ReactNode {
  const navigation = useAppNavigation();
  const grants = useStore(useServices().permissions.state);
  return (
    <Section title={t('permissions.sectionTitle')}>
      <ListGroup>
        {PERMISSIONS.map(permission => (
          <ListRow
            key={permission}
            icon={PERMISSION_DETAILS[permission].icon}
            tone={PERMISSION_DETAILS[permission].tone}
            title={t(`permissions.${permission}.title`)}
            subtitle={t(`permissions.${permission}.purpose`)}
            trailing={
              grants[permission] ? (
                <StatusChip tone="success" label={t('permissions.granted')} />
              ) : (
                <AppText variant="button" tone="primary">
                  {t('permissions.grant')}
                </AppText>
              )
            }
            onPress={() => navigation.navigate('Permission', { permission })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
