import { defineConfig } from '@playwright/test';

import { findChromium } from './tools/findChromium';

const PORT = Number(process.env.BROWSER_TEST_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx expo export --platform web dev && npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 600_000,
  },
});
