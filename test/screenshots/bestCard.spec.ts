import {
  fillSearch,
  openTab,
  pressButton,
  pressRow,
  scrollToEnd,
} from '../e2e/actions';
import {openScenario} from '../e2e/fixtures';
import {test} from './fixtures';

async function openBestCard(page, t, scenario = 'sample') {
  await openScenario(page, scenario);
  await openTab(page, t('common.tabs.BestCard'));
}

test('tiles', async ({page, t, captureScreen}) => {
  await openBestCard(page, t);
  await captureScreen('best-card-tiles');
  await scrollToEnd(page);
  await captureScreen('best-card-tiles-end');
  await pressRow(page, t('bestCard.allCategories'));
  await captureScreen('best-card-all-categories');
});

test('results', async ({page, t, locale, captureScreen}) => {
  const isRussian = locale === 'ru-RU';
  const queryByName = {
    category: isRussian ? 'продукты' : 'groceries',
    code: '5411',
    'code-prefix': '58',
    'unknown-code': '1234',
    'excluded-code': '6011',
    ambiguous: isRussian ? 'ка' : 'ca',
    'no-category': isRussian ? 'цветы' : 'flowers',
    conditional: isRussian ? 'авиабилеты' : 'flights',
    'bundled-shop': isRussian ? 'пятерочка' : 'lidl',
    'saved-shop': isRussian ? 'у луи' : 'corn',
    'nothing-found': isRussian ? 'Зюзя' : 'Zuzu',
  };
  await openBestCard(page, t);
  for (const [name, query] of Object.entries(queryByName)) {
    await fillSearch(page, query);
    await captureScreen(`best-card-${name}`);
  }
});

test('limit reached', async ({page, t, captureScreen}) => {
  await openBestCard(page, t);
  await fillSearch(page, '5411');
  await pressButton(page, t('bestCard.limit.action'));
  await captureScreen('best-card-limit-dialog');
  await pressButton(page, t('common.status.capReached'));
  await captureScreen('best-card-limit-reached');
});

test('limit reached in a series', async ({page, t, captureScreen}) => {
  await openBestCard(page, t);
  await fillSearch(page, '7011');
  await pressRow(page, t('bestCard.reasons.listsCode'));
  await pressRow(page, t('categoryEdit.repeatThrough'));
  await page.getByRole('radio', {disabled: false}).nth(2).click();
  await pressButton(page, t('common.save'));
  await pressButton(page, t('bestCard.limit.action'));
  await captureScreen('best-card-limit-series');
});

test('no cards', async ({page, t, captureScreen}) => {
  await openBestCard(page, t, 'empty');
  await captureScreen('best-card-no-cards');
});

test('new month', async ({page, t, captureScreen}) => {
  await openBestCard(page, t, 'new-month');
  await captureScreen('best-card-empty-month');
  await pressButton(page, t('routine.title', {month: '2027-03'}));
  await pressRow(page, t('routine.sameAsLastMonth'));
  await pressButton(page, t('common.back'));
  await captureScreen('best-card-missing-cards');
  await fillSearch(page, '5411');
  await captureScreen('best-card-missing-cards-result');
});
