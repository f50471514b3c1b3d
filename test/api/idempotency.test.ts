import { hash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getNotificationKinds, getRefusal, PASSWORD } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createChat,
  createPhotoForm,
  editListing,
  generatePhone,
  listMessages,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
const idempotencyKey = 'test-key';
let user;

beforeEach(async () => {
  user = await marketplace.createUser();
});

function createDraft(seller, fields = {}) {
  const body = { type: 'plate', value: '123', saleMode: 'fixed', ...fields };
  return seller.call('POST /v1/listings', { body, idempotencyKey });
}

test('a repeat returns the first reply even after the entity has changed', async () => {
  const draft = await createDraft(user);
  await editListing(user, draft, { price: '500' });

  expect(await createDraft(user)).toEqual(draft);
});

test('concurrent repeats create one listing', async () => {
  const drafts = await Promise.all(Array.from({ length: 5 }, () => createDraft(user)));

  expect(drafts).toEqual(Array(5).fill(drafts[0]));
  expect((await user.call('GET /v1/me/listings')).items).toHaveLength(1);
});

test('a key is refused with a different body', async () => {
  await createDraft(user);

  expect(await getRefusal(createDraft(user, { value: '456' }))).toMatchObject({
    code: 'idempotency_key_reused',
    httpStatus: 422,
  });
});

test('a refused request does not consume its key', async () => {
  await getRefusal(createDraft(user, { value: '012' }));

  expect(await createDraft(user)).toMatchObject({ value: '123' });
});

test('keys are scoped to their user', async () => {
  const otherUser = await marketplace.createUser();
  await createDraft(user);

  expect(await createDraft(otherUser)).toMatchObject({ sellerId: otherUser.id });
});

test('a repeated message is stored and notified once', async () => {
  const { seller, buyer, conversation } = await createChat(marketplace);
  const request = { id: conversation.id, body: { text: 'Hello' }, idempotencyKey };

  await buyer.call('POST /v1/conversations/:id/messages', request);
  await buyer.call('POST /v1/conversations/:id/messages', request);

  expect(await listMessages(seller, conversation)).toHaveLength(1);
  expect(await getNotificationKinds(seller)).toEqual(['message']);
});

test.each(['POST /v1/photos', 'POST /v1/ownership/certificates'])(
  'a repeated %s returns the first id',
  async (key) => {
    const { id } = await user.call(key, { body: await createPhotoForm(), idempotencyKey });

    expect(await user.call(key, { body: await createPhotoForm(), idempotencyKey })).toMatchObject({
      id,
    });
  },
);

test('a key is refused with a different photo', async () => {
  await user.call('POST /v1/photos', { body: await createPhotoForm('red'), idempotencyKey });

  const request = user.call('POST /v1/photos', {
    body: await createPhotoForm('blue'),
    idempotencyKey,
  });

  expect(await getRefusal(request)).toMatchObject({ code: 'idempotency_key_reused' });
});

const phone = generatePhone();
const email = 'added@example.test';

test.each([
  ['PUT /v1/me/phone', 'POST /v1/me/phone/request-code', phone, { phone }],
  ['PUT /v1/me/email', 'POST /v1/me/email/request-code', email, { email, password: PASSWORD }],
  [
    'POST /v1/ownership/verify-code',
    'POST /v1/ownership/request-code',
    phone,
    { type: 'mobile', value: phone },
  ],
])(
  'a repeated %s succeeds after its code was consumed',
  async (key, codeRequestKey, recipient, body) => {
    await user.call(codeRequestKey, { body });
    const code = await marketplace.codeSender.findLastCode(recipient);
    const request = { body: { ...body, code }, idempotencyKey };

    const firstReply = await user.call(key, request);

    expect(await user.call(key, request)).toEqual(firstReply);
  },
);

test('a stored account reply holds only the fields that were sent', async () => {
  const reply = await user.call('PATCH /v1/me', { body: { locale: 'ar' }, idempotencyKey });

  const stored = await marketplace.db
    .selectFrom('idempotencyKeys')
    .select('reply')
    .where('userId', '=', user.id)
    .execute();

  expect(stored).toEqual([{ reply }]);
});

test('a password in a request cannot be guessed from the stored request hash', async () => {
  await user.call('POST /v1/me/email/request-code', { body: { email: user.email } });
  const code = await marketplace.codeSender.findLastCode(user.email);
  const body = { email: user.email, code, password: PASSWORD };

  await user.call('PUT /v1/me/email', { body, idempotencyKey });

  const { requestHash } = await marketplace.db
    .selectFrom('idempotencyKeys')
    .select('requestHash')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  expect(requestHash).not.toBe(hash('sha256', JSON.stringify(['PUT', '/v1/me/email', body])));
});

describe('a repeated sign-up', () => {
  function signUp(address, { password = PASSWORD, key = idempotencyKey } = {}) {
    const body = { email: address, password, displayName: 'Test user' };
    return marketplace.guest.call('POST /v1/auth/sign-up', { body, idempotencyKey: key });
  }

  test('signs in to the account that the first request created', async () => {
    const [first, second] = await Promise.all([signUp('a@example.test'), signUp('a@example.test')]);

    expect(await marketplace.connectUser(second).call('GET /v1/me')).toEqual(first.user);
  });

  test('is refused with another key', async () => {
    await signUp('b@example.test');

    expect(await getRefusal(signUp('b@example.test', { key: 'other-key' }))).toMatchObject({
      code: 'email_taken',
    });
  });

  test('is refused with another password', async () => {
    await signUp('c@example.test');

    const request = signUp('c@example.test', { password: 'other-password' });

    expect(await getRefusal(request)).toMatchObject({ code: 'invalid_credentials' });
  });
});
