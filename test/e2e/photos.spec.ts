import sharp from 'sharp';
import { PHOTOS_DENIED_KEY } from '../../dev/browser/browserPhotoPlatform';
import {
  createCustomer,
  createImage,
  createShopOwner,
  decideOnShop,
  uploadImage,
} from '../support/factories';
import { getBody } from '../support/httpClient';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photos';

async function saveAndGetPhotoUrls(page, owner) {
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Saved and sent for verification')).toBeVisible();
  return (await getBody(owner.get('/shops/mine'))).pendingChange.photoUrls;
}

/** Measures the local file, as the server would shrink an oversized upload by itself. */
async function getLocalPhotoSize(page, name) {
  const image = page.getByRole('img', { name, exact: true }).locator('img');
  const bytes = await (await fetch(await image.getAttribute('src'))).arrayBuffer();
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

test('a photo is compressed upright to 1600 px, and never enlarged', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await createShopOwner(server), path: '/my-shop' });
  const rotated = await createImage(1800, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const small = await createImage(640, 480).jpeg().toBuffer();

  await choosePhotos(page.getByRole('button', { name: 'Add photo' }), rotated, small);

  expect(await getLocalPhotoSize(page, 'Photo 1')).toEqual([1067, 1600]);
  expect(await getLocalPhotoSize(page, 'Photo 2')).toEqual([640, 480]);
});

test('a failed upload blocks saving until it is retried', async ({ server, openApp }) => {
  const owner = await createShopOwner(server);
  const page = await openApp({ account: owner, path: '/my-shop' });
  const refusal = { code: 'unavailable', message: 'Try again in a moment.' };
  await page.route(
    `${page.apiUrl}/media`,
    (route) => route.fulfill({ status: 503, json: refusal }),
    { times: 1 },
  );

  await choosePhotos(
    page.getByRole('button', { name: 'Add photo' }),
    await createImage().jpeg().toBuffer(),
  );
  await expect(page.getByText(refusal.message)).toBeVisible();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('A photo has not uploaded yet.')).toBeVisible();
  await page.getByRole('button', { name: 'Retry photo 1' }).click();
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();

  expect(await saveAndGetPhotoUrls(page, owner)).toHaveLength(1);
});

test('an owner removes a photo and chooses another cover', async ({ server, openApp }) => {
  const owner = await createShopOwner(server);
  const photoUrls = [await uploadImage(owner), await uploadImage(owner), await uploadImage(owner)];
  await getBody(owner.put('/shops/mine', { ...owner.shop, photoUrls }));
  const page = await openApp({ account: owner, path: '/my-shop' });

  await page.getByRole('button', { name: 'Remove photo 1' }).click();
  await page.getByRole('button', { name: 'Make cover: photo 2' }).click();

  expect(await saveAndGetPhotoUrls(page, owner)).toEqual([photoUrls[2], photoUrls[1]]);
});

test('an unreadable file is reported, and the other photos are kept', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await createShopOwner(server), path: '/my-shop' });

  await choosePhotos(
    page.getByRole('button', { name: 'Add photo' }),
    Buffer.from('not an image'),
    await createImage().jpeg().toBuffer(),
  );

  await expect(page.getByText('That file could not be opened as a photo.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(1);
});

test('a denied photo permission offers the settings', async ({ server, openApp }) => {
  const page = await openApp({ account: await createShopOwner(server), path: '/my-shop' });
  await page.evaluate((key) => sessionStorage.setItem(key, 'true'), PHOTOS_DENIED_KEY);

  await page.getByRole('button', { name: 'Add photo' }).click();

  const dialog = page.getByRole('dialog', { name: 'Allow access to photos' });
  await expect(dialog.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('the viewer opens at the photo that was swiped to', async ({ server, openApp }) => {
  const owner = await createShopOwner(server);
  const photoUrls = [await uploadImage(owner), await uploadImage(owner)];
  await getBody(owner.put('/shops/mine', { ...owner.shop, photoUrls }));
  await decideOnShop(server, owner.shop.id, 'approve');
  const page = await openApp({
    account: await createCustomer(server),
    path: `/shops/${owner.shop.id}`,
  });

  await page.getByRole('button', { name: 'photo 1 of 2' }).hover({ position: { x: 360, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(40, 170, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'photo 2 of 2' }).click();

  await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toContainText('2 / 2');
});
