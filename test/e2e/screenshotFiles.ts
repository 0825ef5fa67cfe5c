import {readFileSync} from 'node:fs';
import type {Browser, Page} from '@playwright/test';

const ICON_COLORS = ['#b9c4f2', '#b3dcc0', '#f2c7ae', '#eeb8d0', '#ead98f'];

/** Embedded, so that recognition does not depend on the machine's fonts. */
const FONT_BASE64 = readFileSync(
  `${__dirname}/../../src/assets/fonts/inter_regular.ttf`,
  'base64',
);

const BANK_STYLE = `
  @font-face {font-family: Inter; src: url(data:font/ttf;base64,${FONT_BASE64})}
  body {margin: 0; padding: 56px 20px; font: 17px Inter; color: #16161d; background: white}
  h1 {margin: 0 0 20px; font-size: 24px}
  p {display: flex; align-items: center; gap: 14px; margin: 0; padding: 12px 0}
  i {flex: none; width: 36px; height: 36px; border-radius: 50%}
  span {flex: 1}
  b {white-space: nowrap}
`;

/** Draws a bank's list of offers, each a name and its rate, as a file for the picker. */
export async function drawBankScreenshot(
  browser: Browser,
  heading: string,
  offers: string[][],
) {
  const rows = offers.map(([name, rate = ''], index) => {
    const color = ICON_COLORS[index % ICON_COLORS.length];
    return `<p><i style="background: ${color}"></i><span>${name}</span><b>${rate}</b></p>`;
  });
  const page = await browser.newPage({
    viewport: {width: 390, height: 780},
    deviceScaleFactor: 2,
  });
  await page.setContent(
    `<style>${BANK_STYLE}</style><h1>${heading}</h1>${rows.join('')}`,
  );
  const buffer = await page.screenshot();
  await page.close();
  return {name: 'screenshot.png', mimeType: 'image/png', buffer};
}

/** Runs `openPicker`, and chooses `files` in the picker that it opens. */
export async function pickImages(
  page: Page,
  openPicker: () => Promise<void>,
  files: Parameters<Page['setInputFiles']>[1],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await fileChooser.setFiles(files);
}
