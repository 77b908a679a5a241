import { expect, type Page } from '@playwright/test';
import type { Workflow } from '../../src/model/workflow';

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

/** Scrolls a list that loads in pages until `text` is in the viewport. */
export async function scrollToText(page: Page, text: string): Promise<void> {
  await page.mouse.move(200, 700);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
}
