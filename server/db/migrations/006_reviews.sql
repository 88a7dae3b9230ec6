CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  shop_id uuid NOT NULL REFERENCES shops,
  customer_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text CHECK (char_length(text) BETWEEN 10 AND 1000),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  -- A deleted review keeps its row, so that writing it again keeps created_at and hidden.
  deleted_at timestamptz(3),
  CHECK ((deleted_at IS NULL) = (text IS NOT NULL))
);
