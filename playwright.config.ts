import { defineConfig } from '@playwright/test';
import { findChromium } from '@vanity/dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Dubai',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // A project's name is the app's language. The two projects also cover both themes.
  projects: [
    { name: 'en', use: { locale: 'en-AE', colorScheme: 'light' } },
    { name: 'ar', use: { locale: 'ar-AE', colorScheme: 'dark' } },
  ],
});
