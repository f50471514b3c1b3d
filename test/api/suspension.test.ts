import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyListing, getListing, getOrder, getRefusal, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createChat,
  listMessages,
  sendMessage,
  sendOffer,
  submitDecision,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let moderator, seller, buyer, listing, conversation;

beforeAll(async () => {
  moderator = await marketplace.createModerator();
});

beforeEach(async () => {
  ({ seller, buyer, listing, conversation } = await createChat(marketplace));
});

const suspendUser = (user) => submitDecision(moderator, 'users/:id/suspend', user);
const restoreUser = (user) => submitDecision(moderator, 'users/:id/restore', user);

describe('suspending', () => {
  test('hides the user’s listings', async () => {
    await suspendUser(seller);

    expect(await getRefusal(getListing(buyer, listing))).toMatchObject({ code: 'not_found' });
  });

  test.each([{ text: 'Hello' }, { offerAmount: '5000' }])(
    'refuses the user’s message %j',
    async (body) => {
      await suspendUser(buyer);

      expect(await getRefusal(sendMessage(buyer, conversation, body))).toMatchObject({
        code: 'account_suspended',
      });
    },
  );

  test('voids the user’s live bids', async () => {
    const auction = await marketplace.publishAuction(seller);
    await placeBid(await marketplace.createUser(), auction, '10000');
    await placeBid(buyer, auction, '100000');

    await suspendUser(buyer);

    expect(await getListing(seller, auction)).toMatchObject({
      bidCount: 1,
      minNextBid: '10100.00',
    });
  });

  test('cancels the user’s unpaid order and frees its hold', async () => {
    const order = await buyListing(buyer, listing);

    await suspendUser(buyer);

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'cancelled' });
    expect(await getListing(seller, listing)).toMatchObject({ status: 'active', holdKind: null });
  });

  test('expires the user’s open offers', async () => {
    await sendOffer(buyer, conversation);

    await suspendUser(buyer);

    expect(await listMessages(seller, conversation)).toMatchObject([
      { offer: { status: 'expired' } },
    ]);
  });

  test('leaves both sides able to finish a paid order', async () => {
    const { id } = await marketplace.payByCard(buyer, await buyListing(buyer, listing));
    await suspendUser(seller);
    await suspendUser(buyer);

    await seller.call('POST /v1/orders/:id/confirm', { id });

    expect(await buyer.call('POST /v1/orders/:id/confirm', { id })).toMatchObject({
      status: 'completed',
    });
  });

  test('leaves no active listing when it races with publishing', async () => {
    const publishListings = () =>
      Promise.allSettled([1, 2, 3].map(() => marketplace.publishListing(seller)));

    await Promise.all([publishListings(), suspendUser(seller), publishListings()]);

    expect((await buyer.call('GET /v1/users/:id/listings', { id: seller.id })).items).toEqual([]);
  });
});

describe('own case', () => {
  const OWN_CASE = { code: 'own_case' };

  test('a moderator cannot suspend themselves', async () => {
    expect(await getRefusal(suspendUser(moderator))).toMatchObject(OWN_CASE);
  });

  test('a moderator cannot suspend a rival bidder', async () => {
    const auction = await marketplace.publishAuction(seller);
    await placeBid(moderator, auction, '10000');
    await placeBid(buyer, auction, '11000');

    expect(await getRefusal(suspendUser(buyer))).toMatchObject(OWN_CASE);
  });

  test('a moderator cannot suspend the seller of their open order', async () => {
    await buyListing(moderator, listing);

    expect(await getRefusal(suspendUser(seller))).toMatchObject(OWN_CASE);
  });
});

describe('restoring', () => {
  test('returns each listing to its previous status', async () => {
    const { id } = await marketplace.publishListing(seller);
    await seller.call('POST /v1/listings/:id/mark-sold', { id });
    await suspendUser(seller);

    await restoreUser(seller);

    expect(await getListing(buyer, listing)).toMatchObject({ status: 'active' });
    expect(await getListing(buyer, { id })).toMatchObject({ status: 'sold' });
  });

  test('keeps a listing hidden that was also hidden by itself', async () => {
    await suspendUser(seller);
    await submitDecision(moderator, 'listings/:id/hide', listing);

    await restoreUser(seller);

    expect(await getListing(seller, listing)).toMatchObject({ status: 'hidden' });
  });

  test('lets the user buy again with their existing session', async () => {
    await suspendUser(buyer);

    await restoreUser(buyer);

    expect(await buyListing(buyer, listing)).toMatchObject({ status: 'pending_payment' });
  });

  test('a listing cannot be restored while its seller is suspended', async () => {
    await suspendUser(seller);

    expect(
      await getRefusal(submitDecision(moderator, 'listings/:id/restore', listing)),
    ).toMatchObject({ code: 'seller_unavailable' });
  });
});
