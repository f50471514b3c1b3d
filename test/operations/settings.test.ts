import { beforeAll, describe, expect, test } from 'vitest';
import { buyListing, getRefusal, placeBid, setMaxBid } from '../support/marketplace.ts';
import { SELLER_IBAN } from '../support/payments.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { addEmail, editListing, openConversation, sendOffer } from '../support/user-actions.ts';

const MOBILE = { type: 'mobile', value: '0507777777', plateCode: null, region: null };

const requestCode = ({ guest }, phone) =>
  guest.call('POST /v1/auth/request-code', { body: { phone } });

describe('with a verified contact required', () => {
  const marketplace = setUpMarketplace({ settings: { requiresVerifiedContact: true } });
  let seller;

  const verifyEmail = (user) => addEmail(marketplace, user, { email: user.email });

  async function sendOfferOnNewListing(user) {
    const listing = await marketplace.publishListing(seller);
    return sendOffer(user, await openConversation(user, listing));
  }

  async function publishDraft(user) {
    const draft = await marketplace.publishListing(user, { publish: false });
    return editListing(user, draft, { publish: true });
  }

  beforeAll(async () => {
    seller = await marketplace.createUser('Test seller');
    await verifyEmail(seller);
  });

  test.each([
    ['publishing', (user) => marketplace.publishListing(user)],
    ['publishing a draft', publishDraft],
    ['a bid', async (user) => placeBid(user, await marketplace.publishAuction(seller), '10000')],
    [
      'a maximum',
      async (user) => setMaxBid(user, await marketplace.publishAuction(seller), '20000'),
    ],
    ['a purchase', async (user) => buyListing(user, await marketplace.publishListing(seller))],
    ['an offer', sendOfferOnNewListing],
  ])('%s is refused until the e-mail address is confirmed', async (_name, performAction) => {
    const user = await marketplace.createUser();
    expect(await getRefusal(performAction(user))).toMatchObject({ code: 'verification_required' });

    await verifyEmail(user);

    expect(await performAction(user)).toHaveProperty('id');
  });

  test('whoever signs up with an address that is not theirs cannot set its IBAN', async () => {
    const { call } = await marketplace.createUser();
    const body = { iban: SELLER_IBAN, accountName: 'Test user' };

    expect(await getRefusal(call('PUT /v1/me/iban', { body }))).toMatchObject({
      code: 'verification_required',
    });
  });

  test('saving a draft needs no confirmation', async () => {
    const user = await marketplace.createUser();

    expect((await marketplace.publishListing(user, { publish: false })).status).toBe('draft');
  });

  test('an account that signed up by SMS needs no further confirmation', async () => {
    const phone = '0501234567';
    await requestCode(marketplace, phone);
    const code = await marketplace.codeSender.findLastCode(phone);
    const session = await marketplace.guest.call('POST /v1/auth/verify-code', {
      body: { phone, code, displayName: 'Test seller' },
    });

    const listing = await marketplace.publishListing(marketplace.connectUser(session));

    expect(listing.status).toBe('active');
  });
});

describe('with only plates traded and SMS only to the UAE', () => {
  const marketplace = setUpMarketplace({
    settings: { tradedTypes: ['plate'], smsCountryCodes: ['971'] },
  });

  test('the app is told the traded types', async () => {
    expect((await marketplace.guest.call('GET /v1/config')).tradedTypes).toEqual(['plate']);
  });

  test('a mobile number cannot be published', async () => {
    const seller = await marketplace.createUser();

    expect(await getRefusal(marketplace.publishListing(seller, MOBILE))).toMatchObject({
      code: 'type_not_traded',
    });
  });

  test('no code is sent to another country', async () => {
    const phone = '+966501234567';

    expect(await getRefusal(requestCode(marketplace, phone))).toMatchObject({
      code: 'phone_country_unsupported',
    });
    expect(await marketplace.codeSender.findLastCode(phone)).toBeNull();
  });
});

describe('without SMS, cards and push', () => {
  const marketplace = setUpMarketplace({
    overridePorts: () => ({ smsSender: null, paymentGateway: null, pushSender: null }),
  });

  test('the app is told to hide them', async () => {
    expect(await marketplace.guest.call('GET /v1/config')).toMatchObject({
      hasSms: false,
      hasPush: false,
      cardLimit: null,
    });
  });

  test('phone sign-in is refused', async () => {
    expect(await getRefusal(requestCode(marketplace, '0501234567'))).toMatchObject({
      code: 'sms_unavailable',
    });
  });

  test('a card payment is refused', async () => {
    const { buyer, order } = await marketplace.createPendingSale();

    expect(await getRefusal(marketplace.payByCard(buyer, order))).toMatchObject({
      code: 'cards_unavailable',
    });
  });
});
