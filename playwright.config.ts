import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    // Wide enough for the dev panel to appear beside the app.
    viewport: { width: 900, height: 900 },
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
