import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import type { UserNotification } from '../../../domain/notifications';
import { useAppNavigation } from '../useAppNavigation';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

/** Returns a function that marks a notification read and opens its subject. */
export function useOpenNotification(): (notification: UserNotification) => void {
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);
  const markRead = useMarkNotificationsRead();

  function openOrder(orderId: string): void {
    const { name, params = {} } = container?.getCurrentRoute() ?? {};
    if (name === 'OrderDetail' && 'orderId' in params && params.orderId === orderId) return;
    // `navigate` would replace an order that is on screen, and discard what was typed in its sheet.
    navigation.dispatch(StackActions.push('OrderDetail', { orderId }));
  }

  return ({ id, kind, orderId, shopId, readAt }) => {
    if (readAt === null) markRead({ ids: [id] });
    if (orderId) openOrder(orderId);
    else if (kind === 'shop_decision')
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    else navigation.navigate('ShopProfile', { shopId });
  };
}
