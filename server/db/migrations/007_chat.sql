CREATE TABLE threads (
  id text COLLATE "C" PRIMARY KEY,
  customer_id uuid NOT NULL REFERENCES users,
  shop_id uuid NOT NULL REFERENCES shops,
  owner_id uuid NOT NULL REFERENCES users,

  -- No index covers these, and pages keep free space, so that their updates are heap-only.
  last_seq integer NOT NULL,
  last_message_at timestamptz(3) NOT NULL,
  customer_read_seq integer NOT NULL DEFAULT 0,
  owner_read_seq integer NOT NULL DEFAULT 0,
  blocked_by uuid[] NOT NULL DEFAULT '{}',
  is_read_only boolean NOT NULL DEFAULT false,
  CHECK (last_seq >= greatest(1, customer_read_seq, owner_read_seq))
) WITH (fillfactor = 50);
CREATE INDEX threads_by_customer ON threads (customer_id, shop_id);
CREATE INDEX threads_by_owner ON threads (owner_id);

CREATE TABLE messages (
  thread_id text COLLATE "C" NOT NULL REFERENCES threads,
  seq integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES users,
  client_id text COLLATE "C" NOT NULL,
  type text NOT NULL,
  -- Both are null once the sender has deleted their account.
  text text CHECK (char_length(text) BETWEEN 1 AND 4000),
  image_url text REFERENCES media (url),
  order_id uuid REFERENCES orders,
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (thread_id, seq),
  CONSTRAINT messages_by_client_id UNIQUE (sender_id, client_id),
  CHECK (type = 'text' AND image_url IS NULL OR type = 'image' AND text IS NULL)
);
CREATE INDEX messages_by_image ON messages (image_url) WHERE image_url IS NOT NULL;

-- A NOTIFY payload must be under 8,000 bytes, so a long event is sent in parts of 1,900
-- characters, the last one on live_events. A transaction's payloads arrive together and in order.
-- Each starts with a UUID, because PostgreSQL drops a payload that repeats within a transaction.
CREATE FUNCTION publish_live_event(event json) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  remainder text := event;
BEGIN
  WHILE octet_length(remainder) > 7600 LOOP
    PERFORM pg_notify('live_event_parts', gen_random_uuid() || left(remainder, 1900));
    remainder := substr(remainder, 1901);
  END LOOP;
  PERFORM pg_notify('live_events', gen_random_uuid() || remainder);
END
$$;
