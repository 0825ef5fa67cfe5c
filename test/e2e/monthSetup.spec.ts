import {expect} from '@playwright/test';

import {pressButton, pressRow} from './actions';
import {openScenario, test} from './fixtures';
import {drawBankScreenshot, pickImages} from './screenshotFiles';

const OFFERS_BY_CARD = {
  Everyday: [
    ['Cafes', '7%'],
    ['Groceries', '5%'],
  ],
  'Travel card': [
    ['Hotels', '10%'],
    ['Taxi', '4%'],
  ],
  Salary: [
    ['Pharmacies', '6%'],
    ['Books', '3%'],
  ],
};

test('five cards are ready for a new month in at most 10 taps', async ({
  page,
  browser,
}) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript(
    "addEventListener('pointerdown', () => countTap(), true)",
  );
  await openScenario(page, 'new-month');

  await pressRow(page, '5 of 5 cards need March');
  for (const [cardName, offers] of Object.entries(OFFERS_BY_CARD)) {
    await pickImages(
      page,
      () => pressButton(page, `Import from screenshot · ${cardName}`),
      await drawBankScreenshot(browser, 'Cashback for March', offers),
    );
    await pressButton(page, 'Add 2 categories');
  }
  await pressButton(page, 'Same as last month · Family');
  await pressButton(page, 'Same as last month · Online');

  await expect(page.getByText('All cards ready')).toBeVisible();
  await expect(page.getByText('2 categories from a screenshot')).toHaveCount(3);
  await pressButton(page, 'Done');
  await expect(page.getByText(/cards? needs? March/)).toHaveCount(0);
  expect(tapCount).toBe(10);
});
