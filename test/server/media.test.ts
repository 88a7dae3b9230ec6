import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS } from '../../domain/dates';
import { LIMITS } from '../../domain/limits';
import { runScheduledJobs } from '../../server/services/scheduledJobs';
import {
  buildShopProfile,
  createCustomer,
  createImage,
  createOrder,
  createParties,
  createShopOwner,
  createUploadForm,
  createVerifier,
  decideOnShop,
  uploadImage,
} from '../support/factories';
import { getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

describe('an upload', () => {
  let uploader;
  beforeAll(async () => void (uploader = await createCustomer(server)));

  const postUpload = (bytes) => uploader.post('/media', createUploadForm(bytes));

  async function getStoredMetadata(image, query = '') {
    const { url } = await getBody(postUpload(await image.toBuffer()));
    return sharp(await getBody(uploader.get(url + query))).metadata();
  }

  test('stored sideways is turned upright and reduced to a 1600 px long edge', async () => {
    const metadata = await getStoredMetadata(
      createImage(1800, 1200).withMetadata({ orientation: 6 }).jpeg(),
    );
    expect([metadata.width, metadata.height, metadata.orientation]).toEqual([
      1067,
      1600,
      undefined,
    ]);
  });

  test('keeps a small size and loses its GPS tags', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 33/1 0/1' } };
    const metadata = await getStoredMetadata(createImage(640, 480).withExif(exif).jpeg());
    expect([metadata.width, metadata.height, metadata.exif]).toEqual([640, 480, undefined]);
  });

  test.each(['png', 'webp'])('in %s format has a 320 px thumbnail', async (format) => {
    const metadata = await getStoredMetadata(createImage(640, 480).toFormat(format), '?w=320');
    expect([metadata.format, metadata.width]).toEqual(['jpeg', 320]);
  });

  test.each([
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['an empty file', () => ''],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
  ])('of %s is refused as unsupported', async (_name, getBytes) => {
    expect((await postUpload(await getBytes())).status).toBe(415);
  });

  test('over 10 MB is refused with the limit', async () => {
    expect((await postUpload(Buffer.alloc(LIMITS.imageBytes + 1))).body.message).toContain('10 MB');
  });

  test('over 64 megapixels is refused with the limit', async () => {
    const pixelBomb = await createImage(8200, 8000)
      .toColourspace('b-w')
      .png({ compressionLevel: 1 })
      .toBuffer();
    expect((await postUpload(pixelBomb)).body.message).toContain('64 megapixels');
  });
});

describe('an image', () => {
  // Each function stores a new upload in one kind of record and returns its URL.
  const attachers = {
    async 'no record'({ customer }) {
      return uploadImage(customer);
    },
    async 'a pending change'({ owner }) {
      const url = await uploadImage(owner);
      await getBody(owner.put('/shops/mine', buildShopProfile({ photoUrls: [url] })));
      return url;
    },
    async 'a listed shop'({ owner }) {
      const url = await attachers['a pending change']({ owner });
      await decideOnShop(server, owner.shop.id, 'approve');
      return url;
    },
    async 'a booking'(parties) {
      const url = await uploadImage(parties.customer);
      await createOrder(parties, { referencePhotoUrls: [url] });
      return url;
    },
    async 'an order’s history'(parties) {
      const photoUrl = await uploadImage(parties.owner);
      const { id, version } = await createOrder(parties);
      await getBody(
        parties.owner.post(`/orders/${id}/status`, { status: 'declined', version, photoUrl }),
      );
      return photoUrl;
    },
    async 'a customer’s account'(parties) {
      const photoUrl = await uploadImage(parties.customer);
      await getBody(parties.customer.patch('/users/me', { photoUrl }));
      await createOrder(parties);
      return photoUrl;
    },
  };

  test.each([
    ['no record', ['customer']],
    ['a pending change', ['owner', 'verifier']],
    [
      'a listed shop',
      ['customer', 'owner', 'verifier', 'otherCustomer', 'otherOwner', 'anonymous'],
    ],
    ['a booking', ['customer', 'owner']],
    ['an order’s history', ['customer', 'owner']],
    ['a customer’s account', ['customer', 'owner']],
  ])('in %s is readable by %j', async (record, expectedReaders) => {
    const parties = await createParties(server);
    const url = await attachers[record](parties);
    const clients = {
      ...parties,
      verifier: await createVerifier(server),
      otherCustomer: await createCustomer(server),
      otherOwner: await createShopOwner(server),
      anonymous: server.anonymous,
    };
    const readers = [];
    for (const [name, client] of Object.entries(clients)) {
      if ((await client.get(url)).status === 200) readers.push(name);
    }
    expect(readers).toEqual(expectedReaders);
  });

  test.each([
    ['no record', 6, 2],
    ['no record', 8, 0],
    ...Object.keys(attachers)
      .slice(1)
      .map((record) => [record, 8, 2]),
  ])('in %s has, after %d days, %d files', async (record, dayCount, expectedFileCount) => {
    const url = await attachers[record](await createParties(server));
    server.clock.advanceBy(dayCount * DAY_MS);
    await runScheduledJobs(server.services);
    const fileNames = await readdir(server.mediaDirectory);
    expect(fileNames.filter((name) => name.startsWith(basename(url)))).toHaveLength(
      expectedFileCount,
    );
  });
});
