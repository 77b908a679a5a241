import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Permission } from '../../platform/device';
import { showErrorToast } from '../../store/showErrorToast';
import { Button } from '../shared';
import type { ButtonProps } from '../shared/Button';
import { getRequestLabel } from './permissionDetails';

interface RequestPermissionButtonProps extends Pick<ButtonProps, 'style'> {
  permission: Permission;
}

export function RequestPermissionButton({
  permission,
  style,
}: RequestPermissionButtonProps): ReactNode {
  const { permissions } = useServices();
  return (
    <Button
      label={getRequestLabel(permission)}
      style={style}
      onPress={() =>
        permissions.requestPermission(permission).catch(showErrorToast)
      }
    />
  );
}
