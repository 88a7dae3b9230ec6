import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** Keeps the stored user in sync with changes made on other devices. */
export function useUserRefresh(): void {
  const { api, session } = useServices();
  useQuery({
    queryKey: ['users', 'me'],
    async queryFn() {
      const initialSession = session.getSession();
      const user = await api.users.getCurrentUser();
      // A save that finished during the request is newer than this response.
      if (session.getSession() === initialSession) await session.updateUser(user);
      return user;
    },
    notifyOnChangeProps: [],
  });
}
