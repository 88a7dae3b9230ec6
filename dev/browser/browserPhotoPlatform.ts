import type { PhotoPlatform } from '../../src/services/photos/photoService';

/** A browser has no photo permission. Setting this `sessionStorage` key simulates a denial. */
export const PHOTOS_DENIED_KEY = 'turpai-dev:photos-denied';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps a photo inside its own data URL, so it survives a reload and leaves no file to delete. */
export const browserPhotoPlatform: PhotoPlatform = {
  requestPermission: async () => sessionStorage.getItem(PHOTOS_DENIED_KEY) === null,
  getByteCount: async (uri) => (await fetchBlob(uri)).size,

  async persistPhoto(temporaryUri) {
    // The fragment keeps the URIs distinct when the same photo is picked twice.
    return `${await readAsDataUrl(await fetchBlob(temporaryUri))}#${temporaryUri.slice(-12)}`;
  },

  async createUploadBody(localUri) {
    const body = new FormData();
    body.append('file', await fetchBlob(localUri), 'photo.jpg');
    return body;
  },

  deletePhoto: async () => {},
  deleteAccountPhotos: async () => {},
};
