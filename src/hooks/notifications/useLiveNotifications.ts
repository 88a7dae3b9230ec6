import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { UserNotification } from '../../../domain/notifications';
import { useServices } from '../../context/ServicesContext';
import { formatNotificationBody } from '../../utils/notificationText';
import { showToast } from '../../utils/toast';
import { useCurrentUser } from '../useCurrentUser';
import { useOpenNotification } from './useOpenNotification';

// The prefixes of the query keys that a notification outdates.
const COMMON_KEYS = [['notifications'], ['myShop']];
const ORDER_KEYS = [['orders']];
const SHOP_KEYS = [['shops', 'detail'], ['reviews']];

/** Registers the device. Then each notification shows a toast and updates the open screens. */
export function useLiveNotifications(): void {
  const { push } = useServices();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  // As a query, a registration that failed offline is repeated when the connection returns.
  useQuery({
    queryKey: ['deviceToken'],
    queryFn: () => push.register(user.id).then(() => null),
    enabled: user.role !== 'verifier',
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });

  const reloadQueries = useEffectEvent((queryKeys: QueryKey[]) => {
    [...COMMON_KEYS, ...queryKeys].forEach(async (queryKey) => {
      // Invalidation alone would reuse a first load that is in flight, which can predate the change.
      await queryClient.cancelQueries({ queryKey, type: 'active' });
      await queryClient.invalidateQueries({ queryKey });
    });
  });

  const handleNotification = useEffectEvent((notification: UserNotification) => {
    reloadQueries(notification.orderId ? ORDER_KEYS : SHOP_KEYS);
    if (!user.pushEnabled) return;
    showToast(notification.title, {
      type: 'info',
      detail: formatNotificationBody(notification),
      onPress: () => openNotification(notification),
    });
  });

  useEffect(() => push.onNotification((notification) => handleNotification(notification)), [push]);
  useEffect(() => push.onConnect(() => reloadQueries([...ORDER_KEYS, ...SHOP_KEYS])), [push]);
}
