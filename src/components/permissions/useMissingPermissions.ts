import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { Workflow } from '../../model/workflow';
import type { Permission } from '../../platform/device';
import { listMissingPermissions } from './permissionRequirements';

/** Lists the permissions without which `workflow` cannot work, most important first. */
export function useMissingPermissions(workflow: Workflow): Permission[] {
  const { permissions, platform } = useServices();
  const grants = useStore(permissions.state);
  const { apiLevel } = platform.deviceInfo;
  return useMemo(
    () => listMissingPermissions(workflow, grants, apiLevel),
    [apiLevel, grants, workflow],
  );
}
