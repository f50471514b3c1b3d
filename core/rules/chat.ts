import type { ContactMode, UserStatus } from './accounts.ts';
import type { Timestamp } from './time.ts';
import type { OfferStatus } from './transitions.ts';

export const READ_ONLY_REASONS = [
  'account_suspended',
  'recipient_unavailable',
  'contact_disabled',
] as const;
type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

interface ChatState {
  senderStatus: UserStatus;
  recipientStatus: UserStatus;
  isRecipientDeleted: boolean;
  sellerContactMode: ContactMode;
  isBlocked: boolean;
  hasPaidOrder: boolean;
}

/** Returns the refusal code that stops the sender from writing, or null if they may write. */
export function getReadOnlyReason(chat: ChatState): ReadOnlyReason | null {
  if (chat.isRecipientDeleted) return 'recipient_unavailable';
  if (chat.hasPaidOrder) return null;
  if (chat.senderStatus === 'suspended') return 'account_suspended';
  if (chat.isBlocked || chat.recipientStatus === 'suspended') return 'recipient_unavailable';
  return chat.sellerContactMode === 'none' ? 'contact_disabled' : null;
}

/** An offer is expired from `expiresAt` on, whether or not the expiry job has run. */
export function getOfferStatus(
  offer: { status: OfferStatus; expiresAt: Timestamp },
  now: Timestamp,
): OfferStatus {
  return offer.status === 'open' && now >= offer.expiresAt ? 'expired' : offer.status;
}
