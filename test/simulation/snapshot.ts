const RECENT_ROW_COUNT = 12;

// Finished rows stay in the snapshot for a while, so that actions also meet stale targets.
const SNAPSHOT_QUERIES = {
  users: `
    SELECT id, status, is_buying_restricted AS "isBuyingRestricted", iban, payable FROM users
    LEFT JOIN seller_balances ON seller_id = id
    WHERE deleted_at IS NULL AND role = 'user' ORDER BY users.sequence`,
  listings: `
    SELECT id, id AS "listingId", seller_id AS "sellerId", status, sale_mode AS "saleMode",
      type, value, plate_code AS "plateCode", region, shown_price::text AS price,
      bid_count AS "bidCount", hold_kind AS "holdKind", is_in_transfer AS "isInTransfer"
    FROM listings
    WHERE status = 'active' OR is_in_transfer OR id IN (
      SELECT id FROM listings WHERE status <> 'active'
      ORDER BY updated_at DESC, created_at LIMIT ${RECENT_ROW_COUNT})
    ORDER BY created_at`,
  orders: `
    SELECT id, listing_id AS "listingId", buyer_id AS "buyerId", seller_id AS "sellerId", status,
      (amount + fee)::text AS total, bank_transfer_status AS "bankTransferStatus",
      buyer_confirmed AS "buyerConfirmed", seller_confirmed AS "sellerConfirmed",
      is_disputed AS "isDisputed"
    FROM orders
    WHERE status IN ('pending_payment', 'awaiting_transfer') OR is_disputed
      OR sequence > (SELECT max(sequence) FROM orders) - ${2 * RECENT_ROW_COUNT}
    ORDER BY sequence`,
  offers: `
    SELECT offers.id, offers.listing_id AS "listingId", seller_id AS "sellerId"
    FROM offers JOIN conversations ON conversations.id = conversation_id
    WHERE status = 'open' ORDER BY expires_at`,
  bids: `
    SELECT bids.id, listing_id AS "listingId"
    FROM bids JOIN listings ON (listings.id, listings.round) = (listing_id, bids.round)
    WHERE status = 'active' AND voided_at IS NULL ORDER BY bids.created_at, sequence`,
  cardPages: `
    SELECT gateway_session_id AS "sessionId", listing_id AS "listingId"
    FROM card_sessions JOIN orders ON orders.id = order_id
    JOIN dev.card_sessions AS gateway_session ON gateway_session.id = gateway_session_id
    WHERE gateway_session.status = 'open' ORDER BY sequence, close_due_at`,
  cardPayments: `
    SELECT session.payment_ref AS reference, listing_id AS "listingId",
      (session.amount - returned_amount)::text AS "remainingAmount",
      orders.id IN (SELECT order_id FROM refunds WHERE confirmed_at IS NULL) AS "hasPendingRefund"
    FROM dev.card_sessions AS session JOIN orders ON orders.id = (request ->> 'orderId')::uuid
    WHERE session.status = 'paid' AND returned_amount < session.amount ORDER BY sequence`,
  chargebacks: `
    SELECT chargeback.id AS reference, listing_id AS "listingId",
      (chargeback.amount - reversed_amount)::text AS "remainingAmount"
    FROM dev.card_chargebacks AS chargeback JOIN dev.card_sessions USING (payment_ref)
    JOIN orders ON orders.id = (request ->> 'orderId')::uuid
    WHERE reversed_amount < chargeback.amount ORDER BY chargeback.sequence`,
  bankRefunds: `
    SELECT refunds.id, listing_id AS "listingId", refunds.amount::text
    FROM refunds JOIN orders ON orders.id = order_id
    WHERE method = 'bank_transfer' AND confirmed_at IS NULL ORDER BY refunds.sequence`,
};

const SNAPSHOT_STATEMENT = `SELECT ${Object.entries(SNAPSHOT_QUERIES)
  .map(([name, query]) => `(SELECT coalesce(json_agg(row), '[]') FROM (${query}) AS row) "${name}"`)
  .join(', ')}`;

/** Returns the rows that actions choose their targets from, in an order that ids do not affect. */
export async function loadSnapshot(client) {
  return (await client.query({ name: 'snapshot', text: SNAPSHOT_STATEMENT })).rows[0];
}
