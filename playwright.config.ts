import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve-app.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    // The headless shell would round each glyph's width to whole pixels, which the whole browser does not.
    launchOptions: { executablePath: process.env.CHROMIUM_PATH || undefined, args: ['--font-render-hinting=none'] },
  },
});
