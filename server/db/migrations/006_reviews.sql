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

CREATE INDEX orders_by_delivery ON orders (shop_id, delivered_at) WHERE delivered_at IS NOT NULL;

-- The running sums behind a shop's scores; see ShopTally.
ALTER TABLE shops
  ADD recent_star_points integer NOT NULL DEFAULT 0,
  ADD due_order_count integer NOT NULL DEFAULT 0,
  ADD on_time_order_count integer NOT NULL DEFAULT 0,
  -- The events (visible reviews and deliveries) on either side of the trending window's start.
  -- The recent_* sums are exact for as long as the start stays between the two.
  ADD newest_expired_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  ADD oldest_recent_at timestamptz(3),
  ADD CHECK (on_time_order_count BETWEEN 0 AND due_order_count);
CREATE INDEX shops_by_newest_expired ON shops (newest_expired_at);
CREATE INDEX shops_by_oldest_recent ON shops (oldest_recent_at);
