import type { Context } from '../context.ts';
import { runTransaction } from '../db/transaction.ts';
import { requireGateway } from './outside-services.ts';
import { settleCardPayment } from './settle-payment.ts';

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
    .set({ status: 'closing' })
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
