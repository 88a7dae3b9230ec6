CREATE FUNCTION get_categories() RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN ARRAY[
  'bridal_formal', 'mens_suits_kurta_shalwar', 'womens_dresses_lawn', 'kids_uniforms',
  'alterations_repairs', 'boutique_custom', 'embroidery_designer'
];

CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users,

  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
  type text NOT NULL CHECK (type IN ('tailor', 'boutique')),
  categories text[] NOT NULL CHECK (categories <> '{}' AND categories <@ get_categories()),
  description text NOT NULL CHECK (char_length(description) <= 1000),
  photo_urls text[] NOT NULL CHECK (cardinality(photo_urls) <= 12),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  area_label text NOT NULL CHECK (char_length(area_label) <= 120),
  hours json NOT NULL,
  display_phone text,
  booked_until date,

  -- Derived from the profile whenever it is written.
  geohash text COLLATE "C" NOT NULL,
  time_zone text NOT NULL,
  search_text text NOT NULL,

  verification text NOT NULL CHECK (verification IN ('pending', 'verified', 'rejected', 'revoked')),
  reject_reason text,
  pending_change jsonb CHECK (pending_change IS NULL OR verification = 'verified'),
  submitted_at timestamptz(3),

  -- The running sums of reviews and orders; see ShopTally.
  star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}' CHECK (cardinality(star_counts) = 5),
  recent_star_points integer NOT NULL DEFAULT 0,
  recent_delivery_count integer NOT NULL DEFAULT 0 CHECK (recent_delivery_count >= 0),
  due_order_count integer NOT NULL DEFAULT 0,
  on_time_order_count integer NOT NULL DEFAULT 0,
  -- The events (visible reviews and deliveries) on either side of the trending window's start.
  -- The recent_* sums are exact for as long as the start stays between the two.
  newest_expired_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  oldest_recent_at timestamptz(3),

  -- The scores, derived from those sums.
  rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  rating_avg double precision NOT NULL DEFAULT 0,
  rating_score double precision NOT NULL DEFAULT 0,
  trending_score double precision NOT NULL DEFAULT 0,
  on_time_rate double precision CHECK (on_time_rate BETWEEN 0 AND 1),

  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  CHECK (on_time_order_count BETWEEN 0 AND due_order_count),
  CHECK ((submitted_at IS NOT NULL) = (verification = 'pending' OR pending_change IS NOT NULL))
);
CREATE INDEX shops_in_queue ON shops (submitted_at, id) WHERE submitted_at IS NOT NULL;
CREATE INDEX shops_by_verification ON shops (verification, updated_at, id) INCLUDE (search_text);
CREATE INDEX shops_by_newest_expired ON shops (newest_expired_at);
CREATE INDEX shops_by_oldest_recent ON shops (oldest_recent_at);

CREATE TABLE shop_decisions (
  shop_id uuid NOT NULL REFERENCES shops,
  shop_version integer NOT NULL,
  verifier_id uuid NOT NULL REFERENCES users,
  decision text NOT NULL CHECK (decision IN ('approve', 'reject', 'revoke')),
  reason text,
  decided_at timestamptz(3) NOT NULL,
  PRIMARY KEY (shop_id, shop_version),
  CHECK ((decision = 'approve') = (reason IS NULL))
);
