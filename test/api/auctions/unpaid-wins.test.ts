import { PAYMENT_WINDOW_MS } from '@vanity/core/rules/limits';
import { DAY_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import {
  buyListing,
  getListing,
  getRefusal,
  PASSWORD,
  placeBid,
} from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import { submitCertificate } from '../../support/user-actions.ts';
import {
  applyModeration,
  countNotifications,
  createAuction,
  endAuction,
  listOrders,
} from './support.ts';

const marketplace = setUpMarketplace();

async function bidOnNewAuction(bidder) {
  return placeBid(
    bidder,
    await marketplace.publishAuction(await marketplace.createUser()),
    '10000',
  );
}

async function leaveWinUnpaid(buyer) {
  await endAuction(marketplace, await bidOnNewAuction(buyer));
  await marketplace.advanceClock(PAYMENT_WINDOW_MS);
}

describe('an offer to the runner-up', () => {
  const offerToRunnerUp = (user, { id }) =>
    user.call('POST /v1/listings/:id/runner-up-offer', { id });

  async function createWonAuction() {
    const auction = await createAuction(marketplace);
    await placeBid(auction.rival, auction.listing, '12000');
    await placeBid(auction.bidder, auction.listing, '20000');
    await placeBid(auction.bidder, auction.listing, '30000');
    await endAuction(marketplace, auction.listing);
    return auction;
  }

  async function createUnpaidAuction() {
    const auction = await createWonAuction();
    await marketplace.advanceClock(PAYMENT_WINDOW_MS);
    return auction;
  }

  test('sells the number at their own bid', async () => {
    const { seller, rival, listing } = await createUnpaidAuction();

    await offerToRunnerUp(seller, listing);
    const order = await marketplace.payByCard(rival, (await listOrders(rival))[0]);

    expect(order).toMatchObject({ status: 'awaiting_transfer', amount: '12000.00' });
    expect(await countNotifications(rival, 'runner_up_offer')).toBe(1);
  });

  test('makes their bid the listing’s price', async () => {
    const { seller, rival, listing } = await createUnpaidAuction();

    await offerToRunnerUp(seller, listing);

    expect(await getListing(rival, listing)).toMatchObject({
      highBid: '12000.00',
      highBidderNumber: 1,
      viewer: { isLeading: true, maxBid: null },
    });
  });

  test('is proposed to the seller alone', async () => {
    const { seller, rival, listing } = await createUnpaidAuction();

    expect((await getListing(seller, listing)).viewer.runnerUpBid).toBe('12000.00');
    expect((await getListing(rival, listing)).viewer.runnerUpBid).toBeNull();
  });

  test('opens one order when it is sent twice', async () => {
    const { seller, rival, listing } = await createUnpaidAuction();

    await Promise.allSettled([offerToRunnerUp(seller, listing), offerToRunnerUp(seller, listing)]);

    expect(await listOrders(rival)).toHaveLength(1);
  });

  test('is refused to anyone but the seller', async () => {
    const { rival, listing } = await createUnpaidAuction();

    expect((await getRefusal(offerToRunnerUp(rival, listing))).code).toBe('forbidden');
  });

  test('is refused while the winner can still pay', async () => {
    const { seller, listing } = await createWonAuction();

    expect((await getRefusal(offerToRunnerUp(seller, listing))).code).toBe('no_runner_up');
  });

  test('is refused if they are suspended', async () => {
    const { seller, rival, listing } = await createUnpaidAuction();
    await applyModeration(marketplace, 'users/:id/suspend', rival);

    expect((await getRefusal(offerToRunnerUp(seller, listing))).code).toBe('no_runner_up');
  });

  test('is refused if the number has been listed again', async () => {
    const { seller, listing } = await createUnpaidAuction();
    await marketplace.publishListing(seller, { value: listing.value });

    expect((await getRefusal(offerToRunnerUp(seller, listing))).code).toBe('number_already_listed');
  });

  test('is refused if a claim has reserved the number', async () => {
    const { seller, listing } = await createUnpaidAuction();
    await marketplace.publishListing(seller, { value: listing.value });
    const proof = await submitCertificate(await marketplace.createUser(), listing);
    await applyModeration(marketplace, 'proofs/:id/uphold', proof);

    expect((await getRefusal(offerToRunnerUp(seller, listing))).code).toBe('number_already_listed');
  });

  test('alerts no saved search, since nobody else can buy the number', async () => {
    const { seller, bidder, listing } = await createUnpaidAuction();
    await bidder.call('POST /v1/wishlist', { body: { savedQuery: { q: listing.value } } });

    await offerToRunnerUp(seller, listing);
    await marketplace.runDueJobs();

    expect(await countNotifications(bidder, 'search_match')).toBe(0);
  });

  test('does not count against them if it lapses', async () => {
    const { seller, rival, listing } = await createUnpaidAuction();
    await offerToRunnerUp(seller, listing);

    await leaveWinUnpaid(rival);

    expect(await bidOnNewAuction(rival)).toMatchObject({ bidCount: 1 });
  });
});

describe('after one unpaid win', () => {
  async function createBuyerWithUnpaidWin() {
    const buyer = await marketplace.createUser();
    await leaveWinUnpaid(buyer);
    const seller = await marketplace.createUser();
    return { buyer, seller, listing: await marketplace.publishListing(seller) };
  }

  test('a second one stops the person bidding and buying', async () => {
    const { buyer, listing } = await createBuyerWithUnpaidWin();

    await leaveWinUnpaid(buyer);

    expect((await getRefusal(bidOnNewAuction(buyer))).code).toBe('buying_restricted');
    expect((await getRefusal(buyListing(buyer, listing))).code).toBe('buying_restricted');
    expect(await countNotifications(buyer, 'buying_restricted')).toBe(1);
  });

  test('an unpaid accepted offer counts as the second', async () => {
    const { buyer, seller, listing } = await createBuyerWithUnpaidWin();
    const { id } = await buyer.call('POST /v1/listings/:id/conversation', { id: listing.id });
    const body = { offerAmount: '9000' };
    const { offer } = await buyer.call('POST /v1/conversations/:id/messages', { id, body });
    await seller.call('POST /v1/offers/:id/accept', { id: offer.id });

    await marketplace.advanceClock(PAYMENT_WINDOW_MS);

    expect((await getRefusal(bidOnNewAuction(buyer))).code).toBe('buying_restricted');
  });

  test('an unpaid reservation counts as the second', async () => {
    const { buyer, seller, listing } = await createBuyerWithUnpaidWin();
    const { id } = await buyListing(buyer, listing);
    await buyer.call('POST /v1/orders/:id/payments', { id, body: { method: 'bank_transfer' } });
    await seller.call('POST /v1/orders/:id/reservation', { id, body: { accept: true } });

    await marketplace.advanceClock(PAYMENT_WINDOW_MS);

    expect((await getRefusal(bidOnNewAuction(buyer))).code).toBe('buying_restricted');
  });

  test('an abandoned checkout does not count', async () => {
    const { buyer, listing } = await createBuyerWithUnpaidWin();
    await buyListing(buyer, listing);

    await marketplace.advanceClock(PAYMENT_WINDOW_MS);

    expect(await bidOnNewAuction(buyer)).toMatchObject({ bidCount: 1 });
  });

  test('a second one more than 90 days later does not restrict', async () => {
    const { email } = (await createBuyerWithUnpaidWin()).buyer;
    await marketplace.advanceClock(88 * DAY_MS);
    const buyer = marketplace.connectUser(
      await marketplace.guest.call('POST /v1/auth/sign-in', {
        body: { email, password: PASSWORD },
      }),
    );

    await leaveWinUnpaid(buyer);

    expect(await bidOnNewAuction(buyer)).toMatchObject({ bidCount: 1 });
  });

  test('a moderator who clears a restriction also resets the count', async () => {
    const { buyer } = await createBuyerWithUnpaidWin();
    await leaveWinUnpaid(buyer);

    await applyModeration(marketplace, 'users/:id/clear-restriction', buyer);
    await leaveWinUnpaid(buyer);

    expect(await bidOnNewAuction(buyer)).toMatchObject({ bidCount: 1 });
  });
});
