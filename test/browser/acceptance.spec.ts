import { LANGUAGE_NAMES } from '@vanity/core/locales/catalog';
import { createTranslator } from '@vanity/core/locales/translator';
import { addDuration, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { getListing, getRefusal, PASSWORD, placeBid } from '../support/marketplace.ts';
import { addPhone } from '../support/user-actions.ts';
import { createAppDriver } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

test('1: a guest who taps Place bid signs in and returns to the listing', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const buyer = await marketplace.createUser();
  const auction = await marketplace.publishAuction(await marketplace.createUser(), {
    durationMs: 2 * MINUTE_MS,
  });
  const app = await openApp(null, '/', { locale: null });
  await app.page.getByRole('button', { name: LANGUAGE_NAMES[translator.locale] }).click();
  await app.getCard('ending-soon-card', auction).getNumber(auction).click();

  await app.pressButton('auction.placeBid');
  await expect(app.page).toHaveURL('/sign-in');
  await app.fillField('account.email', buyer.email);
  await app.fillField('account.password', PASSWORD);
  await app.pressButton('account.signIn');

  await expect(app.page).toHaveURL(`/listings/${auction.id}`);
  await app.pressButton('auction.placeBid');
  await expect(app.sheet.getField('auction.amount_plain')).toBeVisible();
});

test('2: a published 7777 is active, tagged Repeating and found by search', async ({
  marketplace,
  openApp,
}) => {
  const plate = { region: 'dubai', plateCode: 'A', value: '7777' };
  const app = await openApp(await marketplace.createUser(), '/');
  await app.selectTab('common.sellTab');
  await app.fillField('number.plateCode', 'a');
  await app.fillField('number.value', '7777');
  await app.fillField('sell.price', '950,000');
  await app.pressButton('sell.publish');
  await expect(app.page).toHaveURL(/\/listings\//);

  await app.pressButton('common.back');
  await app.selectTab('common.accountTab');
  await app.pressButton('stock.title');
  await expect(app.getCard('stock-card', plate).getText('number.repeating')).toBeVisible();

  await app.pressButton('common.back');
  await app.selectTab('common.searchTab');
  await app.fillField('search.label', '7777');
  await expect(app.page).toHaveURL('/search?q=7777');
  await expect(app.getNumber(plate)).toBeVisible();
});

test('3: a bid of 10,050 on 10,000 is refused with the minimum of 10,100', async ({
  marketplace,
  openApp,
}) => {
  const auction = await marketplace.publishAuction(await marketplace.createUser(), {
    minIncrement: '100',
  });
  await placeBid(await marketplace.createUser(), auction, '10000');
  const app = await openApp(await marketplace.createUser(), `/listings/${auction.id}`);

  await app.pressButton('auction.placeBid');
  await app.sheet.fillField('auction.amount_plain', '10,050');
  await app.sheet.pressButton('common.confirm');

  await expect(app.sheet.getText('refusal.bid_too_low', { minimum: '10100.00' })).toBeVisible();
  expect(await getListing(marketplace.guest, auction)).toMatchObject({
    bidCount: 1,
    highBid: '10000.00',
  });
});

test('4: a late bid extends the auction and notifies the outbid bidder, live', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const rival = await marketplace.createUser();
  const { id } = await marketplace.publishAuction(await marketplace.createUser(), {
    durationMs: 10 * MINUTE_MS,
  });
  const auction = await placeBid(rival, { id }, '10000');
  await marketplace.advanceClock(7 * MINUTE_MS);
  const rivalApp = await openApp(rival, `/listings/${id}`);
  await expect(rivalApp.getText('auction.leading')).toBeVisible();
  const app = await openApp(await marketplace.createUser(), `/listings/${id}`);

  await app.pressButton('auction.placeBid');
  await app.page
    .getByRole('radio', { name: translator.formatAmount('10100'), exact: true })
    .click();
  await app.submitSheet();

  const expectedEnd = addDuration(auction.endsAt, 5 * MINUTE_MS);
  expect((await getListing(rival, auction)).endsAt).toBe(expectedEnd);
  await expect(rivalApp.getText('auction.extended', { time: expectedEnd })).toBeVisible();
  await expect(rivalApp.getTestElements('current-price')).toHaveText(
    translator.formatMoney('10100'),
  );
  await expect(rivalApp.getText('auction.outbid')).toBeVisible();
  await rivalApp.page.goto('/notifications');
  await rivalApp.getText('notification.outbid').click();
  await expect(rivalApp.page).toHaveURL(`/listings/${id}`);
});

test('5: a seller has no Place bid on their own auction', async ({ marketplace, openApp }) => {
  const seller = await marketplace.createUser();
  const auction = await marketplace.publishAuction(seller);
  const app = await openApp(seller, `/listings/${auction.id}`);

  await expect(app.getButton('sell.edit')).toBeVisible();
  await expect(app.getButton('auction.placeBid')).toHaveCount(0);
});

test('6: an auction that ends below its reserve expires and can be relisted', async ({
  marketplace,
  openApp,
}) => {
  const seller = await marketplace.createUser();
  const auction = await marketplace.publishAuction(seller, {
    reserve: '50000',
    durationMs: HOUR_MS,
  });
  await placeBid(await marketplace.createUser(), auction, '10000');
  await marketplace.advanceClock(HOUR_MS);
  const app = await openApp(seller, '/my-listings');

  await app.selectTab('listing.expired');
  await app.getCard('stock-card', auction).pressButton('sell.relist');
  await expect(app.getField('sell.startBid')).toHaveValue('10,000');
  await app.pressButton('sell.relist');

  await app.selectTab('listing.active');
  await expect(app.getNumber(auction)).toBeVisible();
  expect(await getListing(seller, auction)).toMatchObject({ status: 'active', bidCount: 0 });
});

test('7: checkout sells the listing, opens the transfer and notifies the seller', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const seller = await marketplace.createUser();
  const listing = await marketplace.publishListing(seller);
  const sellerApp = await openApp(seller, '/notifications');
  const app = await openApp(await marketplace.createUser(), `/listings/${listing.id}`);

  await app.pressButton('listing.buyNow');
  await expect(app.page.getByText(translator.formatMoney('200'), { exact: true })).toBeVisible();
  await app.pressButton('order.payTotal', { amount: '10200.00' });
  await app.page.locator('button[value=succeeded]').click();

  await expect(app.getText('order.awaiting_transfer')).toBeVisible();
  await expect(app.getText('order.plateStep2')).toBeVisible();
  await expect(sellerApp.getText('notification.sold')).toBeVisible();
  await app.page.goto(`/listings/${listing.id}`);
  await expect(app.getText('listing.sold')).toBeVisible();
});

test('8: a seller who allows no contact shows no Chat and no phone', async ({
  marketplace,
  openApp,
}) => {
  const seller = await marketplace.createUser();
  await addPhone(marketplace, seller, '0507654321');
  await seller.call('PATCH /v1/me', { body: { contactMode: 'chat_phone' } });
  const listing = await marketplace.publishListing(seller);
  const app = await openApp(await marketplace.createUser(), `/listings/${listing.id}`);
  await expect(app.getLiteralText('765 4321')).toBeVisible();
  await expect(app.getButton('chat.chat')).toBeVisible();

  const sellerApp = await openApp(seller, '/settings');
  await sellerApp.selectOption('settings.none');
  await expect.poll(async () => (await seller.call('GET /v1/me')).contactMode).toBe('none');

  await app.page.reload();
  await expect(app.getButton('listing.buyNow')).toBeVisible();
  await expect(app.getButton('chat.chat')).toHaveCount(0);
  await expect(app.getLiteralText('765 4321')).toHaveCount(0);
});

test('9: an accepted offer of 5,000 opens an order with a fee of 100', async ({
  marketplace,
  openApp,
}) => {
  const seller = await marketplace.createUser();
  const buyer = await marketplace.createUser();
  const listing = await marketplace.publishListing(seller);
  const sellerApp = await openApp(seller, '/chats');
  const app = await openApp(buyer, `/listings/${listing.id}`);

  await app.pressButton('chat.chat');
  await app.pressButton('chat.offer');
  await app.submitSheet({ 'chat.offerAmount': '5000' }, 'chat.sendOffer');
  await sellerApp.getNumber(listing).click();
  await sellerApp.pressButton('chat.accept');
  await sellerApp.submitSheet();

  await app.pressButton('order.viewOrder');
  await expect(app.getText('order.pending_payment')).toBeVisible();
  expect((await buyer.call('GET /v1/orders')).items).toMatchObject([
    { status: 'pending_payment', amount: '5000.00', fee: '100.00' },
  ]);
});

test('10: offline, Buy and Bid are disabled and the wishlist still opens', async ({
  marketplace,
  openApp,
}) => {
  const seller = await marketplace.createUser();
  const buyer = await marketplace.createUser();
  const auction = await marketplace.publishAuction(seller);
  const listing = await marketplace.publishListing(seller);
  await buyer.call('POST /v1/wishlist', { body: { listingId: listing.id } });
  const app = await openApp(buyer, '/');
  await app.getNumber(listing).click();
  await expect(app.getButton('listing.buyNow')).toBeEnabled();
  await app.pressButton('common.back');
  await app.getNumber(auction).last().click();
  await expect(app.getButton('auction.placeBid')).toBeEnabled();

  await app.page.context().setOffline(true);

  await expect(app.getText('common.offline')).toBeVisible();
  await expect(app.getButton('auction.placeBid')).toBeDisabled();
  await app.pressButton('common.back');
  await app.pressButton('search.wishlist');
  await expect(app.page).toHaveURL('/wishlist');
  await app.getNumber(listing).click();
  await expect(app.getButton('listing.buyNow')).toBeDisabled();
});

test('11: Arabic mirrors the layout and leaves the number as it is', async ({
  marketplace,
  openApp,
}) => {
  const listing = await marketplace.publishListing(await marketplace.createUser(), {
    plateCode: 'M',
  });
  const { page } = await openApp(null, '/settings', { locale: 'en' });
  const english = createAppDriver(page, createTranslator('en'));
  const arabic = createAppDriver(page, createTranslator('ar'));
  const getLeftEdge = async (locator) => (await locator.boundingBox()).x;
  expect(await getLeftEdge(english.getButton('common.back'))).toBeLessThan(20);

  await page.getByRole('radio', { name: LANGUAGE_NAMES.ar }).click();

  await expect.poll(() => getLeftEdge(arabic.getButton('common.back'))).toBeGreaterThan(320);
  await arabic.pressButton('common.back');
  const plate = arabic.getNumber(listing);
  const codeEdge = await getLeftEdge(plate.getByText('M', { exact: true }));
  expect(codeEdge).toBeLessThan(await getLeftEdge(plate.getByText(listing.value, { exact: true })));
});

test('12: a buyer rates a completed sale once, and the profile shows it', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const { seller, buyer, order } = await marketplace.createPaidSale();
  await seller.call('POST /v1/orders/:id/confirm', { id: order.id });
  const app = await openApp(buyer, `/orders/${order.id}`);
  await app.pressButton('order.confirmTransfer');
  await app.submitSheet();

  await app.pressButton('order.rateSeller');
  await app.sheet.pressButton('order.starCount', { count: 4 });
  await app.submitSheet({ 'order.ratingComment': 'On time.' }, 'order.sendRating');

  await expect(app.getButton('order.rateSeller')).toHaveCount(0);
  const secondRating = buyer.call('POST /v1/orders/:id/rating', {
    id: order.id,
    body: { stars: 1 },
  });
  expect((await getRefusal(secondRating)).code).toBe('already_rated');
  await app.page.goto(`/users/${seller.id}`);
  await expect(app.getText('account.ratingCount', { count: 1 })).toBeVisible();
  await expect(app.getLiteralText(translator.localizeDigits('4.0'))).toBeVisible();
  await app.selectTab('account.reviews');
  await expect(app.getLiteralText('On time.')).toBeVisible();
});
