import { expect, test } from 'vitest';
import { createStorageService, getAccountKey } from '../../src/services/storage/storageService';
import { createMemoryStore } from '../support/memoryStorage';

test('a value is read back only with the format version that wrote it', async () => {
  const storage = createStorageService(createMemoryStore());
  await storage.writeValue('draft', 1, { text: 'قمیض' });
  expect(await storage.readValue('draft', 1)).toEqual({ text: 'قمیض' });
  expect(await storage.readValue('draft', 2)).toBeNull();
});

test.each(['{"formatVersion":1,"val', 'null', ''])(
  'the corrupt value %j reads as absent',
  async (json) => {
    const store = createMemoryStore();
    await store.setItem('draft', json);
    expect(await createStorageService(store).readValue('draft', 1)).toBeNull();
  },
);

test('removing one account’s data keeps the data of others', async () => {
  const store = createMemoryStore();
  const storage = createStorageService(store);
  await storage.writeValue(getAccountKey('user-1', 'queue'), 1, []);
  await storage.writeValue(getAccountKey('user-10', 'queue'), 1, []);
  await storage.removeAccountData('user-1');
  expect(await store.getAllKeys()).toEqual([getAccountKey('user-10', 'queue')]);
});
