import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@vanity/core/rules/time';
import { getListing, getOrder, PASSWORD } from '../support/marketplace.ts';
import { createImage, sendMessage } from '../support/user-actions.ts';
import { expect, test } from './support/fixtures.ts';

test('a declined card keeps the order, and a retry pays it', async ({ marketplace, openApp }) => {
  const { buyer, order } = await marketplace.createPendingSale();
  const app = await openApp(buyer, `/checkout/${order.id}`);
  await app.pressButton('order.payTotal', { amount: order.total });
  await app.page.locator('button[value=declined]').click();
  await expect(app.getText('order.cardDeclined')).toBeVisible();
  expect((await getOrder(buyer, order)).status).toBe('pending_payment');

  await app.pressButton('order.payTotal', { amount: order.total });
  await app.page.locator('button[value=succeeded]').click();

  await app.pressButton('order.receipt');
  await expect(app.getLiteralText(order.reference)).toBeVisible();
});

test('a 1,200,000 sale goes from bank transfer to payout', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const seller = await marketplace.createUser('Paid-out seller');
  const listing = await marketplace.publishListing(seller, { price: '1200000' });
  const buyerApp = await openApp(await marketplace.createUser(), `/listings/${listing.id}`);
  const sellerApp = await openApp(seller, '/notifications');
  const moderatorApp = await openApp(await marketplace.createModerator(), '/moderation');

  await test.step('the seller reserves the number', async () => {
    await buyerApp.pressButton('listing.buyNow');
    await buyerApp.pressButton('order.requestReservation');
    await expect(buyerApp.getText('order.card')).toHaveCount(0);
    await sellerApp.page
      .getByRole('button', { name: translator.translate('notification.reservation_requested') })
      .click();
    await sellerApp.pressButton('order.reserve');
  });

  await test.step('the buyer sends the total, and a moderator records it', async () => {
    await expect(buyerApp.getLiteralText('AE07 0331 2345 6789 0123 456')).toBeVisible();
    await expect(buyerApp.getLiteralText(translator.formatMoney('1224000'))).toHaveCount(2);
    await buyerApp.pressButton('order.reportTransfer');
    await buyerApp.submitSheet({ 'order.bankReference': 'FT-2001' });
    await moderatorApp.selectTab('moderation.transfers');
    await moderatorApp.getCard('queue-item', listing).pressButton('moderation.record_bank_receipt');
    await moderatorApp.submitSheet({
      'moderation.amount': '1,224,000',
      'order.bankReference': 'FT-2001',
    });
  });

  await test.step('both confirm the transfer', async () => {
    for (const app of [buyerApp, sellerApp]) {
      await app.pressButton('order.confirmTransfer');
      await app.submitSheet();
    }
    await expect(buyerApp.getText('order.completed')).toBeVisible();
  });

  await test.step('the seller gives an IBAN after signing in again', async () => {
    await marketplace.advanceClock(HOUR_MS);
    await sellerApp.page.goto('/earnings');
    await expect(sellerApp.getTestElements('payable-balance')).toHaveText(
      translator.formatMoney('1200000'),
    );
    await sellerApp.pressButton('earnings.addIban');
    await sellerApp.sheet.fillField('order.iban', 'AE07 0331 2345 6789 0123 456');
    await sellerApp.sheet.fillField('order.accountName', 'Paid-out seller');
    await sellerApp.sheet.pressButton('common.save');
    await sellerApp.submitSheet({ 'account.password': PASSWORD }, 'account.signIn');
    await expect(sellerApp.getButton('earnings.changeIban')).toBeVisible();
  });

  await test.step('a moderator records the payout after the delay', async () => {
    await marketplace.advanceClock(49 * HOUR_MS);
    await moderatorApp.selectTab('moderation.payouts');
    await moderatorApp
      .getTestElements('queue-item')
      .filter({ hasText: 'Paid-out seller' })
      .getByRole('button')
      .click();
    await moderatorApp.submitSheet({ 'order.bankReference': 'FT-2002' });
    await expect(sellerApp.getLiteralText('FT-2002')).toBeVisible();
    await expect(sellerApp.getTestElements('payable-balance')).toHaveText(
      translator.formatMoney('0'),
    );
  });
});

test('a dispute ends in a refund that the ledger export shows', async ({
  marketplace,
  openApp,
}) => {
  const { buyer, listing, order } = await marketplace.createPaidSale();
  const conversation = await buyer.call('POST /v1/orders/:id/conversation', { id: order.id });
  await sendMessage(buyer, conversation, { text: 'When can we meet?' });
  const buyerApp = await openApp(buyer, `/orders/${order.id}`);
  await buyerApp.pressButton('order.dispute');
  await buyerApp.submitSheet({ 'order.disputeNote': 'No answer.' }, 'order.sendToModerator');

  const app = await openApp(await marketplace.createModerator(), '/moderation?queue=disputes');
  await app.getCard('queue-item', listing).pressButton('moderation.readChat');
  await expect(app.getLiteralText('When can we meet?')).toBeVisible();
  await app.pressButton('common.back');
  await app.getCard('queue-item', listing).pressButton('moderation.refund_order');
  await app.submitSheet({ 'moderation.reason': 'The seller did not transfer.' });

  await expect(buyerApp.getText('order.refundSent', { amount: '10200.00' })).toBeVisible();
  await app.selectTab('moderation.log');
  const ledgerPath = await app.downloadFile(app.getButton('moderation.exportLedger'));
  expect(await readFile(ledgerPath, 'utf8')).toMatch(/refund.*10200\.00/);
});

test("an upheld claim replaces a false listing with the true owner's", async ({
  marketplace,
  openApp,
}) => {
  const falseSeller = await marketplace.createUser();
  const falseListing = await marketplace.publishListing(falseSeller);
  const app = await openApp(await marketplace.createUser(), '/sell');
  await app.fillField('number.plateCode', falseListing.plateCode);
  await app.fillField('number.value', falseListing.value);
  await app.fillField('sell.price', '80000');
  await app.pressButton('sell.publish');
  await app.pressButton('ownership.claim');
  const certificate = {
    name: 'certificate.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  };
  await app.pickFile(app.getButton('ownership.addCertificate'), certificate);
  await app.pressButton('ownership.submit');
  await app.pressButton('common.done');

  const moderatorApp = await openApp(
    await marketplace.createModerator(),
    '/moderation?queue=proofs',
  );
  const claim = moderatorApp.getCard('queue-item', falseListing);
  await expect(claim.locator.locator('img')).toHaveJSProperty('naturalWidth', 40);
  await claim.pressButton('moderation.uphold_proof');
  await moderatorApp.submitSheet({ 'moderation.reason': 'The certificate matches.' });
  await app.pressButton('sell.publish');

  await expect(app.getText('listing.ownerVerified')).toBeVisible();
  expect((await getListing(falseSeller, falseListing)).status).toBe('hidden');
});
