import {expect} from '@playwright/test';

import {fillField, pressButton, pressRow} from './actions';
import {openScenario, test} from './fixtures';
import {drawBankScreenshot, pickImages} from './screenshotFiles';

async function importImage(page, scenario, file) {
  await openScenario(page, scenario);
  await pressRow(page, '4821');
  await pickImages(
    page,
    () => pressButton(page, 'Import from screenshot'),
    file,
  );
}

test('an image is recognised and its categories are saved', async ({
  page,
  browser,
}) => {
  const offers = [
    ['Cafes', '7%'],
    ['Taxi', '3%'],
    ['Аптеки', '2.5%'],
  ];
  await importImage(
    page,
    'new-month',
    await drawBankScreenshot(browser, 'Your cashback', offers),
  );

  await pressButton(page, 'Add 3 categories');
  await page.getByText('Everyday: added 3').waitFor();
  await page.reload();
  await pressRow(page, '4821');

  for (const offer of offers) {
    await expect(
      page.getByRole('button', {name: offer.join(' ')}).last(),
    ).toBeVisible();
  }
});

test('a blocked save brings the invalid field into view', async ({
  page,
  browser,
}) => {
  await page.setViewportSize({width: 320, height: 360});
  await importImage(
    page,
    'fixed-lines',
    await drawBankScreenshot(browser, 'Your cashback', []),
  );
  const field = page.getByLabel('Percentage: Cafes');
  await fillField(page, 'Percentage: Cafes', '');
  await page.getByText('Adding to').scrollIntoViewIfNeeded();
  await expect(field).not.toBeInViewport();

  await pressButton(page, 'Add 2 categories');

  await expect(field).toBeFocused();
  await expect(field).toBeInViewport();
});
