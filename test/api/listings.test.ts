import { beforeAll, describe, expect, test } from 'vitest';
import { buyListing, getListing, getOrder, getRefusal, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { ARABIC_REQUEST, editListing } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
const ALREADY_LISTED = { code: 'number_already_listed', field: 'value', httpStatus: 409 };
let seller;
let otherUser;

beforeAll(async () => {
  seller = await marketplace.createUser('Test seller');
  otherUser = await marketplace.createUser();
});

describe('creating', () => {
  test('a published plate is tagged, listed as active and searchable', async () => {
    const { id, patterns } = await marketplace.publishListing(seller, { value: '٧٧٧٧' });

    const own = await seller.call('GET /v1/me/listings', { query: { status: 'active' } });
    const found = await marketplace.guest.call('GET /v1/listings', { query: { q: '7777' } });
    expect(patterns).toEqual(expect.arrayContaining(['repeating', 'palindrome']));
    expect(own.items).toContainEqual(expect.objectContaining({ id }));
    expect(found.items).toMatchObject([{ id, value: '7777', price: '10000.00', currency: 'AED' }]);
  });

  const AUCTION = { saleMode: 'auction', startBid: '5000', endsAt: '2020-01-01T00:00:00Z' };

  test.each([
    ['value', 'invalid_digit_count', { value: '123456' }],
    ['value', 'plate_leading_zero', { value: '012' }],
    ['value', 'digits_only', { type: 'mobile', value: '05012345ab' }],
    ['value', 'missing_field', { value: undefined }],
    ['plateCode', 'invalid_plate_code', { plateCode: 'ABC' }],
    ['region', 'invalid_field', { region: 'doha' }],
    ['price', 'required', { price: ' ' }],
    ['price', 'invalid_amount', { price: '1e5' }],
    ['price', 'price_out_of_range', { price: '500000001' }],
    ['reserve', 'reserve_below_start', { ...AUCTION, reserve: '4999' }],
    ['endsAt', 'invalid_auction_end', AUCTION],
    [
      'endsAt',
      'invalid_auction_end',
      { ...AUCTION, endsAt: '0000-01-01T00:00:00Z', publish: false },
    ],
    ['description', 'text_too_long', { description: 'ب'.repeat(501) }],
    ['description', 'invalid_characters', { description: 'a\ud800' }],
    ['photos', 'too_many_photos', { photos: Array.from({ length: 4 }, () => crypto.randomUUID()) }],
    ['photos', 'photo_unavailable', { photos: [crypto.randomUUID()] }],
  ])(
    '%s is refused with %s in both languages and nothing is saved',
    async (field, code, fields) => {
      const body = {
        type: 'plate',
        value: '4040',
        saleMode: 'fixed',
        price: '10',
        publish: true,
        ...fields,
      };
      const listingsBefore = await seller.call('GET /v1/me/listings');

      const english = await getRefusal(seller.call('POST /v1/listings', { body }));
      const arabic = await getRefusal(seller.call('POST /v1/listings', { body }, ARABIC_REQUEST));

      expect([english, arabic]).toMatchObject(Array(2).fill({ code, field, httpStatus: 400 }));
      expect(english.message).toMatch(/^[^{\p{Script=Arabic}]+\.$/u);
      expect(arabic.message).toMatch(/^\p{Script=Arabic}[^{]+$/u);
      expect(await seller.call('GET /v1/me/listings')).toEqual(listingsBefore);
    },
  );
});

describe('uniqueness', () => {
  test.each([
    ['mobile', '+971 55 123 0001', '0551230001'],
    ['mobile', '+551230002', '0551230002'],
    ['landline', '0551230003', '0551230003'],
  ])('the %s %s duplicates the mobile %s', async (type, value, listedValue) => {
    await marketplace.publishListing(seller, { type: 'mobile', value: listedValue });

    expect(await getRefusal(marketplace.publishListing(otherUser, { type, value }))).toMatchObject(
      ALREADY_LISTED,
    );
  });

  test.each([{ plateCode: 'B' }, { plateCode: null }, { region: 'ajman' }])(
    'a plate with %j is another number',
    async (fields) => {
      const { value } = await marketplace.publishListing(seller);

      expect(await marketplace.publishListing(otherUser, { value, ...fields })).toMatchObject({
        status: 'active',
      });
    },
  );

  test('one of six concurrent publications of a number succeeds', async () => {
    const number = { value: '5150', plateCode: null };
    const sellers = await Promise.all(Array.from({ length: 6 }, () => marketplace.createUser()));
    const drafts = await Promise.all(
      sellers
        .slice(0, 3)
        .map((user) => marketplace.publishListing(user, { ...number, publish: false })),
    );

    const results = await Promise.allSettled([
      ...drafts.map((draft, index) => editListing(sellers[index], draft, { publish: true })),
      ...sellers.slice(3).map((user) => marketplace.publishListing(user, number)),
    ]);

    expect(results.flatMap(({ reason }) => reason?.refusal ?? [])).toMatchObject(
      Array(5).fill(ALREADY_LISTED),
    );
  });

  test('a number awaiting transfer cannot be listed', async () => {
    const { buyer, listing } = await marketplace.createPaidSale();

    expect(
      await getRefusal(marketplace.publishListing(buyer, { value: listing.value })),
    ).toMatchObject(ALREADY_LISTED);
  });

  test('the buyer can list a number after its transfer', async () => {
    const { buyer, listing } = await marketplace.createCompletedSale();

    expect(await marketplace.publishListing(buyer, { value: listing.value })).toMatchObject({
      status: 'active',
    });
  });
});

describe('drafts', () => {
  test('a draft needs its price only when it is published', async () => {
    const draft = await marketplace.publishListing(seller, { price: null, publish: undefined });

    expect(await getRefusal(editListing(seller, draft, { publish: true }))).toMatchObject({
      code: 'required',
      field: 'price',
    });
    expect(await editListing(seller, draft, { publish: true, price: '900' })).toMatchObject({
      status: 'active',
      price: '900.00',
    });
  });

  test('a draft can be deleted', async () => {
    const draft = await marketplace.publishListing(seller, { publish: false });

    await seller.call('DELETE /v1/listings/:id', { id: draft.id });

    expect(await getRefusal(getListing(seller, draft))).toMatchObject({ code: 'not_found' });
  });

  test('a published listing cannot be deleted', async () => {
    const { id } = await marketplace.publishListing(seller);

    expect(await getRefusal(seller.call('DELETE /v1/listings/:id', { id }))).toMatchObject({
      code: 'listing_not_draft',
    });
  });

  test('changing the number of a draft recomputes its patterns', async () => {
    const draft = await marketplace.publishListing(seller, { value: '888', publish: false });

    const { patterns } = await editListing(seller, draft, { value: '1234' });

    expect(patterns).toContain('sequential');
    expect(patterns).not.toContain('repeating');
  });
});

describe('editing', () => {
  test('an edit changes only the fields that it names', async () => {
    const listing = await marketplace.publishAuction(seller, {
      reserve: '20000',
      description: 'Rare',
    });

    expect(await editListing(seller, listing, { startBid: '9,000' })).toEqual({
      ...listing,
      startBid: '9000.00',
      minNextBid: '9000.00',
      version: listing.version + 1,
      updatedAt: expect.any(String),
    });
  });

  test('the number of a published listing cannot change', async () => {
    const listing = await marketplace.publishListing(seller);

    expect(await getRefusal(editListing(seller, listing, { value: '1' }))).toMatchObject({
      code: 'number_locked',
    });
  });

  test('a bid locks the terms but not the description', async () => {
    const listing = await marketplace.publishAuction(seller);
    await placeBid(otherUser, listing, '10000');

    expect(await getRefusal(editListing(seller, listing, { reserve: '50000' }))).toMatchObject({
      code: 'listing_has_bids',
    });
    expect(await editListing(seller, listing, { description: 'New' })).toMatchObject({
      description: 'New',
      highBid: '10000.00',
    });
  });

  test('a hold locks the price', async () => {
    const listing = await marketplace.publishListing(seller);
    await buyListing(otherUser, listing);

    expect(await getRefusal(editListing(seller, listing, { price: '20000' }))).toMatchObject({
      code: 'listing_held',
    });
  });

  test('a price edit cancels a pending order that has no hold', async () => {
    const sale = await marketplace.createPendingSale();
    await marketplace.payByCard(sale.buyer, sale.order, 'declined');

    await editListing(sale.seller, sale.listing, { price: '20000' });

    expect(await getOrder(sale.buyer, sale.order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'terms_changed',
    });
  });
});
