import { Directory, File, Paths } from 'expo-file-system';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { PhotoPlatform } from './photoService';

function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

/** iOS relocates the document directory on an app update, so only the end of a URI is stable. */
function resolvePhotoFile(localUri: string): File {
  const userId = Paths.basename(Paths.dirname(localUri));
  return new File(getAccountDirectory(userId), Paths.basename(localUri));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const devicePhotoPlatform: PhotoPlatform = {
  requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  getByteCount: async (uri) => new File(uri).size,

  async persistPhoto(temporaryUri, userId) {
    const directory = getAccountDirectory(userId);
    directory.create({ intermediates: true, idempotent: true });
    const destination = new File(directory, Paths.basename(temporaryUri));
    await new File(temporaryUri).move(destination);
    return destination.uri;
  },

  async createUploadBody(localUri) {
    const { uri, name } = resolvePhotoFile(localUri);
    const body = new FormData();
    // React Native streams a part of this shape from disk; the DOM typings do not know it.
    body.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
    return body;
  },

  deletePhoto: async (localUri) => deleteIfPresent(resolvePhotoFile(localUri)),
  deleteAccountPhotos: async (userId) => deleteIfPresent(getAccountDirectory(userId)),
};
