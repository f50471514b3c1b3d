import { getListing, placeBid } from '../support/marketplace.ts';
import { createChat } from '../support/user-actions.ts';
import { expect, test } from './support/fixtures.ts';

test('a reported listing is hidden, and the log undoes that', async ({ marketplace, openApp }) => {
  const seller = await marketplace.createUser();
  const listing = await marketplace.publishListing(seller);
  const reporterApp = await openApp(await marketplace.createUser(), `/listings/${listing.id}`);
  await reporterApp.pressButton('moderation.report');
  await reporterApp.submitSheet({}, 'moderation.sendReport');
  const app = await openApp(await marketplace.createModerator(), '/account');

  await app.pressButton('moderation.title');
  await app.getCard('queue-item', listing).pressButton('moderation.hide_listing');
  await app.submitSheet({ 'moderation.reason': 'Not the owner.' });
  expect((await getListing(seller, listing)).status).toBe('hidden');

  await app.selectTab('moderation.log');
  await app.getButton('moderation.undo').first().click();
  await app.submitSheet({ 'moderation.reason': 'Proof arrived.' });
  expect((await getListing(seller, listing)).status).toBe('active');
});

test('blocking a person makes their thread read-only', async ({ marketplace, openApp }) => {
  const { buyer, conversation } = await createChat(marketplace);
  const app = await openApp(buyer, `/chats/${conversation.id}`);

  await app.page.getByRole('button', { name: 'Test seller' }).click();
  await app.pressButton('account.block');
  await app.submitSheet({}, 'account.block');
  await app.pressButton('common.back');

  await expect(app.getText('refusal.recipient_unavailable')).toBeVisible();
});

test('a moderator voids a bid from the history', async ({ marketplace, openApp }) => {
  const auction = await marketplace.publishAuction(await marketplace.createUser());
  for (const amount of ['10000', '100000'])
    await placeBid(await marketplace.createUser(), auction, amount);
  const app = await openApp(await marketplace.createModerator(), `/listings/${auction.id}/bids`);

  await app.getButton('moderation.void_bid').first().click();
  await app.submitSheet({ 'moderation.reason': 'A typing mistake.' });

  await expect(app.getTestElements('bid-row')).toHaveCount(1);
  expect((await getListing(marketplace.guest, auction)).minNextBid).toBe('10100.00');
});
