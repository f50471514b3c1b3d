CREATE TYPE order_status AS ENUM (
  'pending_payment', 'awaiting_transfer', 'completed', 'cancelled', 'refunded'
);
CREATE TYPE order_source AS ENUM ('buy_now', 'auction', 'offer', 'runner_up');
CREATE TYPE payment_method AS ENUM ('card', 'bank_transfer');
CREATE TYPE bank_transfer_status AS ENUM (
  'reservation_requested', 'reservation_declined', 'awaiting_funds', 'reported'
);
CREATE TYPE cancel_reason AS ENUM (
  'unpaid', 'buyer_cancelled', 'sold_to_other', 'terms_changed', 'listing_withdrawn', 'moderation'
);
CREATE TYPE card_session_status AS ENUM ('open', 'closing', 'closed');
CREATE TYPE dispute_reason AS ENUM (
  'buyer_request', 'seller_request', 'transfer_overdue', 'listing_hidden', 'chargeback',
  'ownership_claim'
);
CREATE TYPE ledger_account AS ENUM (
  'gateway', 'bank', 'buyer_funds', 'held', 'fees', 'seller_payable', 'refunds_due', 'losses'
);
CREATE TYPE ledger_event AS ENUM (
  'payment_received', 'order_paid', 'order_completed', 'order_refunded', 'refund_opened',
  'refund_confirmed', 'refund_offset', 'payout', 'chargeback', 'chargeback_reversed'
);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  reference text NOT NULL UNIQUE,
  listing_id uuid NOT NULL REFERENCES listings,
  listing_round int NOT NULL,
  buyer_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  source order_source NOT NULL,
  status order_status NOT NULL DEFAULT 'pending_payment',
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  fee numeric(14, 2) NOT NULL CHECK (fee >= 0),
  payment_ref text,
  payment_method payment_method,
  payment_due_at timestamptz NOT NULL,
  checkout_hold_ends_at timestamptz,
  is_card_declined boolean NOT NULL DEFAULT false,
  bank_transfer_status bank_transfer_status,
  reported_reference text,
  reported_at timestamptz,
  has_rejected_report boolean NOT NULL DEFAULT false,
  buyer_confirmed boolean NOT NULL DEFAULT false,
  seller_confirmed boolean NOT NULL DEFAULT false,
  is_disputed boolean NOT NULL DEFAULT false,
  cancel_reason cancel_reason,
  defaulted_at timestamptz,
  paid_at timestamptz,
  transfer_due_at timestamptz,
  completed_at timestamptz,
  payout_due_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (buyer_id <> seller_id)
);
CREATE UNIQUE INDEX orders_one_paid ON orders (listing_id)
  WHERE status IN ('awaiting_transfer', 'completed');
CREATE UNIQUE INDEX orders_one_pending_per_buyer ON orders (buyer_id, listing_id)
  WHERE status = 'pending_payment';
CREATE INDEX orders_listing ON orders (listing_id);
CREATE INDEX orders_buyer ON orders (buyer_id, sequence);
CREATE INDEX orders_seller ON orders (seller_id, sequence);
CREATE INDEX orders_payment_due ON orders (payment_due_at) WHERE status = 'pending_payment';
CREATE INDEX orders_transfer_due ON orders (transfer_due_at)
  WHERE status = 'awaiting_transfer' AND NOT is_disputed;
CREATE INDEX orders_payout_due ON orders (seller_id, payout_due_at) WHERE status = 'completed';
CREATE INDEX orders_payout_disputed ON orders (seller_id) WHERE status = 'completed' AND is_disputed;
CREATE INDEX orders_disputed ON orders (sequence) WHERE is_disputed;
CREATE INDEX orders_bank_transfers ON orders (sequence)
  WHERE bank_transfer_status = 'reported'
    OR (bank_transfer_status = 'awaiting_funds' AND status = 'pending_payment');

ALTER TABLE listings ADD FOREIGN KEY (hold_order_id) REFERENCES orders;

CREATE TABLE card_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  status card_session_status NOT NULL DEFAULT 'open',
  locale locale NOT NULL,
  -- Null until the gateway has replied. The buyer receives the URL only after it is stored.
  gateway_session_id text UNIQUE,
  url text,
  close_due_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX card_sessions_one_open ON card_sessions (order_id) WHERE status = 'open';
CREATE INDEX card_sessions_order ON card_sessions (order_id);
CREATE INDEX card_sessions_close_due ON card_sessions (close_due_at) WHERE status <> 'closed';

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  method payment_method NOT NULL,
  reference text NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  -- The part of its chargebacks that neither an order nor a pending refund has covered.
  loss_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (loss_amount >= 0),
  created_at timestamptz NOT NULL,
  UNIQUE (method, reference)
);
CREATE INDEX payments_order ON payments (order_id);

CREATE TABLE chargebacks (
  reference text PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payments,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  reversed_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (reversed_amount BETWEEN 0 AND amount),
  created_at timestamptz NOT NULL
);
CREATE INDEX chargebacks_payment ON chargebacks (payment_id);

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  card_payment_id uuid REFERENCES payments,
  method payment_method NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  reference text,
  failure_count int NOT NULL DEFAULT 0,
  attempt_due_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT refunds_reference_unique UNIQUE (method, reference)
);
CREATE INDEX refunds_order ON refunds (order_id);
CREATE INDEX refunds_pending ON refunds (method, sequence) WHERE confirmed_at IS NULL;

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  seller_id uuid NOT NULL REFERENCES users,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  reference text NOT NULL CONSTRAINT payouts_reference_unique UNIQUE,
  -- Null once the seller's account is deleted.
  iban text,
  created_at timestamptz NOT NULL
);
CREATE INDEX payouts_seller ON payouts (seller_id, sequence);

-- A payout that a moderator may have sent at the bank, and has not yet recorded or cancelled.
CREATE TABLE started_payouts (
  seller_id uuid PRIMARY KEY REFERENCES users,
  amount numeric(16, 2) NOT NULL CHECK (amount > 0),
  iban text NOT NULL,
  account_name text NOT NULL
);

CREATE TABLE disputes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  reason dispute_reason NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX disputes_open ON disputes (order_id, reason) WHERE resolved_at IS NULL;

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL CONSTRAINT ratings_order_unique UNIQUE REFERENCES orders,
  rater_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  stars int NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ratings_seller ON ratings (seller_id, sequence) INCLUDE (stars);

CREATE TABLE ledger_entries (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  transaction_id uuid NOT NULL,
  event ledger_event NOT NULL,
  account ledger_account NOT NULL,
  user_id uuid REFERENCES users,
  order_id uuid REFERENCES orders,
  -- A debit is positive and a credit is negative.
  amount numeric(16, 2) NOT NULL CHECK (amount <> 0),
  reference text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ledger_entries_order ON ledger_entries (order_id);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END $$;
CREATE TRIGGER ledger_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

CREATE FUNCTION check_ledger_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM inserted GROUP BY transaction_id HAVING sum(amount) <> 0) THEN
    RAISE EXCEPTION 'ledger_entries.amount must sum to zero for each transaction_id';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER ledger_balanced AFTER INSERT ON ledger_entries REFERENCING NEW TABLE AS inserted
  FOR EACH STATEMENT EXECUTE FUNCTION check_ledger_balance();

-- Running totals of each seller's ledger entries, written in the same transaction as the entries.
CREATE TABLE seller_balances (
  seller_id uuid PRIMARY KEY REFERENCES users,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  held numeric(16, 2) NOT NULL,
  payable numeric(16, 2) NOT NULL,
  paid numeric(16, 2) NOT NULL
);
CREATE INDEX seller_balances_payable ON seller_balances (sequence) WHERE payable > 0;
