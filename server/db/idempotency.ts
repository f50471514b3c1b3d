import { RefusalError } from '@vanity/core/rules/refusal';
import type { Context } from '../context.ts';
import { runTransaction, type Transaction } from './transaction.ts';

const MAX_KEY_LENGTH = 255;

export interface Idempotency {
  userId: string;
  key: string;
  requestHash: string;
}

export function readIdempotencyKey(headers: Record<string, unknown>): string | null {
  const key = headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return null;
  if (key.length > MAX_KEY_LENGTH)
    throw new RefusalError('invalid_field', { field: 'Idempotency-Key' });
  return key;
}

/** Stores the reply in the transaction that produces it. A repeat returns the stored reply. */
export function runIdempotentTransaction<Reply>(
  context: Context,
  idempotency: Idempotency | null,
  work: (tx: Transaction) => Promise<Reply>,
): Promise<Reply> {
  if (!idempotency) return runTransaction(context, work);
  const { userId, key, requestHash } = idempotency;
  return runTransaction(context, async (tx) => {
    // This insert waits for a concurrent request with the same key to commit or roll back.
    const inserted = await tx.db
      .insertInto('idempotencyKeys')
      .values({ userId, key, requestHash, createdAt: tx.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!inserted) {
      const stored = await tx.db
        .selectFrom('idempotencyKeys')
        .select(['requestHash', 'reply'])
        .where('userId', '=', userId)
        .where('key', '=', key)
        .$castTo<{ requestHash: string; reply: Reply }>()
        .executeTakeFirstOrThrow();
      if (stored.requestHash !== requestHash) throw new RefusalError('idempotency_key_reused');
      return stored.reply;
    }
    const reply = await work(tx);
    await tx.db
      .updateTable('idempotencyKeys')
      .set({ reply: JSON.stringify(reply) })
      .where('userId', '=', userId)
      .where('key', '=', key)
      .execute();
    return reply;
  });
}
