CREATE TYPE locale AS ENUM ('ar', 'en');
CREATE TYPE user_role AS ENUM ('user', 'moderator');
CREATE TYPE user_status AS ENUM ('active', 'suspended');
CREATE TYPE contact_mode AS ENUM ('chat', 'chat_phone', 'none');
CREATE TYPE device_platform AS ENUM ('ios', 'android');

-- Throughout the schema, `sequence` is the paging key and timestamps come from the server's Clock.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  email text CONSTRAINT users_email_unique UNIQUE,
  email_verified boolean NOT NULL DEFAULT false,
  phone text CONSTRAINT users_phone_unique UNIQUE,
  password_hash text,
  locale locale NOT NULL,
  role user_role NOT NULL DEFAULT 'user',
  status user_status NOT NULL DEFAULT 'active',
  contact_mode contact_mode NOT NULL DEFAULT 'chat',
  hide_last_seen boolean NOT NULL DEFAULT false,
  muted_push_groups text[] NOT NULL DEFAULT '{}',
  rating_avg numeric(3, 2) NOT NULL DEFAULT 0,
  rating_count int NOT NULL DEFAULT 0,
  is_buying_restricted boolean NOT NULL DEFAULT false,
  restriction_cleared_at timestamptz,
  iban text,
  account_name text,
  payouts_paused_until timestamptz,
  last_listed_at timestamptz,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((display_name IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX users_restricted ON users (sequence) WHERE is_buying_restricted;
CREATE INDEX users_last_listed ON users (last_listed_at) WHERE last_listed_at IS NOT NULL;

-- Separate from users, so that recording activity never waits for a user's row lock.
CREATE TABLE user_activity (
  user_id uuid PRIMARY KEY REFERENCES users,
  last_seen_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform device_platform NOT NULL
);
CREATE INDEX device_tokens_user ON device_tokens (user_id);
CREATE INDEX device_tokens_session ON device_tokens (session_id);

CREATE TABLE one_time_codes (
  -- A keyed hash of the purpose, the recipient and the requesting user.
  scope_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  failed_attempt_count int NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  reply json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_age ON idempotency_keys (created_at);

-- The column names and order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocker ON blocks (blocker_id, sequence);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  ref_id text NOT NULL,
  details jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  push_due_at timestamptz,
  push_attempt_count int NOT NULL DEFAULT 0,
  -- The device tokens that a retry skips because an earlier attempt reached them.
  pushed_tokens text[],
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user ON notifications (user_id, sequence);
CREATE INDEX notifications_unread ON notifications (user_id, ref_id, sequence) WHERE NOT read;
CREATE INDEX notifications_push_due ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;

CREATE TABLE push_receipts (
  id text PRIMARY KEY,
  token text NOT NULL,
  check_due_at timestamptz NOT NULL
);
CREATE INDEX push_receipts_due ON push_receipts (check_due_at);
