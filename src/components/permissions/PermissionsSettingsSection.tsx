import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { ListGroup, Section } from '../shared';
import { PERMISSIONS } from './permissionRequirements';
import { PermissionRow } from './PermissionRow';

export function PermissionsSettingsSection(): ReactNode {
  return (
    <Section title={t('permissions.sectionTitle')}>
      <ListGroup>
        {PERMISSIONS.map(permission => (
          <PermissionRow key={permission} permission={permission} />
        ))}
      </ListGroup>
    </Section>
  );
}
