import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** Shorter than any sign-in takes, as the next session replaces the stored token. */
const RETRY_DELAY_MS = 3000;

/** Revokes the token of the last sign-out on the server, retrying until that succeeds. */
export function useTokenRevocation(): void {
  const { api, session } = useServices();
  useQuery({
    queryKey: ['auth', 'revocation'],
    queryFn: () => session.revokeSignedOutToken(api.auth.signOut).then(() => null),
    retry: true,
    retryDelay: RETRY_DELAY_MS,
    notifyOnChangeProps: [],
  });
}
