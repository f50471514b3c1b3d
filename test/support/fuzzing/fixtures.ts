import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { createSessionToken } from '@vanity/server/db/sessions';
import sharp from 'sharp';
import { buyListing, PASSWORD, placeBid } from '../marketplace.ts';
import { createFileForm } from '../user-actions.ts';

const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();
const PASSWORD_HASH = await hash(PASSWORD);
const STOCK_ROWS = 'number,price\nDubai F 12345,10000';
const PLATE = { type: 'plate', region: 'dubai', plateCode: 'F', value: '12345' };
const MOBILE_NUMBER = { type: 'mobile', value: '0507654321' };

/** Valid values by field name, so that the one malformed field decides each request's outcome. */
function createValidFields(key, { id, user }) {
  return {
    ...(!key.includes('/relist') && (/ownership.*code/.test(key) ? MOBILE_NUMBER : PLATE)),
    ...(key.includes('/imports') && { text: STOCK_ROWS }),
    accept: true,
    accountName: 'Test user',
    action: 'reprice',
    amount: '20000',
    certificateId: id,
    code: '123456',
    displayName: 'Test user',
    email: key.includes('sign-up') ? `new-${user.email}` : user.email,
    filter: {},
    iban: 'AE070331234567890123456',
    note: 'Note',
    password: PASSWORD,
    percent: '5',
    phone: '0501234567',
    platform: 'ios',
    price: '10000',
    reason: 'other',
    reference: randomUUID(),
    saleMode: 'fixed',
    stars: 5,
    targetId: id,
    targetType: 'listing',
    token: 'device-token',
  };
}

function pickFields(fields, schema) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => schema?.shape?.[name]));
}

/** Skips sign-up, whose password hashing would dominate the run time. */
async function insertUser({ db, context, connectUser }, role) {
  const user = await db
    .insertInto('users')
    .values({
      role,
      email: `${randomUUID()}@example.test`,
      displayName: 'Test user',
      passwordHash: PASSWORD_HASH,
      locale: 'en',
      mutedPushGroups: [],
      createdAt: context.getNow(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return connectUser({ user, token: await createSessionToken(context, user) });
}

function uploadPhoto(user, key) {
  return user.call(key, { body: createFileForm(PHOTO) });
}

async function createOrder(marketplace, key, { seller, buyer }) {
  const order = await buyListing(buyer, await marketplace.publishListing(seller));
  const { id } = order;
  if (/reservation|bank/.test(key)) {
    await buyer.call('POST /v1/orders/:id/payments', { id, body: { method: 'bank_transfer' } });
    if (key.includes('bank'))
      await seller.call('POST /v1/orders/:id/reservation', { id, body: { accept: true } });
  } else if (!/payments|cancel/.test(key)) {
    await marketplace.payByCard(buyer, order);
    if (key.includes('moderation'))
      await buyer.call('POST /v1/orders/:id/dispute', { id, body: { note: 'Note' } });
    if (key.includes('rating'))
      for (const party of [seller, buyer]) await party.call('POST /v1/orders/:id/confirm', { id });
  }
  return order;
}

/** Creates the entity that the endpoint acts on, in a state that allows the action. */
async function createEntity(marketplace, key, { seller, buyer, moderator }) {
  if (key.includes('/users/:id')) return seller;
  if (key.includes('/orders/:id')) return createOrder(marketplace, key, { seller, buyer });
  if (key.includes('/refunds/:id')) {
    const { id } = await createOrder(marketplace, 'bank', { seller, buyer });
    const overpayment = { amount: '20000', reference: randomUUID() };
    await moderator.call('POST /v1/moderation/orders/:id/bank-receipts', { id, body: overpayment });
    return (await buyer.call('GET /v1/orders/:id', { id })).refunds[0];
  }
  if (key.includes('/photos/:id')) {
    const photo = await uploadPhoto(seller, 'POST /v1/photos');
    await marketplace.publishListing(seller, { photos: [photo.id] });
    return photo;
  }
  if (key.includes('/proofs')) {
    const certificate = await uploadPhoto(buyer, 'POST /v1/ownership/certificates');
    const body = { ...PLATE, certificateId: certificate.id };
    return key.includes(':id') ? buyer.call('POST /v1/ownership/proofs', { body }) : certificate;
  }
  if (/bid/.test(key)) {
    const auction = await placeBid(buyer, await marketplace.publishAuction(seller), '10000');
    const { items } = await buyer.call('GET /v1/listings/:id/bids', { id: auction.id });
    return key.includes('/bids/:id') ? items[0] : auction;
  }
  const listing = await marketplace.publishListing(seller, {
    publish: !/^(PATCH|DELETE) \/v1\/listings/.test(key),
  });
  const { id } = listing;
  if (key.includes('/relist')) await seller.call('POST /v1/listings/:id/end', { id });
  if (key.includes('/reports/:id')) {
    const body = { targetType: 'listing', targetId: id, reason: 'other' };
    return buyer.call('POST /v1/reports', { body });
  }
  if (!/conversations|offers/.test(key)) return listing;
  const conversation = await buyer.call('POST /v1/listings/:id/conversation', { id });
  const { offer } = await buyer.call('POST /v1/conversations/:id/messages', {
    id: conversation.id,
    body: { offerAmount: '9000' },
  });
  return key.includes('offers') ? offer : conversation;
}

/** Returns a well-formed request for the endpoint, from a new user who is allowed to send it. */
export async function createValidRequest(marketplace, key, endpoint) {
  const [seller, buyer, moderator] = await Promise.all(
    ['user', 'user', 'moderator'].map((role) => insertUser(marketplace, role)),
  );
  const { id } = await createEntity(marketplace, key, { seller, buyer, moderator });
  const isSellerAction =
    key.includes('/me/listings') ||
    (endpoint.isOwnerOnly && /listings|offers|reservation|refund/.test(key));
  const party = isSellerAction ? seller : buyer;
  const user = endpoint.access === 'moderator' ? moderator : party;
  const fields = createValidFields(key, { id, user });
  const file = key.includes('/imports')
    ? { name: 'stock.csv', content: STOCK_ROWS }
    : { name: 'photo.jpg', content: PHOTO };
  return {
    id,
    user,
    query: key === 'GET /v1/listings' ? {} : pickFields(fields, endpoint.query),
    body: pickFields(fields, endpoint.body),
    headers: {},
    file: endpoint.maxUploadBytes && file,
  };
}
