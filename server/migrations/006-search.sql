ALTER TABLE listings
  -- The status under which search finds the listing. A won, unpaid auction has none.
  ADD COLUMN search_status listing_status GENERATED ALWAYS AS (
    CASE WHEN status IN ('active', 'sold') AND hold_kind IS DISTINCT FROM 'auction' THEN status END
  ) STORED,
  -- Computed in server/db/search-tokens.ts. NULL while an auction is receiving bids, so that a bid
  -- writes no GIN entries. Search reads those rows through listings_untokenized.
  ADD COLUMN search_tokens int[];
ALTER TABLE listings ALTER COLUMN search_tokens SET STATISTICS 0;

-- Index-only scans need a current visibility map.
ALTER TABLE listings SET (
  autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.01
);

CREATE INDEX listings_tokens ON listings USING gin (search_tokens) WITH (fastupdate = off)
  WHERE search_tokens IS NOT NULL;
CREATE INDEX listings_untokenized ON listings (search_status)
  WHERE search_status IS NOT NULL AND search_tokens IS NULL;

-- One index for each sort key. Each includes every column that a filter reads.
CREATE INDEX listings_newest ON listings (search_status, listed_at, id)
  INCLUDE (type, sale_mode, owner_verified, value, shown_price, patterns, plate_code, region)
  WHERE search_status IS NOT NULL;
CREATE INDEX listings_shown_price ON listings (search_status, shown_price, id)
  INCLUDE (type, sale_mode, owner_verified, value, patterns, plate_code, region)
  WHERE search_status IS NOT NULL;
CREATE INDEX listings_ending ON listings (search_status, ends_at, id)
  INCLUDE (type, sale_mode, owner_verified, value, shown_price, patterns, plate_code, region)
  WHERE search_status IS NOT NULL AND ends_at IS NOT NULL;

-- `value` holds only digits, so this is also the index on a number's digits.
CREATE INDEX listings_value ON listings (value);
CREATE INDEX listings_type ON listings (type);
CREATE INDEX listings_region ON listings (region) WHERE region IS NOT NULL;
CREATE INDEX listings_patterns ON listings USING gin (patterns) WITH (gin_pending_list_limit = 64);
CREATE INDEX listings_sale_mode ON listings (sale_mode);
CREATE INDEX listings_price ON listings (price) WHERE price IS NOT NULL;
CREATE INDEX listings_high_bid ON listings (high_bid) WHERE high_bid IS NOT NULL;
CREATE INDEX listings_status ON listings (status);

-- A publication (previous_price is NULL) or a price drop. Pending rows are the alert job's outbox.
-- The others tell it which saved searches have had their alert for the round.
CREATE TABLE listing_price_events (
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL,
  round int NOT NULL,
  price numeric(14, 2) NOT NULL,
  previous_price numeric(14, 2),
  is_pending boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (listing_id, sequence)
);
CREATE INDEX listing_price_events_pending ON listing_price_events (sequence) WHERE is_pending;

CREATE TABLE wishlist_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  saved_price numeric(14, 2),
  saved_query jsonb,
  -- Hashes of the features that every match of saved_query has, rarest first.
  feature_hashes int[],
  created_at timestamptz NOT NULL,
  UNIQUE (listing_id, user_id),
  UNIQUE (user_id, saved_query),
  CHECK ((listing_id IS NULL) <> (saved_query IS NULL))
);
CREATE INDEX wishlist_items_user ON wishlist_items (user_id, sequence);
CREATE INDEX wishlist_items_rarest_feature ON wishlist_items ((feature_hashes[1]));
