import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE } from './e2e/support/browser';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  outputDir: 'dist/test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE.viewport,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'e2e/bench', timeout: 900_000, workers: 1 },
  ],
  webServer: {
    command: `sirv dist/preview --single --quiet --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
});
