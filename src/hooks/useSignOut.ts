import { useServices } from '../context/ServicesContext';
import { clearAccount } from '../services/session/clearAccount';
import { useAction, type Action } from './useAction';
import { useCurrentUser } from './useCurrentUser';

export function useSignOut(): Action<void> {
  const services = useServices();
  const user = useCurrentUser();
  return useAction(async () => {
    // Signing out must work offline. The discarded token then expires on the server by itself.
    void services.push.unregister().catch(() => undefined);
    await services.api.auth.signOut().catch(() => undefined);
    await clearAccount(services, user.id);
  });
}
