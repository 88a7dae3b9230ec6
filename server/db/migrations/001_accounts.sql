-- Timestamps have millisecond precision throughout, so they survive a round trip through
-- JavaScript and can be part of a cursor.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  phone text,
  role text CHECK (role IN ('customer', 'shop', 'verifier')),
  display_name text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 60),
  search_text text NOT NULL DEFAULT '',
  photo_url text,
  city text,
  push_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK (num_nonnulls(email, phone, deleted_at) = 1),
  CHECK ((role IS NULL) = (display_name = '') OR deleted_at IS NOT NULL)
);

-- Partial, so that erasing a contact is not a key update and does not block foreign key checks.
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX users_by_phone ON users (phone) WHERE phone IS NOT NULL;

CREATE TABLE sign_in_codes (
  contact_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web'))
);

-- The table layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
