import type { Services } from '../services';

/** Signs out and removes what `userId` stored on this device. A 401 keeps that data. */
export async function clearAccount(services: Services, userId: string): Promise<void> {
  // This comes first, so that no screen or queue is left to write the data again.
  await services.session.signOut();
  await Promise.all([
    services.storage.removeAccountData(userId),
    services.photos.deleteAccountPhotos(userId),
  ]);
}
