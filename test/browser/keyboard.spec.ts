import { PASSWORD } from '../support/marketplace.ts';
import { expect, test } from './support/fixtures.ts';

const MAX_TAB_PRESSES = 80;

async function focusByKeyboard(locator) {
  await expect(locator).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`Tab does not reach ${locator}`);
}

async function pressByKeyboard(locator, key = 'Enter') {
  await focusByKeyboard(locator);
  await locator.page().keyboard.press(key);
}

async function typeByKeyboard(locator, text) {
  await focusByKeyboard(locator);
  await locator.page().keyboard.type(text);
}

test('a guest searches, signs in and bids by keyboard', async ({ marketplace, openApp }) => {
  const bidder = await marketplace.createUser();
  const auction = await marketplace.publishAuction(await marketplace.createUser());
  const app = await openApp(null, '/');

  await pressByKeyboard(
    app.page.getByRole('button').filter({ has: app.getText('search.placeholder') }),
  );
  await typeByKeyboard(app.getField('search.label'), `${auction.value}\n`);
  await expect(app.page).toHaveURL(`/search?q=${auction.value}`);
  await pressByKeyboard(app.page.getByRole('button').filter({ has: app.getNumber(auction) }));
  await pressByKeyboard(app.getButton('auction.placeBid'));
  await typeByKeyboard(app.getField('account.email'), bidder.email);
  await typeByKeyboard(app.getField('account.password'), `${PASSWORD}\n`);
  await pressByKeyboard(app.getButton('auction.placeBid'));
  await pressByKeyboard(app.sheet.getByRole('radio', 'auction.kind_maximum'), 'Space');
  await typeByKeyboard(app.sheet.getField('auction.amount_maximum'), '12000\n');

  await expect(app.getText('auction.ownMaximum', { amount: '12000.00' })).toBeVisible();
});

test('a seller publishes by keyboard', async ({ marketplace, openApp, translator }) => {
  const app = await openApp(await marketplace.createUser(), '/account');

  await pressByKeyboard(app.getByRole('tab', 'common.sellTab'));
  await pressByKeyboard(
    app.page.getByRole('button', { name: translator.translate('number.region') }),
  );
  await pressByKeyboard(app.sheet.getByRole('radio', 'number.sharjah'));
  await typeByKeyboard(app.getField('number.plateCode'), '2');
  await typeByKeyboard(app.getField('number.value'), '5150');
  await typeByKeyboard(app.getField('sell.price'), '30000');
  await pressByKeyboard(app.getButton('sell.publish'));

  await expect(app.page).toHaveURL(/\/listings\//);
  await expect(app.getNumber({ region: 'sharjah', plateCode: '2', value: '5150' })).toBeVisible();
});

test('a buyer pays and chats by keyboard', async ({ marketplace, openApp }) => {
  const listing = await marketplace.publishListing(await marketplace.createUser());
  const app = await openApp(await marketplace.createUser(), `/listings/${listing.id}`);

  await pressByKeyboard(app.getButton('listing.buyNow'));
  await pressByKeyboard(app.getButton('order.payTotal', { amount: '10200.00' }));
  await pressByKeyboard(app.page.locator('button[value=succeeded]'));
  await pressByKeyboard(app.getButton('order.chatWithSeller'));
  await typeByKeyboard(app.getField('chat.message'), 'Paid.\n');

  await expect(app.getTestElements('message')).toContainText('Paid.');
});

test('Escape closes a sheet and returns the focus', async ({ marketplace, openApp }) => {
  const { buyer, order } = await marketplace.createPaidSale();
  const app = await openApp(buyer, `/orders/${order.id}`);
  await pressByKeyboard(app.getButton('order.confirmTransfer'));
  await expect(app.sheet.locator).toBeVisible();

  await app.page.keyboard.press('Escape');

  await expect(app.sheet.locator).toHaveCount(0);
  await expect(app.getButton('order.confirmTransfer')).toBeFocused();
});
