CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  shop_id uuid NOT NULL REFERENCES shops,
  customer_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text CHECK (char_length(text) BETWEEN 10 AND 1000),
  reply text CHECK (char_length(reply) BETWEEN 1 AND 1000),
  hidden boolean NOT NULL DEFAULT false,
  -- Set while a report awaits a verifier.
  reported_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  -- A deleted review keeps its row, so that writing it again amounts to an edit.
  deleted_at timestamptz(3),
  is_visible boolean NOT NULL GENERATED ALWAYS AS (NOT hidden AND deleted_at IS NULL) STORED,
  CHECK ((deleted_at IS NULL) = (text IS NOT NULL))
);
CREATE INDEX reviews_by_shop ON reviews (shop_id, created_at, id) WHERE is_visible;
CREATE INDEX reviews_by_shop_and_stars ON reviews (stars, shop_id, created_at, id) WHERE is_visible;
CREATE INDEX reviews_reported ON reviews (reported_at, id) WHERE reported_at IS NOT NULL;
