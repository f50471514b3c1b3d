-- Includes every column that a search of one's own listings reads.
CREATE INDEX listings_seller_newest ON listings (seller_id, listed_at, id)
  INCLUDE (status, type, value, plate_code, region);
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

-- A counter is the sum of its rows. Names are 'listings:STATUS' and 'bids:YYYY-MM-DD' (UAE date).
CREATE TABLE seller_counters (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  seller_id uuid NOT NULL,
  name text COLLATE "C" NOT NULL,
  value int NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX seller_counters_name ON seller_counters (seller_id, name);

-- Adds a row if other transactions hold all existing ones, so a counter never makes a bid wait.
CREATE FUNCTION add_to_seller_counter(counter_seller_id uuid, counter_name text, delta bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE seller_counters SET value = value + delta WHERE id = (
    SELECT id FROM seller_counters WHERE seller_id = counter_seller_id AND name = counter_name
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED);
  IF NOT FOUND THEN
    INSERT INTO seller_counters (seller_id, name, value)
    VALUES (counter_seller_id, counter_name, delta);
  END IF;
END $$;

CREATE FUNCTION count_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM add_to_seller_counter(seller_id, 'listings:' || status, count(*))
    FROM new_rows GROUP BY seller_id, status;
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM add_to_seller_counter(seller_id, 'listings:' || status, -count(*))
    FROM old_rows GROUP BY seller_id, status;
  ELSE
    PERFORM add_to_seller_counter(seller_id, 'listings:' || status, sum(delta))
    FROM (
      SELECT seller_id, status, 1 AS delta FROM new_rows
      UNION ALL SELECT seller_id, status, -1 FROM old_rows
    ) AS changes
    GROUP BY seller_id, status HAVING sum(delta) <> 0;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER listings_count_inserts AFTER INSERT ON listings REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_listings();
CREATE TRIGGER listings_count_deletes AFTER DELETE ON listings REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_listings();
CREATE TRIGGER listings_count_updates AFTER UPDATE ON listings
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_listings();

-- The trigger's argument is 1 to add the unvoided bids in counted_rows, or -1 to subtract them.
CREATE FUNCTION count_bids() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_seller_counter(seller_id, 'bids:' || day, count(*) * TG_ARGV[0]::int)
  FROM (
    SELECT (SELECT seller_id FROM listings WHERE listings.id = listing_id),
      to_char(created_at AT TIME ZONE 'Asia/Dubai', 'YYYY-MM-DD') AS day
    FROM counted_rows WHERE voided_at IS NULL
  ) AS counted_bids
  GROUP BY seller_id, day;
  RETURN NULL;
END $$;
CREATE TRIGGER bids_count_inserts AFTER INSERT ON bids REFERENCING NEW TABLE AS counted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_bids('1');
CREATE TRIGGER bids_count_new_versions AFTER UPDATE ON bids REFERENCING NEW TABLE AS counted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_bids('1');
CREATE TRIGGER bids_count_old_versions AFTER UPDATE ON bids REFERENCING OLD TABLE AS counted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_bids('-1');
