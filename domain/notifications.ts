import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema, type Page } from './wire';

export type NotificationKind =
  | 'order_booked'
  | 'order_status'
  | 'order_due_date'
  | 'order_measurements'
  | 'review_received'
  | 'review_reply'
  | 'shop_decision';

export interface UserNotification {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** Set on the `order_*` kinds. */
  orderId: string | null;
  shopId: string;
  createdAt: string;
  readAt: string | null;
}

export interface NotificationPage extends Page<UserNotification> {
  unreadCount: number;
  /** How many orders have an unread notification: the Orders tab's badge. */
  unreadOrderCount: number;
}

export const notificationSelectionSchema = z.union(
  [
    z.object({ ids: z.array(idSchema).max(LIMITS.pageSize) }),
    z.object({ orderId: idSchema }),
    z.object({ all: z.literal(true) }),
  ],
  `Give up to ${LIMITS.pageSize} ids, an orderId or all: true.`,
);
export type NotificationSelection = z.output<typeof notificationSelectionSchema>;
