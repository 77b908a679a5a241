import { expect, type Locator, type Page } from '@playwright/test';

type RunStatusLabel =
  'Queued' | 'Running' | 'Succeeded' | 'Failed' | 'Cancelled' | 'Timed out';
type StepStatusLabel =
  'Pending' | 'Running' | 'Waiting' | 'OK' | 'Error' | 'Skipped';

const RUN_TIMEOUT_MS = 15_000;

/** Submits the sample payload screen, after typing `values` into the fields that they name. */
export async function submitSamplePayload(
  page: Page,
  values: Record<string, string> = {},
): Promise<void> {
  const startButton = page.getByRole('button', { name: /^Start (test|run)$/ });
  await startButton.waitFor();
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await startButton.tap();
}

export async function waitForRunStatus(
  page: Page,
  status: RunStatusLabel,
): Promise<void> {
  await expect(
    page.getByTestId('run-status').filter({ visible: true }),
  ).toHaveText(status, { timeout: RUN_TIMEOUT_MS });
}

/** The rendered steps of the open run; the list omits those far off screen. */
export function getSteps(page: Page): Locator {
  return page.getByTestId('run-step').filter({ visible: true });
}

/** The whole timeline entry: summary, warnings, error and buttons. */
export function getStep(page: Page, label: string): Locator {
  return getSteps(page).filter({
    has: page
      .getByTestId('run-step-label')
      .and(page.getByText(label, { exact: true })),
  });
}

export async function expectStepStatus(
  page: Page,
  label: string,
  status: StepStatusLabel,
): Promise<void> {
  await expect(getStep(page, label).getByTestId('run-step-status')).toHaveText(
    status,
  );
}

/** Expands a collapsed step, shows `side`, and resolves to the step's locator. */
export async function expandStep(
  page: Page,
  label: string,
  side: 'Input' | 'Output' = 'Output',
): Promise<Locator> {
  const step = getStep(page, label);
  await step.getByTestId('run-step-header').tap();
  await step.getByRole('radio', { name: side }).tap();
  return step;
}

/** The rendered rows of the Runs tab. */
export function getRunRows(page: Page): Locator {
  return page.getByTestId('run-row').filter({ visible: true });
}
