import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { NotificationSelection } from '../../../domain/notifications';
import { useServices } from '../../context/ServicesContext';

/** Unlike `useAction`, calls may overlap and a failure is silent: the badge simply stays. */
export function useMarkNotificationsRead(): (selection: NotificationSelection) => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.notifications.markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  }).mutate;
}
