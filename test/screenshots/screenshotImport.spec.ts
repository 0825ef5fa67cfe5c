import {fillField, pressButton, pressRow, scrollToEnd} from '../e2e/actions';
import {openScenario} from '../e2e/fixtures';
import {drawBankScreenshot, pickImages} from '../e2e/screenshotFiles';
import {BANK_SCREENS} from './bankScreens';
import {test as baseTest} from './fixtures';

const UNREADABLE_FILE = {
  name: 'broken.png',
  mimeType: 'image/png',
  buffer: Buffer.from('not an image'),
};

const test = baseTest.extend<{
  /** Imports into the first card. A name that is not a bank screen is an unreadable file. */
  importScreens: (scenario: string, ...names: string[]) => Promise<void>;
}>({
  importScreens: ({page, browser, locale, t}, runTest) =>
    runTest(async (scenario, ...names) => {
      const screens = BANK_SCREENS[locale.slice(0, 2)];
      const files = await Promise.all(
        names.map(name =>
          screens[name]
            ? drawBankScreenshot(
                browser,
                screens[name].heading,
                screens[name].offers,
              )
            : UNREADABLE_FILE,
        ),
      );
      await openScenario(page, scenario);
      await pickImages(page, () => startImport(page, t), files);
    }),
});

async function startImport(page, t) {
  await pressRow(page, '4821');
  await pressButton(page, t('common.importFromScreenshot'));
}

function waitForText(page, text) {
  return page.getByText(text).first().waitFor();
}

for (const [scenario, name] of [
  ['sample', 'import-picking'],
  ['photos-denied', 'import-permission-denied'],
  ['picker-error', 'import-picker-failed'],
]) {
  test(name, async ({page, t, captureScreen}) => {
    // A file chooser that has a listener stays open.
    page.on('filechooser', () => undefined);
    await openScenario(page, scenario);
    await startImport(page, t);
    await captureScreen(name);
  });
}

test('reading one image', async ({importScreens, captureScreen}) => {
  await importScreens('recognizing', 'list');
  await captureScreen('import-reading');
});

test('reading several images', async ({importScreens, captureScreen}) => {
  await importScreens('recognizing', 'choice', 'list', 'list');
  await captureScreen('import-reading-several');
});

test('unreadable image', async ({page, t, importScreens, captureScreen}) => {
  await importScreens('sample', 'unreadable');
  await waitForText(page, t('screenshot.failure.unreadable.title'));
  await captureScreen('import-unreadable');
});

test('nothing found', async ({page, t, importScreens, captureScreen}) => {
  await importScreens('sample', 'menu');
  await waitForText(page, t('screenshot.failure.nothingFound.title'));
  await captureScreen('import-nothing-found');
  await pressButton(page, t('screenshot.showOtherText'));
  await captureScreen('import-only-other-text');
});

test('review', async ({page, t, importScreens, captureScreen}) => {
  await importScreens('sample', 'list');
  await waitForText(page, t('screenshot.title'));
  await captureScreen('import-review');
  await pressButton(page, t('categoryEdit.repeatThrough'));
  await page.getByRole('radio', {disabled: false}).nth(1).click();
  await captureScreen('import-repeated');
  await pressRow(page, t('screenshot.row.menu', {name: ''}));
  await captureScreen('import-row-menu');
  await pressButton(page, t('common.close'));
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await page
    .getByText(t('screenshot.clearAll'))
    .evaluate(element => element.scrollIntoView());
  await captureScreen('import-rows');
  await scrollToEnd(page);
  await captureScreen('import-other-text');
  await page.getByRole('button').last().click();
  await captureScreen('import-saved');
});

test('invalid rows', async ({page, t, importScreens, captureScreen}) => {
  const name = t('screenshot.row.unnamed');
  await importScreens('fixed-lines', 'list');
  await fillField(page, t('screenshot.row.percent', {name: 'Taxi'}), '120');
  await pressButton(page, t('screenshot.addRow'));
  await captureScreen('import-new-row');
  await fillField(page, t('screenshot.row.name', {name}), 'Cafes');
  await pressButton(page, t('screenshot.save', {count: 3}));
  await captureScreen('import-invalid-rows');
  await pressButton(page, t('common.back'));
  await captureScreen('import-discard');
});

test('save failure', async ({page, t, importScreens, captureScreen}) => {
  await importScreens('write-error', 'list');
  await waitForText(page, t('screenshot.title'));
  await page.getByRole('button').last().click();
  await captureScreen('import-save-failed');
});

test('questions and help', async ({page, t, importScreens, captureScreen}) => {
  await importScreens('sample', 'choice', 'unreadable', 'menu');
  await waitForText(page, t('screenshot.title'));
  await captureScreen('import-review-notices');
  await pressButton(page, t('screenshot.viewer.open'));
  await captureScreen('import-viewer');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('screenshot.save', {count: 7}));
  await captureScreen('import-month-question');
  await pressRow(page, t('screenshot.monthQuestion.targetHint'));
  await waitForText(page, t('screenshot.selectionQuestion.title'));
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen('import-selection-question');
  await pressButton(page, t('screenshot.help.title'));
  await captureScreen('import-help-me-choose');
  await scrollToEnd(page);
  await captureScreen('import-help-reasons');
});
