import { expect, test, vi } from 'vitest';
import { createSessionService } from '../../src/services/session/sessionService';
import { createMemorySessionStorage } from '../support/memoryStorage';

const SESSION = { accessToken: 'token', user: { id: 'user-1', displayName: 'Sana' } };

async function restoreService(storage) {
  const service = createSessionService(storage);
  await service.restoreSession();
  return service;
}

test('an updated user survives a restart', async () => {
  const storage = createMemorySessionStorage(SESSION);
  const user = { id: 'user-1', displayName: 'Sana Mir' };
  await (await restoreService(storage)).updateUser(user);
  expect((await restoreService(storage)).getSession()).toEqual({ accessToken: 'token', user });
});

test('a late response for another account does not replace the user', async () => {
  const service = await restoreService(createMemorySessionStorage(SESSION));
  await service.updateUser({ id: 'user-2', displayName: 'Hamza' });
  expect(service.getSession()).toEqual(SESSION);
});

test('unreadable storage starts the app signed out', async () => {
  const service = await restoreService({
    readSession: () => Promise.reject(new Error('Could not decrypt the value.')),
  });
  expect(service.getSession()).toBeNull();
});

test('a sign-out leaves no user on the device', async () => {
  const storage = createMemorySessionStorage(SESSION);
  await (await restoreService(storage)).signOut();
  expect(await storage.readSession()).not.toHaveProperty('user');
  expect((await restoreService(storage)).getSession()).toBeNull();
});

test('a token whose revocation failed is revoked after a restart, and then removed', async () => {
  const storage = createMemorySessionStorage(SESSION);
  const service = await restoreService(storage);
  const revokeToken = vi.fn().mockRejectedValueOnce(new Error('No response.'));
  await service.signOut();
  await expect(service.revokeSignedOutToken(revokeToken)).rejects.toThrow();

  await (await restoreService(storage)).revokeSignedOutToken(revokeToken);

  expect(revokeToken.mock.calls).toEqual([['token'], ['token']]);
  expect(await storage.readSession()).toBeNull();
});

test('a 401 that follows a sign-out is not reported as a rejected session', async () => {
  const service = await restoreService(createMemorySessionStorage(SESSION));
  await service.signOut();
  await service.endSession();
  expect(service.wasRejected()).toBe(false);
});
