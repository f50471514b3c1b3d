import { PASSWORD } from '../marketplace.ts';
import { createFileForm, createPhotoForm, generatePhone } from '../user-actions.ts';
import { BANK_ACCOUNT, buildEmptyRequest, buildRequest } from './fixtures.ts';

const PLATE = { type: 'plate', value: '7777' };
const IMPORT_TEXT = 'emirate,code,number,price\nDubai,A,123,5000\nDubai,A,1234567,5000';

const buildUserRequest = ({ createUser }) => buildRequest(createUser());
const buildPhotoRequest = async () => ({ body: await createPhotoForm() });
const buildImportFileRequest = () => ({ body: createFileForm(IMPORT_TEXT, 'stock.csv') });
const buildImportTextRequest = () => ({ body: { text: IMPORT_TEXT } });
const buildBidRequest = async ({ createUser, publishAuction }) =>
  buildRequest(publishAuction(await createUser()), { amount: '10000' });

export const SIGNED_IN_REQUESTS = {
  'POST /v1/auth/sign-out': buildEmptyRequest,
  'GET /v1/me': buildEmptyRequest,
  'PATCH /v1/me': () => ({ body: { locale: 'ar' } }),
  'DELETE /v1/me': buildEmptyRequest,
  'POST /v1/me/email/request-code': ({ owner }) => ({ body: { email: owner.email } }),
  'PUT /v1/me/email': async ({ owner, addSentCode }) => {
    const body = { email: owner.email, password: PASSWORD };
    return { body: await addSentCode(owner, 'POST /v1/me/email/request-code', body, body.email) };
  },
  'POST /v1/me/phone/request-code': () => ({ body: { phone: generatePhone() } }),
  'PUT /v1/me/phone': async ({ owner, addSentCode }) => {
    const phone = generatePhone();
    return { body: await addSentCode(owner, 'POST /v1/me/phone/request-code', { phone }, phone) };
  },
  'GET /v1/me/blocks': buildEmptyRequest,
  'PUT /v1/users/:id/block': buildUserRequest,
  'DELETE /v1/users/:id/block': buildUserRequest,
  'GET /v1/wishlist': buildEmptyRequest,
  'GET /v1/wishlist/listing-ids': buildEmptyRequest,
  'POST /v1/wishlist': () => ({ body: { savedQuery: { q: '786' } } }),
  'DELETE /v1/wishlist/:id': ({ owner }) =>
    buildRequest(owner.call('POST /v1/wishlist', { body: { savedQuery: { q: '786' } } })),
  'GET /v1/me/bids': buildEmptyRequest,
  'GET /v1/orders': buildEmptyRequest,
  'GET /v1/me/balance': buildEmptyRequest,
  'PUT /v1/me/iban': () => ({ body: BANK_ACCOUNT }),
  'GET /v1/me/payouts': buildEmptyRequest,
  'POST /v1/listings/:id/conversation': async ({ createUser, publishListing }) =>
    buildRequest(publishListing(await createUser())),
  'GET /v1/conversations': buildEmptyRequest,
  'GET /v1/notifications': buildEmptyRequest,
  'POST /v1/notifications/read': buildEmptyRequest,
  'GET /v1/me/unread': buildEmptyRequest,
  'PUT /v1/me/device-token': () => ({ body: { token: 'test-token', platform: 'android' } }),
  'POST /v1/reports': async ({ createUser }) => ({
    body: { targetType: 'user', targetId: (await createUser()).id, reason: 'spam' },
  }),
  'GET /v1/me/listings': buildEmptyRequest,
  'GET /v1/me/listings/summary': buildEmptyRequest,
  'GET /v1/me/listings/export': buildEmptyRequest,
  'GET /v1/me/sales/export': buildEmptyRequest,
  'GET /v1/imports/:id/progress': () => ({ id: crypto.randomUUID() }),
};

export const ACTIVE_REQUESTS = {
  'POST /v1/listings': () => ({ body: { ...PLATE, saleMode: 'fixed' } }),
  'POST /v1/listings/:id/bids': buildBidRequest,
  'PUT /v1/listings/:id/max-bid': buildBidRequest,
  'POST /v1/listings/:id/buy': async ({ createUser, publishListing }) =>
    buildRequest(publishListing(await createUser()), { price: '10000' }),
  'POST /v1/photos': buildPhotoRequest,
  'POST /v1/ownership/certificates': buildPhotoRequest,
  'POST /v1/ownership/proofs': async ({ owner }) => {
    const { id } = await owner.call('POST /v1/ownership/certificates', await buildPhotoRequest());
    return { body: { ...PLATE, certificateId: id } };
  },
  'POST /v1/ownership/request-code': () => ({ body: { type: 'mobile', value: generatePhone() } }),
  'POST /v1/ownership/verify-code': async ({ owner, addSentCode }) => {
    const body = { type: 'mobile', value: generatePhone() };
    return { body: await addSentCode(owner, 'POST /v1/ownership/request-code', body, body.value) };
  },
  'POST /v1/me/listings/bulk': async ({ owner, publishListing }) => ({
    body: { action: 'end', listingIds: [(await publishListing(owner)).id] },
  }),
  'POST /v1/imports': buildImportFileRequest,
  'POST /v1/imports/report': buildImportFileRequest,
  'POST /v1/imports/text': buildImportTextRequest,
  'POST /v1/imports/text/report': buildImportTextRequest,
};
