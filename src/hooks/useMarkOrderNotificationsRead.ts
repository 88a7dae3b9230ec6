import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsOffline } from './useIsOffline';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useNotificationSummary } from './useNotificationSummary';

/** Marks the order's notifications read while the screen is visible. A failure leaves the badge. */
export function useMarkOrderNotificationsRead(orderId: string): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { unreadOrderCount, latestId } = useNotificationSummary();
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const shouldMark = isVisible && !isOffline && unreadOrderCount > 0;

  // `useAction` would ignore the call for a notification that arrives during the previous one.
  const { mutate: markRead } = useMutation({
    mutationFn: api.notifications.markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });

  useEffect(() => {
    if (shouldMark) markRead({ orderId });
  }, [shouldMark, orderId, latestId, markRead]);
}
