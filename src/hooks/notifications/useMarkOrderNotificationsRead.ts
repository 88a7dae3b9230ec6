import { useEffect } from 'react';
import { useIsOffline } from '../useIsOffline';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';
import { useNotificationSummary } from './useNotificationSummary';

/** Marks the order's notifications read while the screen is visible, new arrivals included. */
export function useMarkOrderNotificationsRead(orderId: string): void {
  const markRead = useMarkNotificationsRead();
  const { unreadOrderCount, latestId } = useNotificationSummary();
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const shouldMark = isVisible && !isOffline && unreadOrderCount > 0;

  useEffect(() => {
    if (shouldMark) markRead({ orderId });
  }, [shouldMark, orderId, latestId, markRead]);
}
