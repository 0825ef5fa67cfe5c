import type {FileChooser, Page} from '@playwright/test';

import {pressButton} from './actions';

/** Presses the button named `buttonName` and picks `file` in the chooser that opens. */
export async function pickBackupFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function buildJsonFile(content: string | Uint8Array) {
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  };
}
