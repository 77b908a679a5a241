import { findCaptures } from './parseSources';
import type { AndroidProject } from './project';

/** React Native only logs a warning for an unregistered task, so every trigger would fail silently. */
export function checkHeadlessTask({ entryPoint, kotlinFiles }: AndroidProject): string[] {
  const registeredKeys = findCaptures(entryPoint, /registerHeadlessTask\(\s*'(\w+)'/g).flat();
  return findCaptures(Object.values(kotlinFiles).join('\n'), /TASK_KEY = "(\w+)"/g)
    .flat()
    .filter(taskKey => !registeredKeys.includes(taskKey))
    .map(taskKey => `index.js does not register the headless task ${taskKey}`);
}
