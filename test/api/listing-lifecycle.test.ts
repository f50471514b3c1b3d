import { addDuration, DAY_MS, HOUR_MS } from '@vanity/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { buyListing, getListing, getRefusal, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { editListing, openConversation, sendOffer, signIn } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let seller;
let buyer;

beforeEach(async () => {
  [seller, buyer] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
});

function postAction(action, { id }, body) {
  return seller.call(`POST /v1/listings/:id/${action}`, { id, body });
}

async function getStatus(listing) {
  return (await getListing(marketplace.guest, listing)).status;
}

describe.each([
  ['end', 'expired'],
  ['mark-sold', 'sold'],
])('%s', (action, expectedStatus) => {
  test(`moves the listing to ${expectedStatus} without an order`, async () => {
    const listing = await marketplace.publishListing(seller);

    await postAction(action, listing);

    expect(await getStatus(listing)).toBe(expectedStatus);
    expect((await seller.call('GET /v1/orders')).items).toEqual([]);
  });

  test('removes the listing from the seller’s profile', async () => {
    const { id } = await marketplace.publishListing(seller);

    await postAction(action, await marketplace.publishListing(seller));

    expect((await buyer.call('GET /v1/users/:id/listings', { id: seller.id })).items).toMatchObject(
      [{ id }],
    );
  });

  test('is refused after a bid', async () => {
    const listing = await marketplace.publishAuction(seller);
    await placeBid(buyer, listing, '10000');

    expect(await getRefusal(postAction(action, listing))).toMatchObject({
      code: 'listing_has_bids',
    });
  });

  test('is refused during a hold', async () => {
    const listing = await marketplace.publishListing(seller);
    await buyListing(buyer, listing);

    expect(await getRefusal(postAction(action, listing))).toMatchObject({ code: 'listing_held' });
  });
});

describe('relisting', () => {
  test('an auction that missed its reserve starts a new round under the same id', async () => {
    const listing = await marketplace.publishAuction(seller, { reserve: '50000' });
    await placeBid(buyer, listing, '10000');
    await marketplace.advanceClock(DAY_MS);
    const endsAt = addDuration(marketplace.clock.getNow(), DAY_MS);

    const relisted = await postAction('relist', listing, { endsAt });

    expect(relisted).toMatchObject({
      id: listing.id,
      status: 'active',
      round: 2,
      bidCount: 0,
      highBid: null,
      endsAt,
    });
  });

  test('is refused when another listing has taken the number', async () => {
    const listing = await postAction('end', await marketplace.publishListing(seller));
    await marketplace.publishListing(buyer, { value: listing.value });

    expect(await getRefusal(postAction('relist', listing))).toMatchObject({
      code: 'number_already_listed',
    });
  });

  test('restarts the 60 days of a fixed-price listing', async () => {
    const listing = await postAction('end', await marketplace.publishListing(seller));
    await marketplace.advanceClock(10 * DAY_MS);

    await postAction('relist', listing);
    await marketplace.advanceClock(59 * DAY_MS);

    expect(await getStatus(listing)).toBe('active');
  });
});

describe('expiry', () => {
  test('a fixed-price listing expires 60 days after publication, even if edited', async () => {
    const listing = await marketplace.publishListing(seller);
    await marketplace.advanceClock(DAY_MS);
    await editListing(seller, listing, { price: '9000' });

    await marketplace.advanceClock(59 * DAY_MS - HOUR_MS);
    expect(await getStatus(listing)).toBe('active');
    await marketplace.advanceClock(HOUR_MS);
    expect(await getStatus(listing)).toBe('expired');
  });

  test('listings that expire within an hour produce one notification', async () => {
    await marketplace.publishListing(seller);
    await marketplace.publishListing(seller);
    await marketplace.advanceClock(HOUR_MS / 2);
    await marketplace.publishListing(seller);

    await marketplace.advanceClock(60 * DAY_MS - HOUR_MS / 2);
    await marketplace.advanceClock(HOUR_MS / 2);

    const { items } = await (await signIn(marketplace, seller)).call('GET /v1/notifications');
    expect(items).toMatchObject([{ kind: 'expired', body: expect.stringContaining('3') }]);
  });

  test('a held listing expires only after its hold ends', async () => {
    const listing = await marketplace.publishListing(seller);
    await marketplace.advanceClock(59 * DAY_MS);
    [seller, buyer] = await Promise.all([signIn(marketplace, seller), signIn(marketplace, buyer)]);
    const { id } = await sendOffer(buyer, await openConversation(buyer, listing));
    await seller.call('POST /v1/offers/:id/accept', { id });

    await marketplace.advanceClock(DAY_MS);
    expect(await getStatus(listing)).toBe('active');
    await marketplace.advanceClock(DAY_MS);
    expect(await getStatus(listing)).toBe('expired');
  });
});

describe('views', () => {
  async function viewListing(viewer, { id }, deviceId) {
    const config = { headers: { 'X-Device-Id': deviceId } };
    return (await viewer.call('GET /v1/listings/:id', { id }, config)).viewCount;
  }

  test('a user counts once per 24 hours', async () => {
    const listing = await marketplace.publishListing(seller);
    await viewListing(buyer, listing, 'phone');

    await marketplace.clock.advance(23 * HOUR_MS);
    expect(await viewListing(buyer, listing, 'tablet')).toBe(1);
    await marketplace.clock.advance(HOUR_MS);
    expect(await viewListing(buyer, listing, 'tablet')).toBe(2);
  });

  test('guests count once per device', async () => {
    const listing = await marketplace.publishListing(seller);
    await viewListing(marketplace.guest, listing, 'phone');
    await viewListing(marketplace.guest, listing, 'tablet');

    expect(await viewListing(marketplace.guest, listing, 'phone')).toBe(2);
  });

  test('a guest who signs in on the same device counts once', async () => {
    const listing = await marketplace.publishListing(seller);
    await viewListing(marketplace.guest, listing, 'phone');

    expect(await viewListing(buyer, listing, 'phone')).toBe(1);
  });

  test('concurrent views by one user count once', async () => {
    const listing = await marketplace.publishListing(seller);

    await Promise.all(Array.from({ length: 8 }, () => viewListing(buyer, listing, 'phone')));

    expect(await viewListing(buyer, listing, 'phone')).toBe(1);
  });

  test('the seller’s own view is not counted', async () => {
    expect(await viewListing(seller, await marketplace.publishListing(seller), 'phone')).toBe(0);
  });
});
