import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '../../../domain/limits';
import { compressPhoto } from './compressPhoto';

export type PhotoRejection = 'unreadable' | 'tooLarge';

type PickResult =
  | { status: 'denied' }
  /** Both lists are empty if the user cancelled. */
  | { status: 'picked'; localUris: string[]; rejections: PhotoRejection[] };

interface LocalPhotoFiles {
  createUploadBody(localUri: string): Promise<FormData>;
  /** Does nothing if the file is already gone. */
  deletePhoto(localUri: string): Promise<void>;
  deleteAccountPhotos(userId: string): Promise<void>;
}

/** The permission and the file system beneath `PhotoService`. */
export interface PhotoPlatform extends LocalPhotoFiles {
  requestPermission(): Promise<boolean>;
  getByteCount(uri: string): Promise<number>;
  /** Moves a temporary file to storage that survives a restart, and resolves to its new URI. */
  persistPhoto(temporaryUri: string, userId: string): Promise<string>;
}

export interface PhotoService extends LocalPhotoFiles {
  /** The photos are compressed, and stay on the device until they are deleted. */
  pickPhotos(userId: string, limit: number): Promise<PickResult>;
}

export function createPhotoService(platform: PhotoPlatform): PhotoService {
  async function pickPhotos(userId: string, limit: number): Promise<PickResult> {
    if (!(await platform.requestPermission())) return { status: 'denied' };
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
    });

    const localUris: string[] = [];
    const rejections: PhotoRejection[] = [];
    // Older pickers ignore `selectionLimit`. Decoding one photo at a time bounds the memory used.
    for (const asset of assets?.slice(0, limit) ?? []) {
      const compressedUri = await compressPhoto(asset.uri).catch(() => null);
      if (compressedUri === null) {
        rejections.push('unreadable');
      } else if ((await platform.getByteCount(compressedUri)) > LIMITS.imageBytes) {
        rejections.push('tooLarge');
      } else {
        localUris.push(await platform.persistPhoto(compressedUri, userId));
      }
    }
    return { status: 'picked', localUris, rejections };
  }

  const { createUploadBody, deletePhoto, deleteAccountPhotos } = platform;
  return { pickPhotos, createUploadBody, deletePhoto, deleteAccountPhotos };
}
