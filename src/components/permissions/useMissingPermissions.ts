// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Permission } from '../../platform/device';
import type { Workflow } from '../../model/workflow';

/** Lists the permissions without which `workflow` cannot work, most important first. */
export function useMissingPermissions(_workflow: Workflow): Permission[] {
  return [];
}
