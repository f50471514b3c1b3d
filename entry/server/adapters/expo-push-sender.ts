import type { NotificationKind } from '@vanity/core/rules/notifications';
import { getErrorCode } from '@vanity/server/db/connection-errors';
import type { PushMessage, PushResult, PushSender } from '@vanity/server/ports';
import { Expo, type ExpoPushMessage, type HttpDispatcher } from 'expo-server-sdk';
import { Agent } from 'undici';
import { SERVICE_TIMEOUT_MS } from '../network.ts';

/** Keeps a message under Expo's 4,096 bytes, even if JSON escapes every character. */
const MAX_BODY_CHARACTERS = 500;
/** These would mislead if a phone that was offline received them hours later. */
const SHORT_LIVED_KINDS: NotificationKind[] = ['outbid', 'ending_soon'];
const SHORT_LIFETIME_SECONDS = 15 * 60;

export interface ExpoPushOptions {
  accessToken: string;
  /** Receives the cause of each `failed` result. */
  reportError: (error: unknown) => void;
  httpAgent?: HttpDispatcher;
}

function toExpoMessage({ token, kind, refId, title, body }: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body: Array.from(body).slice(0, MAX_BODY_CHARACTERS).join(''),
    data: { kind, refId },
    sound: 'default',
    // Android delays messages of normal priority while the phone is idle.
    priority: 'high',
    ttl: SHORT_LIVED_KINDS.includes(kind) ? SHORT_LIFETIME_SECONDS : undefined,
  };
}

export function createExpoPushSender({
  accessToken,
  reportError,
  httpAgent = new Agent({ headersTimeout: SERVICE_TIMEOUT_MS, bodyTimeout: SERVICE_TIMEOUT_MS }),
}: ExpoPushOptions): PushSender {
  const expo = new Expo({ accessToken, httpAgent });

  /** Never rejects, because the caller would then repeat the chunks that were accepted. */
  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushResult[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(chunk);
      return tickets.map((ticket) => {
        if (ticket.status === 'ok') return { status: 'accepted', receiptId: ticket.id };
        if (ticket.details?.error === 'DeviceNotRegistered') return { status: 'unregistered' };
        reportError(new Error(`Expo refused a push message with error ${ticket.details?.error}`));
        return { status: 'failed' };
      });
    } catch (error) {
      // One token of another Expo project, which any user can register, fails the whole request.
      if (getErrorCode(error) === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && chunk.length > 1)
        return (await Promise.all(chunk.map((message) => sendChunk([message])))).flat();
      reportError(error);
      return chunk.map(() => ({ status: 'failed' }));
    }
  }

  return {
    async sendMessages(messages) {
      const validMessages = messages.filter(({ token }) => Expo.isExpoPushToken(token));
      const results: PushResult[] = [];
      for (const chunk of expo.chunkPushNotifications(validMessages.map(toExpoMessage)))
        results.push(...(await sendChunk(chunk)));
      const resultsByMessage = new Map(
        validMessages.map((message, index) => [message, results[index]]),
      );
      return messages.map((message) => resultsByMessage.get(message) ?? { status: 'unregistered' });
    },

    async findUnregisteredReceipts(receiptIds) {
      const unregisteredIds = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(receipts)) {
          if (receipt.status === 'ok') continue;
          const errorName = receipt.details?.error;
          if (errorName === 'DeviceNotRegistered') unregisteredIds.push(id);
          else reportError(new Error(`Expo push receipt ${id} has error ${errorName}`));
        }
      }
      return unregisteredIds;
    },
  };
}
