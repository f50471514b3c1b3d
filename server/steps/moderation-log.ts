import { checkIsImpartial, type ModerationAction } from '@vanity/core/rules/moderation';
import { pickNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { assertAllowed } from '@vanity/core/rules/refusal';
import type { Transaction } from '../db/transaction.ts';
import { lockOrder, type LockedOrder } from './locks.ts';

interface Decision {
  moderatorId: string | null;
  action: ModerationAction;
  reason: string;
}

interface DecisionTarget {
  targetId: string;
  number?: VanityNumber | null;
  involvedUserIds: (string | null)[];
}

/** Logs a decision, and refuses it if the moderator is one of the people involved. */
export async function recordDecision(
  tx: Transaction,
  { involvedUserIds, number, ...entry }: Decision & DecisionTarget,
): Promise<void> {
  if (entry.moderatorId) assertAllowed(checkIsImpartial(entry.moderatorId, involvedUserIds));
  await tx.db
    .insertInto('moderationLog')
    .values({ ...entry, number: number && pickNumber(number), createdAt: tx.getNow() })
    .execute();
}

export async function lockOrderForDecision(
  tx: Transaction,
  orderId: string,
  decision: Decision,
): Promise<LockedOrder> {
  const locked = await lockOrder(tx, orderId);
  const { order, listing } = locked;
  await recordDecision(tx, {
    ...decision,
    targetId: orderId,
    number: listing,
    involvedUserIds: [order.buyerId, order.sellerId],
  });
  return locked;
}
