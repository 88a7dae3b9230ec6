import type { NotificationKind, UserNotification } from '../../domain/notifications';
import { forceLeftToRight } from './textDirection';

/** These hold a person's own words. The others are English sentences that start with a name. */
const USER_WRITTEN_KINDS: NotificationKind[] = ['review_reply', 'shop_decision'];

export function formatNotificationBody({ kind, body }: UserNotification): string {
  return USER_WRITTEN_KINDS.includes(kind) ? body : forceLeftToRight(body);
}
