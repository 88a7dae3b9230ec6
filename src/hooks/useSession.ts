import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Session } from '../services/session/sessionService';

export function useSession(): Session | null {
  const { session } = useServices();
  return useSyncExternalStore(session.onSessionChange, session.getSession);
}
