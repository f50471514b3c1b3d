import { test as base, expect } from '@playwright/test';
import { createTranslator } from '@vanity/core/locales/translator';
import { WEB_APP_DIRECTORY } from '@vanity/dev/start-dev-server';
import { startMarketplace } from '../../support/marketplace.ts';
import { createAppDriver } from './app-driver.ts';

/** Chromium itself logs each refused or failed request. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

async function createLocalStorage(locale, user) {
  const session = user && { token: user.token, user: await user.call('GET /v1/me') };
  return Object.entries({ preferences: locale && { locale }, session })
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

export const test = base.extend({
  marketplace: [
    async ({ browserName: _browserName }, provide) => {
      const marketplace = await startMarketplace({
        settings: { webAppDirectory: WEB_APP_DIRECTORY },
      });
      await provide(marketplace);
      await marketplace.stop();
    },
    { scope: 'worker' },
  ],

  translator: async ({ timezoneId }, provide, { project }) => {
    await provide(createTranslator(project.name, timezoneId));
  },

  /** Opens the app in a new browser profile. Any warning or error that it logs fails the test. */
  openApp: async ({ browser, marketplace, translator }, provide) => {
    const contexts = [];
    const loggedProblems = [];
    await provide(async (user, path, options = {}) => {
      const { locale = translator.locale, serverUrl = marketplace.url, preparePage } = options;
      const localStorage = await createLocalStorage(locale, user);
      const context = await browser.newContext({
        baseURL: serverUrl,
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
        ...options.contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => loggedProblems.push(error.stack));
      page.on('console', (message) => {
        const text = message.text();
        const isExpected =
          NETWORK_LOG.test(text) || text.includes('blocked by Playwright') || options.expectsErrors;
        if (['warning', 'error'].includes(message.type()) && !isExpected) loggedProblems.push(text);
      });
      await preparePage?.(page);
      await page.goto(path);
      return createAppDriver(page, translator);
    });
    for (const context of contexts) await context.close();
    expect(loggedProblems).toEqual([]);
    expect(marketplace.reportedErrors).toEqual([]);
  },
});

export { expect };
