// Each query returns the rows that violate its invariant. None of them uses the server's code.

export const MARKET_INVARIANTS = {
  number_sold_once: `
    SELECT number_key AS key FROM (
      SELECT number_key FROM listings WHERE status = 'active'
      UNION ALL
      SELECT number_key FROM orders JOIN listings ON listings.id = listing_id
      WHERE orders.status = 'awaiting_transfer'
    ) AS claims GROUP BY number_key HAVING count(*) > 1
    UNION ALL
    SELECT listing_id::text FROM orders WHERE status IN ('awaiting_transfer', 'completed')
    GROUP BY listing_id HAVING count(*) > 1`,

  listing_matches_order: `
    SELECT orders.id, orders.status, listings.status AS listing_status
    FROM orders JOIN listings ON listings.id = listing_id
    WHERE CASE orders.status
      WHEN 'pending_payment' THEN listings.status <> 'active' OR round <> listing_round
        OR (source = 'buy_now' AND amount IS DISTINCT FROM price)
        OR ((source <> 'buy_now' OR bank_transfer_status IN ('awaiting_funds', 'reported'))
          AND hold_order_id IS DISTINCT FROM orders.id)
      WHEN 'awaiting_transfer'
        THEN coalesce(restore_status, listings.status) <> 'sold' OR NOT is_in_transfer
      WHEN 'completed' THEN coalesce(restore_status, listings.status) <> 'sold' OR is_in_transfer
      ELSE hold_order_id = orders.id
    END`,

  completion_is_authorized: `
    SELECT id FROM orders WHERE status = 'completed' AND NOT (buyer_confirmed AND seller_confirmed)
    EXCEPT SELECT target_id FROM moderation_log WHERE action = 'complete_order'`,

  // After an offer to a runner-up, the listing shows that runner-up's bid until the round is voided.
  bid_totals_match_rows: `
    SELECT id, bid_count, high_bid, row_count, highest_amount
    FROM listings LEFT JOIN (
      SELECT listing_id AS id, round, count(*) AS row_count, max(amount) AS highest_amount,
        (array_agg(bidder_id ORDER BY sequence DESC))[1] AS last_bidder_id
      FROM bids WHERE voided_at IS NULL GROUP BY listing_id, round
    ) AS totals USING (id, round)
    LEFT JOIN (
      SELECT DISTINCT ON (listing_id, listing_round)
        listing_id AS id, listing_round AS round, amount, buyer_id
      FROM orders WHERE source = 'runner_up'
        AND (listing_id, listing_round) IN (SELECT listing_id, round FROM bids WHERE voided_at IS NULL)
      ORDER BY listing_id, listing_round, sequence DESC
    ) AS runner_up USING (id, round)
    WHERE (bid_count, high_bid, high_bidder_id) IS DISTINCT FROM (
      coalesce(row_count, 0),
      coalesce(runner_up.amount, highest_amount),
      coalesce(runner_up.buyer_id, last_bidder_id))`,

  rating_totals_match_rows: `
    SELECT id, rating_count, rating_avg, row_count, average
    FROM users LEFT JOIN (
      SELECT seller_id AS id, count(*) AS row_count, round(avg(stars), 2) AS average
      FROM ratings GROUP BY seller_id
    ) AS totals USING (id)
    WHERE (rating_count, rating_avg) <> (coalesce(row_count, 0), coalesce(average, 0))`,
};

/** The `external_state` relation holds what only the test knows: see `findViolations`. */
export const MONEY_INVARIANTS = {
  ledger_sums_to_zero: `
    SELECT transaction_id, sum(amount) FROM ledger_entries
    GROUP BY transaction_id HAVING sum(amount) <> 0`,

  // A gateway movement may be missing from the ledger only while something is due to record it.
  ledger_matches_gateway: `
    WITH sessions AS (SELECT *, (request ->> 'orderId')::uuid AS order_id FROM dev.card_sessions),
    acknowledged_events AS (
      SELECT event ->> 'name' AS name, event -> 'data' AS data FROM dev.gateway_events
      WHERE id NOT IN (SELECT unnest(unacknowledged_event_ids) FROM external_state))
    SELECT order_id, sum(amount) AS gateway_surplus FROM (
      SELECT order_id, amount FROM sessions
      WHERE status = 'paid' AND NOT EXISTS (
        SELECT FROM card_sessions WHERE gateway_session_id = sessions.id AND status <> 'closed')
      UNION ALL
      SELECT order_id, -refund.amount
      FROM dev.card_refunds AS refund JOIN sessions USING (payment_ref)
      WHERE refund.status = 'succeeded' AND refund.idempotency_key NOT IN (
        SELECT id || ':' || failure_count FROM refunds WHERE method = 'card' AND confirmed_at IS NULL)
      UNION ALL
      SELECT order_id, -(data ->> 'amount')::numeric
      FROM acknowledged_events JOIN sessions ON payment_ref = data ->> 'paymentRef'
      WHERE name = 'payment.charged_back'
      UNION ALL
      SELECT order_id, max((data ->> 'reversedAmount')::numeric) FROM acknowledged_events
      JOIN dev.card_chargebacks AS chargeback ON chargeback.id = data ->> 'chargebackRef'
      JOIN sessions USING (payment_ref)
      WHERE name = 'chargeback.reversed' GROUP BY order_id, chargeback.id
      UNION ALL
      SELECT order_id, -amount FROM ledger_entries WHERE account = 'gateway'
    ) AS movements GROUP BY order_id HAVING sum(amount) <> 0`,

  ledger_matches_bank: `
    SELECT sum(amount) AS bank_surplus FROM (
      SELECT bank_balance AS amount FROM external_state
      UNION ALL SELECT -amount FROM ledger_entries WHERE account = 'bank'
    ) AS movements HAVING sum(amount) <> 0`,

  ledger_matches_order: `
    SELECT id, status, amount, buyer_funds, held, payable, fees, charged_back FROM orders
    LEFT JOIN (
      SELECT order_id AS id,
        -sum(amount) FILTER (WHERE account = 'buyer_funds') AS buyer_funds,
        -sum(amount) FILTER (WHERE account = 'held') AS held,
        -sum(amount) FILTER (WHERE account = 'seller_payable') AS payable,
        -sum(amount) FILTER (WHERE account = 'fees') AS fees
      FROM ledger_entries GROUP BY order_id
    ) AS balances USING (id)
    LEFT JOIN (
      SELECT payments.reference AS payment_ref,
        sum(chargebacks.amount - reversed_amount) AS charged_back
      FROM chargebacks JOIN payments ON payments.id = payment_id GROUP BY payments.reference
    ) AS chargeback_totals USING (payment_ref)
    WHERE buyer_funds < 0 OR (buyer_funds > 0 AND status <> 'pending_payment')
      OR coalesce(held, 0) <> CASE WHEN status = 'awaiting_transfer'
        THEN greatest(amount - coalesce(charged_back, 0), 0) ELSE 0 END
      OR coalesce(payable, 0) <> CASE WHEN status = 'completed'
        THEN greatest(amount - coalesce(charged_back, 0), 0) ELSE 0 END
      OR coalesce(fees, 0) <> CASE WHEN status IN ('awaiting_transfer', 'completed')
        THEN greatest(round(amount * 0.02, 2) - greatest(charged_back - amount, 0), 0) ELSE 0 END`,

  ledger_matches_refunds: `
    SELECT order_id, sum(amount) AS refund_surplus FROM (
      SELECT order_id, amount FROM refunds WHERE confirmed_at IS NULL
      UNION ALL SELECT order_id, amount FROM ledger_entries WHERE account = 'refunds_due'
    ) AS amounts GROUP BY order_id HAVING sum(amount) <> 0`,

  // Unlike the gateway, a bank does not refuse to return money that was already charged back.
  bank_refund_excludes_chargebacks: `
    SELECT refunds.id, refunds.amount FROM refunds
    JOIN payments ON payments.id = card_payment_id
    JOIN chargebacks ON payment_id = payments.id
    WHERE refunds.method = 'bank_transfer' AND confirmed_at IS NULL
    GROUP BY refunds.id, payments.id
    HAVING refunds.amount + sum(chargebacks.amount - reversed_amount) > payments.amount`,

  seller_balances_match_ledger: `
    SELECT seller_id, balance, sum(amount) AS surplus FROM (
      SELECT seller_id, 'held' AS balance, held AS amount FROM seller_balances
      UNION ALL SELECT seller_id, 'seller_payable', payable FROM seller_balances
      UNION ALL SELECT seller_id, 'paid', paid FROM seller_balances
      UNION ALL SELECT seller_id, 'paid', -amount FROM payouts
      UNION ALL SELECT user_id, account::text, amount FROM ledger_entries
        WHERE account IN ('held', 'seller_payable')
    ) AS amounts GROUP BY seller_id, balance HAVING sum(amount) <> 0`,

  payouts_were_due: `
    SELECT * FROM (
      SELECT seller_id, time, sum(amount) OVER (PARTITION BY seller_id ORDER BY time) AS due FROM (
        SELECT seller_id, amount,
          completed_at + interval '168 hours' * (payment_method = 'card')::int AS time
        FROM orders WHERE completed_at IS NOT NULL
        UNION ALL SELECT seller_id, -amount, created_at FROM payouts
      ) AS movements
    ) AS running_totals WHERE due < 0`,
};

/** These hold only once every deadline has passed and the moderators' queues are empty. */
export const SETTLEMENT_INVARIANTS = {
  orders_are_settled: `
    SELECT id, status, is_disputed FROM orders
    WHERE status IN ('pending_payment', 'awaiting_transfer') OR is_disputed`,
  refunds_are_confirmed: 'SELECT id, method, amount FROM refunds WHERE confirmed_at IS NULL',
  card_sessions_are_closed: `SELECT id, status FROM card_sessions WHERE status <> 'closed'`,
  // A chargeback can be reversed after its seller has deleted their account.
  sellers_are_paid: `
    SELECT seller_id FROM seller_balances WHERE held <> 0 OR payable > 0
    EXCEPT SELECT user_id FROM ledger_entries JOIN users ON users.id = user_id
    WHERE event = 'chargeback_reversed' AND ledger_entries.created_at >= deleted_at`,
  // A buyer has got back all of a card payment that no order kept.
  buyers_are_refunded: `
    SELECT id, sum(amount) AS unreturned_amount FROM (
      SELECT id, amount FROM payments WHERE method = 'card'
        AND reference NOT IN (SELECT payment_ref FROM orders WHERE status = 'completed')
      UNION ALL SELECT card_payment_id, -amount FROM refunds
      UNION ALL SELECT payment_id, reversed_amount - amount FROM chargebacks
    ) AS movements GROUP BY id HAVING sum(amount) > 0`,
  // The only unavoidable loss is a chargeback of a payment that was refunded by bank transfer.
  losses_are_explained: `
    SELECT order_id FROM ledger_entries WHERE account = 'losses'
    GROUP BY order_id HAVING sum(amount) <> 0
    EXCEPT SELECT order_id FROM refunds
    WHERE method = 'bank_transfer' AND card_payment_id IS NOT NULL AND reference IS NOT NULL`,
};
