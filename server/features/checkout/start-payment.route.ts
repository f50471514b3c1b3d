import { runIdempotentTransaction } from '../../db/idempotency.ts';
import { defineRoute } from '../../define.ts';
import { loadOwnOrder } from '../../views/orders.ts';
import { startBankTransfer } from './start-bank-transfer.ts';
import { startCardPayment } from './start-card-payment.ts';

export default defineRoute('POST /v1/orders/:id/payments', async (context, request) => {
  const { id, user, body, idempotency } = request;
  if (body.method === 'card') {
    const cardPage = await startCardPayment(context, request);
    return { ...cardPage, order: await loadOwnOrder(context, id, user.id) };
  }
  return runIdempotentTransaction(context, idempotency, async (tx) => {
    await startBankTransfer(tx, id, user.id);
    return { order: await loadOwnOrder(tx, id, user.id) };
  });
});
