CREATE TABLE measurement_profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  client_id text,
  label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 30),
  unit text NOT NULL CHECK (unit IN ('cm', 'in')),
  lengths jsonb NOT NULL,
  notes text NOT NULL CHECK (char_length(notes) <= 300),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (owner_id, client_id),
  CHECK (NOT lengths @? '$.* ? (@ < 1 || @ > 300)'),
  CHECK (unit = 'cm' OR NOT lengths @? '$.* ? (@ > 120)')
);
CREATE INDEX measurement_profiles_by_owner ON measurement_profiles (owner_id, created_at, id);

CREATE DOMAIN order_status AS text CHECK (VALUE IN (
  'requested', 'quoted', 'accepted', 'fabric_selection', 'cutting', 'stitching', 'fitting',
  'ready', 'delivered', 'cancelled', 'declined'
));

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  customer_id uuid NOT NULL REFERENCES users,
  shop_id uuid NOT NULL REFERENCES shops,
  client_id text NOT NULL,
  -- Distinguishes a retry from another booking that reuses the client_id.
  booking_hash text,

  category text NOT NULL CHECK (category = ANY (get_categories())),
  description text NOT NULL CHECK (char_length(description) <= 500),
  fabric_source text NOT NULL CHECK (fabric_source IN ('customer', 'shop')),
  measurement_snapshot jsonb,
  reference_photo_urls text[] NOT NULL DEFAULT '{}' CHECK (cardinality(reference_photo_urls) <= 5),
  wanted_by date,
  delivery text NOT NULL CHECK (delivery IN ('pickup', 'delivery')),
  delivery_note text CHECK (char_length(delivery_note) <= 300),

  status order_status NOT NULL DEFAULT 'requested',
  quote_pkr integer CHECK (quote_pkr BETWEEN 1 AND 100000000),
  due_date date,
  -- The on-time rate compares these two, both in the shop's calendar.
  accepted_due_date date,
  ready_date date,
  delivered_at timestamptz(3),

  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,

  is_active boolean NOT NULL
    GENERATED ALWAYS AS (status NOT IN ('delivered', 'cancelled', 'declined')) STORED,
  -- The workboard's sort key: requests first, then by due date, then orders without one.
  workboard_date date NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status = 'requested' THEN DATE '0001-01-01'
         ELSE coalesce(due_date, DATE '9999-12-31') END
  ) STORED,

  UNIQUE (customer_id, client_id),
  CHECK (quote_pkr IS NOT NULL OR status IN ('requested', 'cancelled', 'declined')),
  CHECK ((delivered_at IS NOT NULL) = (status = 'delivered'))
);
CREATE INDEX orders_by_customer ON orders (customer_id, is_active, updated_at, number);
CREATE INDEX orders_by_shop ON orders (shop_id, is_active, updated_at, number);
CREATE INDEX orders_on_workboard ON orders (shop_id, workboard_date, number)
  INCLUDE (status) WHERE is_active;
CREATE INDEX orders_by_delivery ON orders (shop_id, delivered_at) WHERE delivered_at IS NOT NULL;

CREATE TABLE order_history (
  order_id uuid NOT NULL REFERENCES orders,
  -- The order's version after this change.
  version integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('status', 'due_date', 'measurements')),
  status order_status NOT NULL,
  by_user_id uuid REFERENCES users,
  note text CHECK (char_length(note) <= 300),
  photo_url text REFERENCES media (url),
  quote_pkr integer,
  due_date date,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (order_id, version)
);
CREATE INDEX order_history_by_photo ON order_history (photo_url) WHERE photo_url IS NOT NULL;
