import { describe, expect, test } from 'vitest';
import { openLiveSocket } from '../support/live-socket.ts';
import { getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createChat,
  listMessages,
  openConversation,
  sendMessage,
  submitDecision,
  updateSettings,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
const GREETING = { text: 'Hello' };

async function sendTexts(sender, conversation, texts) {
  for (const text of texts) await sendMessage(sender, conversation, { text });
}

function getLiveMessages({ frames }) {
  return frames.filter(({ type }) => type === 'message').map(({ message }) => message);
}

describe('conversations', () => {
  test('a listing and a buyer have one conversation with a fixed id', async () => {
    const { buyer, listing, conversation } = await createChat(marketplace);

    expect(conversation.id).toBe(`listing_${listing.id}_${buyer.id}`);
    expect(await openConversation(buyer, listing)).toEqual(conversation);
  });

  test('a seller cannot open a conversation on their own listing', async () => {
    const { seller, listing } = await createChat(marketplace);

    expect(await getRefusal(openConversation(seller, listing))).toMatchObject({
      code: 'own_listing',
    });
  });

  test('the list has the non-empty conversations, by latest message', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    const purchase = await openConversation(seller, await marketplace.publishListing(buyer));
    await openConversation(seller, await marketplace.publishListing(buyer));
    await sendMessage(buyer, conversation, { text: 'First' });
    await sendMessage(seller, purchase, { text: 'Second' });
    await sendMessage(buyer, conversation, { text: 'Third' });

    expect((await seller.call('GET /v1/conversations')).items).toMatchObject([
      { id: conversation.id, lastMessage: { text: 'Third' }, unreadCount: 2 },
      { id: purchase.id, lastMessage: { text: 'Second' }, unreadCount: 0 },
    ]);
  });

  test('marking a conversation read clears only the reader’s unread counts', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    await sendMessage(buyer, conversation, GREETING);
    await sendMessage(seller, conversation, GREETING);

    await seller.call('POST /v1/conversations/:id/read', { id: conversation.id });

    expect(await seller.call('GET /v1/me/unread')).toEqual({
      conversationCount: 0,
      notificationCount: 0,
    });
    expect(await buyer.call('GET /v1/me/unread')).toEqual({
      conversationCount: 1,
      notificationCount: 1,
    });
  });
});

describe('messages', () => {
  test('pages run newest first and are not shifted by a new message', async () => {
    const { buyer, conversation } = await createChat(marketplace);
    const getPage = (query) =>
      buyer.call('GET /v1/conversations/:id/messages', { id: conversation.id, query });
    await sendTexts(buyer, conversation, ['1', '2', '3']);

    const firstPage = await getPage({ limit: 2 });
    await sendMessage(buyer, conversation, { text: '4' });
    const secondPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ text: '3' }, { text: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ text: '1' }], nextCursor: null });
  });

  test('text is stored verbatim', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    const text = `السعر ١٠٬٠٠٠؟ 🚗\n<b>"bold"</b> {{number}} 'quoted'`;

    await sendMessage(buyer, conversation, { text });

    expect(await listMessages(seller, conversation)).toMatchObject([{ text, senderId: buyer.id }]);
  });

  test.each([
    ['missing_field', {}],
    ['required', { text: '  ' }],
    ['text_too_long', { text: 'a'.repeat(2001) }],
    ['invalid_field', { text: 'Hello', offerAmount: '5000' }],
  ])('an invalid message is refused with %s', async (code, body) => {
    const { buyer, conversation } = await createChat(marketplace);

    expect(await getRefusal(sendMessage(buyer, conversation, body))).toMatchObject({
      code,
      field: 'text',
    });
  });
});

describe('live delivery', () => {
  test('concurrent messages reach both sides once each, in stored order', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    const senders = [seller, buyer];
    const sockets = await Promise.all(
      senders.map(({ token }) => openLiveSocket(marketplace.url, token)),
    );

    await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        sendMessage(senders[index % 2], conversation, { text: String(index) }),
      ),
    );

    const stored = await listMessages(buyer, conversation);
    expect(stored).toHaveLength(12);
    await expect.poll(() => sockets.map(getLiveMessages)).toEqual([stored, stored]);
  });

  test('the history includes the messages sent while the socket was down', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    const firstSocket = await openLiveSocket(marketplace.url, seller.token);
    await sendTexts(buyer, conversation, ['1', '2', '3']);
    await expect.poll(() => getLiveMessages(firstSocket)).toHaveLength(3);

    firstSocket.socket.terminate();
    await sendTexts(buyer, conversation, ['4', '5']);

    expect(await listMessages(seller, conversation)).toMatchObject(
      [1, 2, 3, 4, 5].map((sequence) => ({ sequence, text: String(sequence) })),
    );
  });
});

describe('restrictions', () => {
  test('contactMode none refuses a new conversation', async () => {
    const { seller, buyer } = await createChat(marketplace);
    await updateSettings(seller, { contactMode: 'none' });

    const refusal = await getRefusal(
      openConversation(buyer, await marketplace.publishListing(seller)),
    );

    expect(refusal).toMatchObject({ code: 'contact_disabled', httpStatus: 403 });
  });

  test('contactMode none makes an existing thread read-only for both sides', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    await sendMessage(buyer, conversation, GREETING);

    await updateSettings(seller, { contactMode: 'none' });

    for (const user of [seller, buyer]) {
      expect(await getRefusal(sendMessage(user, conversation, GREETING))).toMatchObject({
        code: 'contact_disabled',
      });
      expect(await listMessages(user, conversation)).toHaveLength(1);
    }
  });

  test('a block stops messages in both directions', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);

    await seller.call('PUT /v1/users/:id/block', { id: buyer.id });

    for (const user of [seller, buyer]) {
      expect(await getRefusal(sendMessage(user, conversation, GREETING))).toMatchObject({
        code: 'recipient_unavailable',
      });
    }
  });

  test('only the blocker can remove a block', async () => {
    const { seller, buyer, conversation } = await createChat(marketplace);
    await seller.call('PUT /v1/users/:id/block', { id: buyer.id });

    await buyer.call('DELETE /v1/users/:id/block', { id: seller.id });
    expect((await seller.call('GET /v1/me/blocks')).items).toMatchObject([{ id: buyer.id }]);
    await seller.call('DELETE /v1/users/:id/block', { id: buyer.id });
    expect(await sendMessage(buyer, conversation, GREETING)).toMatchObject(GREETING);
  });

  test('the sides of a paid order can chat despite a block, contactMode none and a suspension', async () => {
    const { seller, buyer, order } = await marketplace.createPaidSale();
    await updateSettings(seller, { contactMode: 'none' });
    await seller.call('PUT /v1/users/:id/block', { id: buyer.id });
    await submitDecision(await marketplace.createModerator(), 'users/:id/suspend', seller);

    for (const user of [seller, buyer]) {
      const conversation = await user.call('POST /v1/orders/:id/conversation', { id: order.id });
      expect(await sendMessage(user, conversation, GREETING)).toMatchObject(GREETING);
    }
  });
});
