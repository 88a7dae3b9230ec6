import type { SignInResult } from '../../../domain/auth';
import type { User } from '../../../domain/users';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';

export type Session = SignInResult;

export interface SessionStorage {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  removeSession(): Promise<void>;
}

export interface SessionService {
  getSession: () => Session | null;
  onSessionChange: (listener: (session: Session | null) => void) => Unsubscribe;
  /** Loads the stored token and user, so that a cold start needs no connection. */
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  endSession: () => Promise<void>;
}

export function createSessionService(storage: SessionStorage): SessionService {
  const changes = createEmitter<Session | null>();
  let current: Session | null = null;

  function setSession(session: Session | null): void {
    current = session;
    changes.emit(session);
  }

  function startSession(session: Session): Promise<void> {
    setSession(session);
    return storage.writeSession(session);
  }

  return {
    getSession: () => current,
    onSessionChange: changes.subscribe,
    // An entry that cannot be decrypted, as after a restore to another phone, means signed out.
    restoreSession: async () => setSession(await storage.readSession().catch(() => null)),
    startSession,
    async updateUser(user) {
      // A response can arrive after its account has signed out.
      if (current?.user.id === user.id) await startSession({ ...current, user });
    },
    endSession() {
      setSession(null);
      return storage.removeSession();
    },
  };
}
