import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { t } from '../../i18n';
import type { Permission } from '../../platform/device';
import { ListRow } from '../shared';
import { PERMISSION_DETAILS } from './permissionDetails';
import { SetupStatus } from './SetupStatus';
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
  const isStatusBelow = useIsNarrowLayout() && isGranted;
  const status = (
    <SetupStatus
      isReady={isGranted}
      readyLabel={t('permissions.granted')}
      actionLabel={t('permissions.grant')}
    />
  );
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`permissions.${permission}.title`)}
      subtitle={t(`permissions.${permission}.purpose`)}
      trailing={!isStatusBelow && status}
      footer={isStatusBelow && status}
      onPress={() => navigation.navigate('Permission', { permission })}
    />
  );
}
