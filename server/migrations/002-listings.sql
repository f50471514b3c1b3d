CREATE TYPE number_type AS ENUM ('plate', 'mobile', 'landline');
CREATE TYPE region AS ENUM (
  'abu_dhabi', 'dubai', 'sharjah', 'ajman', 'umm_al_quwain', 'ras_al_khaimah', 'fujairah'
);
CREATE TYPE sale_mode AS ENUM ('fixed', 'auction');
CREATE TYPE listing_status AS ENUM ('draft', 'active', 'sold', 'expired', 'hidden');
CREATE TYPE hold_kind AS ENUM ('checkout', 'auction', 'offer', 'reservation');
CREATE TYPE hidden_cause AS ENUM ('moderation', 'suspension');
CREATE TYPE photo_kind AS ENUM ('listing', 'certificate');

CREATE TABLE listings (
  id uuid PRIMARY KEY,
  seller_id uuid NOT NULL REFERENCES users,
  type number_type NOT NULL,
  value text COLLATE "C" NOT NULL,
  plate_code text,
  region region,
  number_key text COLLATE "C" NOT NULL,
  patterns text[] NOT NULL,
  sale_mode sale_mode NOT NULL,
  price numeric(14, 2),
  start_bid numeric(14, 2),
  reserve numeric(14, 2),
  min_increment numeric(14, 2),
  ends_at timestamptz,
  description text NOT NULL,
  photos text[] NOT NULL DEFAULT '{}',
  status listing_status NOT NULL,
  version int NOT NULL DEFAULT 1,
  owner_verified boolean NOT NULL DEFAULT false,

  round int NOT NULL DEFAULT 1,
  bid_count int NOT NULL DEFAULT 0,
  bidder_count int NOT NULL DEFAULT 0,
  bid_request_count int NOT NULL DEFAULT 0,
  high_bid numeric(14, 2),
  high_maximum numeric(14, 2),
  high_bidder_id uuid,
  high_bidder_number int,
  shown_price numeric(14, 2) GENERATED ALWAYS AS (coalesce(price, high_bid, start_bid)) STORED,

  -- The hold is a set of columns, so a listing cannot have two.
  hold_order_id uuid,
  hold_kind hold_kind,
  hold_expires_at timestamptz,
  is_in_transfer boolean NOT NULL DEFAULT false,

  hidden_cause hidden_cause,
  restore_status listing_status,

  reminder_due_at timestamptz,
  expires_at timestamptz,
  listed_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,

  CHECK ((type = 'plate') = (region IS NOT NULL)),
  CHECK ((hold_order_id IS NULL) = (hold_kind IS NULL)),
  CHECK (hold_order_id IS NULL OR status = 'active'),
  CHECK (high_bidder_id <> seller_id),
  CHECK (high_maximum >= high_bid),
  CHECK (status <> 'active' OR price IS NOT NULL OR (start_bid IS NOT NULL AND ends_at IS NOT NULL))
);
CREATE UNIQUE INDEX listings_number_unique ON listings (number_key)
  WHERE status = 'active' OR is_in_transfer;
CREATE INDEX listings_seller ON listings (seller_id, status, listed_at, id);
CREATE INDEX listings_closing ON listings (ends_at)
  WHERE status = 'active' AND hold_kind IS NULL AND ends_at IS NOT NULL;
CREATE INDEX listings_expiry ON listings (expires_at)
  WHERE status = 'active' AND expires_at IS NOT NULL;
CREATE INDEX listings_reminder ON listings (reminder_due_at)
  WHERE status = 'active' AND reminder_due_at IS NOT NULL;
CREATE INDEX listings_hold_expiry ON listings (hold_expires_at) WHERE hold_expires_at IS NOT NULL;

CREATE TABLE auction_bidders (
  listing_id uuid NOT NULL REFERENCES listings,
  round int NOT NULL,
  bidder_id uuid NOT NULL REFERENCES users,
  bidder_number int NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (listing_id, round, bidder_id)
);
CREATE INDEX auction_bidders_user ON auction_bidders (bidder_id, sequence);

CREATE TABLE bids (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL,
  round int NOT NULL,
  sequence int NOT NULL,
  bidder_id uuid NOT NULL,
  amount numeric(14, 2) NOT NULL,
  is_automatic boolean NOT NULL,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  FOREIGN KEY (listing_id, round, bidder_id) REFERENCES auction_bidders
);
CREATE UNIQUE INDEX bids_history ON bids (listing_id, round, sequence) WHERE voided_at IS NULL;
CREATE INDEX bids_bidder ON bids (bidder_id, listing_id, round, amount) WHERE voided_at IS NULL;

-- Secret. Each row shares the sequence space of bids, so that a round can be replayed in order.
CREATE TABLE max_bids (
  listing_id uuid NOT NULL,
  round int NOT NULL,
  sequence int NOT NULL,
  bidder_id uuid NOT NULL,
  amount numeric(14, 2) NOT NULL,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  PRIMARY KEY (listing_id, round, sequence),
  FOREIGN KEY (listing_id, round, bidder_id) REFERENCES auction_bidders
);

-- Views are counted outside the listing row, which bids lock.
CREATE TABLE listing_views (
  listing_id uuid NOT NULL,
  viewer_hash text NOT NULL,
  viewed_at timestamptz NOT NULL,
  PRIMARY KEY (listing_id, viewer_hash)
);
CREATE INDEX listing_views_age ON listing_views (viewed_at);

CREATE TABLE listing_view_totals (
  listing_id uuid PRIMARY KEY,
  view_count int NOT NULL
);

CREATE TABLE seller_daily_views (
  seller_id uuid NOT NULL,
  day date NOT NULL,
  view_count int NOT NULL,
  PRIMARY KEY (seller_id, day)
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  kind photo_kind NOT NULL,
  listing_id uuid REFERENCES listings,
  -- Set while nothing refers to the photo.
  delete_due_at timestamptz
);
CREATE INDEX photos_owner ON photos (owner_id);
CREATE INDEX photos_listing ON photos (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX photos_delete_due ON photos (delete_due_at) WHERE delete_due_at IS NOT NULL;
