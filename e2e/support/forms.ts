import { expect, type Locator, type Page } from '@playwright/test';

/** The topmost sheet: the node's form, unless a picker covers it. */
export function getForm(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export function getField(page: Page, label: string): Locator {
  return getForm(page).getByRole('textbox', { name: label, exact: true });
}

export function tapFormButton(page: Page, name: string): Promise<void> {
  return getForm(page).getByRole('button', { name, exact: true }).tap();
}

export function fillField(page: Page, label: string, text: string) {
  return getField(page, label).fill(text);
}

export function setNodeName(page: Page, name: string) {
  return fillField(page, 'Node name', name);
}

export function chooseOption(page: Page, label: string, optionLabel: string) {
  return getForm(page)
    .getByRole('radiogroup', { name: label, exact: true })
    .getByRole('radio', { name: optionLabel, exact: true })
    .tap();
}

export function openMoreOptions(page: Page) {
  return getForm(page).getByRole('button', { name: 'More options' }).tap();
}

/** Picks the value at `path`, such as `body.total`, of the source `sourceName` in the token picker. */
export async function insertToken(
  page: Page,
  label: string,
  sourceName: string,
  path: string,
) {
  await tapFormButton(page, `Insert a value into ${label}`);
  const picker = page.getByRole('dialog', { name: 'Insert a value' });
  await picker
    .getByRole('group', { name: sourceName, exact: true })
    .getByRole('button', { name: `Use ${path}`, exact: true })
    .tap();
  await expect(picker).toBeHidden();
}

/** Adds chips to a `textList` field. */
export async function addListItems(page: Page, label: string, items: string[]) {
  for (const item of items) {
    await fillField(page, label, item);
    await tapFormButton(page, `Add to ${label}`);
  }
}

/** Fills an existing row of a `keyValue` field; `rowNumber` starts at 1. */
export async function fillKeyValueRow(
  page: Page,
  label: string,
  rowNumber: number,
  row: { name: string; value: string },
) {
  await fillField(page, `${label}, name ${rowNumber}`, row.name);
  await fillField(page, `${label}, value ${rowNumber}`, row.value);
}

/** The card that Try it shows. */
export function getTryResult(page: Page): Locator {
  return getForm(page).getByRole('group', { name: 'Result', exact: true });
}

/** Saves the form, and waits until it has closed. */
export async function saveForm(page: Page) {
  const name = (await getForm(page).getAttribute('aria-label')) ?? '';
  await tapFormButton(page, 'Save');
  await expect(page.getByRole('dialog', { name, exact: true })).toBeHidden();
}
