import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { UserNotification } from '../../domain/notifications';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../utils/toast';
import { useCurrentUser } from './useCurrentUser';
import { useOpenNotification } from './useOpenNotification';

// The first elements of the query keys that each kind of notification outdates.
const ORDER_RESOURCES = ['notifications', 'myShop', 'orders'];
const SHOP_RESOURCES = ['notifications', 'myShop', 'shops', 'reviews'];
const ALL_RESOURCES = [...new Set([...ORDER_RESOURCES, ...SHOP_RESOURCES])];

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

  const reloadResources = useEffectEvent((resources: string[]) => {
    resources.forEach(async (resource) => {
      // Invalidation alone would reuse a first load that is in flight, which can predate the change.
      await queryClient.cancelQueries({ queryKey: [resource], type: 'active' });
      await queryClient.invalidateQueries({ queryKey: [resource] });
    });
  });

  const handleNotification = useEffectEvent((notification: UserNotification) => {
    reloadResources(notification.orderId ? ORDER_RESOURCES : SHOP_RESOURCES);
    if (!user.pushEnabled) return;
    showToast(notification.title, {
      type: 'info',
      detail: notification.body,
      onPress: () => openNotification(notification),
    });
  });

  useEffect(() => push.onNotification((notification) => handleNotification(notification)), [push]);
  useEffect(() => push.onConnect(() => reloadResources(ALL_RESOURCES)), [push]);
}
