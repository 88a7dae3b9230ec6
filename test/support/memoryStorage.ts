import type { Session, SessionStorage } from '../../src/services/session/sessionService';
import type { KeyValueStore } from '../../src/services/storage/storageService';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemorySessionStorage(initialSession: Session | null = null): SessionStorage {
  let storedSession = initialSession;
  return {
    readSession: async () => storedSession,
    async writeSession(session) {
      storedSession = session;
    },
    async removeSession() {
      storedSession = null;
    },
  };
}
