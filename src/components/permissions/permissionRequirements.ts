import { findReachableNodeIds } from '../../model/graph';
import { memoizeByIdentity } from '../../model/memoize';
import type { Workflow } from '../../model/workflow';
import { getConfig, getDefinition, isTriggerNode } from '../../nodes/registry';
import { MANUAL_TRIGGER_TYPE } from '../../nodes/trigger/manual';
import type { Permission, PermissionGrants } from '../../platform/device';

/** Most important first. */
export const PERMISSIONS: readonly Permission[] = [
  'notificationAccess',
  'postNotifications',
  'exactAlarms',
  'nearbyDevices',
  'batteryExemption',
  'displayOverApps',
];

/** From Android 10, an app in the background cannot start an activity. */
const BACKGROUND_START_LOCK_API_LEVEL = 29;

export type PromptReason = 'run' | 'enable';

interface PermissionUsage {
  /** The permissions that the reachable nodes declare. */
  declared: ReadonlySet<Permission>;
  canRunInBackground: boolean;
}

const getPermissionUsage = memoizeByIdentity(
  ({ nodes, edges }: Workflow): PermissionUsage => {
    const triggers = nodes.filter(isTriggerNode);
    const reachableIds = findReachableNodeIds(
      edges,
      triggers.map(({ id }) => id),
    );
    const declared = nodes
      .filter(({ id }) => reachableIds.has(id))
      .flatMap(
        node =>
          getDefinition(node.type).getRequiredPermissions?.(getConfig(node)) ??
          [],
      );
    return {
      declared: new Set(declared),
      canRunInBackground: triggers.some(
        ({ type }) => type !== MANUAL_TRIGGER_TYPE,
      ),
    };
  },
);

/** Lists the permissions that the connected nodes use, granted or not, most important first. */
export function listDeclaredPermissions(workflow: Workflow): Permission[] {
  const { declared } = getPermissionUsage(workflow);
  return PERMISSIONS.filter(permission => declared.has(permission));
}

/** Lists the permissions worth asking for for `reason`, most important first. */
export function listPermissionsToRequest(
  workflow: Workflow,
  reason: PromptReason,
  grants: PermissionGrants,
  apiLevel: number,
): Permission[] {
  const { declared, canRunInBackground } = getPermissionUsage(workflow);
  const isBackground = reason === 'enable' && canRunInBackground;
  const isRequiredByPermission: Record<Permission, boolean> = {
    notificationAccess: isBackground && declared.has('notificationAccess'),
    // A background run reports its failure with a notification.
    postNotifications: isBackground || declared.has('postNotifications'),
    exactAlarms: isBackground && declared.has('exactAlarms'),
    nearbyDevices: declared.has('nearbyDevices'),
    batteryExemption: false,
    displayOverApps:
      isBackground &&
      declared.has('displayOverApps') &&
      apiLevel >= BACKGROUND_START_LOCK_API_LEVEL,
  };
  return PERMISSIONS.filter(
    permission => isRequiredByPermission[permission] && !grants[permission],
  );
}

/** Lists the permissions without which `workflow` cannot work, most important first. */
export function listMissingPermissions(
  workflow: Workflow,
  grants: PermissionGrants,
  apiLevel: number,
): Permission[] {
  const { declared } = getPermissionUsage(workflow);
  return listPermissionsToRequest(workflow, 'enable', grants, apiLevel).filter(
    permission => {
      switch (permission) {
        case 'exactAlarms':
          return workflow.enabled;
        case 'displayOverApps':
          // postNotifications provides the fallback.
          return workflow.enabled && !grants.postNotifications;
        default:
          return declared.has(permission);
      }
    },
  );
}
