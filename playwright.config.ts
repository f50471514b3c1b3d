import { defineConfig } from '@playwright/test';
import { findChromium } from '@vanity/dev/chromium';

// Acceptance and accessibility run in both languages. To save time, each other file runs in one.
const runsEveryLanguage = Boolean(process.env.EVERY_LANGUAGE);
const ARABIC_ONLY_FILES = runsEveryLanguage
  ? []
  : '{accounts,bidding,chat,search,selling,stock}.spec.ts';
const ENGLISH_ONLY_FILES = runsEveryLanguage
  ? []
  : '{keyboard,moderation,money,resilience,verification}.spec.ts';

// The first three each start a process for every window. The list replaces Playwright's own.
const UNUSED_CHROMIUM_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', `--disable-features=${UNUSED_CHROMIUM_FEATURES.join()}`],
    },
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Dubai',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // A project's name is the app's language. The two projects also cover both themes.
  projects: [
    { name: 'en', testIgnore: ARABIC_ONLY_FILES, use: { locale: 'en-AE', colorScheme: 'light' } },
    { name: 'ar', testIgnore: ENGLISH_ONLY_FILES, use: { locale: 'ar-AE', colorScheme: 'dark' } },
  ],
});
