import { checkHeadlessTask } from './checkHeadlessTask';
import { checkComponents, checkPermissions } from './checkManifest';
import { checkModules } from './checkModules';
import { checkResources } from './checkResources';
import type { AndroidProject } from './project';

/** Returns one message for each inconsistency. */
export function checkProject(project: AndroidProject): string[] {
  return [checkModules, checkComponents, checkPermissions, checkResources, checkHeadlessTask].flatMap(runCheck => runCheck(project));
}
