import { addDuration, MINUTE_MS } from '@vanity/core/rules/time';
import type { Context } from '../context.ts';
import { runTransaction } from '../db/transaction.ts';
import { requireGateway } from './outside-services.ts';
import { settleCardPayment } from './settle-payment.ts';

const RETRY_DELAY_MS = MINUTE_MS;

/** The columns of a session that is being closed. If that fails, the closing job retries it. */
export function getClosingColumns({ getNow }: Context) {
  return { status: 'closing', closeDueAt: addDuration(getNow(), RETRY_DELAY_MS) } as const;
}

/**
 * Closes a card session at the gateway and settles it if it was paid, which recovers a payment
 * whose event was lost. It calls the gateway, so `context` must not be a transaction.
 */
export async function closeCardSession(context: Context, cardSessionId: string): Promise<void> {
  const update = context.db
    .updateTable('cardSessions')
    .where('id', '=', cardSessionId)
    .where('status', '<>', 'closed');
  // Once the status leaves `open`, a session that has no gateway id never receives one.
  const session = await update
    .set(getClosingColumns(context))
    .returning('gatewaySessionId')
    .executeTakeFirst();
  const payment = session?.gatewaySessionId
    ? await requireGateway(context).closeSession(session.gatewaySessionId)
    : null;
  if (payment) await runTransaction(context, (tx) => settleCardPayment(tx, payment));
  else await update.set({ status: 'closed' }).execute();
}

export async function closeOrderCardSessions(context: Context, orderId: string): Promise<void> {
  const sessions = await context.db
    .selectFrom('cardSessions')
    .select('id')
    .where('orderId', '=', orderId)
    .where('status', '<>', 'closed')
    .execute();
  for (const { id } of sessions) await closeCardSession(context, id);
}
