import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

interface NotificationSummary {
  unreadCount: number;
  unreadOrderCount: number;
  latestId: string | undefined;
}

export function useNotificationSummary(): NotificationSummary {
  const { api } = useServices();
  const { role } = useCurrentUser();
  const { data } = useResource(
    ['notifications', 'summary'],
    () => api.notifications.listNotifications({ limit: 1 }),
    { enabled: role !== 'verifier' },
  );
  return {
    unreadCount: data?.unreadCount ?? 0,
    unreadOrderCount: data?.unreadOrderCount ?? 0,
    latestId: data?.items[0]?.id,
  };
}
