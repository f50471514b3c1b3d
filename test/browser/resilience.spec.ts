import { expect, test } from './support/fixtures.ts';

test('after a restart offline, cached results and listings are readable', async ({
  marketplace,
  openApp,
}) => {
  const listing = await marketplace.publishListing(await marketplace.createUser());
  const searchPath = `/search?q=${listing.value}`;
  const app = await openApp(null, searchPath, { contextOptions: { serviceWorkers: 'allow' } });
  await app.getNumber(listing).click();
  await expect
    .poll(() => app.page.evaluate(() => localStorage['query-cache']))
    .toContain('GET /v1/listings/:id');
  await expect
    .poll(() => app.page.evaluate(async () => (await caches.match('/', { ignoreVary: true }))?.ok))
    .toBe(true);

  await app.page.context().setOffline(true);
  await app.page.goto(searchPath);

  await app.getNumber(listing).click();
  await expect(app.getButton('listing.buyNow')).toBeDisabled();
});

test('a dropped read is repeated without the user', async ({ marketplace, openApp }) => {
  const listing = await marketplace.publishListing(await marketplace.createUser());

  const app = await openApp(null, `/search?q=${listing.value}`, {
    preparePage: (page) => page.route('**/v1/listings?*', (route) => route.abort(), { times: 1 }),
  });

  await expect(app.getNumber(listing)).toBeVisible();
});

test('an unreachable server leaves cached data read-only until it returns', async ({
  marketplace,
  openApp,
}) => {
  const listing = await marketplace.publishListing(await marketplace.createUser());
  const app = await openApp(null, `/listings/${listing.id}`);
  await expect
    .poll(() => app.page.evaluate(() => localStorage['query-cache']))
    .toContain(listing.id);

  await app.page.route('**/v1/**', (route) => route.abort());
  await app.page.reload();

  await expect(app.getText('common.serverUnreachable')).toBeVisible();
  await expect(app.getButton('listing.buyNow')).toBeDisabled();
  await app.page.unrouteAll();
  await expect(app.getButton('listing.buyNow')).toBeEnabled();
});

test('a list that fails to load offers a retry', async ({ marketplace, openApp }) => {
  const listing = await marketplace.publishListing(await marketplace.createUser());
  const app = await openApp(null, `/search?q=${listing.value}`, {
    preparePage: (page) =>
      page.route('**/v1/listings?*', (route) => route.fulfill({ status: 500 })),
  });
  await expect(app.getText('common.loadFailed')).toBeVisible();

  await app.page.unrouteAll();
  await app.pressButton('common.retry');

  await expect(app.getNumber(listing)).toBeVisible();
});

test('a rendering error shows a screen with a retry', async ({ openApp }) => {
  const malformedReply = { json: { endingSoon: [{}], newest: [{}] } };
  const app = await openApp(null, '/', {
    expectsErrors: true,
    preparePage: (page) => page.route('**/v1/home', (route) => route.fulfill(malformedReply)),
  });
  await expect(app.getText('common.crashTitle')).toBeVisible();

  await app.page.unrouteAll();
  await app.pressButton('common.retry');

  await expect(app.getText('search.homeTitle')).toBeVisible();
});
