import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { signUp } from '../support/apiFactories';
import { createAppFixture } from './support/appFixture';
import { findStretchedViews } from './support/findStretchedViews';
import { flushUpdates, renderApp } from './support/renderApp';
import { requestCode } from './support/signIn';

/** `text` is expected on the screen, and `value` in one of its fields. */
const SCREENS = [
  { name: 'SignIn', text: 'Phone' },
  { name: 'VerifyCode', open: () => requestCode('sana@example.com'), text: 'sana@example.com' },
  { name: 'ChooseRole', as: 'newcomer', text: 'Shop owner' },
  { name: 'Discover', as: 'customer', link: () => 'discover', text: 'Zardozi House' },
  {
    name: 'ShopProfile',
    as: 'customer',
    link: ({ order }) => `shops/${order.shopId}`,
    text: 'It fitted at the first try.',
  },
  {
    name: 'BookOrder',
    as: 'customer',
    link: ({ order }) => `shops/${order.shopId}/book`,
    text: 'Ammi',
  },
  { name: 'MyOrders', as: 'customer', link: () => 'orders', text: 'Stitching' },
  {
    name: 'OrderDetail',
    as: 'customer',
    link: ({ order }) => `orders/${order.id}`,
    text: 'Ivory gharara with gold work',
  },
  {
    name: 'OrderDetail',
    as: 'owner',
    link: ({ order }) => `orders/${order.id}`,
    text: 'Advance stage',
  },
  {
    name: 'WriteReview',
    as: 'customer',
    link: ({ deliveredOrder }) => `orders/${deliveredOrder.id}/review`,
    text: /Zardozi House/,
  },
  { name: 'Measurements', as: 'customer', link: () => 'measurements', text: 'Ammi' },
  {
    name: 'MeasurementEditor',
    as: 'customer',
    link: ({ profile }) => `measurements/edit/${profile.id}`,
    value: '32',
  },
  { name: 'Chats', as: 'customer', link: () => 'chats', text: 'The lace has arrived.' },
  {
    name: 'Chat',
    as: 'customer',
    link: ({ threadId }) => `chats/${threadId}`,
    text: 'The lace has arrived.',
  },
  {
    name: 'Notifications',
    as: 'customer',
    link: () => 'notifications',
    text: 'Stitching has started',
  },
  { name: 'Account', as: 'customer', link: () => 'account', text: 'Sana Mir' },
  { name: 'EditAccount', as: 'customer', link: () => 'account/edit', value: 'Sana Mir' },
  { name: 'DeleteAccount', as: 'owner', link: () => 'account/delete', text: /Former shop/ },
  { name: 'Credits', as: 'verifier', link: () => 'account/credits', text: /CC BY 4.0/ },
  { name: 'Dashboard', as: 'owner', link: () => 'dashboard', text: 'It fitted at the first try.' },
  { name: 'OrderInbox', as: 'owner', link: () => 'inbox', text: /Sana Mir/ },
  { name: 'ShopSetup', as: 'owner', link: () => 'my-shop', value: 'Liberty Market' },
  { name: 'VerifierQueue', as: 'verifier', link: () => 'queue', text: 'Kaj Button' },
  {
    name: 'VerifierShop',
    as: 'verifier',
    link: ({ applicant }) => `queue/${applicant.shop.id}`,
    text: 'Gold thread work by hand.',
  },
  {
    name: 'ReportedReviews',
    as: 'verifier',
    link: () => 'reports',
    text: 'Buy from my cousin instead.',
  },
];

test.each(SCREENS)('$name shows its content', async ({ as, link, open, text, value }) => {
  const fixture = await createAppFixture();
  const accounts = { ...fixture, newcomer: await signUp(fixture.server, null) };
  await renderApp(fixture.server, { account: accounts[as], path: link?.(fixture) });
  await open?.();

  expect(
    await (text ? screen.findByText(text) : screen.findByDisplayValue(value)),
  ).toBeOnTheScreen();
  await flushUpdates();
  expect(fixture.server.missingRoutes).toEqual([]);
  expect(findStretchedViews(screen.toJSON())).toEqual([]);
});

test('every screen has a row in the table', () => {
  const screenNames = readdirSync('src/screens', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('Screen.tsx'))
    .map((file) => path.basename(file, 'Screen.tsx'));
  expect(new Set(SCREENS.map(({ name }) => name))).toEqual(new Set(screenNames));
});
