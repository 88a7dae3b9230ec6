import type { UserNotification } from '../../domain/notifications';
import { useAppNavigation } from './useAppNavigation';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

/** Returns a function that marks a notification read and opens its subject. */
export function useOpenNotification(): (notification: UserNotification) => void {
  const navigation = useAppNavigation();
  const markRead = useMarkNotificationsRead();

  return ({ id, kind, orderId, shopId, readAt }) => {
    if (readAt === null) markRead({ ids: [id] });
    if (orderId) navigation.navigate('OrderDetail', { orderId });
    else if (kind === 'shop_decision')
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    else navigation.navigate('ShopProfile', { shopId });
  };
}
