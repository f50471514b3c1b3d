import { HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { buyListing, placeBid, setMaxBid } from './marketplace.ts';
import { createPhotoForm } from './user-actions.ts';

async function createOrders(marketplace, { seller, buyer, moderator }) {
  const buyNumber = async (fields) =>
    buyListing(buyer, await marketplace.publishListing(seller, fields));

  async function reserveNumber(fields) {
    const { id } = await buyNumber(fields);
    await buyer.call('POST /v1/orders/:id/payments', { id, body: { method: 'bank_transfer' } });
    return seller.call('POST /v1/orders/:id/reservation', { id, body: { accept: true } });
  }

  const completed = await reserveNumber({ plateCode: 'K', value: '88', price: '1200000' });
  await moderator.call('POST /v1/moderation/orders/:id/bank-receipts', {
    id: completed.id,
    body: { amount: '1225000', reference: 'FT-1001' },
  });
  for (const party of [buyer, seller])
    await party.call('POST /v1/orders/:id/confirm', { id: completed.id });
  await buyer.call('POST /v1/orders/:id/rating', {
    id: completed.id,
    body: { stars: 5, comment: 'A quick transfer.' },
  });
  await seller.call('PUT /v1/me/iban', {
    body: { iban: 'AE070331234567890123456', accountName: 'Test seller' },
  });
  await marketplace.advanceClock(49 * HOUR_MS);

  const paid = await marketplace.payByCard(
    buyer,
    await buyNumber({ region: 'sharjah', plateCode: '3', value: '2222', price: '310000' }),
  );
  const disputed = await marketplace.payByCard(
    buyer,
    await buyNumber({ type: 'mobile', value: '0502468888', price: '24000' }),
  );
  const { id: conversationId } = await buyer.call('POST /v1/orders/:id/conversation', {
    id: disputed.id,
  });
  await buyer.call('POST /v1/conversations/:id/messages', {
    id: conversationId,
    body: { text: 'When can we meet?' },
  });
  await buyer.call('POST /v1/orders/:id/dispute', {
    id: disputed.id,
    body: { note: 'The seller does not answer.' },
  });
  const reserved = await reserveNumber({
    region: 'abu_dhabi',
    plateCode: '50',
    value: '116',
    price: '1200000',
  });
  const pending = await buyNumber({
    region: 'ajman',
    plateCode: 'H',
    value: '786',
    price: '42000',
  });
  return { completed, paid, disputed, reserved, pending };
}

async function createConversation({ seller, buyer }, listing) {
  const { id } = await buyer.call('POST /v1/listings/:id/conversation', { id: listing.id });
  await buyer.call('POST /v1/conversations/:id/messages', {
    id,
    body: { text: 'Is the price final?' },
  });
  await seller.call('POST /v1/conversations/:id/messages', {
    id,
    body: { text: 'اتصل بي على 050 123 4567 أو قدّم عرضك' },
  });
  await buyer.call('POST /v1/conversations/:id/messages', { id, body: { offerAmount: '850000' } });
  return id;
}

/** Fills a marketplace so that every screen has content, and returns a way to open each screen. */
export async function createScreenScenarios(marketplace) {
  const seller = await marketplace.createUser('Test seller');
  const buyer = await marketplace.createUser('Test buyer');
  const rival = await marketplace.createUser('Test rival');
  const moderator = await marketplace.createModerator();
  const orders = await createOrders(marketplace, { seller, buyer, moderator });

  const photo = await seller.call('POST /v1/photos', { body: await createPhotoForm('slategray') });
  const fixed = await marketplace.publishListing(seller, {
    plateCode: 'AA',
    value: '12321',
    price: '950000',
    description: 'Ready to transfer this week.',
    photos: [photo.id],
  });
  const auction = await marketplace.publishAuction(seller, {
    plateCode: 'R',
    value: '7117',
    startBid: '100000',
    reserve: '110000',
    durationMs: 50 * MINUTE_MS,
  });
  await placeBid(rival, auction, '100000');
  await setMaxBid(buyer, auction, '150000');
  for (const amount of ['115000', '120000', '127000']) await placeBid(rival, auction, amount);
  const conversationId = await createConversation({ seller, buyer }, fixed);

  for (const listingId of [orders.paid.listingId, fixed.id])
    await buyer.call('POST /v1/wishlist', { body: { listingId } });
  const savedSearch = await buyer.call('POST /v1/wishlist', {
    body: { savedQuery: { q: 'Dubai XYYX' } },
  });
  await seller.call('PATCH /v1/listings/:id', { id: fixed.id, body: { price: '900000' } });
  await buyer.call('PUT /v1/users/:id/block', { id: rival.id });
  await rival.call('POST /v1/reports', {
    body: {
      targetType: 'listing',
      targetId: fixed.id,
      reason: 'fake',
      note: 'This plate is mine.',
    },
  });
  const certificate = await rival.call('POST /v1/ownership/certificates', {
    body: await createPhotoForm('slategray'),
  });
  await rival.call('POST /v1/ownership/proofs', {
    body: { type: 'plate', plateCode: 'AA', value: '12321', certificateId: certificate.id },
  });

  // Each row is a name, an address, a user and the key of a text that shows once the data has loaded.
  const rows = [
    ['home', '/', buyer, 'search.ending_soon'],
    ['search', '/search?q=Dubai%20XYYX', buyer, 'number.palindrome'],
    ['search-empty', '/search?q=98989898', null, 'search.noMatches'],
    ['sell', '/sell', seller, 'sell.publish'],
    ['chats', '/chats', seller, null, 'Test buyer'],
    ['account', '/account', seller, 'account.signOut'],
    ['account-guest', '/account', null, 'account.signInTitle'],
    ['sign-in', '/sign-in', null, 'account.phoneMethod'],
    ['reset-password', '/reset-password', null, 'account.sendCode'],
    ['auction', `/listings/${auction.id}`, buyer, 'auction.automatic'],
    ['fixed-price', `/listings/${fixed.id}`, null, 'listing.buyNow'],
    ['own-listing', `/listings/${fixed.id}`, seller, 'sell.markSold'],
    ['bid-history', `/listings/${auction.id}/bids`, buyer, 'auction.automatic'],
    ['edit-listing', `/listings/${fixed.id}/edit`, seller, 'common.save'],
    ['my-listings', '/my-listings', seller, 'sell.markSold'],
    ['import', '/import', seller, 'stock.chooseFile'],
    [
      'ownership',
      '/ownership?type=plate&plateCode=AA&value=12321',
      seller,
      'ownership.addCertificate',
    ],
    ['price-guide', '/price-guide?type=plate&plateCode=R&value=7117', null, 'priceGuide.title'],
    ['my-bids', '/my-bids', buyer, 'auction.leading'],
    ['checkout', `/checkout/${orders.pending.id}`, buyer, 'order.heldFor'],
    ['checkout-bank', `/checkout/${orders.reserved.id}`, buyer, 'order.reportTransfer'],
    ['orders', '/orders', buyer, 'order.awaiting_transfer'],
    ['order', `/orders/${orders.paid.id}`, buyer, 'order.checklist'],
    ['receipt', `/orders/${orders.paid.id}/receipt`, buyer, 'order.paidOn'],
    ['earnings', '/earnings', seller, 'earnings.payable'],
    ['conversation', `/chats/${conversationId}`, seller, 'chat.accept'],
    ['wishlist', '/wishlist', buyer, 'listing.sold'],
    ['wishlist-searches', '/wishlist?kind=search', buyer, 'search.showResults'],
    ['saved-search', `/wishlist/${savedSearch.id}`, buyer, 'search.savedSearch'],
    ['notifications', '/notifications', seller, 'notification.bid'],
    ['profile', `/users/${seller.id}`, buyer, 'account.reviews'],
    ['settings', '/settings', seller, 'settings.push'],
    ['blocked-users', '/settings/blocked', buyer, 'account.unblock'],
    ['reports', '/moderation', moderator, 'moderation.hide_listing'],
    ['transfers', '/moderation?queue=transfers', moderator, 'moderation.record_bank_receipt'],
    ['disputes', '/moderation?queue=disputes', moderator, 'moderation.refund_order'],
    ['payouts', '/moderation?queue=payouts', moderator, 'moderation.start_payout'],
    ['refunds', '/moderation?queue=refunds', moderator, 'moderation.record_refund'],
    ['proofs', '/moderation?queue=proofs', moderator, 'moderation.uphold_proof'],
    ['restricted-users', '/moderation?queue=restricted', moderator, 'moderation.emptyQueue'],
    ['moderation-log', '/moderation?queue=log', moderator, 'moderation.record_bank_receipt'],
    ['dispute-chat', `/moderation/disputes/${orders.disputed.id}`, moderator, 'order.buyer'],
    ['not-found', '/no-such-page', null, 'common.notFound'],
  ];
  return Object.fromEntries(
    rows.map(([name, path, user, expectedKey, expectedText]) => [
      name,
      { path, user, expectedKey, expectedText },
    ]),
  );
}
