import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';

import {fillSearch, openTab, pressButton, pressRow} from './actions';
import {buildJsonFile, pickBackupFile} from './backupActions';
import {openScenario, test} from './fixtures';

/** A category, a code inside a range, and a saved shop. */
const QUERIES = ['pharmacies', '3600', 'Corner market'];

async function exportBackup(page) {
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressRow(page, 'Export backup'),
  ]);
  const path = await download.path();
  return {
    path,
    name: download.suggestedFilename(),
    text: await readFile(path, 'utf8'),
  };
}

async function deleteAllData(page) {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete');
  await openTab(page, 'Cards');
  await expect(page.getByRole('heading', {name: 'No cards yet'})).toBeVisible();
}

async function restoreBackup(page, path) {
  await pickBackupFile(page, 'Restore from a backup', path);
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup imported')).toBeVisible();
  await page.reload();
}

/** Returns the text of the "Pay with" panel for each of `QUERIES`. */
async function readBestCardAnswers(page) {
  await openTab(page, 'Best card');
  const heading = page.getByRole('heading', {name: 'Pay with'});
  const answers = [];
  for (const query of QUERIES) {
    await fillSearch(page, query);
    answers.push(await heading.locator('..').innerText());
    await pressButton(page, 'Clear search');
    await expect(heading).toBeHidden();
  }
  return answers;
}

test.beforeEach(({page}) => openScenario(page, 'sample'));

test('the exported file is named after the date', async ({page}) => {
  const {name} = await exportBackup(page);

  expect(name).toBe('whichback-2027-03-15.json');
});

test('export, delete all and import give back the same data', async ({
  page,
}) => {
  const backup = await exportBackup(page);

  await deleteAllData(page);
  await restoreBackup(page, backup.path);

  const {text} = await exportBackup(page);
  expect(JSON.parse(text)).toEqual(JSON.parse(backup.text));
  expect(JSON.parse(text).cards).toHaveLength(5);
});

test('export, delete all and import give back the same Best card answers', async ({
  page,
}) => {
  const expectedAnswers = await readBestCardAnswers(page);
  const backup = await exportBackup(page);

  await deleteAllData(page);
  await restoreBackup(page, backup.path);

  expect(await readBestCardAnswers(page)).toEqual(expectedAnswers);
  expect(expectedAnswers).toEqual(
    ['Salary', 'Travel card', 'Everyday'].map(name =>
      expect.stringContaining(name),
    ),
  );
});

test('a backup saved again as UTF-16 is refused', async ({page}) => {
  const {text} = await exportBackup(page);

  await pickBackupFile(
    page,
    'Import backup',
    buildJsonFile(Buffer.from(`\uFEFF${text}`, 'utf16le')),
  );

  await expect(
    page.getByRole('alertdialog', {name: 'File not recognised'}),
  ).toContainText("isn't UTF-8 text");
});
