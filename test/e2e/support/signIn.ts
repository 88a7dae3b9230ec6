import type { Page } from '@playwright/test';

export async function requestEmailCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
}

export function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Code' }).fill(code);
}

export async function signInByEmail(page: Page, server, email: string) {
  await requestEmailCode(page, email);
  await enterCode(page, server.senders.getLatestCode(email));
}

export async function chooseRole(page: Page, role: 'Customer' | 'Shop owner', name: string) {
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}
