import { CODE_RESEND_SECONDS } from '../../domain/auth';
import { createCustomer } from '../support/factories';
import { expect, test } from './support/fixtures';
import { chooseRole, enterCode, requestEmailCode } from './support/signIn';

function convertToUrduDigits(text: string) {
  return text.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[Number(digit)]);
}

test('a new customer signs in by e-mail and lands on Discover', async ({ server, openApp }) => {
  const page = await openApp({ size: 'small' });
  await requestEmailCode(page, ' Sana@Example.com ');
  await enterCode(page, convertToUrduDigits(server.senders.getLatestCode('sana@example.com')));
  await chooseRole(page, 'Customer', 'Sana');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Discover');
});

test('a new shop signs in by phone and lands on Shop setup', async ({ server, openApp }) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0300-1234567');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('We sent a 6-digit code to 0300 1234567')).toBeVisible();
  await enterCode(page, server.senders.getLatestCode('+923001234567'));
  await chooseRole(page, 'Shop owner', 'Rafiq');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Shop');
});

test('a new code can be requested after the countdown', async ({ server, openApp }) => {
  const page = await openApp({ preparePage: (newPage) => newPage.clock.install() });
  await requestEmailCode(page, 'sana@example.com');
  await expect(page.getByText('You can ask for a new code in')).toBeVisible();
  server.clock.advanceBy(CODE_RESEND_SECONDS * 1000);
  await page.clock.fastForward(CODE_RESEND_SECONDS * 1000);
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  expect(server.senders.sent).toHaveLength(2);
});

test('a 401 returns to Sign in, which says why', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  await customer.post('/auth/sign-out');
  const page = await openApp({ account: customer, path: '/orders' });
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.getByText('Your sign-in has expired.')).toBeVisible();
});

test('a sign-out made offline revokes the token once back online', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/account' });
  page.goOffline();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Offline. Connect to sign in.')).toBeVisible();

  page.goOnline();

  await expect.poll(async () => (await customer.get('/users/me')).status).toBe(401);
});
