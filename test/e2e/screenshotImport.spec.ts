import path from 'node:path';
import {expect} from '@playwright/test';

import {fillField, pressButton, pressRow} from './actions';
import {openScenario, test} from './fixtures';
import {pickImages} from './screenshotFiles';

/** Five offers for March, beside a battery level and an interest rate. */
const IMAGE_PATH = path.join(
  __dirname,
  '../../bench/import/fixtures/basic/right-aligned-en-light.png',
);

async function importImage(page, scenario) {
  await openScenario(page, scenario);
  await pressRow(page, '4821');
  await pickImages(
    page,
    () => pressButton(page, 'Import from screenshot'),
    IMAGE_PATH,
  );
}

test('an image is recognised and its categories are saved', async ({page}) => {
  await importImage(page, 'new-month');

  await pressButton(page, 'Add 5 categories');
  await page.getByText('Everyday: added 5').waitFor();
  await page.reload();
  await pressRow(page, '4821');

  for (const name of [
    'Movie theaters 10%',
    'Fast food 2.5%',
    'Gyms and fitness clubs 2.5%',
    'Bookstores 2.5%',
    'All purchases 1%',
  ]) {
    await expect(page.getByRole('button', {name}).last()).toBeVisible();
  }
});

test('a blocked save brings the invalid field into view', async ({page}) => {
  await page.setViewportSize({width: 320, height: 360});
  await importImage(page, 'fixed-lines');
  const field = page.getByLabel('Percentage: Cafes');
  await fillField(page, 'Percentage: Cafes', '');
  await page.getByText('Adding to').scrollIntoViewIfNeeded();
  await expect(field).not.toBeInViewport();

  await pressButton(page, 'Add 2 categories');

  await expect(field).toBeFocused();
  await expect(field).toBeInViewport();
});
