import type { Message } from '@vanity/core/api/chat';
import type { Refusal } from '@vanity/core/rules/refusal';
import { randomUUID } from 'expo-crypto';
import { useSnapshot } from 'valtio';
import { callApi, toRefusal } from '../../api/client.ts';
import { cacheMessage } from '../../api/messages.ts';
import { offerPushNotifications } from '../../api/push.ts';
import { chatDrafts, type OutgoingMessage } from '../../state/chat-drafts.ts';

/** Messages are sent one after another, so that they arrive in the order they were written. */
let latestDelivery = Promise.resolve();

export function discardMessage(idempotencyKey: string): void {
  chatDrafts.outgoing = chatDrafts.outgoing.filter(
    (message) => message.idempotencyKey !== idempotencyKey,
  );
}

function setRefusal(idempotencyKey: string, refusal: Refusal | null): void {
  for (const message of chatDrafts.outgoing)
    if (message.idempotencyKey === idempotencyKey) message.refusal = refusal;
}

async function deliverMessage({
  conversationId,
  text,
  idempotencyKey,
}: OutgoingMessage): Promise<void> {
  try {
    cacheMessage(
      await callApi('POST /v1/conversations/:id/messages', {
        id: conversationId,
        body: { text },
        idempotencyKey,
      }),
    );
    discardMessage(idempotencyKey);
    offerPushNotifications();
  } catch (error) {
    setRefusal(idempotencyKey, toRefusal(error));
  }
}

/** A failed message is sent again only when the user asks. */
export function resendMessage(message: OutgoingMessage): void {
  setRefusal(message.idempotencyKey, null);
  latestDelivery = latestDelivery.then(() => deliverMessage(message));
}

export function sendMessage(conversationId: string, text: string, afterSequence: number): void {
  const message = {
    conversationId,
    text,
    afterSequence,
    idempotencyKey: randomUUID(),
    refusal: null,
  };
  chatDrafts.outgoing.push(message);
  resendMessage(message);
}

/** Omits a message whose stored copy has arrived over the live channel ahead of its HTTP reply. */
export function useOutgoingMessages(
  conversationId: string,
  ownMessages: Message[],
): OutgoingMessage[] {
  return useSnapshot(chatDrafts).outgoing.filter(
    (outgoing) =>
      outgoing.conversationId === conversationId &&
      !ownMessages.some(
        ({ text, sequence }) => sequence > outgoing.afterSequence && text === outgoing.text,
      ),
  );
}
