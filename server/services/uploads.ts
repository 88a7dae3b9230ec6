import { randomUUID } from 'node:crypto';
import { deleteUnreferencedMedia, insertMedia, lockExpiredMedia } from '../db/media';
import { lockUser } from '../db/users';
import { encodeImage } from './imageEncoding';
import type { Services } from './services';

type UploadServices = Pick<Services, 'db' | 'mediaFiles' | 'getNow'>;

// A row is written before its files and deleted after them, so a crash never orphans a file.

export async function storeUpload(
  { db, mediaFiles, getNow }: UploadServices,
  uploaderId: string,
  upload: Buffer,
): Promise<{ url: string }> {
  const image = await encodeImage(upload);
  const id = randomUUID();
  const media = await insertMedia(db, id, uploaderId, getNow());
  try {
    await mediaFiles.write(id, image);
    // Throws if the account was deleted meanwhile, because that deletion missed these files.
    await lockUser(db, uploaderId);
  } catch (error) {
    await mediaFiles.remove(id);
    throw error;
  }
  return media;
}

/** Deletes expired images that no record references, optionally only one uploader's. */
export async function purgeExpiredUploads(
  { db, mediaFiles, getNow }: UploadServices,
  uploaderId?: string,
): Promise<void> {
  const now = getNow();
  let batchSize: number;
  do {
    batchSize = await db.runTransaction(async (tx) => {
      const expiredIds = await lockExpiredMedia(tx, now, uploaderId);
      for (const id of await deleteUnreferencedMedia(tx, expiredIds, now))
        await mediaFiles.remove(id);
      return expiredIds.length;
    });
  } while (batchSize > 0);
}

/** Runs after a commit, so a failure is only logged. The hourly job then retries. */
export async function purgeDeletedUserUploads(services: Services, userId: string): Promise<void> {
  await purgeExpiredUploads(services, userId).catch((error: unknown) =>
    services.logger.error({ err: error }, 'Purging the uploads of a deleted user failed'),
  );
}
