import { LANGUAGE_NAMES } from '@vanity/core/locales/catalog';
import { getListing } from '../support/marketplace.ts';
import { createImage } from '../support/user-actions.ts';
import { expect, test } from './support/fixtures.ts';

let seller;

const listOwnListings = async (status) =>
  (await seller.call('GET /v1/me/listings', { query: { status } })).items;

test.beforeEach(async ({ marketplace }) => {
  seller = await marketplace.createUser();
});

test('bad input is explained beside its field and nothing is lost', async ({ openApp }) => {
  const app = await openApp(seller, '/sell');
  await app.fillField('number.value', '0123');
  await app.fillField('sell.price', '1e5');

  await app.pressButton('sell.publish');

  await expect(app.getText('refusal.plate_leading_zero')).toBeVisible();
  await expect(app.getText('refusal.invalid_amount')).toBeVisible();
  await expect(app.getField('sell.price')).toHaveValue('1e5');
  expect(await listOwnListings('active')).toEqual([]);
});

test('a mobile number is auctioned with a reserve', async ({ openApp }) => {
  const app = await openApp(seller, '/sell');
  await app.selectOption('number.mobile');
  await app.fillField('number.value', '+971 55 123 4567');
  await expect(app.getText('number.sequential')).toBeVisible();
  await app.selectOption('number.auction');
  await app.fillField('sell.startBid', '٥٠٠٠');
  await app.fillField('sell.reserve', '8000');

  await app.pressButton('sell.publish');

  await expect(app.getText('auction.ownReserve', { amount: '8000.00' })).toBeVisible();
  expect(await listOwnListings('active')).toMatchObject([
    { value: '0551234567', startBid: '5000.00' },
  ]);
});

test('a half-written listing and the sign-in survive changing language and back', async ({
  openApp,
  translator,
}) => {
  const app = await openApp(seller, '/sell');
  await app.fillField('number.value', '2468');
  await app.selectTab('common.accountTab');
  await app.pressButton('settings.title');

  for (const locale of translator.isRightToLeft ? ['en', 'ar'] : ['ar', 'en']) {
    await app.page.getByRole('radio', { name: LANGUAGE_NAMES[locale] }).click();
    await expect(app.page.locator('html')).toHaveAttribute('dir', locale === 'ar' ? 'rtl' : 'ltr');
    await app.page.reload();
  }

  await expect(app.getButton('settings.deleteAccount')).toBeVisible();
  await app.page.goto('/sell');
  await expect(app.getField('number.value')).toHaveValue('2468');
});

test('a draft saved offline with a photo survives a restart and syncs once', async ({
  openApp,
}) => {
  const app = await openApp(seller, '/sell');
  await app.fillField('number.value', '1357');
  await app.page.route('**/v1/**', (route) => route.abort());
  const photo = {
    name: 'plate.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  };
  await app.pickFile(app.getButton('sell.addPhotos', { maximum: 3 }), photo);
  await expect(app.getButton('sell.photoLabel', { position: 1 })).toBeVisible();
  await app.pressButton('sell.saveDraft');
  await expect(app.page).toHaveURL('/my-listings?status=draft');
  await app.page.reload();
  await expect(app.getText('stock.waitingToSync')).toBeVisible();

  await app.page.unrouteAll();

  await expect(app.getTestElements('stock-card')).toHaveCount(1);
  await expect(app.getText('stock.waitingToSync')).toHaveCount(0);
  expect(await listOwnListings('draft')).toMatchObject([
    { value: '1357', photos: [expect.any(String)] },
  ]);
});

test('an edited price shows in My listings', async ({ marketplace, openApp, translator }) => {
  const listing = await marketplace.publishListing(seller);
  const app = await openApp(seller, '/my-listings');

  await app.pressButton('sell.edit');
  await app.fillField('sell.price', '12500');
  await app.pressButton('common.save');

  await expect(app.getCard('stock-card', listing).locator).toContainText(
    translator.formatMoney('12500'),
  );
});

for (const [actionKey, expectedStatus] of [
  ['sell.end', 'expired'],
  ['sell.markSold', 'sold'],
]) {
  test(`${actionKey} moves a listing to ${expectedStatus}`, async ({ marketplace, openApp }) => {
    const listing = await marketplace.publishListing(seller);
    const app = await openApp(seller, '/my-listings');

    await app.pressButton(actionKey);
    await app.submitSheet({}, actionKey);

    await expect(app.getText('stock.empty')).toBeVisible();
    expect((await getListing(seller, listing)).status).toBe(expectedStatus);
  });
}

test('a draft is deleted', async ({ marketplace, openApp }) => {
  await marketplace.publishListing(seller, { publish: false });
  const app = await openApp(seller, '/my-listings?status=draft');

  await app.pressButton('sell.deleteDraft');
  await app.submitSheet({}, 'sell.deleteDraft');

  await expect(app.getText('stock.empty')).toBeVisible();
  expect(await listOwnListings('draft')).toEqual([]);
});
