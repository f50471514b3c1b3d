import type { ApiClient } from '@vanity/core/api-client';
import type { ListingDetail } from '@vanity/core/api/listings';
import { suggestBidAmounts } from '@vanity/core/rules/bidding';
import { pickNumber } from '@vanity/core/rules/numbers';
import { RefusalError } from '@vanity/core/rules/refusal';
import { addDuration, getUaeDate, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { createRandom, type Random } from '../random.ts';
import type { DevServer } from '../start-dev-server.ts';
import { connectDemoAccount } from './accounts.ts';
import { generateNumber, generatePrice } from './numbers.ts';
import { insertMadeUpSales } from './sales.ts';

const AUCTION_SHARE = 0.12;
const ENDING_SOON_MINUTES = [8, 14, 25, 40, 55, 90];
const COMPLETED_SALE_SHARE = 0.06;
const MAX_DEMO_SALE_PRICE = 500_000;
const DESCRIPTIONS = [
  '',
  'Made-up demo listing. Ready to transfer this week.',
  'إعلان تجريبي. الرقم جاهز لنقل الملكية.',
];
const REVIEWS = [
  'Demo review: a quick and easy transfer.',
  'تقييم تجريبي: تعامل راقٍ ونقل سريع.',
  '',
];

interface Market {
  server: DevServer;
  random: Random;
  sellers: ApiClient[];
  collectors: ApiClient[];
}

/** A generated number may be listed already, and a developer may have suspended a demo account. */
async function ignoreRefusal(action: Promise<unknown>): Promise<void> {
  try {
    await action;
  } catch (error) {
    const isClientError =
      error instanceof RefusalError && Number(error.refusal['httpStatus']) < 500;
    if (!isClientError) throw error;
  }
}

async function publishAuction(
  { server, random, sellers, collectors }: Market,
  durationMs: number,
): Promise<void> {
  const number = generateNumber(random);
  const price = generatePrice(random, number);
  let listing = await random.pickOne(sellers)('POST /v1/listings', {
    body: {
      ...number,
      saleMode: 'auction',
      startBid: String(Number((price * 0.7).toPrecision(2))),
      reserve: random.nextFraction() < 0.4 ? String(Math.round(price * 0.8)) : null,
      endsAt: addDuration(server.clock.getNow(), durationMs),
      description: random.pickOne(DESCRIPTIONS),
      publish: true,
    },
  });
  const bidders = [...collectors, ...collectors, ...collectors].slice(0, random.nextInteger(0, 12));
  for (const callApi of bidders) {
    const amount = random.pickOne(suggestBidAmounts(listing.minNextBid ?? '').slice(0, 2));
    listing = await callApi('POST /v1/listings/:id/bids', {
      id: listing.id,
      body: { amount: String(Math.ceil(Number(amount) / 50) * 50) },
    });
  }
}

async function completeSale(
  { server, random, collectors }: Market,
  seller: ApiClient,
  listing: ListingDetail,
): Promise<void> {
  const buyer = random.pickOne(collectors);
  const { id, amount } = await buyer('POST /v1/listings/:id/buy', {
    id: listing.id,
    body: { price: listing.price ?? '' },
  });
  const { url = '' } = await buyer('POST /v1/orders/:id/payments', { id });
  await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome: 'succeeded' }) });
  const soldOn = getUaeDate(server.clock.getNow());
  await insertMadeUpSales(server, [{ ...pickNumber(listing), price: amount, soldOn }]);
  for (const party of [buyer, seller]) await party('POST /v1/orders/:id/confirm', { id });
  await buyer('POST /v1/orders/:id/rating', {
    id,
    body: { stars: random.pickOne([4, 5, 5]), comment: random.pickOne(REVIEWS) },
  });
}

async function publishFixedPrice(market: Market): Promise<void> {
  const { random } = market;
  const number = generateNumber(random);
  const price = generatePrice(random, number);
  const seller = random.pickOne(market.sellers);
  const listing = await seller('POST /v1/listings', {
    body: {
      ...number,
      saleMode: 'fixed',
      price: String(price),
      description: random.pickOne(DESCRIPTIONS),
      publish: true,
    },
  });
  if (price < MAX_DEMO_SALE_PRICE && random.nextFraction() < COMPLETED_SALE_SHARE)
    await completeSale(market, seller, listing);
}

/** Tops the catalogue up to about `listingCount` made-up listings, through the public API. */
export async function seedDemoListings(server: DevServer, listingCount: number): Promise<void> {
  const connectAccounts = (role: string, count: number) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        connectDemoAccount(server, `${role} ${index + 1}`),
      ),
    );
  await server.runDueJobs();
  const listings = await server.context.db
    .selectFrom('listings')
    .select(['status', 'endsAt'])
    .execute();
  const market: Market = {
    server,
    random: createRandom(listings.length + 1),
    sellers: [await connectDemoAccount(server, 'seller'), ...(await connectAccounts('dealer', 6))],
    collectors: await connectAccounts('collector', 4),
  };

  const now = server.clock.getNow();
  const endTimes = listings.flatMap(({ status, endsAt }) =>
    status === 'active' && endsAt && endsAt > now ? [endsAt] : [],
  );
  const endingSoonCount = endTimes.filter(
    (endsAt) => endsAt < addDuration(now, 2 * HOUR_MS),
  ).length;
  const auctionCount = Math.ceil(listingCount * AUCTION_SHARE);
  const durations = ENDING_SOON_MINUTES.slice(endingSoonCount, auctionCount).map(
    (minutes) => minutes * MINUTE_MS,
  );
  while (endTimes.length + durations.length < auctionCount)
    durations.push(market.random.nextInteger(3, 168) * HOUR_MS);
  for (const durationMs of durations) await ignoreRefusal(publishAuction(market, durationMs));

  const fixedPriceCount = listings.filter(
    ({ status, endsAt }) => endsAt === null && (status === 'active' || status === 'sold'),
  ).length;
  for (let count = fixedPriceCount; count < listingCount - auctionCount; count++)
    await ignoreRefusal(publishFixedPrice(market));
}
