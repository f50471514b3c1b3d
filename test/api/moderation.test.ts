import { DAY_MS } from '@vanity/core/rules/time';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buyListing,
  getListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
  placeBid,
} from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { submitDecision } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let moderator, seller, buyer, listing;

beforeAll(async () => {
  moderator = await marketplace.createModerator();
});

beforeEach(async () => {
  [seller, buyer] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
  listing = await marketplace.publishListing(seller);
});

const hideListing = (target, reason) =>
  submitDecision(moderator, 'listings/:id/hide', target, reason);
const restoreListing = (target, reason) =>
  submitDecision(moderator, 'listings/:id/restore', target, reason);

function createReport(reporter, targetType, { id }) {
  return reporter.call('POST /v1/reports', {
    body: { targetType, targetId: id, reason: 'fake', note: 'Test note' },
  });
}

async function listEntries(queue, { id }, viewer = moderator) {
  const { items } = await viewer.call(`GET /v1/moderation/${queue}`, { query: { limit: 100 } });
  return items.filter(({ targetId }) => targetId === id);
}

describe('reports', () => {
  test('a repeated report is queued once, with its target and reason', async () => {
    await createReport(buyer, 'listing', listing);
    await createReport(buyer, 'listing', listing);

    expect(await listEntries('reports', listing)).toMatchObject([
      {
        reason: 'fake',
        note: 'Test note',
        reportedUserId: seller.id,
        number: { value: listing.value },
      },
    ]);
  });

  test('a seller cannot report their own listing', async () => {
    expect(await getRefusal(createReport(seller, 'listing', listing))).toMatchObject({
      code: 'own_listing',
    });
  });

  test('dismissing removes the report and leaves the listing active', async () => {
    await submitDecision(
      moderator,
      'reports/:id/dismiss',
      await createReport(buyer, 'listing', listing),
    );

    expect(await listEntries('reports', listing)).toEqual([]);
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'active' });
  });

  test('hiding resolves the listing’s reports', async () => {
    await createReport(buyer, 'listing', listing);

    await hideListing(listing);

    expect(await listEntries('reports', listing)).toEqual([]);
  });

  test('suspending resolves the user’s reports', async () => {
    await createReport(buyer, 'user', seller);

    await submitDecision(moderator, 'users/:id/suspend', seller);

    expect(await listEntries('reports', seller)).toEqual([]);
  });

  test('a moderator who bid on a listing cannot dismiss its report', async () => {
    const auction = await marketplace.publishAuction(seller);
    await placeBid(moderator, auction, '10000');
    const report = await createReport(buyer, 'listing', auction);

    expect(
      await getRefusal(submitDecision(moderator, 'reports/:id/dismiss', report)),
    ).toMatchObject({ code: 'own_case' });
  });

  test('a report about a moderator is left to other moderators', async () => {
    const report = await createReport(buyer, 'user', moderator);

    expect(
      await getRefusal(submitDecision(moderator, 'reports/:id/dismiss', report)),
    ).toMatchObject({ code: 'own_case' });
    expect(await listEntries('reports', moderator)).toEqual([]);
    expect(
      await listEntries('reports', moderator, await marketplace.createModerator()),
    ).toHaveLength(1);
  });
});

describe('hiding', () => {
  test('removes the listing from public view and notifies the seller', async () => {
    await hideListing(listing);

    expect(await getRefusal(getListing(buyer, listing))).toMatchObject({ code: 'not_found' });
    expect(await getNotificationKinds(seller)).toEqual(['listing_hidden']);
  });

  test('cancels an unpaid order', async () => {
    const order = await buyListing(buyer, listing);

    await hideListing(listing);

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'moderation',
    });
  });

  test('cancels the order of a won auction', async () => {
    const auction = await placeBid(buyer, await marketplace.publishAuction(seller), '10000');
    await marketplace.advanceClock(DAY_MS);

    await hideListing(auction);

    expect((await buyer.call('GET /v1/orders')).items).toMatchObject([{ status: 'cancelled' }]);
    expect(await getListing(seller, auction)).toMatchObject({ status: 'hidden', holdKind: null });
  });

  test('disputes a paid order', async () => {
    const order = await marketplace.payByCard(buyer, await buyListing(buyer, listing));

    await hideListing(listing);

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      isDisputed: true,
    });
  });

  test.each([
    ['seller', () => marketplace.publishListing(moderator)],
    ['bidder', async () => placeBid(moderator, await marketplace.publishAuction(seller), '10000')],
    ['buyer', () => buyListing(moderator, listing).then(() => listing)],
  ])('is refused, and not logged, when the moderator is the %s', async (_role, createListing) => {
    const target = await createListing();

    expect(await getRefusal(hideListing(target))).toMatchObject({
      code: 'own_case',
      httpStatus: 403,
    });
    expect(await listEntries('log', target)).toEqual([]);
  });
});

describe('restoring', () => {
  test('an active listing returns as active', async () => {
    await hideListing(listing);

    await restoreListing(listing);

    expect(await getListing(buyer, listing)).toMatchObject({ status: 'active' });
  });

  test('an auction whose round was voided returns as expired', async () => {
    const auction = await placeBid(buyer, await marketplace.publishAuction(seller), '10000');
    await hideListing(auction);

    await restoreListing(auction);

    expect(await getListing(buyer, auction)).toMatchObject({
      status: 'expired',
      bidCount: 0,
      highBid: null,
    });
  });

  test('a listing whose number is listed by another seller returns as expired', async () => {
    await hideListing(listing);
    await marketplace.publishListing(buyer, { value: listing.value });

    await restoreListing(listing);

    expect(await getListing(buyer, listing)).toMatchObject({ status: 'expired' });
  });

  test('a listing whose number was sold by another seller returns as expired', async () => {
    await hideListing(listing);
    await marketplace.createCompletedSale({ value: listing.value });

    await restoreListing(listing);

    expect(await getListing(buyer, listing)).toMatchObject({ status: 'expired' });
  });
});

describe('log', () => {
  test('records each action with its moderator and reason, newest first', async () => {
    await hideListing(listing, 'Fake number');
    await restoreListing(listing, 'Appeal accepted');

    expect(await listEntries('log', listing)).toMatchObject([
      { action: 'restore_listing', reason: 'Appeal accepted', moderatorName: 'Test moderator' },
      { action: 'hide_listing', reason: 'Fake number', moderatorName: 'Test moderator' },
    ]);
  });

  test('offers undo only while the action is in effect', async () => {
    await hideListing(listing);
    expect(await listEntries('log', listing)).toMatchObject([{ canUndo: true }]);
    await restoreListing(listing);
    expect(await listEntries('log', listing)).toMatchObject([
      { canUndo: false },
      { canUndo: false },
    ]);
  });

  test('an action requires a reason', async () => {
    expect(await getRefusal(hideListing(listing, ' '))).toMatchObject({
      code: 'required',
      field: 'reason',
    });
  });
});
