import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { getListing, getOrder, getRefusal, PASSWORD, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  addPhone,
  createChat,
  getProfile,
  listMessages,
  openConversation,
  sendMessage,
  sendOffer,
  submitCertificate,
  uploadPhoto,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();

function deleteAccount(user) {
  return user.call('DELETE /v1/me');
}

async function findTablesContaining(text) {
  const { db } = marketplace;
  const tableNames = [];
  for (const { name, schema } of await db.introspection.getTables()) {
    if (schema !== 'public') continue;
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(name)} AS stored WHERE strpos(stored::text, ${text}) > 0`.execute(
      db,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

describe('blockers', () => {
  test('a bid blocks the leader and the seller', async () => {
    const { seller, buyer, listing } = await createChat(marketplace, marketplace.publishAuction);
    await placeBid(buyer, listing, '10000');

    expect(await getRefusal(deleteAccount(buyer))).toMatchObject({ blockers: ['leading_bids'] });
    expect(await getRefusal(deleteAccount(seller))).toMatchObject({
      blockers: ['auctions_with_bids'],
    });
  });

  test('an outbid bidder is not blocked', async () => {
    const { buyer, listing } = await createChat(marketplace, marketplace.publishAuction);
    await placeBid(buyer, listing, '10000');
    await placeBid(await marketplace.createUser(), listing, '11000');

    expect(await deleteAccount(buyer)).toEqual({});
  });

  test.each(['createPendingSale', 'createPaidSale'])(
    'the order of %s blocks both sides',
    async (action) => {
      const { seller, buyer } = await marketplace[action]();

      expect(await getRefusal(deleteAccount(buyer))).toMatchObject({ blockers: ['open_orders'] });
      expect(await getRefusal(deleteAccount(seller))).toMatchObject({ blockers: ['open_orders'] });
    },
  );

  test('the message names every blocker', async () => {
    const { seller, buyer } = await marketplace.createCompletedSale();
    await placeBid(seller, await marketplace.publishAuction(buyer), '10000');

    expect(await getRefusal(deleteAccount(seller))).toMatchObject({
      code: 'deletion_blocked',
      blockers: ['leading_bids', 'unpaid_payouts'],
      message: expect.stringMatching(/leading and payouts/),
    });
  });
});

describe('effects', () => {
  test('the session ends', async () => {
    const user = await marketplace.createUser();

    await deleteAccount(user);

    expect(await getRefusal(user.call('GET /v1/me'))).toMatchObject({ httpStatus: 401 });
  });

  test('the e-mail address can open a new account', async () => {
    const user = await marketplace.createUser();
    await deleteAccount(user);
    const body = { email: user.email, password: PASSWORD, displayName: 'Test user' };

    const session = await marketplace.guest.call('POST /v1/auth/sign-up', { body });

    expect(session.user.id).not.toBe(user.id);
  });

  test('active listings expire', async () => {
    const { seller, buyer, listing } = await createChat(marketplace);

    await deleteAccount(seller);

    expect(await getListing(buyer, listing)).toMatchObject({
      status: 'expired',
      seller: { displayName: null },
    });
  });

  test('open offers expire', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    await sendOffer(buyer, conversation);

    await deleteAccount(buyer);

    expect(await listMessages(seller, conversation)).toMatchObject([
      { offer: { status: 'expired' } },
    ]);
  });

  test('orders and ratings remain without a name', async () => {
    const { seller, buyer, order } = await marketplace.createCompletedSale();
    await buyer.call('POST /v1/orders/:id/rating', { id: order.id, body: { stars: 4 } });

    await deleteAccount(buyer);

    const ratings = await seller.call('GET /v1/users/:id/ratings', { id: seller.id });
    expect(ratings.items).toMatchObject([{ stars: 4, raterName: null }]);
    expect(await getProfile(seller, seller)).toMatchObject({ ratingAvg: '4.00', ratingCount: 1 });
    expect(await getOrder(seller, order)).toMatchObject({ status: 'completed', buyerName: null });
  });

  test('no table keeps personal data', async () => {
    const user = await marketplace.createUser('Erased name');
    const { phone } = await addPhone(marketplace, user);
    const iban = 'AE460090000000123456789';
    await user.call('PUT /v1/me/iban', {
      body: { iban, accountName: 'Erased holder' },
      idempotencyKey: 'iban',
    });
    const listing = await marketplace.publishListing(user, { description: 'Erased description' });
    await marketplace.publishListing(user, { description: 'Erased draft', publish: false });
    const buyer = await marketplace.createUser();
    await sendMessage(user, await openConversation(buyer, listing), { text: 'Erased message' });
    const personalData = ['Erased', user.email, phone.slice(1), iban];
    expect(await Promise.all(personalData.map(findTablesContaining))).not.toContainEqual([]);

    await deleteAccount(user);

    expect((await Promise.all(personalData.map(findTablesContaining))).flat()).toEqual([]);
  });

  test('photos and certificates leave the photo store', async () => {
    const user = await marketplace.createUser();
    const listing = await marketplace.publishListing(user, {
      photos: [(await uploadPhoto(user)).id],
    });
    await marketplace.publishListing(user, {
      photos: [(await uploadPhoto(user)).id],
      publish: false,
    });
    await submitCertificate(user, listing);
    expect(await readdir(marketplace.photoDirectory)).toHaveLength(3);

    await deleteAccount(user);
    await marketplace.runDueJobs();

    expect(await readdir(marketplace.photoDirectory)).toEqual([]);
  });
});
