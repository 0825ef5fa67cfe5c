import {listMonths} from '@domain/month/month';
import {
  openTab,
  pressButton,
  pressRow,
  scrollToEnd,
  selectOption,
} from '../e2e/actions';
import {buildJsonFile, pickBackupFile} from '../e2e/backupActions';
import {openScenario} from '../e2e/fixtures';
import {buildCard, buildCards, buildCategory} from '../factories';
import {test} from './fixtures';

async function openSettings(page, t, scenario = 'sample') {
  await openScenario(page, scenario);
  await openTab(page, t('common.tabs.Settings'));
}

async function pickBackup(page, buttonName, overrides = {}) {
  const backup = {
    schemaVersion: 1,
    cards: [buildCard()],
    categories: [buildCategory({month: '2026-09'})],
    ...overrides,
  };
  await pickBackupFile(page, buttonName, buildJsonFile(JSON.stringify(backup)));
  await page.getByRole('alertdialog').waitFor();
}

async function openSettingsWithData(page, t, data) {
  await openSettings(page, t, 'empty');
  await pickBackup(page, t('backup.import.action'), data);
  await pressButton(page, t('backup.import.restore'));
  await page.getByText(t('backup.import.success')).waitFor();
  await page.reload();
  await openTab(page, t('common.tabs.Settings'));
}

test('settings', async ({page, t, captureScreen}) => {
  await openSettings(page, t);
  await captureScreen('settings');
  for (const setting of ['appearance', 'language']) {
    await pressRow(page, t(`settings.${setting}.title`));
    await captureScreen(`settings-${setting}`);
    await selectOption(page, t(`settings.${setting}.system`));
  }
  await scrollToEnd(page);
  await captureScreen('settings-end');
  await pressButton(page, t('settings.deleteAll.action'));
  await captureScreen('settings-delete-all');
  await pressButton(page, t('common.delete'));
  await captureScreen('settings-deleted');
});

test('backup export', async ({page, t, captureScreen}) => {
  await openSettings(page, t);
  await pressRow(page, t('backup.export.action'));
  await page.getByText(t('backup.export.success')).waitFor();
  await captureScreen('backup-exported');
});

test('backup import', async ({page, t, captureScreen}) => {
  await openSettings(page, t);
  await pickBackup(page, t('backup.import.action'), {
    categories: [buildCategory({percent: 150})],
  });
  await captureScreen('backup-not-recognised');
  await pickBackup(page, t('backup.import.chooseFile'));
  await captureScreen('backup-replace');
  await pressButton(page, t('common.cancel'));
  await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('backup.import.action')),
  ]);
  await captureScreen('backup-reading');
});

test('backup restore', async ({page, t, captureScreen}) => {
  await openScenario(page, 'empty');
  await pickBackup(page, t('cards.empty.restore'));
  await captureScreen('backup-restore');
  await pressButton(page, t('common.cancel'));
  await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('cards.empty.restore')),
  ]);
  await captureScreen('backup-restore-reading');
});

test('backup failures', async ({page, t, captureScreen}) => {
  await openSettings(page, t, 'backup-error');
  await pressButton(page, t('backup.import.action'));
  await captureScreen('backup-read-error');
  await pressButton(page, t('common.close'));
  await pressRow(page, t('backup.export.action'));
  await captureScreen('backup-export-error');
});

for (const scenario of ['sample', 'empty', 'new-month']) {
  test(`widgets: ${scenario}`, async ({page, t, captureScreen}) => {
    await openSettings(page, t, scenario);
    await pressButton(page, t('widgets.title'));
    await captureScreen(`widgets-${scenario}`);
    await scrollToEnd(page);
    await captureScreen(`widgets-${scenario}-end`);
  });
}

test('widgets: six full cards with short names', async ({
  page,
  t,
  captureScreen,
}) => {
  const cards = buildCards('Blue', 'Gold', 'Main', 'Work', 'Trip', 'Home');
  const names = ['Taxi', 'Fuel', 'Pets', 'Books', 'Pharmacies', 'Clothing'];
  const categories = cards.flatMap(card =>
    names.map((name, index) =>
      buildCategory({cardId: card.id, name, percent: 8 - index}),
    ),
  );
  await openSettingsWithData(page, t, {cards, categories});
  await pressButton(page, t('widgets.title'));
  await captureScreen('widgets-full');
});

test('reminder: none due', async ({page, t, captureScreen}) => {
  const skippedMonths = listMonths('2027-03', '2028-03');
  await openSettingsWithData(page, t, {cards: [buildCard({skippedMonths})]});
  await pressRow(page, t('settings.reminder.title'));
  await page.getByRole('switch').click();
  await captureScreen('reminder-none-due');
});

test('reminder: off', async ({page, t, captureScreen}) => {
  await openSettings(page, t);
  await pressRow(page, t('settings.reminder.title'));
  await captureScreen('reminder-off');
});

for (const [state, scenario] of [
  ['on', 'sample'],
  ['denied', 'notifications-denied'],
  ['error', 'reminder-error'],
]) {
  test(`reminder: ${state}`, async ({page, t, captureScreen}) => {
    await openSettings(page, t, scenario);
    await pressRow(page, t('settings.reminder.title'));
    await page.getByRole('switch').click();
    await captureScreen(`reminder-${state}`);
  });
}

test('about', async ({page, t, captureScreen}) => {
  await openSettings(page, t);
  await pressRow(page, t('settings.about.title'));
  await captureScreen('about');
  await scrollToEnd(page);
  await captureScreen('about-end');
});
