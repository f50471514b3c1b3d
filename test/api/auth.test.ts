import { DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { getRefusal, PASSWORD } from '../support/marketplace.ts';
import { getBalance, SELLER_IBAN } from '../support/payments.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  addEmail,
  addPhone,
  ARABIC_REQUEST,
  generatePhone,
  requestSignInCode,
  signIn,
  signInByPhone,
} from '../support/user-actions.ts';
import { lockRow } from './auctions/support.ts';

const marketplace = setUpMarketplace();

const INVALID_CODE = { code: 'invalid_code', field: 'code', httpStatus: 400 };
const UNAUTHENTICATED = { code: 'unauthenticated', httpStatus: 401 };

function signUp(fields, config) {
  const body = {
    email: 'new@example.test',
    password: PASSWORD,
    displayName: 'Test user',
    ...fields,
  };
  return marketplace.guest.call('POST /v1/auth/sign-up', { body }, config);
}

function verifyCode(phone, code, fields = { displayName: 'Test user' }) {
  return marketplace.guest.call('POST /v1/auth/verify-code', { body: { phone, code, ...fields } });
}

async function requestCode() {
  const phone = generatePhone();
  const code = await requestSignInCode(marketplace, phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function resetPassword({ email }, password) {
  const { guest, codeSender, connectUser } = marketplace;
  await guest.call('POST /v1/auth/request-password-reset', { body: { email } });
  const code = await codeSender.findLastCode(email);
  return connectUser(
    await guest.call('POST /v1/auth/reset-password', { body: { email, code, password } }),
  );
}

function setIban(user) {
  return user.call('PUT /v1/me/iban', { body: { iban: SELLER_IBAN, accountName: 'Test user' } });
}

describe('e-mail and password', () => {
  test('sign-up stores the default settings and the request language', async () => {
    const { user } = await signUp({ email: ' First@Example.test' }, ARABIC_REQUEST);

    expect(user).toMatchObject({
      email: 'first@example.test',
      locale: 'ar',
      role: 'user',
      status: 'active',
      contactMode: 'chat',
      showPhone: false,
    });
  });

  test('the token carries the user id in sub and the role', async () => {
    const { id, token } = await marketplace.createUser();

    const claims = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

    expect(claims).toMatchObject({ sub: id, role: 'user' });
  });

  test.each([
    ['email', 'invalid_email', 'not an address'],
    ['email', 'missing_field', undefined],
    ['password', 'password_too_short', 'short'],
    ['displayName', 'invalid_display_name', 'x'],
    ['displayName', 'invalid_characters', 'Test\0user'],
  ])('sign-up refuses %s with %s', async (field, code, text) => {
    expect(await getRefusal(signUp({ [field]: text }))).toMatchObject({
      code,
      field,
      httpStatus: 400,
    });
  });

  test('an e-mail address is unique regardless of case', async () => {
    const { email } = await marketplace.createUser();

    expect(await getRefusal(signUp({ email: email.toUpperCase() }))).toMatchObject({
      code: 'email_taken',
      field: 'email',
    });
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const refusal = await getRefusal(signIn(marketplace, await marketplace.createUser(), 'wrong'));

    expect(refusal).toMatchObject({ code: 'invalid_credentials', httpStatus: 401 });
    expect(await getRefusal(signIn(marketplace, { email: 'unknown@example.test' }))).toEqual(
      refusal,
    );
  });

  test('a password is compared without normalization', async () => {
    const { user } = await signUp({ email: 'digits@example.test', password: ' ١٢٣٤٥٦٧٨' });

    expect(await signIn(marketplace, user, ' ١٢٣٤٥٦٧٨')).toMatchObject({ id: user.id });
    expect(await getRefusal(signIn(marketplace, user, '12345678'))).toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('a reset replaces the password', async () => {
    const user = await marketplace.createUser();

    await resetPassword(user, 'new-password');

    expect(await signIn(marketplace, user, 'new-password')).toMatchObject({ id: user.id });
    expect(await getRefusal(signIn(marketplace, user))).toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('a reset ends every other session', async () => {
    const user = await marketplace.createUser();

    const newSession = await resetPassword(user, 'new-password');

    expect(await getRefusal(user.call('GET /v1/me'))).toMatchObject(UNAUTHENTICATED);
    expect(await newSession.call('GET /v1/me')).toMatchObject({ id: user.id });
  });

  test('a reset of an unconfirmed address removes the phone as a sign-in method', async () => {
    const user = await marketplace.createUser();
    const { phone } = await addPhone(marketplace, user);

    await resetPassword(user, 'new-password');

    expect((await signInByPhone(marketplace, phone)).id).not.toBe(user.id);
  });

  test('a reset of an unconfirmed address removes the IBAN', async () => {
    const user = await marketplace.createUser();
    await setIban(user);

    const owner = await resetPassword(user, 'new-password');

    expect(await getBalance(owner)).toMatchObject({ iban: null, accountName: null });
  });

  test('a reset of a confirmed address keeps the phone', async () => {
    const user = await marketplace.createUser();
    await addEmail(marketplace, user, { email: user.email });
    const { phone } = await addPhone(marketplace, user);

    expect(await resetPassword(user, 'new-password')).toMatchObject({ phone });
  });

  test.each([
    ['phone', (user) => addPhone(marketplace, user)],
    ['e-mail address', (user) => addEmail(marketplace, user, { email: `new-${user.email}` })],
    ['IBAN', setIban],
  ])('a change of %s that was waiting for a reset is refused', async (_name, changeAccount) => {
    const user = await marketplace.createUser();
    const lock = await lockRow(marketplace, 'users', user);
    const reset = resetPassword(user, 'new-password');
    await lock.waitForBlockedQueries(1);
    const refusal = getRefusal(changeAccount(user));
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await reset;

    expect(await refusal).toMatchObject(UNAUTHENTICATED);
  });

  test('a reset request for an unknown address succeeds and sends nothing', async () => {
    const email = 'unknown@example.test';

    await marketplace.guest.call('POST /v1/auth/request-password-reset', { body: { email } });

    expect(await marketplace.codeSender.findLastCode(email)).toBeNull();
  });
});

describe('one-time codes', () => {
  test('another spelling of the phone number signs in to the same account', async () => {
    const { id, phone } = await signInByPhone(marketplace, generatePhone());

    expect(await signInByPhone(marketplace, `+971 ${phone.slice(1)}`)).toMatchObject({ id, phone });
  });

  test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('a code typed with %s signs in', async (digits) => {
    const { phone, code } = await requestCode();

    const { user } = await verifyCode(
      phone,
      code.replace(/\d/g, (digit) => digits[digit]),
    );

    expect(user.phone).toBe(phone);
  });

  test('the code stays usable when a new user omits displayName', async () => {
    const { phone, code } = await requestCode();

    expect(await getRefusal(verifyCode(phone, code, {}))).toMatchObject({
      code: 'display_name_required',
    });
    expect(await verifyCode(phone, code)).toMatchObject({ user: { phone } });
  });

  test('one of five concurrent uses of a code succeeds', async () => {
    const { phone, code } = await requestCode();

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => verifyCode(phone, code)),
    );

    expect(results.flatMap(({ reason }) => reason?.refusal ?? [])).toMatchObject(
      Array(4).fill(INVALID_CODE),
    );
  });

  test('a code works after 4 minutes', async () => {
    const { phone, code } = await requestCode();
    await marketplace.clock.advance(4 * MINUTE_MS);

    expect(await verifyCode(phone, code)).toMatchObject({ user: { phone } });
  });

  test('a code is refused after 5 minutes', async () => {
    const { phone, code } = await requestCode();
    await marketplace.clock.advance(5 * MINUTE_MS);

    expect(await getRefusal(verifyCode(phone, code))).toMatchObject(INVALID_CODE);
  });

  test('a code works on the fifth attempt', async () => {
    const { phone, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: 4 }, () => getRefusal(verifyCode(phone, wrongCode))));

    expect(await verifyCode(phone, code)).toMatchObject({ user: { phone } });
  });

  test('a code is refused on the sixth attempt', async () => {
    const { phone, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => getRefusal(verifyCode(phone, wrongCode))));

    expect(await getRefusal(verifyCode(phone, code))).toMatchObject(INVALID_CODE);
  });

  test('a code sent for another purpose does not sign in', async () => {
    const user = await marketplace.createUser();
    const phone = generatePhone();
    await user.call('POST /v1/me/phone/request-code', { body: { phone } });
    const code = await marketplace.codeSender.findLastCode(phone);

    expect(await getRefusal(verifyCode(phone, code))).toMatchObject(INVALID_CODE);
  });

  test('neither the code nor its recipient is stored in plain text', async () => {
    const { phone, code } = await requestCode();

    const rows = await marketplace.db.selectFrom('oneTimeCodes').selectAll().execute();

    expect(rows).not.toHaveLength(0);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${phone.slice(1)}`));
  });
});

describe('sessions', () => {
  test('sign-out ends only the calling session', async () => {
    const user = await marketplace.createUser();
    const otherSession = await signIn(marketplace, user);

    await user.call('POST /v1/auth/sign-out');

    expect(await getRefusal(user.call('GET /v1/me'))).toMatchObject(UNAUTHENTICATED);
    expect(await otherSession.call('GET /v1/me')).toMatchObject({ id: user.id });
  });

  test('a token lasts 30 days', async () => {
    const user = await marketplace.createUser();

    await marketplace.clock.advance(29 * DAY_MS);
    expect(await user.call('GET /v1/me')).toMatchObject({ id: user.id });
    await marketplace.clock.advance(DAY_MS);
    expect(await getRefusal(user.call('GET /v1/me'))).toMatchObject(UNAUTHENTICATED);
  });
});
