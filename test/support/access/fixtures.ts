import { createSessionToken } from '@vanity/server/db/sessions';
import { buyListing } from '../marketplace.ts';
import { openConversation, sendOffer } from '../user-actions.ts';

export const BANK_ACCOUNT = { iban: 'AE460090000000123456789', accountName: 'Test seller' };

/** Returns the marketplace's actions plus builders for the entities that requests refer to. */
export function createFixtures(marketplace) {
  const { db, context, clock, publishListing, payByCard } = marketplace;

  /** Inserts the row directly, because hashing hundreds of passwords would dominate the run time. */
  async function createUser(columns = {}) {
    const email = `${crypto.randomUUID()}@example.test`;
    const user = await db
      .insertInto('users')
      .values({
        email,
        displayName: 'Test user',
        locale: 'en',
        createdAt: clock.getNow(),
        ...columns,
      })
      .returning(['id', 'role', 'email'])
      .executeTakeFirstOrThrow();
    return marketplace.connectUser({ user, token: await createSessionToken(context, user) });
  }

  async function createOrder(parties = {}) {
    const seller = parties.seller ?? (await createUser());
    const buyer = parties.buyer ?? (await createUser());
    const { id } = await buyListing(buyer, await publishListing(seller));
    return { id, seller, buyer };
  }

  async function createPaidOrder(parties) {
    const order = await createOrder(parties);
    await payByCard(order.buyer, order);
    return order;
  }

  async function createCompletedOrder(parties) {
    const order = await createPaidOrder(parties);
    for (const party of [order.seller, order.buyer])
      await party.call('POST /v1/orders/:id/confirm', { id: order.id });
    return order;
  }

  async function createDisputedOrder(parties) {
    const order = await createPaidOrder(parties);
    await order.buyer.call('POST /v1/orders/:id/dispute', { id: order.id, body: { note: 'Late' } });
    return order;
  }

  async function createReservationRequest(parties) {
    const order = await createOrder(parties);
    const body = { method: 'bank_transfer' };
    await order.buyer.call('POST /v1/orders/:id/payments', { id: order.id, body });
    return order;
  }

  async function createReservedOrder(parties) {
    const order = await createReservationRequest(parties);
    const body = { accept: true };
    await order.seller.call('POST /v1/orders/:id/reservation', { id: order.id, body });
    return order;
  }

  async function createConversation(seller) {
    const buyer = await createUser();
    const { id } = await openConversation(buyer, await publishListing(seller));
    return { id, buyer };
  }

  async function createOffer(seller) {
    const conversation = await createConversation(seller);
    return sendOffer(conversation.buyer, conversation);
  }

  /** Calls the endpoint `key` with `body`, and returns `body` with the code sent to `recipient`. */
  async function addSentCode(caller, key, body, recipient) {
    await caller.call(key, { body });
    return { ...body, code: await marketplace.codeSender.findLastCode(recipient) };
  }

  return {
    ...marketplace,
    createUser,
    createOrder,
    createPaidOrder,
    createCompletedOrder,
    createDisputedOrder,
    createReservationRequest,
    createReservedOrder,
    createConversation,
    createOffer,
    addSentCode,
  };
}

/** Returns a request whose `:id` is the id of `entity`, which may be a promise. */
export async function buildRequest(entity, body) {
  return { id: (await entity).id, body };
}

export function buildEmptyRequest() {
  return {};
}
