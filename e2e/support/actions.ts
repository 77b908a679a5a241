import type { Page } from '@playwright/test';
import type { Workflow } from '../../src/model/workflow';

const WIDE_VIEWPORT = { width: 1280, height: 915 };

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** Stores `workflow` through the services, enabled if it says so. */
export function saveWorkflow(page: Page, workflow: Workflow): Promise<void> {
  return page.evaluate(async json => {
    const { workflows } = window.cuewirePreview.services;
    const draft: Workflow = JSON.parse(json);
    await workflows.saveWorkflow(draft);
    await workflows.setEnabled(draft.id, draft.enabled);
  }, JSON.stringify(workflow));
}

/** Presses the panel's button, which restarts the app with every permission granted. */
export async function loadSampleData(page: Page): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(WIDE_VIEWPORT);
  await tapButton(page, 'Load sample data');
  await page.getByTestId('workflow-card').first().waitFor({ timeout: 60_000 });
  await page.setViewportSize(viewport);
}
