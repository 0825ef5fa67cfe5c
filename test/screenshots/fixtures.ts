import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import type {TFunction} from 'i18next';

import {i18n} from '@i18n/i18n';
import {parseLanguage} from '@i18n/resolveLanguage';
import {test as baseTest} from '../e2e/fixtures';

/** Longer than any transition, and than the time a control shows its pressed state. */
const SETTLE_DURATION_MS = 300;

interface ScreenshotFixtures {
  /** Translates into the project's language. */
  t: TFunction;
  /** Saves output/screenshots/<project>/<name>.png and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  page: async ({page, context}, runTest) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: {top: 24, bottom: 16},
    });
    await runTest(page);
  },

  t: ({locale}, runTest) => runTest(i18n.getFixedT(parseLanguage(locale))),

  captureScreen: ({page}, runTest, {project}) =>
    runTest(async name => {
      await page.mouse.move(0, 0);
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: `output/screenshots/${project.name}/${name}.png`,
      });

      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .analyze();
      const seriousViolations = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
      expect.soft(seriousViolations, name).toEqual([]);
    }),
});
