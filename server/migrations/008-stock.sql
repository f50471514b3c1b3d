CREATE INDEX listings_seller_newest ON listings (seller_id, listed_at, id);
-- An import finds the seller's listings by their digits, since a row may omit the code and region.
CREATE INDEX listings_seller_value ON listings (seller_id, value);

-- Unlogged, because a crash also ends the imports that these rows describe.
CREATE UNLOGGED TABLE import_progress (
  seller_id uuid NOT NULL,
  id uuid NOT NULL,
  processed_count int NOT NULL,
  total_count int NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (seller_id, id)
);
