import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getListing, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { submitDecision } from '../support/user-actions.ts';

const webAppDirectory = await mkdtemp(path.join(tmpdir(), 'vanity-web-'));
await writeFile(path.join(webAppDirectory, 'index.html'), '<html><head></head></html>');
const marketplace = setUpMarketplace({ settings: { webAppDirectory } });
let seller;

beforeAll(async () => {
  seller = await marketplace.createUser('Test seller');
});
afterAll(() => rm(webAppDirectory, { recursive: true }));

async function fetchTags(listingId, language = 'en') {
  const response = await fetch(`${marketplace.url}/listings/${listingId}`, {
    headers: { 'accept-language': language },
  });
  const tags = (await response.text()).matchAll(/<meta \w+="([^"]+)" content="([^"]*)">/g);
  return Object.fromEntries(tags.map(([, key, content]) => [key, content]));
}

function requestImage(listing) {
  return fetch(`${marketplace.url}/v1/listings/${listing.id}/share.png`);
}

async function fetchImage(listing) {
  return Buffer.from(await (await requestImage(listing)).arrayBuffer());
}

async function createHiddenListing() {
  const listing = await marketplace.publishListing(seller);
  const moderator = await marketplace.createModerator();
  await submitDecision(moderator, 'listings/:id/hide', listing);
  return listing;
}

describe('a listing’s page', () => {
  test('has the number in its title and the price in its description', async () => {
    const listing = await marketplace.publishListing(seller, { value: '7117', price: '128500' });

    expect(await fetchTags(listing.id)).toMatchObject({
      'og:title': 'Dubai \u2066T 7117\u2069 · Plate',
      'og:description': 'For sale: AED\u00a0128,500',
      'og:url': `${marketplace.url}/listings/${listing.id}`,
      'twitter:card': 'summary_large_image',
    });
  });

  test('follows Accept-Language', async () => {
    const listing = await marketplace.publishListing(seller);

    expect((await fetchTags(listing.id, 'ar'))['og:description']).toBe('للبيع: ١٠٬٠٠٠\u00a0د.إ');
  });

  test('shows the starting bid of an auction with a reserve', async () => {
    const auction = await marketplace.publishAuction(seller, { reserve: '55000' });

    expect((await fetchTags(auction.id))['og:description']).toBe('Starting bid: AED\u00a010,000');
  });

  test('has a new image URL after a bid', async () => {
    const auction = await marketplace.publishAuction(seller);
    const tagsBefore = await fetchTags(auction.id);

    await placeBid(await marketplace.createUser(), auction, '10000');

    expect((await fetchTags(auction.id))['og:image']).not.toBe(tagsBefore['og:image']);
  });

  test('shows no price once the listing is sold', async () => {
    const { listing } = await marketplace.createPaidSale();

    expect((await fetchTags(listing.id))['og:description']).toBe('Sold');
  });

  test('escapes the content of its tags', async ({ onTestFinished }) => {
    const listing = await marketplace.publishListing(seller);
    const { settings } = marketplace.context;
    settings.publicUrl = 'http://example.test/"><b>$&';
    onTestFinished(() => {
      settings.publicUrl = marketplace.url;
    });

    expect((await fetchTags(listing.id))['og:url']).toContain('/&quot;&gt;&lt;b&gt;$&amp;/');
  });

  test('has the app’s own title if the id is malformed', async () => {
    expect((await fetchTags('not-an-id'))['og:title']).toBe('Vanity Numbers');
  });
});

describe('a listing’s image', () => {
  test('is a 1200 by 630 PNG at the URL that the page names', async () => {
    const listing = await marketplace.publishListing(seller, {
      type: 'mobile',
      value: '0502468888',
    });

    const response = await fetch((await fetchTags(listing.id))['og:image']);

    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 1200, height: 630 });
  });

  test('may be stored by shared caches', async () => {
    const response = await requestImage(await marketplace.publishListing(seller));

    expect(response.headers.get('cache-control')).toBe('public, max-age=600');
  });

  test('differs between two numbers with the same price', async () => {
    const firstImage = await fetchImage(await marketplace.publishListing(seller));
    const secondImage = await fetchImage(await marketplace.publishListing(seller));

    expect(firstImage.equals(secondImage)).toBe(false);
  });

  test('changes with the price', async () => {
    const listing = await marketplace.publishListing(seller);
    const imageBefore = await fetchImage(listing);

    await seller.call('PATCH /v1/listings/:id', { id: listing.id, body: { price: '9000' } });

    expect(imageBefore.equals(await fetchImage(listing))).toBe(false);
  });
});

test('a preview counts no view', async () => {
  const listing = await marketplace.publishListing(seller);

  await fetchTags(listing.id);
  await fetchImage(listing);
  await marketplace.runDueJobs();

  expect(await getListing(seller, listing)).toMatchObject({ viewCount: 0 });
});

describe.each([
  ['a draft', () => marketplace.publishListing(seller, { publish: false })],
  ['a hidden listing', createHiddenListing],
])('%s', (_name, createListing) => {
  test('has the same tags as a listing that does not exist', async () => {
    const listing = await createListing();

    expect(await fetchTags(listing.id)).toEqual(await fetchTags(crypto.randomUUID()));
  });

  test('has no image', async () => {
    expect((await requestImage(await createListing())).status).toBe(404);
  });
});
