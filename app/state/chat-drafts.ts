import type { Refusal } from '@vanity/core/rules/refusal';
import { proxy } from 'valtio';

export interface OutgoingMessage {
  idempotencyKey: string;
  conversationId: string;
  text: string;
  /** The conversation's latest sequence when this message was written. */
  afterSequence: number;
  /** Null while the message is being sent. */
  refusal: Refusal | null;
}

/** Unsent text outlives its screen, so leaving a conversation loses nothing. */
export const chatDrafts = proxy<{
  typedTexts: Record<string, string>;
  outgoing: OutgoingMessage[];
}>({ typedTexts: {}, outgoing: [] });

export function setTypedText(conversationId: string, text: string): void {
  chatDrafts.typedTexts[conversationId] = text;
}

export function clearChatDrafts(): void {
  Object.assign(chatDrafts, { typedTexts: {}, outgoing: [] });
}
