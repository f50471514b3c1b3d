import { DAY_MS } from '@vanity/core/rules/time';
import { getOrder, placeBid } from '../marketplace.ts';
import { submitCertificate, submitDecision } from '../user-actions.ts';
import { BANK_ACCOUNT, buildEmptyRequest, buildRequest } from './fixtures.ts';

const buildDecision = (target) => buildRequest(target, { reason: 'Test reason' });
const buildBankMovement = (target, amount) =>
  buildRequest(target, { amount, reference: crypto.randomUUID() });
const buildDisputeDecision = ({ owner, createDisputedOrder }) =>
  buildDecision(createDisputedOrder({ buyer: owner }));
const buildProofDecision = async ({ owner, publishListing }) =>
  buildDecision(submitCertificate(owner, await publishListing(owner)));

/** Ends both payout delays in the database, because the route benchmark cannot advance its clock. */
async function createPayableSeller({ context: { db, getNow }, createCompletedOrder }) {
  const { id, seller } = await createCompletedOrder();
  await db.updateTable('orders').set({ payoutDueAt: getNow() }).where('id', '=', id).execute();
  await db
    .updateTable('users')
    .set({ ...BANK_ACCOUNT, payoutsPausedUntil: getNow() })
    .where('id', '=', seller.id)
    .execute();
  return seller;
}

export const MODERATOR_REQUESTS = {
  'GET /v1/moderation/reports': buildEmptyRequest,
  'GET /v1/moderation/restricted-users': buildEmptyRequest,
  'GET /v1/moderation/bank-transfers': buildEmptyRequest,
  'GET /v1/moderation/disputes': buildEmptyRequest,
  'GET /v1/moderation/refunds': buildEmptyRequest,
  'GET /v1/moderation/payouts': buildEmptyRequest,
  'GET /v1/moderation/proofs': buildEmptyRequest,
  'GET /v1/moderation/log': buildEmptyRequest,
  'GET /v1/moderation/ledger': buildEmptyRequest,
  'POST /v1/moderation/reports/:id/dismiss': async ({ owner, createUser }) => {
    const body = { targetType: 'user', targetId: (await createUser()).id, reason: 'spam' };
    return buildDecision(owner.call('POST /v1/reports', { body }));
  },
  'POST /v1/moderation/listings/:id/hide': ({ owner, publishListing }) =>
    buildDecision(publishListing(owner)),
  'POST /v1/moderation/listings/:id/restore': async ({ owner, createUser, publishListing }) => {
    const listing = await publishListing(owner);
    await submitDecision(await createUser({ role: 'moderator' }), 'listings/:id/hide', listing);
    return buildDecision(listing);
  },
  'POST /v1/moderation/users/:id/suspend': ({ owner }) => buildDecision(owner),
  'POST /v1/moderation/users/:id/restore': ({ createUser }) =>
    buildDecision(createUser({ status: 'suspended' })),
  'POST /v1/moderation/users/:id/clear-restriction': ({ createUser }) =>
    buildDecision(createUser({ isBuyingRestricted: true })),
  'POST /v1/moderation/bids/:id/void': async ({ owner, createUser, publishAuction }) => {
    const { id } = await placeBid(owner, await publishAuction(await createUser()), '10000');
    const { items } = await owner.call('GET /v1/listings/:id/bids', { id });
    return buildDecision(items[0]);
  },
  'POST /v1/moderation/orders/:id/bank-receipts': ({ owner, createReservedOrder }) =>
    buildBankMovement(createReservedOrder({ buyer: owner }), '10200'),
  'POST /v1/moderation/orders/:id/reject-bank-transfer': async ({ owner, createReservedOrder }) => {
    const { id } = await createReservedOrder({ buyer: owner });
    await owner.call('POST /v1/orders/:id/bank-transfer', { id, body: { reference: 'FT1' } });
    return buildDecision({ id });
  },
  'GET /v1/moderation/orders/:id/messages': ({ owner, createDisputedOrder }) =>
    buildRequest(createDisputedOrder({ buyer: owner })),
  'POST /v1/moderation/orders/:id/complete': buildDisputeDecision,
  'POST /v1/moderation/orders/:id/refund': buildDisputeDecision,
  'POST /v1/moderation/refunds/:id/record': async ({ owner, createUser, createReservedOrder }) => {
    const order = await createReservedOrder({ buyer: owner });
    const moderator = await createUser({ role: 'moderator' });
    const excessReceipt = await buildBankMovement(order, '20000');
    await moderator.call('POST /v1/moderation/orders/:id/bank-receipts', excessReceipt);
    const { refunds } = await getOrder(owner, order);
    return buildRequest(refunds[0], { reference: crypto.randomUUID() });
  },
  'POST /v1/moderation/users/:id/start-payout': (fixtures) =>
    buildRequest(createPayableSeller(fixtures)),
  'POST /v1/moderation/users/:id/cancel-payout': async (fixtures) => {
    const { id } = await createPayableSeller(fixtures);
    const moderator = await fixtures.createUser({ role: 'moderator' });
    await moderator.call('POST /v1/moderation/users/:id/start-payout', { id });
    return { id };
  },
  'POST /v1/moderation/users/:id/payouts': async ({
    owner,
    createCompletedOrder,
    advanceClock,
  }) => {
    await createCompletedOrder({ seller: owner });
    await owner.call('PUT /v1/me/iban', { body: BANK_ACCOUNT });
    await advanceClock(7 * DAY_MS);
    return buildBankMovement(owner, '10000');
  },
  'POST /v1/moderation/proofs/:id/uphold': buildProofDecision,
  'POST /v1/moderation/proofs/:id/reject': buildProofDecision,
};
