CREATE TABLE media (
  id uuid PRIMARY KEY,
  url text NOT NULL UNIQUE GENERATED ALWAYS AS ('/media/' || id::text) STORED,
  uploader_id uuid NOT NULL REFERENCES users,
  -- At this time the image is deleted, or renewed if a record references it.
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX media_by_uploader ON media (uploader_id);
CREATE INDEX media_by_expiry ON media (expires_at);
