import {defineConfig} from '@playwright/test';
import which from 'which';

const PORT = 4173;
const VITE_CONFIG = '--config dev/vite.config.mts';

/** PREVIEW_URL names a preview that is already running, such as `npm run dev`. */
const {CHROMIUM_PATH, PREVIEW_URL} = process.env;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    launchOptions: {executablePath: CHROMIUM_PATH ?? which.sync('chromium')},
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 300_000,
      },
});
