-- A won, unpaid auction stays active but leaves search.
ALTER TABLE listings ADD COLUMN is_searchable boolean NOT NULL
  GENERATED ALWAYS AS (status = 'active' AND hold_kind IS DISTINCT FROM 'auction') STORED;

CREATE INDEX listings_newest ON listings (listed_at, id) WHERE is_searchable;
CREATE INDEX listings_shown_price ON listings (shown_price, id) WHERE is_searchable;
CREATE INDEX listings_ending ON listings (ends_at, id) WHERE is_searchable AND ends_at IS NOT NULL;

CREATE TABLE wishlist_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  saved_price numeric(14, 2),
  saved_query jsonb,
  created_at timestamptz NOT NULL,
  UNIQUE (listing_id, user_id),
  UNIQUE (user_id, saved_query),
  CHECK ((listing_id IS NULL) <> (saved_query IS NULL))
);
CREATE INDEX wishlist_items_user ON wishlist_items (user_id, sequence);
