import {
  fillField,
  fillSearch,
  openTab,
  pressButton,
  pressRow,
  scrollToEnd,
  selectOption,
} from '../e2e/actions';
import {openScenario} from '../e2e/fixtures';
import {test} from './fixtures';

async function openMcc(page, scenario = 'sample') {
  await openScenario(page, scenario);
  await openTab(page, 'MCC');
}

async function openCode(page, code: string, scenario = 'sample') {
  await openMcc(page, scenario);
  await fillSearch(page, code);
  await page.getByRole('button', {name: new RegExp(`^${code}`)}).click();
}

test('browsing', async ({page, t, captureScreen}) => {
  await openMcc(page, 'empty');
  await captureScreen('mcc-no-shops');
  await openMcc(page);
  await captureScreen('mcc-browse');
  await pressRow(page, t('mcc.code', {code: '5411'}));
  await captureScreen('mcc-saved-shop');
});

test('search', async ({page, t, locale, captureScreen}) => {
  const isRussian = locale === 'ru-RU';
  const queryByName = {
    words: isRussian ? 'еда' : 'food',
    brands: isRussian ? 'отель' : 'hotel',
    'unknown-code': '1234',
    'nothing-found': isRussian ? 'Зюзя' : 'Zuzu',
    shops: isRussian ? 'ма' : 'co',
  };
  await openMcc(page);
  for (const [name, query] of Object.entries(queryByName)) {
    await fillSearch(page, query);
    await captureScreen(`mcc-search-${name}`);
  }
  await fillSearch(page, 'Pyaterochka');
  await pressRow(page, isRussian ? 'Пятёрочка' : 'Pyaterochka');
  await captureScreen('mcc-bundled-shop');
  await pressButton(page, t('mcc.merchants.correct'));
  await page.getByText(t('mcc.merchantEdit.newTitle')).waitFor();
  await captureScreen('shop-edit-bundled');
});

test('detail', async ({page, captureScreen}) => {
  await openCode(page, '5411');
  await captureScreen('mcc-detail');
  await scrollToEnd(page);
  await captureScreen('mcc-detail-end');
  await openCode(page, '6011');
  await captureScreen('mcc-detail-excluded');
  await openCode(page, '1234', 'empty');
  await captureScreen('mcc-detail-unknown');
});

test('adding a code', async ({page, t, captureScreen}) => {
  await openCode(page, '1234');
  await pressButton(page, t('mcc.addCode.action'));
  await captureScreen('mcc-add-code-card');
  await selectOption(page, '9077');
  await captureScreen('mcc-add-code-category');
  await pressRow(page, '8%');
  await page.getByText(t('mcc.addCode.withTypical')).waitFor();
  await captureScreen('mcc-add-code-typical');
  await pressRow(page, t('mcc.addCode.withTypical'));
  await page.getByText(t('bestCard.reasons.listsCode')).last().waitFor();
  await captureScreen('mcc-add-code-result');
  await pressButton(page, t('common.back'));
  await captureScreen('mcc-search-unknown-code-listed');
});

test('new shop', async ({page, t, captureScreen}) => {
  await openMcc(page, 'write-error');
  await pressRow(page, t('mcc.merchants.addAnother'));
  await captureScreen('shop-edit-new');
  await fillField(page, t('mcc.merchantEdit.code'), '58');
  await pressButton(page, t('common.save'));
  await captureScreen('shop-edit-errors');
  await pressButton(page, t('mcc.merchantEdit.chooseCategory'));
  await captureScreen('shop-edit-category-picker');
  await selectOption(page, '');
  await fillField(page, t('common.name'), 'Zuzu');
  await fillField(page, t('mcc.merchantEdit.code'), '1234');
  await pressButton(page, t('common.save'));
  await captureScreen('shop-edit-write-error');
});

test('saved shop', async ({page, t, captureScreen}) => {
  await openMcc(page);
  await pressRow(page, t('mcc.code', {code: '5411'}));
  await pressButton(page, t('mcc.merchantEdit.editTitle'));
  await page.getByText(t('mcc.merchantEdit.categorySources.code')).waitFor();
  await captureScreen('shop-edit');
  await pressButton(page, t('mcc.merchantEdit.delete'));
  await captureScreen('shop-edit-delete');
});
