CREATE TYPE offer_status AS ENUM ('open', 'accepted', 'declined', 'expired');

CREATE TABLE conversations (
  id text PRIMARY KEY,
  -- Renewed by each message, so it orders conversations by their latest activity.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL REFERENCES listings,
  buyer_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  message_count int NOT NULL DEFAULT 0,
  buyer_unread_count int NOT NULL DEFAULT 0,
  seller_unread_count int NOT NULL DEFAULT 0,
  last_message_at timestamptz
);
CREATE INDEX conversations_listing ON conversations (listing_id);
CREATE INDEX conversations_buyer ON conversations (buyer_id, sequence);
CREATE INDEX conversations_seller ON conversations (seller_id, sequence);
CREATE INDEX conversations_buyer_unread ON conversations (buyer_id) WHERE buyer_unread_count > 0;
CREATE INDEX conversations_seller_unread ON conversations (seller_id) WHERE seller_unread_count > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id text NOT NULL REFERENCES conversations,
  sequence int NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  text text,
  created_at timestamptz NOT NULL,
  UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_sender ON messages (sender_id);

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL UNIQUE REFERENCES messages,
  conversation_id text NOT NULL REFERENCES conversations,
  listing_id uuid NOT NULL,
  buyer_id uuid NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  status offer_status NOT NULL DEFAULT 'open',
  order_id uuid REFERENCES orders,
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX offers_one_open ON offers (listing_id, buyer_id) WHERE status = 'open';
CREATE INDEX offers_buyer ON offers (buyer_id) WHERE status = 'open';
CREATE INDEX offers_expiry ON offers (expires_at) WHERE status = 'open';
