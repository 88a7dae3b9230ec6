import { useServices } from '../context/ServicesContext';
import { clearAccount } from '../services/session/clearAccount';
import { useAction, type Action } from './useAction';
import { useCurrentUser } from './useCurrentUser';

export function useSignOut(): Action<void> {
  const services = useServices();
  const user = useCurrentUser();
  return useAction(async () => {
    // Signing out must work offline. `useTokenRevocation` tells the server afterwards.
    void services.push.unregister().catch(() => undefined);
    await clearAccount(services, user.id);
  });
}
