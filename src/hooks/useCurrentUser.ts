import type { User } from '../../domain/users';
import { useSession } from './useSession';

/** For signed-in screens, which unmount in the same render that ends the session. */
export function useCurrentUser(): User {
  const session = useSession();
  if (!session) throw new Error('useCurrentUser was called without a session.');
  return session.user;
}
