import { HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { getListing, placeBid, setMaxBid } from '../support/marketplace.ts';
import { expect, test } from './support/fixtures.ts';
import { createChannelSwitch } from './support/live-channel.ts';

let auction;
let bidder;
let rival;
let seller;

test.beforeEach(async ({ marketplace }) => {
  [seller, bidder, rival] = await Promise.all([1, 2, 3].map(() => marketplace.createUser()));
  auction = await marketplace.publishAuction(seller, { durationMs: HOUR_MS });
});

test("the countdown follows the server's clock on a slow phone in London", async ({
  marketplace,
  openApp,
  translator,
}) => {
  await marketplace.advanceClock(57 * MINUTE_MS);
  const phoneTime = Date.parse(marketplace.clock.getNow()) - 10 * MINUTE_MS;

  const app = await openApp(null, `/listings/${auction.id}`, {
    contextOptions: { timezoneId: 'Europe/London' },
    preparePage: (page) => page.clock.setSystemTime(phoneTime),
  });

  await expect(app.page.getByRole('timer')).toContainText(translator.localizeDigits('02:'));
});

test('a bid whose reply is lost is saved once when it is retried', async ({ openApp }) => {
  const app = await openApp(bidder, `/listings/${auction.id}`);
  await app.pressButton('auction.placeBid');
  await app.sheet.fillField('auction.amount_plain', '١٠٬١٠٠٫٥٠');
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await app.page.route('**/bids', dropReply, { times: 1 });
  await app.sheet.pressButton('common.confirm');
  await expect(app.sheet.getText('refusal.network_error')).toBeVisible();

  await app.submitSheet();

  expect(await getListing(bidder, auction)).toMatchObject({ bidCount: 1, highBid: '10100.50' });
});

test('an automatic bid answers a rival with one step', async ({ openApp, translator }) => {
  const app = await openApp(bidder, `/listings/${auction.id}`);
  await app.pressButton('auction.placeBid');
  await app.sheet.selectOption('auction.kind_maximum');
  await app.submitSheet({ 'auction.amount_maximum': '20000' });

  await placeBid(rival, auction, '15000');

  await expect(app.getTestElements('current-price')).toHaveText(translator.formatMoney('15150'));
  await expect(app.getText('auction.leading')).toBeVisible();
  await expect(app.getTestElements('bid-row').first()).toContainText(
    translator.translate('auction.automatic'),
  );
});

test('a plain bid says at once that it was beaten', async ({ openApp }) => {
  await setMaxBid(rival, auction, '20000');
  const app = await openApp(bidder, `/listings/${auction.id}`);

  await app.pressButton('auction.placeBid');
  await app.sheet.fillField('auction.amount_plain', '15000');
  await app.sheet.pressButton('common.confirm');

  await expect(app.sheet.getText('auction.beaten', { amount: '15150.00' })).toBeVisible();
});

test('three times the minimum needs a second confirmation', async ({ openApp }) => {
  const app = await openApp(bidder, `/listings/${auction.id}`);
  await app.pressButton('auction.placeBid');
  await app.sheet.fillField('auction.amount_plain', '30000');
  await app.sheet.pressButton('common.confirm');
  await expect(app.sheet.getButton('auction.changeAmount')).toBeVisible();
  expect((await getListing(bidder, auction)).bidCount).toBe(0);

  await app.sheet.pressButton('auction.confirmLargeBid', { amount: '30000.00' });

  await expect(app.getText('auction.leading')).toBeVisible();
});

test('the price is polled while the live channel is down', async ({ openApp, translator }) => {
  const channel = createChannelSwitch();
  await channel.disconnect();
  const app = await openApp(null, `/listings/${auction.id}`, channel);
  await expect(app.getTestElements('current-price')).toHaveText(translator.formatMoney('10000'));

  await placeBid(rival, auction, '12000');

  await expect(app.getTestElements('current-price')).toHaveText(translator.formatMoney('12000'));
});

test('the winner goes from the closing auction to checkout', async ({ marketplace, openApp }) => {
  await placeBid(bidder, auction, '10000');
  const app = await openApp(bidder, `/listings/${auction.id}`);
  await expect(app.getText('auction.leading')).toBeVisible();

  await marketplace.advanceClock(HOUR_MS);

  await expect(app.getText('listing.awaitingPayment')).toBeVisible();
  await app.pressButton('order.viewOrder');
  await app.pressButton('order.goToCheckout');
  await expect(app.getButton('order.payTotal', { amount: '10200.00' })).toBeEnabled();
});

test('the seller offers an unpaid number to the runner-up', async ({ marketplace, openApp }) => {
  await placeBid(rival, auction, '10000');
  await placeBid(bidder, auction, '12000');
  await marketplace.advanceClock(HOUR_MS);
  await marketplace.advanceClock(49 * HOUR_MS);
  const app = await openApp(seller, `/listings/${auction.id}`);

  await app.pressButton('auction.offerToRunnerUp');
  await app.submitSheet({}, 'auction.offerToRunnerUp');

  expect((await rival.call('GET /v1/orders')).items).toMatchObject([
    { amount: '10000.00', status: 'pending_payment' },
  ]);
});
