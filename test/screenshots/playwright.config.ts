import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../output/playwright',
  webServer: baseConfig.webServer && {...baseConfig.webServer, cwd: '../..'},
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    contextOptions: {reducedMotion: 'reduce'},
  },
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {
      name: 'narrow-ru',
      use: {locale: 'ru-RU', viewport: {width: 320, height: 693}},
    },
  ],
});
