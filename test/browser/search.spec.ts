import { MINUTE_MS } from '@vanity/core/rules/time';
import { editListing } from '../support/user-actions.ts';
import { expect, test } from './support/fixtures.ts';

test('the search box shows how it read Arabic text, as removable chips', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const seller = await marketplace.createUser();
  const dubaiPlate = await marketplace.publishListing(seller, { value: '1987' });
  const ajmanPlate = await marketplace.publishListing(seller, { value: '1987', region: 'ajman' });
  const app = await openApp(null, '/');

  await app.getText('search.placeholder').click();
  await expect(app.getField('search.label')).toBeFocused();
  await app.page.keyboard.type('دبي ١٩٨٧');
  await expect(app.getText('search.digitsCriterion', { digits: '1987' })).toBeVisible();
  await expect(app.getNumber(dubaiPlate)).toBeVisible();
  await expect(app.getNumber(ajmanPlate)).toHaveCount(0);

  await app.pressButton('search.removeCriterion', { label: translator.translate('number.dubai') });
  await expect(app.getNumber(ajmanPlate)).toBeVisible();
});

test('the pattern keys type a mask', async ({ marketplace, openApp }) => {
  const plate = await marketplace.publishListing(await marketplace.createUser(), { value: '4664' });
  const app = await openApp(null, '/search');

  await app.getField('search.label').click();
  for (const name of 'XYYX') await app.page.getByRole('button', { name, exact: true }).click();

  await expect(app.page).toHaveURL('/search?q=XYYX');
  await expect(app.getNumber(plate)).toBeVisible();
});

test('filters and the sort survive a reload', async ({ marketplace, openApp }) => {
  const seller = await marketplace.createUser();
  const publishPlate = (price) =>
    marketplace.publishListing(seller, { region: 'umm_al_quwain', price });
  const [cheapPlate, expensivePlate] = [await publishPlate('5000'), await publishPlate('90000')];
  const app = await openApp(null, '/search');
  await app.pressButton('search.filters');
  await app.sheet.selectOption('number.umm_al_quwain');
  await app.submitSheet({ 'search.maxPrice': '6,000' }, 'search.showResults');
  await app.pressButton('search.best_match');
  await app.sheet.selectOption('search.price_asc');
  await expect(app.page).toHaveURL(/sort=price_asc/);

  await app.page.reload();

  await expect(app.getNumber(cheapPlate)).toBeVisible();
  await expect(app.getNumber(expensivePlate)).toHaveCount(0);
  await expect(app.getButton('search.price_asc')).toBeVisible();
});

test('unreadable text gets a hint', async ({ openApp }) => {
  const app = await openApp(null, '/search');

  await app.fillField('search.label', 'nice plate');

  await expect(app.getText('search.unreadable')).toBeVisible();
});

test('a search without results is saved, and its alert opens the match', async ({
  marketplace,
  openApp,
}) => {
  const app = await openApp(await marketplace.createUser(), '/search?q=86868');
  await app.pressButton('search.saveToWishlist');
  await expect(app.getText('search.searchSaved')).toBeVisible();

  const plate = await marketplace.publishListing(await marketplace.createUser(), {
    value: '86868',
  });
  await marketplace.advanceClock(MINUTE_MS);

  await app.page.goto('/notifications');
  await app.getText('notification.search_match').click();
  await expect(app.getNumber(plate)).toBeVisible();
});

test('a heart stays on its own row through 100 rows', async ({ marketplace, openApp }) => {
  const seller = await marketplace.createUser();
  const oldestPlate = await marketplace.publishListing(seller, { region: 'fujairah' });
  await Promise.all(
    Array.from({ length: 99 }, () => marketplace.publishListing(seller, { region: 'fujairah' })),
  );
  const app = await openApp(await marketplace.createUser(), '/search?region=fujairah');
  await app.getButton('listing.save').first().click();
  await expect(app.getButton('listing.unsave')).toHaveCount(1);

  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(app.getNumber(oldestPlate)).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000, intervals: [0] });

  await expect(app.getButton('listing.unsave')).not.toBeInViewport();
  await app.page.mouse.wheel(0, -50_000);
  await expect(app.getButton('listing.unsave')).toBeInViewport();
});

test('"Ending soon" starts at the reading edge, and its sixth card can be reached', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const seller = await marketplace.createUser();
  for (let index = 0; index < 6; index++) await marketplace.publishAuction(seller);
  const app = await openApp(null, '/');
  const cards = app.getTestElements('ending-soon-card');

  const { x, width } = await cards.first().boundingBox();
  expect(translator.isRightToLeft ? app.page.viewportSize().width - x - width : x).toBe(16);

  await cards.first().hover();
  await app.page.mouse.wheel((translator.isRightToLeft ? -5 : 5) * width, 0);
  await expect(cards.nth(5)).toBeInViewport({ ratio: 0.9 });
});

test('the wishlist marks a price drop', async ({ marketplace, openApp }) => {
  const seller = await marketplace.createUser();
  const buyer = await marketplace.createUser();
  const listing = await marketplace.publishListing(seller);
  await buyer.call('POST /v1/wishlist', { body: { listingId: listing.id } });
  await editListing(seller, listing, { price: '9000' });

  const app = await openApp(buyer, '/wishlist');

  await expect(app.getText('search.priceDropped', { amount: '10000.00' })).toBeVisible();
});

test('Share gives the address of the listing', async ({ marketplace, openApp }) => {
  const listing = await marketplace.publishListing(await marketplace.createUser());
  const contextOptions = { permissions: ['clipboard-read', 'clipboard-write'] };
  const app = await openApp(null, `/listings/${listing.id}`, { contextOptions });
  // Chromium has a share sheet only on some systems, and a test cannot operate it.
  await app.page.evaluate(() => delete Navigator.prototype.share);

  await app.pressButton('listing.share');

  await expect(app.getText('listing.linkCopied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(app.page.url());
});
