import { getAccountKey } from '../storage/storageService';
import type { ChatContext } from './chatContext';

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  /** Resolves to whether the value was stored. */
  write(value: Value): Promise<boolean>;
  remove(): Promise<void>;
}

/** One stored value of the account's chat. Nothing rejects, so chat keeps working on a full disk. */
export function openStoredValue<Value>(
  { storage, userId, signal }: ChatContext,
  name: string,
): StoredValue<Value> {
  const key = getAccountKey(userId, `chat/${name}`);
  return {
    read: () => storage.readValue<Value>(key, FORMAT_VERSION).catch(() => null),
    async write(value) {
      // A late write would recreate data that signing out has just removed.
      if (signal.aborted) return false;
      return storage.writeValue(key, FORMAT_VERSION, value).then(
        () => true,
        () => false,
      );
    },
    remove: () => storage.removeValue(key).catch(() => undefined),
  };
}
