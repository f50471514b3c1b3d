import { DAY_MS, HOUR_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { openLiveSocket } from '../support/live-socket.ts';
import {
  buyListing,
  getListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
  placeBid,
} from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { createChat, listMessages, openConversation, sendOffer } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();

async function createOffer(publish) {
  const chat = await createChat(marketplace, publish);
  return { ...chat, offer: await sendOffer(chat.buyer, chat.conversation, '5000') };
}

function acceptOffer(seller, { id }) {
  return seller.call('POST /v1/offers/:id/accept', { id });
}

async function getOfferStatuses(user, conversation) {
  return (await listMessages(user, conversation)).map(({ offer }) => offer.status);
}

describe('answering', () => {
  test('accepting 5,000 opens a pending order with a fee of 100', async () => {
    const { seller, buyer, offer } = await createOffer();

    const { orderId } = await acceptOffer(seller, offer);

    expect(await getOrder(buyer, { id: orderId })).toMatchObject({
      status: 'pending_payment',
      amount: '5000.00',
      fee: '100.00',
    });
    expect(await getNotificationKinds(buyer)).toEqual(['offer_accepted']);
  });

  test('declining notifies the buyer and closes the offer', async () => {
    const { seller, buyer, offer } = await createOffer();

    await seller.call('POST /v1/offers/:id/decline', { id: offer.id });

    expect(await getNotificationKinds(buyer)).toEqual(['offer_declined']);
    expect(await getRefusal(acceptOffer(seller, offer))).toMatchObject({ code: 'offer_not_open' });
  });

  test('the buyer receives the accepted offer and its order id live', async () => {
    const { seller, buyer, offer } = await createOffer();
    const { waitForFrame } = await openLiveSocket(marketplace.url, buyer.token);

    const accepted = await acceptOffer(seller, offer);

    const frame = await waitForFrame(({ message }) => message?.offer.status === 'accepted');
    expect(frame.message.offer).toEqual(accepted);
  });

  test('the buyer cannot accept their own offer', async () => {
    const { buyer, offer } = await createOffer();

    expect(await getRefusal(acceptOffer(buyer, offer))).toMatchObject({ code: 'forbidden' });
  });

  test('one of two concurrently accepted offers gets the listing', async () => {
    const { seller, listing, offer } = await createOffer();
    const rival = await marketplace.createUser();
    const rivalOffer = await sendOffer(rival, await openConversation(rival, listing));

    const results = await Promise.allSettled([
      acceptOffer(seller, offer),
      acceptOffer(seller, rivalOffer),
    ]);

    expect(results.flatMap(({ reason }) => reason?.refusal.code ?? [])).toEqual(['listing_held']);
    expect((await seller.call('GET /v1/orders')).items).toHaveLength(1);
  });

  test('accepting replaces the buyer’s pending Buy-now order', async () => {
    const { seller, buyer, listing, offer } = await createOffer();
    await marketplace.payByCard(buyer, await buyListing(buyer, listing), 'declined');

    await acceptOffer(seller, offer);

    expect((await buyer.call('GET /v1/orders')).items).toMatchObject([
      { source: 'offer', status: 'pending_payment' },
      { source: 'buy_now', status: 'cancelled' },
    ]);
  });

  test('an accepted offer holds the listing for 48 hours', async () => {
    const { seller, listing, offer } = await createOffer();
    const rival = await marketplace.createUser();
    await acceptOffer(seller, offer);

    await marketplace.advanceClock(47 * HOUR_MS);
    expect(await getRefusal(buyListing(rival, listing))).toMatchObject({ code: 'listing_held' });
    await marketplace.advanceClock(HOUR_MS);
    expect(await buyListing(rival, listing)).toMatchObject({ status: 'pending_payment' });
  });

  test('an accepted offer can be paid after the auction’s end time', async () => {
    const { seller, buyer, listing, offer } = await createOffer(marketplace.publishAuction);
    const { orderId } = await acceptOffer(seller, offer);
    await marketplace.advanceClock(DAY_MS + HOUR_MS);

    await marketplace.payByCard(buyer, { id: orderId });

    expect(await getListing(buyer, listing)).toMatchObject({ status: 'sold' });
  });
});

describe('sending', () => {
  test('the seller cannot send an offer', async () => {
    const { seller, conversation } = await createOffer();

    expect(await getRefusal(sendOffer(seller, conversation))).toMatchObject({
      code: 'own_listing',
    });
  });

  test('a held listing takes no offer', async () => {
    const { buyer, listing, conversation } = await createChat(marketplace);
    await buyListing(await marketplace.createUser(), listing);

    expect(await getRefusal(sendOffer(buyer, conversation))).toMatchObject({
      code: 'listing_held',
    });
  });

  test('an auction with a bid takes no offer', async () => {
    const { buyer, listing, conversation } = await createChat(
      marketplace,
      marketplace.publishAuction,
    );
    await placeBid(buyer, listing, '10000');

    expect(await getRefusal(sendOffer(buyer, conversation))).toMatchObject({
      code: 'offers_closed',
    });
  });
});

describe('expiry', () => {
  test('a new offer replaces the open one', async () => {
    const { buyer, conversation } = await createOffer();

    await sendOffer(buyer, conversation, '٦٬٠٠٠');

    expect(await getOfferStatuses(buyer, conversation)).toEqual(['expired', 'open']);
  });

  test('an offer expires after 24 hours', async () => {
    const { buyer, conversation } = await createOffer();

    await marketplace.advanceClock(23 * HOUR_MS);
    expect(await getOfferStatuses(buyer, conversation)).toEqual(['open']);
    await marketplace.advanceClock(HOUR_MS);
    expect(await getOfferStatuses(buyer, conversation)).toEqual(['expired']);
  });

  test('an overdue offer cannot be accepted before the expiry job runs', async () => {
    const { seller, offer } = await createOffer();

    await marketplace.clock.advance(DAY_MS);

    expect(await getRefusal(acceptOffer(seller, offer))).toMatchObject({ code: 'offer_not_open' });
  });

  test('the first bid expires open offers', async () => {
    const { buyer, listing, conversation } = await createOffer(marketplace.publishAuction);

    await placeBid(await marketplace.createUser(), listing, '10000');

    expect(await getOfferStatuses(buyer, conversation)).toEqual(['expired']);
  });

  test('another buyer’s payment expires open offers', async () => {
    const { buyer, listing, conversation } = await createOffer();
    const rival = await marketplace.createUser();

    await marketplace.payByCard(rival, await buyListing(rival, listing));

    expect(await getOfferStatuses(buyer, conversation)).toEqual(['expired']);
  });

  test('ending the listing expires open offers', async () => {
    const { seller, listing, conversation } = await createOffer();

    await seller.call('POST /v1/listings/:id/end', { id: listing.id });

    expect(await getOfferStatuses(seller, conversation)).toEqual(['expired']);
  });
});
