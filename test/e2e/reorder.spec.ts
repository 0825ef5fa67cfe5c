import {expect} from '@playwright/test';

import {openScenario, test} from './fixtures';

const LONG_PRESS_DURATION_MS = 900;

test('10. a card dragged to the top stays there after a restart', async ({
  page,
}) => {
  const cardNames = page.getByText(/^(Everyday|Travel card|Salary)$/);
  await openScenario(page, 'sample');
  await page.getByRole('radio', {name: 'Tags'}).click();
  await expect(page.getByText('Cafes 7%', {exact: true})).toBeVisible();
  const firstCardBox = await cardNames.first().boundingBox();

  await cardNames.last().hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(firstCardBox.x + 40, firstCardBox.y - 20, {steps: 20});
  await page.mouse.up();
  await expect(cardNames).toHaveText(['Salary', 'Everyday', 'Travel card']);
  // Writes run in order, so the new order is stored once this setting is.
  await page.getByRole('radio', {name: 'List'}).click();
  await expect(page.getByRole('radio', {name: 'List'})).toBeChecked();
  await page.reload();

  await expect(cardNames).toHaveText(['Salary', 'Everyday', 'Travel card']);
});
