import {pressRow} from '../e2e/actions';
import {openScenario} from '../e2e/fixtures';
import {test} from './fixtures';

test('month checklist', async ({page, t, captureScreen}) => {
  async function copyCardsUntilReady(readyCount, firstCount) {
    for (let count = firstCount; count <= readyCount; count += 1) {
      await pressRow(page, t('routine.sameAsLastMonth'));
      await page
        .getByText(`${count} ${t('routine.ofTotal', {total: 5})}`, {
          exact: true,
        })
        .waitFor();
    }
  }

  await openScenario(page, 'new-month');
  await pressRow(
    page,
    t('routine.strip', {count: 5, total: 5, month: '2027-03'}),
  );
  await copyCardsUntilReady(3, 1);
  await captureScreen('setup-checklist');
  await pressRow(page, t('common.moreActions', {name: ''}));
  await captureScreen('setup-card-menu');
  await page.keyboard.press('Escape');
  await copyCardsUntilReady(5, 4);
  await captureScreen('setup-complete');
});
