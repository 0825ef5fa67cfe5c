import {pressButton, pressRow, scrollToEnd} from '../e2e/actions';
import {openScenario} from '../e2e/fixtures';
import {test} from './fixtures';

for (const scenario of [
  'empty',
  'new-month',
  'loading',
  'read-error',
  'corrupt-data',
  'widget-error',
]) {
  test(`launch: ${scenario}`, async ({page, captureScreen}) => {
    await openScenario(page, scenario);
    await page
      .getByRole('heading')
      .or(page.getByRole('progressbar'))
      .first()
      .waitFor();
    await captureScreen(`launch-${scenario}`);
  });
}

test('display modes', async ({page, t, captureScreen}) => {
  await openScenario(page, 'sample');
  for (const mode of ['list', 'icons', 'tags']) {
    await page
      .getByRole('radio', {name: t(`common.displayMode.${mode}`)})
      .click();
    await captureScreen(`cards-${mode}`);
  }
});

test('copy to next month', async ({page, t, captureScreen}) => {
  await openScenario(page, 'sample');
  await pressButton(page, t('common.copy.toNext'));
  await scrollToEnd(page);
  await captureScreen('cards-copied');
});

test('another month', async ({page, t, captureScreen}) => {
  await openScenario(page, 'sample');
  await pressButton(page, t('common.month.next'));
  await captureScreen('cards-next-month');
  await pressButton(page, t('common.month.choose', {month: '2027-04'}));
  await captureScreen('cards-month-picker');
});

test('add sheet', async ({page, t, captureScreen}) => {
  await openScenario(page, 'sample');
  await pressButton(page, t('common.add'));
  await captureScreen('cards-add-sheet');
  await pressRow(page, t('common.addCategory'));
  await page.getByText(t('common.chooseCard')).waitFor();
  await captureScreen('cards-card-picker');
});
