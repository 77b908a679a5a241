import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import type { Permission } from '../../platform/device';
import { AppText, ListRow, StatusChip } from '../shared';
import { PERMISSION_DETAILS } from './permissionDetails';
import { useIsGranted } from './useIsGranted';

/** A row for a `ListGroup` that shows the grant and opens the explainer. */
export function PermissionRow({
  permission,
}: {
  permission: Permission;
}): ReactNode {
  const navigation = useAppNavigation();
  const isGranted = useIsGranted(permission);
  const { icon, tone } = PERMISSION_DETAILS[permission];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`permissions.${permission}.title`)}
      subtitle={t(`permissions.${permission}.purpose`)}
      trailing={
        isGranted ? (
          <StatusChip tone="success" label={t('permissions.granted')} />
        ) : (
          <AppText variant="button" tone="primary">
            {t('permissions.grant')}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Permission', { permission })}
    />
  );
}
