import type { Locator } from '@playwright/test';

/** Presses `button` and answers the picker that it opens with `images`. */
export async function choosePhotos(button: Locator, ...images: Buffer[]) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await chooser
  ).setFiles(
    images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
