import { RefusalError } from '@vanity/core/rules/refusal';
import { runTransaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { requireGateway } from '../../steps/outside-services.ts';
import { settleCardPayment } from '../../steps/settle-payment.ts';
import { recordChargeback } from './record-chargeback.ts';
import { recordDecline } from './record-decline.ts';
import { reverseChargeback } from './reverse-chargeback.ts';

export default defineRoute('POST /v1/payments/webhook', async (context, { body, headers }) => {
  const event = Buffer.isBuffer(body)
    ? await requireGateway(context).parseWebhook(body, headers)
    : 'invalid_signature';
  if (event === 'invalid_signature') throw new RefusalError('invalid_request');
  if (event === 'ignored') return {};
  switch (event.name) {
    case 'payment.succeeded':
      await runTransaction(context, (tx) => settleCardPayment(tx, event.data));
      break;
    case 'payment.declined':
      await recordDecline(context, event.data);
      break;
    case 'payment.charged_back':
      await runTransaction(context, (tx) => recordChargeback(tx, event.data));
      break;
    case 'chargeback.reversed':
      await runTransaction(context, (tx) => reverseChargeback(tx, event.data));
      break;
  }
  return {};
});
