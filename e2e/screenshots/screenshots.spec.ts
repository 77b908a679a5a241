import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { EditorDriver } from '../support/editor';
import { test } from '../support/fixtures';
import { performAction } from './actions';
import { loadDataset, SCENE_TIME_MS } from './datasets';
import { DATA_SCENES } from './scenes/data';
import { EDITOR_SCENES } from './scenes/editor';
import { RUN_SCENES } from './scenes/runs';
import { SETTINGS_SCENES } from './scenes/settings';
import { WORKFLOW_SCENES } from './scenes/workflows';

const OUTPUT_DIRECTORY = 'out/screenshots';
const LAYOUT_SETTLE_MS = 200;
const SCENES = {
  ...WORKFLOW_SCENES,
  ...EDITOR_SCENES,
  ...RUN_SCENES,
  ...DATA_SCENES,
  ...SETTINGS_SCENES,
};

/** Runs in the page, and leaves its timers alone. */
function shiftClock(offsetMs: number): void {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
}

async function captureThemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
  }
}

for (const [sceneName, { dataset, views }] of Object.entries(SCENES)) {
  test(sceneName, async ({ page, app, touch, launchPath }, { project }) => {
    await page.addInitScript(shiftClock, SCENE_TIME_MS - Date.now());
    if (dataset) {
      await loadDataset(page, dataset);
    }
    await app.launch(launchPath);
    await page.getByRole('tab', { name: 'Workflows' }).waitFor();
    const context = { page, app, touch, editor: new EditorDriver(page, touch) };
    for (const [viewName, actions] of Object.entries(views)) {
      await test.step(viewName, async () => {
        for (const action of actions) {
          await performAction(action, context);
        }
        await captureThemes(
          page,
          join(OUTPUT_DIRECTORY, project.name, `${sceneName}-${viewName}`),
        );
      });
    }
  });
}
