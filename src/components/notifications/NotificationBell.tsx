import type { ReactElement } from 'react';
import { useNotificationSummary } from '../../hooks/notifications/useNotificationSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../IconButton';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const { unreadCount } = useNotificationSummary();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      variant="plain"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
