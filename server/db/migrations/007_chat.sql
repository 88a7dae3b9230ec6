CREATE TABLE threads (
  id text COLLATE "C" PRIMARY KEY,
  customer_id uuid NOT NULL REFERENCES users,
  shop_id uuid NOT NULL REFERENCES shops
);

CREATE TABLE messages (
  thread_id text COLLATE "C" NOT NULL REFERENCES threads,
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  text text,
  image_url text REFERENCES media (url),
  PRIMARY KEY (thread_id, seq)
);
CREATE INDEX messages_by_image ON messages (image_url) WHERE image_url IS NOT NULL;
