import {
  fillField,
  pressButton,
  pressRow,
  scrollToEnd,
  selectOption,
} from '../e2e/actions';
import {openScenario} from '../e2e/fixtures';
import {test} from './fixtures';

async function openFirstCard(page, scenario = 'sample') {
  await openScenario(page, scenario);
  await pressRow(page, '4821');
}

test('card detail', async ({page, t, captureScreen}) => {
  await openFirstCard(page);
  await captureScreen('card-detail');
  await pressRow(page, t('common.moreActions', {name: ''}));
  await captureScreen('card-detail-category-menu');
  await pressButton(page, t('categoryEdit.delete'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('card-detail-delete-category');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.month.next'));
  await captureScreen('card-detail-empty-month');
});

test('new card', async ({page, t, captureScreen}) => {
  await openScenario(page, 'empty');
  await pressButton(page, t('common.addCard'));
  await captureScreen('card-edit-new');
  await fillField(page, t('cards.edit.last4'), '12a4');
  await pressButton(page, t('common.save'));
  await captureScreen('card-edit-errors');
  await pressButton(page, t('common.back'));
  await captureScreen('card-edit-discard');
});

test('card deletion', async ({page, t, captureScreen}) => {
  await openFirstCard(page);
  await pressButton(page, t('cards.detail.edit'));
  await pressButton(page, t('cards.edit.delete'));
  await captureScreen('card-edit-delete');
});

for (const scenario of ['saving', 'write-error']) {
  test(`card edit: ${scenario}`, async ({page, t, captureScreen}) => {
    await openFirstCard(page, scenario);
    await pressButton(page, t('cards.detail.edit'));
    await pressButton(page, t('common.save'));
    await captureScreen(`card-edit-${scenario}`);
  });
}

test('new category', async ({page, t, captureScreen}) => {
  await openFirstCard(page);
  await pressButton(page, t('common.addCategory'));
  await captureScreen('category-new');
  await fillField(page, t('common.percentage'), '1.25');
  await pressButton(page, t('common.save'));
  await captureScreen('category-errors');
  await pressRow(page, t('common.icon'));
  await captureScreen('category-icon-picker');
  await selectOption(page, '');
  await pressRow(page, t('common.status.title'));
  await captureScreen('category-status-picker');
});

test('MCC codes', async ({page, t, captureScreen}) => {
  await openFirstCard(page);
  await pressRow(page, '5%');
  await captureScreen('category-edit');
  await fillField(page, t('categoryEdit.mcc.label'), '3000–3299, 54x1');
  await pressButton(page, '5411');
  await scrollToEnd(page);
  await captureScreen('category-mcc-codes');
});

test('series', async ({page, t, captureScreen}) => {
  await openFirstCard(page);
  await pressRow(page, '5%');
  await pressRow(page, t('categoryEdit.repeatThrough'));
  await captureScreen('category-repeat-picker');
  await page.getByRole('radio', {disabled: false}).nth(2).click();
  await pressButton(page, t('common.save'));
  await page
    .getByRole('heading', {name: t('cards.detail.categories'), exact: true})
    .waitFor();
  await captureScreen('category-repeated');
  await pressRow(page, '5%');
  await pressButton(page, '3%');
  await pressButton(page, t('common.save'));
  await captureScreen('category-series-scope');
  await page.keyboard.press('Escape');
  await pressRow(page, t('categoryEdit.repeatThrough'));
  await pressButton(page, t('categoryEdit.stopRepeating'));
  await pressButton(page, t('common.save'));
  await captureScreen('category-series-shortened');
});
