-- State of the stand-ins. It survives restarts and is shared by dev servers on one database.
CREATE SCHEMA dev;

CREATE TABLE dev.state (
  token_secret text NOT NULL,
  clock_offset_ms bigint NOT NULL DEFAULT 0
);
INSERT INTO dev.state (token_secret) VALUES (gen_random_uuid()::text || gen_random_uuid());

CREATE TABLE dev.codes (
  recipient text PRIMARY KEY,
  code text NOT NULL
);

CREATE TABLE dev.card_sessions (
  id text PRIMARY KEY DEFAULT 'session_' || gen_random_uuid(),
  idempotency_key text NOT NULL UNIQUE,
  request jsonb NOT NULL,
  amount numeric(14, 2) NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'paid')),
  payment_ref text UNIQUE,
  -- The sum of refunds and chargebacks, less the reversals.
  returned_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (returned_amount <= amount)
);

CREATE TABLE dev.card_refunds (
  id text PRIMARY KEY DEFAULT 'refund_' || gen_random_uuid(),
  idempotency_key text NOT NULL UNIQUE,
  payment_ref text NOT NULL,
  amount numeric(14, 2) NOT NULL,
  status text NOT NULL CHECK (status IN ('succeeded', 'failed'))
);

CREATE TABLE dev.card_chargebacks (
  id text PRIMARY KEY DEFAULT 'chargeback_' || gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  payment_ref text NOT NULL,
  amount numeric(14, 2) NOT NULL,
  reversed_amount numeric(14, 2) NOT NULL DEFAULT 0
);

CREATE TABLE dev.gateway_events (
  id text PRIMARY KEY DEFAULT 'event_' || gen_random_uuid(),
  event jsonb NOT NULL
);
