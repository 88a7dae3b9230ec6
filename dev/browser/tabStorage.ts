import type { SessionStorage } from '../../src/services/session/sessionService';

/** Keys in `sessionStorage`, which is per tab, so that two tabs can hold two accounts. */
export const TAB_STORAGE_KEYS = { session: 'turpai.session', apiUrl: 'turpai.apiUrl' };

export const tabSessionStorage: SessionStorage = {
  readSession: async () => JSON.parse(sessionStorage.getItem(TAB_STORAGE_KEYS.session) ?? 'null'),
  writeSession: async (session) =>
    sessionStorage.setItem(TAB_STORAGE_KEYS.session, JSON.stringify(session)),
  async removeSession() {
    sessionStorage.removeItem(TAB_STORAGE_KEYS.session);
    // The address bar would otherwise act as a link for the next account.
    history.replaceState(null, '', '/');
  },
};
