import {expect} from '@playwright/test';

import {fillField, fillSearch, openTab, pressButton, pressRow} from './actions';
import {openScenario, test} from './fixtures';
import {drawBankScreenshot, pickImages} from './screenshotFiles';

const AIRLINE_CODES = Array.from({length: 300}, (_, index) => 3000 + index);

async function addCard(page, name) {
  await pressButton(page, 'Add card');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
}

async function addCategory(page, {name, percent, mccCodes = []}) {
  await pressButton(page, 'Add category');
  await fillField(page, 'Name', name);
  await fillField(page, 'Percentage', percent);
  await fillField(page, 'MCC codes', mccCodes.join(', '));
  await pressButton(page, 'Save');
}

// The `page` fixture blocks every request to another origin, and fails on it.
test.describe('12. Offline use', () => {
  test.beforeEach(async ({page}) => {
    await openScenario(page, 'empty');
    await addCard(page, 'Travel');
    await addCategory(page, {name: 'Супермаркеты', percent: '3'});
  });

  test('typed categories name the best card after a restart', async ({
    page,
  }) => {
    await addCategory(page, {
      name: 'Авиабилеты',
      percent: '7',
      mccCodes: AIRLINE_CODES,
    });
    await expect(page.getByText('300 MCC codes').last()).toBeVisible();
    await pressButton(page, 'Back');
    await addCard(page, 'Salary');
    await addCategory(page, {name: 'Groceries', percent: '5,5'});
    await expect(
      page.getByRole('button', {name: 'Groceries 5.5%'}),
    ).toBeVisible();

    await page.reload();
    await openTab(page, 'Best card');

    for (const [query, expectedAnswer] of [
      ['groceries', 'Salary 5.5%'],
      ['3007', 'Travel 7%'],
      ['продукты', 'Salary 5.5%'],
      ['flights', 'Travel 7%'],
      ['5411', 'Salary 5.5%'],
    ]) {
      await fillSearch(page, query);
      await expect(
        page.getByRole('status', {name: `Pay with ${expectedAnswer}`}),
      ).toBeVisible();
    }
  });

  test('a screenshot is imported', async ({page, browser}) => {
    const screenshot = await drawBankScreenshot(browser, 'Your cashback', [
      ['Cafes', '7%'],
      ['Taxi', '3%'],
    ]);

    await pickImages(
      page,
      () => pressButton(page, 'Import from screenshot'),
      screenshot,
    );
    await pressButton(page, 'Add 2 categories');

    await expect(page.getByRole('button', {name: 'Cafes 7%'})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Taxi 3%'})).toBeVisible();
  });

  test('a month is copied', async ({page}) => {
    await pressButton(page, 'Copy to next month');

    await expect(page.getByText('Copied 1, skipped 0')).toBeVisible();
  });

  test('a code is looked up', async ({page}) => {
    await expect(page.getByRole('button', {name: 'Edit card'})).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'MCC');

    await fillSearch(page, 'supermarket');
    await pressRow(page, '5411');

    await expect(page.getByText('Usually counts as Groceries')).toBeVisible();
  });

  test('a card is deleted', async ({page}) => {
    await pressButton(page, 'Edit card');

    await pressButton(page, 'Delete card');
    await pressButton(page, 'Delete');

    await expect(page.getByText('No cards yet')).toBeVisible();
  });
});
