-- Sales from outside the marketplace, which the operator loads for the price guide.
CREATE TABLE reference_sales (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  type number_type NOT NULL,
  value text NOT NULL,
  plate_code text,
  region region,
  price numeric(14, 2) NOT NULL CHECK (price > 0),
  sold_on date NOT NULL,
  is_made_up boolean NOT NULL DEFAULT false,
  UNIQUE NULLS NOT DISTINCT (type, region, plate_code, value, sold_on, price)
);
