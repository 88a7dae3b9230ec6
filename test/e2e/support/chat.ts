import type { Page } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

/** Text bubbles, newest first. Each is named like "You: Salaam, 11:20 am, Read". */
export function getBubbles(page: Page, name?: string | RegExp) {
  return page.getByRole('article', { name });
}

/** React Native for Web derives `AppState` from the document's visibility. */
export function setForeground(page: Page, isForeground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
