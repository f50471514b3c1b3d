import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_WATCHED_LISTINGS, SESSION_LIFETIME_MS } from '@vanity/core/rules/limits';
import { MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { openLiveSocket } from '../../support/live-socket.ts';
import { PASSWORD, placeBid, setMaxBid } from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import { startServerBehindProxy } from './database-proxy.ts';
import { applyModeration, createAuction, endAuction, listBids, watchListing } from './support.ts';

const marketplace = setUpMarketplace();

const getFrames = ({ frames }, frameType) => frames.filter(({ type }) => type === frameType);
const waitForType = (client, frameType) => client.waitForFrame(({ type }) => type === frameType);

/** Resolves once every frame that the server has already sent has arrived. */
async function flushFrames(client) {
  client.sendFrame({ type: 'ping' });
  await waitForType(client, 'pong');
}

describe('a watcher', () => {
  test('receives a bid’s price, extension and history', async () => {
    const { bidder, listing } = await createAuction(marketplace, { durationMs: 3 * MINUTE_MS });
    const watcher = await watchListing(marketplace.url, listing);

    const { version, endsAt } = await placeBid(bidder, listing, '10000');

    const frame = await watcher.waitForFrame(({ bidCount }) => bidCount === 1);
    expect(frame).toMatchObject({ listingId: listing.id, version, highBid: '10000.00', endsAt });
    expect(await listBids(bidder, listing)).toMatchObject(frame.bids);
  });

  test('receives the closing', async () => {
    const { listing } = await createAuction(marketplace);
    const watcher = await watchListing(marketplace.url, listing);

    await endAuction(marketplace, listing);

    await expect.poll(() => watcher.frames.at(-1).status).toBe('expired');
  });

  test('ends a burst of bids on the latest state and the last ten bids', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    const watcher = await watchListing(marketplace.url, listing);

    for (let amount = 10_000; amount <= 40_000; amount += 1000)
      await placeBid(bidder, listing, String(amount));

    await expect.poll(() => watcher.frames.at(-1).highBid).toBe('40000.00');
    expect((await listBids(bidder, listing)).slice(0, 10)).toMatchObject(
      watcher.frames.at(-1).bids,
    );
    const versions = watcher.frames.map(({ version }) => version);
    expect(versions).toEqual(versions.toSorted((first, second) => first - second));
  });

  test('receives nothing after unwatching', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    const formerWatcher = await watchListing(marketplace.url, listing);
    const watcher = await watchListing(marketplace.url, listing);
    formerWatcher.sendFrame({ type: 'unwatch', listingId: listing.id });
    await flushFrames(formerWatcher);
    formerWatcher.frames.length = 0;

    await placeBid(bidder, listing, '10000');
    await watcher.waitForFrame(({ bidCount }) => bidCount === 1);
    await flushFrames(formerWatcher);

    expect(getFrames(formerWatcher, 'listing')).toEqual([]);
  });

  test('receives nothing of a draft', async () => {
    const { listing } = await createAuction(marketplace, { publish: false });

    const { frames } = await watchListing(marketplace.url, listing);

    expect(frames).toEqual([{ type: 'listing_unavailable', listingId: listing.id }]);
  });

  test('receives nothing of a listing once it is hidden', async () => {
    const { listing } = await createAuction(marketplace);
    const watcher = await watchListing(marketplace.url, listing);

    await applyModeration(marketplace, 'listings/:id/hide', listing);
    await waitForType(watcher, 'listing_unavailable');

    const { frames } = await watchListing(marketplace.url, listing);
    expect(frames).toEqual([{ type: 'listing_unavailable', listingId: listing.id }]);
  });

  test('never receives the reserve, a maximum or a bidder’s id', async () => {
    const { bidder, rival, listing } = await createAuction(marketplace, { reserve: '77777' });
    const watcher = await watchListing(marketplace.url, listing);

    await setMaxBid(bidder, listing, '55555');
    await placeBid(rival, listing, '15000');
    await watcher.waitForFrame(({ highBid }) => highBid === '15150.00');

    for (const secret of ['77777.00', '55555.00', bidder.id, rival.id])
      expect(JSON.stringify(watcher.frames)).not.toContain(secret);
  });

  test('catches up on a bid that was placed while the LISTEN connection was down', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    let isOutage = false;
    let disconnectCount = 0;
    const server = await startServerBehindProxy(marketplace, (sentText) => {
      const shouldDisconnect = isOutage && sentText.includes('LISTEN "live"');
      if (shouldDisconnect) disconnectCount++;
      return shouldDisconnect;
    });
    const watcher = await watchListing(server.url, listing);

    isOutage = true;
    await placeBid(bidder, listing, '10000');
    await expect.poll(() => disconnectCount).toBeGreaterThan(1);
    isOutage = false;

    await expect.poll(() => watcher.frames.at(-1).highBid).toBe('10000.00');
    expect(getFrames(watcher, 'resync')).toHaveLength(1);
  });
});

describe('a notification', () => {
  test('reaches its recipient alone', async () => {
    const { seller, bidder, rival, listing } = await createAuction(marketplace);
    const sellerClient = await openLiveSocket(marketplace.url, seller.token);
    const rivalClient = await openLiveSocket(marketplace.url, rival.token);

    await placeBid(bidder, listing, '10000');

    const { notification } = await waitForType(sellerClient, 'notification');
    expect(notification).toMatchObject({ kind: 'bid', refId: listing.id });
    await flushFrames(rivalClient);
    expect(getFrames(rivalClient, 'notification')).toEqual([]);
  });
});

describe.each([
  ['signed out', (user) => user.call('POST /v1/auth/sign-out')],
  ['expired', () => marketplace.clock.advance(SESSION_LIFETIME_MS)],
])('a session that has %s', (_state, endSession) => {
  test('gets no further frames', async () => {
    const user = await marketplace.createUser();
    const endedClient = await openLiveSocket(marketplace.url, user.token);
    await endSession(user);
    const body = { email: user.email, password: PASSWORD };
    const seller = marketplace.connectUser(
      await marketplace.guest.call('POST /v1/auth/sign-in', { body }),
    );
    const currentClient = await openLiveSocket(marketplace.url, seller.token);

    await placeBid(
      await marketplace.createUser(),
      await marketplace.publishAuction(seller),
      '10000',
    );
    await waitForType(currentClient, 'notification');
    await flushFrames(endedClient);

    expect(getFrames(endedClient, 'notification')).toEqual([]);
  });

  test('cannot authenticate again', async () => {
    const user = await marketplace.createUser();
    const client = await openLiveSocket(marketplace.url, user.token);
    await endSession(user);

    client.sendFrame({ type: 'auth', token: user.token });

    expect((await waitForType(client, 'error')).code).toBe('unauthenticated');
  });
});

describe('the channel', () => {
  test.each(['{', 'null', '{"type":"bid"}', '{"type":"watch","listingId":"1"}'])(
    'answers the frame %s with an error',
    async (text) => {
      const client = await openLiveSocket(marketplace.url);

      client.socket.send(text);

      expect((await waitForType(client, 'error')).code).toBe('invalid_request');
    },
  );

  test('limits the listings that one socket watches', async () => {
    const client = await openLiveSocket(marketplace.url);

    for (let index = 0; index <= MAX_WATCHED_LISTINGS; index++)
      client.sendFrame({ type: 'watch', listingId: randomUUID() });

    await expect.poll(() => client.frames).toHaveLength(MAX_WATCHED_LISTINGS + 1);
    expect(getFrames(client, 'error')).toEqual([{ type: 'error', code: 'too_many_watches' }]);
  });

  test('closes a socket that sends too many frames', async () => {
    const client = await openLiveSocket(marketplace.url);

    for (let index = 0; index < 1000; index++) client.sendFrame({ type: 'ping' });

    const [closeCode] = await once(client.socket, 'close');
    expect(closeCode).toBe(1008);
  });

  test('closes a socket that sends an oversized frame, without answering it', async () => {
    const client = await openLiveSocket(marketplace.url);

    client.sendFrame({ type: 'ping', padding: 'x'.repeat(5000) });

    await once(client.socket, 'close');
    expect(client.frames).toEqual([]);
  });
});
