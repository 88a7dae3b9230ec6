CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Keeps the order of notifications created within one millisecond.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- The user whose name or words the text may quote.
  actor_id uuid REFERENCES users,
  kind text NOT NULL CHECK (kind IN (
    'order_booked', 'order_status', 'order_due_date', 'order_measurements',
    'review_received', 'review_reply', 'shop_decision'
  )),
  title text NOT NULL,
  body text NOT NULL,
  order_id uuid REFERENCES orders,
  shop_id uuid NOT NULL REFERENCES shops,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, sequence_number);
CREATE INDEX notifications_unread ON notifications (user_id, order_id) WHERE read_at IS NULL;
CREATE INDEX notifications_by_actor ON notifications (actor_id);
