import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONTACT_MODES, USER_STATUSES } from './accounts.ts';
import { getOfferStatus, getReadOnlyReason } from './chat.ts';
import { addDuration } from './time.ts';

const EXPIRES_AT = '2027-01-02T00:00:00.000Z';
const WRITABLE_CHAT = {
  senderStatus: 'active',
  recipientStatus: 'active',
  isRecipientDeleted: false,
  sellerContactMode: 'chat',
  isBlocked: false,
  hasPaidOrder: false,
};

const chatState = fc.record({
  senderStatus: fc.constantFrom(...USER_STATUSES),
  recipientStatus: fc.constantFrom(...USER_STATUSES),
  sellerContactMode: fc.constantFrom(...CONTACT_MODES),
  isBlocked: fc.boolean(),
  hasPaidOrder: fc.boolean(),
});

test('the two sides of a paid order can always write', async () => {
  await fc.assert(
    fc.property(chatState, (chat) => {
      expect(
        getReadOnlyReason({ ...chat, hasPaidOrder: true, isRecipientDeleted: false }),
      ).toBeNull();
    }),
  );
});

test('nobody can write to a deleted account', async () => {
  await fc.assert(
    fc.property(chatState, (chat) => {
      expect(getReadOnlyReason({ ...chat, isRecipientDeleted: true })).toBe(
        'recipient_unavailable',
      );
    }),
  );
});

test.each([
  [{}, null],
  [{ sellerContactMode: 'chat_phone' }, null],
  [{ sellerContactMode: 'none' }, 'contact_disabled'],
  [{ senderStatus: 'suspended' }, 'account_suspended'],
  [{ recipientStatus: 'suspended' }, 'recipient_unavailable'],
  [{ isBlocked: true }, 'recipient_unavailable'],
])('a chat with %j has the read-only reason %s', (overrides, expected) => {
  expect(getReadOnlyReason({ ...WRITABLE_CHAT, ...overrides })).toBe(expected);
});

test.each([
  ['open', -1, 'open'],
  ['open', 0, 'expired'],
  ['accepted', 1, 'accepted'],
  ['declined', 1, 'declined'],
])('an offer stored as %s, at %i ms from expiresAt, is %s', (status, offsetMs, expected) => {
  const now = addDuration(EXPIRES_AT, offsetMs);

  expect(getOfferStatus({ status, expiresAt: EXPIRES_AT }, now)).toBe(expected);
});
