import type {Page} from '@playwright/test';

/** Presses the button whose label is exactly `name`; in a sheet or dialog when one is open. */
export function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

/** Presses the first button whose label contains `text`, such as a row or a card. */
export function pressRow(page: Page, text: string) {
  return page.getByRole('button', {name: text}).first().click();
}

/** Selects an option in a sheet, and waits for the sheet to close. */
export async function selectOption(page: Page, text: string) {
  const option = page
    .getByRole('dialog')
    .getByRole('radio', {name: text})
    .first();
  await option.click();
  await option.waitFor({state: 'detached'});
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

export async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 10_000);
}

export function fillSearch(page: Page, text: string) {
  return page.getByRole('searchbox').fill(text);
}
