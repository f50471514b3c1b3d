import { HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { buyListing, getListing, getRefusal, PASSWORD } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  addEmail,
  addPhone,
  editListing,
  generatePhone,
  getProfile,
  signIn,
  signInByPhone,
  updateSettings,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();

function publishMobile(seller, value, fields = {}) {
  return marketplace.publishListing(seller, { type: 'mobile', value, ...fields });
}

describe('settings', () => {
  test('changed settings are stored', async () => {
    const user = await marketplace.createUser();
    const settings = { displayName: 'بائع تجريبي', locale: 'ar', mutedPushGroups: ['bids'] };

    await updateSettings(user, settings);

    expect(await user.call('GET /v1/me')).toMatchObject(settings);
  });

  test('fields that are not settings are ignored', async () => {
    const user = await marketplace.createUser();

    await updateSettings(user, { role: 'moderator', ratingCount: 9, phone: generatePhone() });

    expect(await user.call('GET /v1/me')).toMatchObject({
      role: 'user',
      ratingCount: 0,
      phone: null,
    });
  });

  test.each([
    ['chat', false],
    ['chat_phone', true],
    ['none', false],
  ])('contactMode %s shows the phone to signed-in viewers: %s', async (contactMode, showPhone) => {
    const seller = await marketplace.createUser();
    const viewer = await marketplace.createUser();
    const { phone } = await addPhone(marketplace, seller);
    const listing = await marketplace.publishListing(seller);

    await updateSettings(seller, { contactMode });

    const expected = { contactMode, showPhone, phone: showPhone ? phone : null };
    expect(await getProfile(viewer, seller)).toMatchObject(expected);
    expect((await getListing(viewer, listing)).seller).toMatchObject(expected);
  });

  test('last seen follows the latest request', async () => {
    const user = await marketplace.createUser();
    await user.call('GET /v1/me');
    await marketplace.clock.advance(HOUR_MS);
    const requestTimeMs = Date.parse(marketplace.clock.getNow());

    await user.call('GET /v1/me');

    const { lastSeenAt } = await getProfile(marketplace.guest, user);
    expect(Date.parse(lastSeenAt)).toBeGreaterThanOrEqual(requestTimeMs);
  });

  test('hideLastSeen removes last seen from the profile', async () => {
    const user = await marketplace.createUser();

    await updateSettings(user, { hideLastSeen: true });

    expect(await getProfile(marketplace.guest, user)).toMatchObject({ lastSeenAt: null });
  });
});

describe('adding a phone or an e-mail address', () => {
  test('an added phone signs in to the account', async () => {
    const user = await marketplace.createUser();

    const { phone } = await addPhone(marketplace, user);

    expect(await signInByPhone(marketplace, phone)).toMatchObject({ id: user.id });
  });

  test('an added e-mail address and password sign in to the account', async () => {
    const user = await signInByPhone(marketplace, generatePhone());

    const account = await addEmail(marketplace, user, {
      email: 'added@example.test',
      password: PASSWORD,
    });

    expect(await signIn(marketplace, account)).toMatchObject({ id: user.id, emailVerified: true });
  });

  test('a first e-mail address requires a password', async () => {
    const user = await signInByPhone(marketplace, generatePhone());

    const refusal = await getRefusal(addEmail(marketplace, user, { email: 'first@example.test' }));

    expect(refusal).toMatchObject({ code: 'required', field: 'password' });
  });

  test('the phone of another account is refused', async () => {
    const { phone } = await signInByPhone(marketplace, generatePhone());

    const refusal = await getRefusal(addPhone(marketplace, await marketplace.createUser(), phone));

    expect(refusal).toMatchObject({ code: 'phone_taken', field: 'phone' });
  });

  test('the e-mail address of another account is refused', async () => {
    const { email } = await marketplace.createUser();

    const refusal = await getRefusal(
      addEmail(marketplace, await marketplace.createUser(), { email }),
    );

    expect(refusal).toMatchObject({ code: 'email_taken', field: 'email' });
  });

  test('a session older than 10 minutes cannot add a sign-in method', async () => {
    const user = await marketplace.createUser();
    await marketplace.clock.advance(11 * MINUTE_MS);

    const expected = { code: 'fresh_sign_in_required' };
    expect(await getRefusal(addPhone(marketplace, user))).toMatchObject(expected);
    expect(
      await getRefusal(addEmail(marketplace, user, { email: 'other@example.test' })),
    ).toMatchObject(expected);
  });

  test('a session of any age can confirm the current e-mail address', async () => {
    const user = await marketplace.createUser();
    await marketplace.clock.advance(11 * MINUTE_MS);

    expect(await addEmail(marketplace, user, { email: user.email })).toMatchObject({
      emailVerified: true,
    });
  });
});

describe('selling the sign-in number', () => {
  const SIGN_IN_NUMBER_LISTED = { code: 'sign_in_number_listed' };

  test('a phone-only account cannot publish it', async () => {
    const seller = await signInByPhone(marketplace, generatePhone());

    const refusal = await getRefusal(publishMobile(seller, `+971${seller.phone.slice(1)}`));

    expect(refusal).toMatchObject(SIGN_IN_NUMBER_LISTED);
  });

  test('a draft of it can be published only after adding an e-mail address', async () => {
    const seller = await signInByPhone(marketplace, generatePhone());
    const draft = await publishMobile(seller, seller.phone, { publish: false });

    expect(await getRefusal(editListing(seller, draft, { publish: true }))).toMatchObject(
      SIGN_IN_NUMBER_LISTED,
    );
    await addEmail(marketplace, seller, { email: 'seller@example.test', password: PASSWORD });
    expect(await editListing(seller, draft, { publish: true })).toMatchObject({ status: 'active' });
  });

  test('a phone-only account cannot switch to a number that it has listed', async () => {
    const seller = await signInByPhone(marketplace, generatePhone());
    const { value } = await publishMobile(seller, generatePhone());

    expect(await getRefusal(addPhone(marketplace, seller, value))).toMatchObject(
      SIGN_IN_NUMBER_LISTED,
    );
  });

  test('after payment the number no longer signs in to the seller’s account', async () => {
    const seller = await marketplace.createUser();
    const buyer = await marketplace.createUser();
    const { phone } = await addPhone(marketplace, seller);

    await marketplace.payByCard(buyer, await buyListing(buyer, await publishMobile(seller, phone)));

    expect((await signInByPhone(marketplace, phone)).id).not.toBe(seller.id);
  });

  test('marking it sold detaches it', async () => {
    const seller = await marketplace.createUser();
    const { phone } = await addPhone(marketplace, seller);
    const { id } = await publishMobile(seller, phone);

    await seller.call('POST /v1/listings/:id/mark-sold', { id });

    expect(await seller.call('GET /v1/me')).toMatchObject({ phone: null });
  });

  test('the seller cannot attach it again during the transfer', async () => {
    const { seller, listing } = await marketplace.createPaidSale({
      type: 'mobile',
      value: generatePhone(),
    });

    expect(await getRefusal(addPhone(marketplace, seller, listing.value))).toMatchObject({
      code: 'phone_already_sold',
    });
  });
});
