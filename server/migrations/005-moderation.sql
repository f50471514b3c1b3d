CREATE TYPE report_target_type AS ENUM ('listing', 'user');
CREATE TYPE report_reason AS ENUM ('fake', 'abusive', 'spam', 'other');
CREATE TYPE report_status AS ENUM ('open', 'resolved');
CREATE TYPE proof_status AS ENUM ('open', 'upheld', 'rejected');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES users,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  reported_user_id uuid NOT NULL REFERENCES users,
  number jsonb,
  reason report_reason NOT NULL,
  note text,
  status report_status NOT NULL DEFAULT 'open',
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_one_open ON reports (target_id, reporter_id) WHERE status = 'open';
CREATE INDEX reports_queue ON reports (sequence) WHERE status = 'open';
CREATE INDEX reports_reported_user ON reports (reported_user_id) WHERE status = 'open';

CREATE TABLE moderation_log (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- Null when an SMS ownership code hid a listing without a moderator.
  moderator_id uuid REFERENCES users,
  action text NOT NULL,
  target_id uuid NOT NULL,
  number jsonb,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE ownership_proofs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  number jsonb NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  certificate_id uuid NOT NULL,
  status proof_status NOT NULL DEFAULT 'open',
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ownership_proofs_one_open ON ownership_proofs (number_key, user_id)
  WHERE status = 'open';
CREATE INDEX ownership_proofs_user ON ownership_proofs (user_id);
CREATE INDEX ownership_proofs_queue ON ownership_proofs (sequence) WHERE status = 'open';

CREATE TABLE verified_owners (
  number_key text COLLATE "C" PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- Set by an upheld claim, so that the displaced seller cannot list the number again first.
  reserved_until timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX verified_owners_user ON verified_owners (user_id);
