import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Permission } from '../../platform/device';
import { showErrorToast } from '../../store/showErrorToast';
import { Button } from '../shared';
import { getRequestLabel } from './permissionDetails';

interface RequestPermissionButtonProps {
  permission: Permission;
}

export function RequestPermissionButton({
  permission,
}: RequestPermissionButtonProps): ReactNode {
  const { permissions } = useServices();
  return (
    <Button
      label={getRequestLabel(permission)}
      onPress={() =>
        permissions.requestPermission(permission).catch(showErrorToast)
      }
    />
  );
}
