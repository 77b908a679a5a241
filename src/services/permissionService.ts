// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Platform } from '../platform/platform';

export interface PermissionService {
  load(): Promise<void>;
}

export function createPermissionService(
  _platform: Platform,
): PermissionService {
  return { load: async () => undefined };
}
