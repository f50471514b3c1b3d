import { createDevPushSender } from '@vanity/dev/stand-ins/push-sender';
import { createExpoPushSender } from '@vanity/entry-server/adapters/expo-push-sender';
import { describe, expect, test } from 'vitest';
import {
  createExpoError,
  EXPO_ACCESS_TOKEN,
  PUSH_TOKENS,
  startExpoService,
} from '../support/services/expo.ts';

const TOKEN = 'ExponentPushToken[device]';

const createMessage = (token = TOKEN, fields = {}) => ({
  token,
  kind: 'sold',
  refId: 'order-id',
  title: 'تم البيع',
  body: 'Dubai T 12345',
  ...fields,
});
const createMessages = (messageCount) =>
  Array.from({ length: messageCount }, (_, index) => createMessage(`ExponentPushToken[${index}]`));
const getStatuses = (results) => results.map(({ status }) => status);

async function startStandIn() {
  return { sender: createDevPushSender(() => {}) };
}

async function startExpo() {
  const service = await startExpoService();
  const reportedErrors = [];
  const sender = createExpoPushSender({
    accessToken: EXPO_ACCESS_TOKEN,
    httpAgent: service.httpAgent,
    reportError: (error) => reportedErrors.push(error),
  });
  return { ...service, sender, reportedErrors };
}

describe.each([
  ['the stand-in', startStandIn],
  ['Expo', startExpo],
])('PushSender contract: %s', (_name, startProvider) => {
  test.each([0, 1, 250])('%i messages get as many accepted results', async (messageCount) => {
    const { sender } = await startProvider();

    const results = await sender.sendMessages(createMessages(messageCount));

    expect(getStatuses(results)).toEqual(Array(messageCount).fill('accepted'));
  });

  test('an unknown receipt does not count as unregistered', async () => {
    const { sender } = await startProvider();

    expect(await sender.findUnregisteredReceipts(['unknown'])).toEqual([]);
  });
});

describe('Expo', () => {
  test('an outbid message has high priority and a short lifetime', async () => {
    const { sender, messages } = await startExpo();

    await sender.sendMessages([createMessage(TOKEN, { kind: 'outbid', refId: 'listing-id' })]);

    expect(messages).toEqual([
      {
        to: TOKEN,
        title: 'تم البيع',
        body: 'Dubai T 12345',
        data: { kind: 'outbid', refId: 'listing-id' },
        sound: 'default',
        priority: 'high',
        ttl: 900,
      },
    ]);
  });

  test('unregistered and malformed tokens are reported at their own index', async () => {
    const { sender } = await startExpo();
    const tokens = ['malformed', TOKEN, PUSH_TOKENS.unregistered, TOKEN];

    const results = await sender.sendMessages(tokens.map((token) => createMessage(token)));

    expect(getStatuses(results)).toEqual(['unregistered', 'accepted', 'unregistered', 'accepted']);
  });

  test('an unregistered device is found among more receipts than one request holds', async () => {
    const { sender } = await startExpo();
    const messages = [...createMessages(1100), createMessage(PUSH_TOKENS.unregisteredInReceipt)];
    const receiptIds = (await sender.sendMessages(messages)).map(({ receiptId }) => receiptId);

    expect(await sender.findUnregisteredReceipts(receiptIds)).toEqual([receiptIds.at(-1)]);
  });

  test('the longest chat message is truncated to fit', async () => {
    const { sender } = await startExpo();

    const results = await sender.sendMessages([createMessage(TOKEN, { body: '🚗'.repeat(2000) })]);

    expect(getStatuses(results)).toEqual(['accepted']);
  });

  test('a token of another project does not block the rest of its batch', async () => {
    const { sender } = await startExpo();

    const [result] = await sender.sendMessages([
      createMessage(),
      createMessage(PUSH_TOKENS.otherProject),
    ]);

    expect(result.status).toBe('accepted');
  });

  test('a rate-limited request is retried', async () => {
    const { sender, overrides } = await startExpo();
    overrides.push(() => createExpoError(429, 'TOO_MANY_REQUESTS'));

    expect(getStatuses(await sender.sendMessages([createMessage()]))).toEqual(['accepted']);
  });

  test('a server error is reported and fails only the messages of its request', async () => {
    const { sender, overrides, reportedErrors } = await startExpo();
    overrides.push(() => createExpoError(500, 'INTERNAL_SERVER_ERROR'));

    const results = await sender.sendMessages(createMessages(101));

    expect(getStatuses(results)).toEqual([...Array(100).fill('failed'), 'accepted']);
    expect(reportedErrors).toMatchObject([{ statusCode: 500 }]);
  });
});
