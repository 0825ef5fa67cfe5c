import {expect} from '@playwright/test';

import {fillField, fillSearch, openTab, pressButton, pressRow} from './actions';
import {openScenario, test} from './fixtures';

test("a saved shop's first letters give the same card as its code", async ({
  page,
}) => {
  const answer = page.getByRole('status', {name: 'Pay with Everyday 7%'});
  await openScenario(page, 'sample');
  await openTab(page, 'Best card');
  await fillSearch(page, '5814');
  await expect(answer).toBeVisible();

  await openTab(page, 'MCC');
  await fillSearch(page, '5814');
  await pressRow(page, '5814');
  await pressRow(page, 'Save as a shop');
  await fillField(page, 'Name', 'Zuzu Wraps');
  await pressButton(page, 'Save');
  await page.getByRole('button', {name: 'Zuzu Wraps'}).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Best card');
  await fillSearch(page, 'zu');

  await expect(page.getByText('Your shop Zuzu Wraps: MCC 5814')).toBeVisible();
  await expect(answer).toBeVisible();
});
