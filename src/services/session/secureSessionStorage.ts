import * as SecureStore from 'expo-secure-store';
import type { SessionStorage } from './sessionService';

const SESSION_KEY = 'session.v1';
// Readable when iOS launches the app on a locked phone, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  async readSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  removeSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
