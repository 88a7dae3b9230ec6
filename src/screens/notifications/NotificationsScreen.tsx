import type { ReactElement } from 'react';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useAction } from '../../hooks/useAction';
import { usePagedList } from '../../hooks/usePagedList';

export function NotificationsScreen(): ReactElement {
  const { api } = useServices();
  const openNotification = useOpenNotification();
  const list = usePagedList(['notifications', 'list'], (cursor) =>
    api.notifications.listNotifications({ cursor }),
  );
  const markAllRead = useAction(() => api.notifications.markRead({ all: true }), {
    invalidates: [['notifications']],
  });
  const hasUnread = Boolean(list.firstPage?.unreadCount);

  return (
    <Screen>
      <DetailHeader
        title="Notifications"
        right={
          hasUnread && (
            <IconButton
              icon="checkmark-done"
              label="Mark all as read"
              disabled={markAllRead.isPending}
              onPress={markAllRead.run}
            />
          )
        }
      />
      <OfflineBanner />
      <PagedList
        list={list}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<SkeletonList photoSize={40} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            hint="Updates about your orders and reviews will show here."
          />
        }
      />
    </Screen>
  );
}
