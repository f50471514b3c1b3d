import { HOUR_MS } from '@vanity/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { openLiveSocket } from '../support/live-socket.ts';
import { getNotificationKinds, placeBid } from '../support/marketplace.ts';
import { createScriptedPushSender } from '../support/scripted-push-sender.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  ARABIC_REQUEST,
  createChat,
  sendMessage,
  signIn,
  updateSettings,
} from '../support/user-actions.ts';

const ARABIC_TEXT = expect.stringMatching(/^\p{Script=Arabic}/u);
const pushSender = createScriptedPushSender();
const marketplace = setUpMarketplace({
  settings: { logLevel: 'silent' },
  overridePorts: () => ({ pushSender }),
});
let seller, buyer, listing, conversation;

beforeEach(async () => {
  ({ seller, buyer, listing, conversation } = await createChat(
    marketplace,
    marketplace.publishAuction,
  ));
});

async function registerDevice(user, { token = crypto.randomUUID(), outcomes = [] } = {}) {
  pushSender.queueOutcomes(token, outcomes);
  await user.call('PUT /v1/me/device-token', { body: { token, platform: 'ios' } });
  return token;
}

async function sendMessageToSeller() {
  await sendMessage(buyer, conversation, { text: 'Hello' });
  await marketplace.runDueJobs();
}

function getOutcomes(token) {
  return pushSender.getAttempts(token).map(({ outcome }) => outcome);
}

describe('in-app', () => {
  test('the list is worded in the request language', async () => {
    await sendMessageToSeller();

    const english = await seller.call('GET /v1/notifications');
    const arabic = await seller.call('GET /v1/notifications', {}, ARABIC_REQUEST);

    const common = {
      kind: 'message',
      refId: conversation.id,
      body: expect.stringContaining(listing.value),
    };
    expect(english.items).toMatchObject([{ ...common, title: 'New message' }]);
    expect(arabic.items).toMatchObject([{ ...common, title: ARABIC_TEXT }]);
  });

  test('one notification, or all, can be marked read', async () => {
    await sendMessageToSeller();
    await placeBid(buyer, listing, '10000');
    const { items } = await seller.call('GET /v1/notifications');

    await seller.call('POST /v1/notifications/read', { body: { id: items[0].id } });
    expect(await seller.call('GET /v1/me/unread')).toMatchObject({ notificationCount: 1 });
    await seller.call('POST /v1/notifications/read');
    expect(await seller.call('GET /v1/me/unread')).toMatchObject({ notificationCount: 0 });
  });

  test('another user’s notification cannot be marked read', async () => {
    await sendMessageToSeller();
    const { items } = await seller.call('GET /v1/notifications');

    await buyer.call('POST /v1/notifications/read', { body: { id: items[0].id } });

    expect(await seller.call('GET /v1/me/unread')).toMatchObject({ notificationCount: 1 });
  });

  test('a notification reaches the sockets of current sessions only', async () => {
    const endedSession = await signIn(marketplace, seller);
    const endedSocket = await openLiveSocket(marketplace.url, endedSession.token);
    const currentSocket = await openLiveSocket(marketplace.url, seller.token);
    await endedSession.call('POST /v1/auth/sign-out');

    await sendMessageToSeller();

    await currentSocket.waitForFrame(({ notification }) => notification?.kind === 'message');
    endedSocket.sendFrame({ type: 'ping' });
    await endedSocket.waitForFrame(({ type }) => type === 'pong');
    expect(endedSocket.frames.map(({ type }) => type)).toEqual(['authenticated', 'pong']);
  });
});

describe('push', () => {
  test('is worded in the recipient’s language', async () => {
    await updateSettings(seller, { locale: 'ar' });
    const token = await registerDevice(seller);

    await sendMessageToSeller();

    expect(pushSender.getAttempts(token)).toMatchObject([
      { kind: 'message', refId: conversation.id, title: ARABIC_TEXT, body: ARABIC_TEXT },
    ]);
  });

  test.each(['failed', 'error'])(
    'is retried after the outcome %s until accepted',
    async (outcome) => {
      const token = await registerDevice(seller, { outcomes: [outcome] });
      await sendMessageToSeller();

      await marketplace.advanceClock(HOUR_MS);
      await marketplace.advanceClock(HOUR_MS);

      expect(getOutcomes(token)).toEqual([outcome, 'accepted']);
    },
  );

  test('a retry skips the device that already received it', async () => {
    const workingToken = await registerDevice(seller);
    const failingToken = await registerDevice(await signIn(marketplace, seller), {
      outcomes: ['failed'],
    });
    await sendMessageToSeller();

    await marketplace.advanceClock(HOUR_MS);

    expect(getOutcomes(workingToken)).toEqual(['accepted']);
    expect(getOutcomes(failingToken)).toEqual(['failed', 'accepted']);
  });

  test('stops after six failures and keeps the in-app notification', async () => {
    const token = await registerDevice(seller, { outcomes: Array(9).fill('failed') });
    await sendMessageToSeller();

    for (let hour = 0; hour < 7; hour++) await marketplace.advanceClock(HOUR_MS);

    expect(getOutcomes(token)).toHaveLength(6);
    expect(await getNotificationKinds(seller)).toEqual(['message']);
  });

  test.each(['unregistered', 'unregistered_receipt'])(
    'the outcome %s deletes the token',
    async (outcome) => {
      const token = await registerDevice(seller, { outcomes: [outcome] });
      await sendMessageToSeller();
      await marketplace.advanceClock(HOUR_MS);

      await sendMessageToSeller();

      expect(getOutcomes(token)).toEqual([outcome]);
    },
  );

  test('a toggle mutes only the push of its group', async () => {
    const token = await registerDevice(seller);
    await updateSettings(seller, { mutedPushGroups: ['bids'] });

    await placeBid(buyer, listing, '10000');
    await sendMessageToSeller();

    expect(pushSender.getAttempts(token)).toMatchObject([{ kind: 'message' }]);
    expect(await getNotificationKinds(seller)).toEqual(['message', 'bid']);
  });

  test('sign-out stops a pending retry', async () => {
    const token = await registerDevice(seller, { outcomes: ['failed'] });
    await sendMessageToSeller();

    await seller.call('POST /v1/auth/sign-out');
    await marketplace.advanceClock(HOUR_MS);

    expect(getOutcomes(token)).toEqual(['failed']);
  });

  test.each([true, false])(
    'a device gets only its latest user’s push (previous user signed out: %s)',
    async (isSignedOut) => {
      const token = await registerDevice(buyer);
      await placeBid(buyer, listing, '10000');
      if (isSignedOut) await buyer.call('POST /v1/auth/sign-out');
      await registerDevice(seller, { token });

      await placeBid(await marketplace.createUser(), listing, '11000');
      await marketplace.runDueJobs();

      expect(await getNotificationKinds(await signIn(marketplace, buyer))).toEqual(['outbid']);
      expect(pushSender.getAttempts(token)).toMatchObject([{ kind: 'bid' }]);
    },
  );
});
