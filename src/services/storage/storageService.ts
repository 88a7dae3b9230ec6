/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface StorageService {
  /** Resolves to null if `key` is absent, corrupt or was written with another `formatVersion`. */
  readValue<Value>(key: string, formatVersion: number): Promise<Value | null>;
  writeValue(key: string, formatVersion: number, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  /** Removes every key that `getAccountKey` built for `userId`. */
  removeAccountData(userId: string): Promise<void>;
}

export function getAccountKey(userId: string, name: string): string {
  return `account/${userId}/${name}`;
}

function parseStoredValue<Value>(json: string, formatVersion: number): Value | null {
  try {
    const stored: { formatVersion: number; value: Value } = JSON.parse(json);
    return stored.formatVersion === formatVersion ? stored.value : null;
  } catch {
    return null;
  }
}

export function createStorageService(store: KeyValueStore): StorageService {
  return {
    async readValue(key, formatVersion) {
      const json = await store.getItem(key);
      return json === null ? null : parseStoredValue(json, formatVersion);
    },
    writeValue: (key, formatVersion, value) =>
      store.setItem(key, JSON.stringify({ formatVersion, value })),
    removeValue: (key) => store.multiRemove([key]),
    async removeAccountData(userId) {
      const prefix = getAccountKey(userId, '');
      const keys = await store.getAllKeys();
      await store.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
