import { PASSWORD } from '../marketplace.ts';
import { generatePhone, uploadPhoto } from '../user-actions.ts';
import { buildEmptyRequest, buildRequest } from './fixtures.ts';

function buildSignUpRequest() {
  const email = `${crypto.randomUUID()}@example.test`;
  return { body: { email, password: PASSWORD, displayName: 'Test user' } };
}

const buildOwnerRequest = ({ owner }) => buildRequest(owner);
const buildAuctionRequest = ({ owner, publishAuction }) => buildRequest(publishAuction(owner));

export const PUBLIC_REQUESTS = {
  'GET /v1/health': buildEmptyRequest,
  'GET /v1/config': buildEmptyRequest,
  'GET /v1/home': buildEmptyRequest,
  'GET /v1/listings': buildEmptyRequest,
  'GET /v1/listings/:id': buildAuctionRequest,
  'GET /v1/listings/:id/bids': buildAuctionRequest,
  'GET /v1/listings/:id/share.png': buildAuctionRequest,
  'GET /v1/price-guide': () => ({ query: { type: 'plate', value: '7777' } }),
  'GET /v1/users/:id': buildOwnerRequest,
  'GET /v1/users/:id/ratings': buildOwnerRequest,
  'GET /v1/users/:id/listings': buildOwnerRequest,
  'GET /v1/photos/:id': async ({ owner, publishListing }) => {
    const { id } = await uploadPhoto(owner);
    await publishListing(owner, { photos: [id] });
    return { id };
  },
  'POST /v1/auth/sign-up': buildSignUpRequest,
  'POST /v1/auth/sign-in': async ({ guest }) => {
    const request = buildSignUpRequest();
    await guest.call('POST /v1/auth/sign-up', request);
    return request;
  },
  'POST /v1/auth/request-code': () => ({ body: { phone: generatePhone() } }),
  'POST /v1/auth/verify-code': async ({ guest, addSentCode }) => {
    const body = { phone: generatePhone(), displayName: 'Test user' };
    return { body: await addSentCode(guest, 'POST /v1/auth/request-code', body, body.phone) };
  },
  'POST /v1/auth/request-password-reset': ({ owner }) => ({ body: { email: owner.email } }),
  'POST /v1/auth/reset-password': async ({ guest, owner: { email }, addSentCode }) => {
    const body = { email, password: PASSWORD };
    return { body: await addSentCode(guest, 'POST /v1/auth/request-password-reset', body, email) };
  },
  'POST /v1/payments/webhook': async ({ createOrder, gateway }) => {
    const { id, buyer } = await createOrder();
    const { url } = await buyer.call('POST /v1/orders/:id/payments', { id });
    return { body: await gateway.submitCard(url.split('/').at(-1), 'succeeded') };
  },
};
