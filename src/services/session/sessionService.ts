import type { SignInResult } from '../../../domain/auth';
import type { User } from '../../../domain/users';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';

export type Session = SignInResult;

/** After a sign-out only the token stays stored, until the server has revoked it. */
type StoredSession = Session | { signedOutToken: string };

export interface SessionStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  removeSession(): Promise<void>;
}

export interface SessionService {
  getSession: () => Session | null;
  onSessionChange: (listener: (session: Session | null) => void) => Unsubscribe;
  /** Loads the stored token and user, so that a cold start needs no connection. */
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Ends a session whose token the server has rejected. */
  endSession: () => Promise<void>;
  /** True if the last session ended through `endSession`. */
  wasRejected: () => boolean;
  /** Ends the session at the user's request. It needs no connection. */
  signOut: () => Promise<void>;
  /** Passes the token that `signOut` left, if any, to `revokeToken`, and then removes it. */
  revokeSignedOutToken: (revokeToken: (accessToken: string) => Promise<void>) => Promise<void>;
}

export function createSessionService(storage: SessionStorage): SessionService {
  const changes = createEmitter<Session | null>();
  let current: Session | null = null;
  let signedOutToken: string | null = null;
  let wasRejected = false;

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
    async restoreSession() {
      // An entry that cannot be decrypted, as after a restore to another phone, means signed out.
      const stored = await storage.readSession().catch(() => null);
      if (stored && 'signedOutToken' in stored) signedOutToken = stored.signedOutToken;
      else setSession(stored);
    },
    startSession,
    async updateUser(user) {
      // A response can arrive after its account has signed out.
      if (current?.user.id === user.id) await startSession({ ...current, user });
    },
    async endSession() {
      if (!current) return;
      wasRejected = true;
      setSession(null);
      await storage.removeSession();
    },
    wasRejected: () => wasRejected,
    async signOut() {
      signedOutToken = current?.accessToken ?? null;
      wasRejected = false;
      setSession(null);
      if (signedOutToken !== null) await storage.writeSession({ signedOutToken });
    },
    async revokeSignedOutToken(revokeToken) {
      if (signedOutToken === null) return;
      await revokeToken(signedOutToken);
      signedOutToken = null;
      if (!current) await storage.removeSession();
    },
  };
}
