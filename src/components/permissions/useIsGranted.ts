import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { Permission } from '../../platform/device';

export function useIsGranted(permission: Permission): boolean {
  return useStore(
    useServices().permissions.state,
    grants => grants[permission],
  );
}
