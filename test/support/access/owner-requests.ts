import { DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { placeBid } from '../marketplace.ts';
import { buildRequest } from './fixtures.ts';

const buildListingRequest = ({ owner, publishListing }) => buildRequest(publishListing(owner));
const buildOfferRequest = ({ owner, createOffer }) => buildRequest(createOffer(owner));
const buildConversationRequest = ({ owner, createConversation }) =>
  buildRequest(createConversation(owner));
const buildPurchaseRequest = ({ owner, createOrder }) =>
  buildRequest(createOrder({ buyer: owner }));
const buildPaidSaleRequest = ({ owner, createPaidOrder }) =>
  buildRequest(createPaidOrder({ seller: owner }));

export const SIGNED_IN_OWNER_REQUESTS = {
  'DELETE /v1/listings/:id': ({ owner, publishListing }) =>
    buildRequest(publishListing(owner, { publish: false })),
  'GET /v1/orders/:id': buildPurchaseRequest,
  'POST /v1/orders/:id/cancel': buildPurchaseRequest,
  'POST /v1/orders/:id/payments/close': buildPurchaseRequest,
  'POST /v1/orders/:id/bank-transfer': ({ owner, createReservedOrder }) =>
    buildRequest(createReservedOrder({ buyer: owner }), { reference: 'FT1' }),
  'POST /v1/orders/:id/refund': buildPaidSaleRequest,
  'POST /v1/orders/:id/confirm': buildPaidSaleRequest,
  'POST /v1/orders/:id/conversation': buildPaidSaleRequest,
  'POST /v1/orders/:id/dispute': ({ owner, createPaidOrder }) =>
    buildRequest(createPaidOrder({ buyer: owner }), { note: 'Late' }),
  'POST /v1/orders/:id/rating': ({ owner, createCompletedOrder }) =>
    buildRequest(createCompletedOrder({ buyer: owner }), { stars: 4 }),
  'GET /v1/conversations/:id': buildConversationRequest,
  'GET /v1/conversations/:id/messages': buildConversationRequest,
  'POST /v1/conversations/:id/read': buildConversationRequest,
  'POST /v1/conversations/:id/messages': ({ owner, createConversation }) =>
    buildRequest(createConversation(owner), { text: 'Hello' }),
};

export const ACTIVE_OWNER_REQUESTS = {
  'PATCH /v1/listings/:id': ({ owner, publishListing }) =>
    buildRequest(publishListing(owner), { price: '9000' }),
  'POST /v1/listings/:id/end': buildListingRequest,
  'POST /v1/listings/:id/mark-sold': buildListingRequest,
  'POST /v1/listings/:id/relist': async ({ owner, publishListing }) => {
    const { id } = await publishListing(owner);
    await owner.call('POST /v1/listings/:id/end', { id });
    return { id };
  },
  'POST /v1/listings/:id/runner-up-offer': async (fixtures) => {
    const { owner, createUser, publishAuction, advanceClock } = fixtures;
    const durationMs = 10 * MINUTE_MS;
    const auction = await publishAuction(owner, { durationMs });
    for (const amount of ['10000', '11000']) await placeBid(await createUser(), auction, amount);
    await advanceClock(durationMs);
    await advanceClock(2 * DAY_MS);
    return buildRequest(auction);
  },
  'POST /v1/orders/:id/payments': buildPurchaseRequest,
  'POST /v1/orders/:id/reservation': ({ owner, createReservationRequest }) =>
    buildRequest(createReservationRequest({ seller: owner }), { accept: true }),
  'POST /v1/offers/:id/accept': buildOfferRequest,
  'POST /v1/offers/:id/decline': buildOfferRequest,
};
