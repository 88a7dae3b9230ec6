import { beforeEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { LIMITS } from '../../domain/limits';
import { devicePhotoPlatform } from '../../src/services/photos/devicePhotoPlatform';
import { createPhotoService } from '../../src/services/photos/photoService';

// The file system is Expo's in-memory mock. Compression is covered by the browser tests.
jest.mock('expo-image-picker');
jest.mock('../../src/services/photos/compressPhoto', () => ({ compressPhoto: async (uri) => uri }));

const photos = createPhotoService(devicePhotoPlatform);
let fileCount = 0;

function pickPhoto(userId, byteCount = 10) {
  const file = new File(Paths.cache, `${++fileCount}.jpg`);
  file.write(new Uint8Array(byteCount));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: file.uri }] });
  return photos.pickPhotos(userId, 1);
}

beforeEach(() => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
});

test('a picked photo is stored outside the cache directory', async () => {
  const { localUris } = await pickPhoto('sana');

  expect(localUris).toEqual([expect.stringContaining(Paths.document.uri)]);
  expect(new File(localUris[0]).exists).toBe(true);
});

test('a photo over the size limit is rejected', async () => {
  expect(await pickPhoto('sana', LIMITS.imageBytes + 1)).toEqual({
    status: 'picked',
    localUris: [],
    rejections: ['tooLarge'],
  });
});

test('a denied permission is reported', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await pickPhoto('sana')).toEqual({ status: 'denied' });
});

test('a URI stored before the document directory moved still uploads its file', async () => {
  const [localUri] = (await pickPhoto('sana')).localUris;
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementationOnce(() => {});

  await photos.createUploadBody(localUri.replace(Paths.document.uri, 'file:///previous/'));

  expect(append).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: localUri, type: 'image/jpeg' }),
  );
});

test('deleting one account’s photos keeps another’s', async () => {
  const [deletedUri] = (await pickPhoto('sana')).localUris;
  const [keptUri] = (await pickPhoto('rafiq')).localUris;

  await photos.deleteAccountPhotos('sana');

  expect([new File(deletedUri).exists, new File(keptUri).exists]).toEqual([false, true]);
});
