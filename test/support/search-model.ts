import { randomUUID } from 'node:crypto';
import { PATTERNS } from '@vanity/core/rules/patterns';
import { addDuration, DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { runTransaction } from '@vanity/server/db/transaction';
import { insertListings, NO_BIDS, NO_HOLD } from '@vanity/server/steps/listing-writes';
import { getContentColumns } from '@vanity/server/steps/publication';
import * as fc from 'fast-check';

// Generators for listings and searches, and a plain scan that shares no search code with the server.
// Values come from small sets, so that matches and ties are common.

const PRICES = '2.00 250.00 250.01 999.99 1000.00 4000.00 70000.50 4096000.00 500000000.00';

const createString = (characters, minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength, size: 'max' });
const concatenateStrings = (...parts) => fc.tuple(...parts).map((strings) => strings.join(''));
const makeRare = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 9 }, { arbitrary, weight: 1 });

const price = fc.constantFrom(...PRICES.split(' '));
const region = fc.constantFrom('dubai', 'sharjah');
const plateValue = concatenateStrings(fc.constantFrom('1', '5', '7'), createString('0157', 0, 4));
const plate = fc.record({
  type: fc.constant('plate'),
  value: plateValue,
  plateCode: fc.constantFrom('A', 'X', 'AA', '1', '50', null),
  region,
});
const phone = fc.record({
  type: fc.constantFrom('mobile', 'landline'),
  value: fc.oneof(
    concatenateStrings(fc.constantFrom('050', '055', '04'), createString('0157', 7, 7)),
    concatenateStrings(fc.constantFrom('050', '055', '04'), createString('0777', 7, 7)),
    createString('0123456789', 7, 15),
  ),
  plateCode: fc.constant(null),
  region: fc.constant(null),
});

const term = fc.oneof(
  fc.constant({}),
  fc.record({ digits: createString('0157', 1, 5) }),
  fc.record({ digits: createString('7', 3, 7) }),
  fc.record({ digits: createString('157', 1, 2), code: fc.constantFrom('A', 'X', 'AA') }),
  fc.record({ numericCode: fc.constantFrom('1', '50'), value: plateValue }),
  fc.record({ mask: createString('0157?XYZ', 1, 7).filter((mask) => /\D/.test(mask)) }),
  fc.record({ mask: createString('XXXYYZ', 3, 8) }),
  fc.record({
    mask: createString('057?XYZ***', 2, 7).filter((mask) => /[^*]/.test(mask) && /\D/.test(mask)),
  }),
  fc.record({
    mask: concatenateStrings(
      fc.constantFrom('', '050', '05077', '1', '7?7', 'XXYY'),
      fc.constant('*'),
      createString('0777?', 1, 8),
    ),
  }),
);

export const searchArbitrary = fc.record({
  term,
  typedRegion: makeRare(region),
  filters: fc.record({
    type: makeRare(fc.constantFrom('plate', 'mobile', 'landline')),
    pattern: makeRare(fc.constantFrom(...PATTERNS)),
    saleMode: makeRare(fc.constantFrom('fixed', 'auction')),
    region: makeRare(region),
    plateCode: makeRare(fc.constantFrom('A', '50')),
    digitCount: makeRare(fc.constantFrom(3, 5, 10)),
    prefix: makeRare(fc.constantFrom('050', '04')),
    minPrice: makeRare(price),
    maxPrice: makeRare(price),
    ownerVerified: makeRare(fc.boolean()),
    status: makeRare(fc.constantFrom('active', 'sold')),
  }),
});

export function toSearchQuery(search) {
  const { code, numericCode, value, digits, mask } = search.term;
  const words = [search.typedRegion, code, numericCode, value, digits, mask];
  return { ...search.filters, q: words.filter(Boolean).join(' ') };
}

/** Publishes listings through the product's write path. Each is listed at `getListedAt(number)`. */
export async function insertGeneratedListings({ context }, seller, sampleCount, getListedAt) {
  const samples = await fc.sample(
    fc.record({
      number: fc.oneof(plate, phone),
      amount: price,
      isAuction: fc.boolean(),
      ownerVerified: fc.boolean(),
    }),
    { numRuns: sampleCount, unbiased: true },
  );
  const firstEnd = addDuration(context.getNow(), DAY_MS);
  const listings = samples.map(({ number, amount, isAuction, ownerVerified }, index) => ({
    ...getContentColumns(number),
    ...NO_BIDS,
    ...NO_HOLD,
    id: randomUUID(),
    sellerId: seller.id,
    status: 'active',
    saleMode: isAuction ? 'auction' : 'fixed',
    price: isAuction ? null : amount,
    startBid: isAuction ? amount : null,
    endsAt: isAuction ? addDuration(firstEnd, (index % 7) * MINUTE_MS) : null,
    ownerVerified,
    description: '',
    photos: [],
    version: 1,
    round: 1,
    bidderCount: 0,
    bidRequestCount: 0,
    isInTransfer: false,
    listedAt: getListedAt(number),
    createdAt: context.getNow(),
    updatedAt: context.getNow(),
  }));
  const insertedIds = await runTransaction(context, (tx) => insertListings(tx, listings));
  return listings.filter(({ id }) => insertedIds.has(id));
}

function convertMaskToRegExpSource(mask) {
  const seenLetters = [];
  return mask.replace(/[?*XYZ]/g, (symbol) => {
    if (symbol === '?') return '\\d';
    if (symbol === '*') return '\\d*';
    if (seenLetters.includes(symbol)) return `\\k<${symbol}>`;
    const exclusions = seenLetters.map((letter) => `(?!\\k<${letter}>)`).join('');
    seenLetters.push(symbol);
    return `${exclusions}(?<${symbol}>\\d)`;
  });
}

function isExactMatch(listing, { digits, numericCode, value }) {
  if (!numericCode) return listing.value === digits;
  const isCodedPlate = listing.plateCode === numericCode && listing.value === value;
  return isCodedPlate || listing.value === numericCode + value;
}

function createTermTest(searchTerm) {
  const { digits = '', numericCode, value, mask } = searchTerm;
  if (numericCode) {
    return (listing) =>
      listing.value.includes(numericCode + value) || isExactMatch(listing, searchTerm);
  }
  if (!mask) return (listing) => listing.value.includes(digits);
  const wholePattern = new RegExp(`^${convertMaskToRegExpSource(mask)}$`);
  const endPattern = new RegExp(`${convertMaskToRegExpSource(mask)}$`);
  return (listing) =>
    (listing.type === 'plate' || mask.includes('*') ? wholePattern : endPattern).test(
      listing.value,
    );
}

const getPrice = (listing) => Number(listing.price ?? listing.highBid ?? listing.startBid);

const FILTER_TESTS = {
  type: (listing, type) => listing.type === type,
  pattern: (listing, pattern) => listing.patterns.includes(pattern),
  saleMode: (listing, saleMode) => listing.saleMode === saleMode,
  region: (listing, name) => listing.region === name,
  plateCode: (listing, plateCode) => listing.plateCode === plateCode,
  digitCount: (listing, digitCount) => listing.value.length === digitCount,
  prefix: (listing, prefix) => listing.value.startsWith(prefix),
  minPrice: (listing, minPrice) => getPrice(listing) >= Number(minPrice),
  maxPrice: (listing, maxPrice) => getPrice(listing) <= Number(maxPrice),
  ownerVerified: (listing) => listing.ownerVerified,
  status: (listing, status) => listing.status === status && listing.holdKind !== 'auction',
};

const SORT_KEYS = {
  newest: { sign: -1, getKey: (listing) => Date.parse(listing.listedAt) },
  price_asc: { sign: 1, getKey: getPrice },
  price_desc: { sign: -1, getKey: getPrice },
  ending_soon: { sign: 1, getKey: (listing) => Date.parse(listing.endsAt) },
};

export function scanListings(listings, search, sort) {
  const filters = [
    ...Object.entries({ ...search.filters, status: search.filters.status ?? 'active' }),
    ['region', search.typedRegion],
    ['plateCode', search.term.code],
    ['saleMode', sort === 'ending_soon' && 'auction'],
  ].filter(([, expected]) => expected);
  const { sign, getKey } = SORT_KEYS[sort ?? 'newest'];
  const getRank = (listing) => (!sort && isExactMatch(listing, search.term) ? 0 : 1);
  return listings
    .filter((listing) => filters.every(([name, expected]) => FILTER_TESTS[name](listing, expected)))
    .filter(createTermTest(search.term))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        sign * (getKey(first) - getKey(second) || (first.id < second.id ? -1 : 1)),
    );
}
