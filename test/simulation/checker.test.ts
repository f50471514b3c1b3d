import { CARD_PAYOUT_DELAY_MS } from '@vanity/core/rules/limits';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { placeBid } from '../support/marketplace.ts';
import { recordPayout, setUpPaymentMarketplace } from '../support/payments.ts';
import { connectChecker, FINAL_INVARIANTS, findViolations } from './checker.ts';

const insertPosting = (debit, credit) => `
  INSERT INTO ledger_entries (transaction_id, event, account, order_id, amount, created_at)
  SELECT id, 'chargeback', account::ledger_account, id, side, now()
  FROM orders, (VALUES ('${debit}', 1), ('${credit}', -1)) AS posting (account, side)`;

const insertRefund = (method) => `
  INSERT INTO refunds (order_id, card_payment_id, method, amount, attempt_due_at, created_at)
  SELECT order_id, id, '${method}', amount, now(), now() FROM payments`;

const CORRUPTIONS = [
  [
    'number_sold_once',
    `UPDATE orders SET status = 'awaiting_transfer'; UPDATE listings SET status = 'active'`,
  ],
  ['listing_matches_order', `UPDATE listings SET status = 'expired'`],
  ['completion_is_authorized', 'UPDATE orders SET buyer_confirmed = false'],
  ['bid_totals_match_rows', 'UPDATE bids SET voided_at = now()'],
  ['bid_totals_match_rows', 'UPDATE bids SET amount = amount + 0.01'],
  ['rating_totals_match_rows', 'UPDATE ratings SET stars = 5'],
  ['rating_totals_match_rows', 'DELETE FROM ratings'],
  [
    'ledger_sums_to_zero',
    `ALTER TABLE ledger_entries DISABLE TRIGGER ledger_append_only;
     DELETE FROM ledger_entries WHERE account = 'fees'`,
  ],
  ['ledger_matches_gateway', 'UPDATE dev.card_sessions SET amount = amount + 0.01'],
  [
    'ledger_matches_gateway',
    `INSERT INTO dev.card_refunds (idempotency_key, payment_ref, amount, status)
     SELECT 'key', payment_ref, 1, 'succeeded' FROM orders`,
  ],
  [
    'ledger_matches_gateway',
    `INSERT INTO dev.gateway_events (event) SELECT jsonb_build_object('name', 'payment.charged_back',
       'data', jsonb_build_object('paymentRef', payment_ref, 'amount', '1.00')) FROM orders`,
  ],
  ['ledger_matches_bank', insertPosting('bank', 'fees')],
  ['ledger_matches_order', insertPosting('seller_payable', 'fees')],
  ['ledger_matches_order', `UPDATE orders SET status = 'refunded'`],
  ['ledger_matches_refunds', insertRefund('card')],
  [
    'bank_refund_excludes_chargebacks',
    `${insertRefund('bank_transfer')};
     INSERT INTO chargebacks (reference, payment_id, amount, created_at)
     SELECT 'chargeback', id, 1, now() FROM payments`,
  ],
  ['seller_balances_match_ledger', 'UPDATE seller_balances SET payable = payable + 0.01'],
  [
    'payouts_were_due',
    `INSERT INTO payouts (seller_id, amount, reference, created_at)
     SELECT seller_id, amount, 'EARLY', completed_at + interval '6 days' FROM orders`,
  ],
  ['orders_are_settled', 'UPDATE orders SET is_disputed = true'],
  ['refunds_are_confirmed', insertRefund('card')],
  ['card_sessions_are_closed', `UPDATE card_sessions SET status = 'closing'`],
  ['sellers_are_paid', 'UPDATE seller_balances SET payable = 1'],
  ['buyers_are_refunded', `UPDATE orders SET status = 'refunded'`],
  ['losses_are_explained', insertPosting('losses', 'gateway')],
];
const EXTERNAL_STATE = { bankBalance: '-10000.00' };

const marketplace = setUpPaymentMarketplace();
let checker;

// The data is one card sale that is rated and paid out, and one auction with a bid.
beforeAll(async () => {
  const { seller, buyer, order } = await marketplace.createCompletedSale();
  await buyer.call('POST /v1/orders/:id/rating', { id: order.id, body: { stars: 4 } });
  await marketplace.setIban(seller);
  await marketplace.advanceClock(CARD_PAYOUT_DELAY_MS);
  await recordPayout(await marketplace.createModerator(), seller, order.amount);
  await placeBid(buyer, await marketplace.publishAuction(seller), '10000');
  checker = await connectChecker(marketplace.databaseUrl);
});
afterAll(() => checker?.end());

test('correct data violates no invariant', async () => {
  expect(await findViolations(checker, FINAL_INVARIANTS, EXTERNAL_STATE)).toEqual([]);
});

test.each(CORRUPTIONS)('%s detects corruption %#', async (invariant, statement) => {
  await checker.query('BEGIN');
  onTestFinished(() => checker.query('ROLLBACK'));

  await checker.query(statement);

  const violations = await findViolations(checker, FINAL_INVARIANTS, EXTERNAL_STATE);
  expect(violations.map((violation) => violation.invariant)).toContain(invariant);
});

test('every invariant has a corruption test', () => {
  const testedInvariants = new Set(CORRUPTIONS.map(([invariant]) => invariant));

  expect(testedInvariants).toEqual(new Set(Object.keys(FINAL_INVARIANTS)));
});
