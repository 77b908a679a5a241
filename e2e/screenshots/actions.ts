import { expect, type Locator, type Page } from '@playwright/test';
import type { FakeAiMode } from '../../dev/fakes/ai/createFakeAiProviders';
import type { PhoneState } from '../../dev/fakes/phoneState';
import type { Action, SceneContext, SceneFunction } from './scene';

type Role = Parameters<Page['getByRole']>[0];
type ReadMode = 'pending' | 'rejected' | 'normal';

/** The top dialog or sheet, or else the whole screen. */
async function getTopLayer(page: Page): Promise<Locator> {
  const layers = page.getByRole('dialog').or(page.getByRole('alertdialog'));
  return (await layers.count()) > 0 ? layers.last() : page.locator('#screen');
}

function createPrefixPattern(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[.*+?()[\]]/g, '\\$&')}`);
}

/** Waits until the top layer has rendered and entered the viewport. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise(resolve => requestIdleCallback(resolve, { timeout: 500 })),
  );
  await expect(async () => {
    const layer = await getTopLayer(page);
    await expect(layer).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
}

export async function performAction(
  action: Action,
  context: SceneContext,
): Promise<void> {
  await (typeof action === 'string' ? tapRole('button', action) : action)(
    context,
  );
  await waitForLayout(context.page);
}

export function tapRole(role: Role, namePrefix: string): SceneFunction {
  const name = createPrefixPattern(namePrefix);
  return ({ page }) => page.getByRole(role, { name }).first().tap();
}

export function openTab(name: string): Action {
  return tapRole('tab', name);
}

export function tapTestId(testId: string, text = ''): Action {
  return ({ page }) =>
    page
      .getByTestId(testId)
      .filter({ visible: true, hasText: text })
      .first()
      .tap();
}

export function fillInput(label: string, text: string): Action {
  return ({ page }) =>
    page
      .locator('input, textarea')
      .and(page.getByLabel(label, { exact: true }))
      .filter({ visible: true })
      .last()
      .fill(text);
}

export function waitForText(text: string): Action {
  return ({ page }) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();
}

export const pressBack: Action = ({ app }) => app.pressBackButton();

/** Scrolls the top layer's content by `screenCount` times its visible height. */
export function scrollBy(screenCount: number): Action {
  return async ({ page }) =>
    (await getTopLayer(page)).evaluate((layer, count) => {
      for (const element of layer.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto') {
          element.scrollTop += element.clientHeight * count;
        }
      }
    }, screenCount);
}

export const scrollToEnd = scrollBy(100);

export function openNode(label: string): Action {
  return ({ editor }) => editor.openNode(label);
}

export function setPhoneState(changes: Partial<PhoneState>): Action {
  return ({ app }) => app.setPhoneState(changes);
}

export function setAiMode(mode: FakeAiMode): Action {
  return ({ page }) =>
    page.evaluate(
      name => window.cuewirePreview.platform.aiProviders.setMode(name),
      mode,
    );
}

export function importFile(content: string): Action {
  return async ({ page }) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Import workflows/ }).tap();
    const file = { name: 'workflows.json', mimeType: 'application/json' };
    await (
      await fileChooser
    ).setFiles({ ...file, buffer: Buffer.from(content) });
  };
}

/** Runs in the page. Before the app exists, it applies `mode` as soon as the app does. */
function applyReadMode(mode: ReadMode): void {
  function replaceRead({ platform }: Window['cuewirePreview']): void {
    const { entries } = platform.keyValueStore;
    platform.keyValueStore.getMany = async keys => {
      if (mode === 'rejected') {
        throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
      }
      return mode === 'pending'
        ? new Promise(() => {})
        : Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    };
  }
  if (window.cuewirePreview) {
    replaceRead(window.cuewirePreview);
  } else {
    Object.defineProperty(window, 'cuewirePreview', {
      set: replaceRead,
      configurable: true,
    });
  }
}

/** Sets how every later storage read settles. */
export function setReadMode(mode: ReadMode): Action {
  return ({ page }) => page.evaluate(applyReadMode, mode);
}

export function restartWithReadMode(mode: ReadMode): Action {
  return async ({ page }) => {
    await page.addInitScript(applyReadMode, mode);
    await page.reload();
    await page.locator('#screen > *').first().waitFor();
  };
}
