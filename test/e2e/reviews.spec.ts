import { advanceOrder, createOrder, createParties, createVerifier } from '../support/factories';
import { getBody } from '../support/httpClient';
import {
  createDeliveredOrder,
  createReview,
  decideOnReview,
  getOwnShop,
  REVIEW_TEXT,
} from '../support/reviewFactories';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const getReviewField = (page) => page.getByRole('textbox', { name: 'Your review' });

async function fillReview(page, stars, text) {
  await page.getByRole('radio', { name: `${stars} star` }).click();
  await getReviewField(page).fill(text);
}

test('Acceptance 8: Review gate', async ({ server, openApp }) => {
  const parties = await createParties(server);
  await createReview(server, parties, { stars: 5 });
  const order = await createOrder(parties, { status: 'ready' });
  const page = await openApp({ account: parties.customer, path: `/orders/${order.id}/review` });

  await expect(page.getByText('Only a delivered order can be reviewed')).toBeVisible();
  await expect(getReviewField(page)).toHaveCount(0);
  await getButton(page, 'View order').click();
  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
  await expect(getButton(page, 'Review')).toHaveCount(0);

  await advanceOrder(parties, order, 'delivered');
  await getButton(page, 'Review').click();
  await fillReview(page, 4, 'Neat stitching, and a day early.');
  await getButton(page, 'Post review').click();
  await expect(page.getByText('Review posted')).toBeVisible();

  await page.goto(`/shops/${order.shopId}`);
  await expect(page.getByRole('button', { name: 'Rated 4.5 from 2 reviews' })).toContainText(
    'Neat stitching, and a day early.',
  );
});

test('an incomplete review shows its errors, and leaving asks first', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const order = await createDeliveredOrder(server, parties);
  const page = await openApp({ account: parties.customer, path: `/orders/${order.id}/review` });

  await getReviewField(page).fill('Good');
  await getButton(page, 'Post review').click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await expect(page.getByText('Your review needs at least 10 characters.')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getReviewField(page)).toHaveValue('Good');
});

test('a retry after a lost response edits the stored review', async ({ server, openApp }) => {
  const parties = await createParties(server);
  const order = await createDeliveredOrder(server, parties);
  const page = await openApp({ account: parties.customer, path: `/orders/${order.id}/review` });
  await page.route(`${page.apiUrl}/reviews`, async (route) => {
    await route.fetch();
    await fillReview(page, 3, 'Changed while it was being sent.');
    await route.abort();
  });

  await fillReview(page, 4, REVIEW_TEXT);
  await getButton(page, 'Post review').click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Review updated')).toBeVisible();
  expect(await getOwnShop(parties)).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
});

test('the author edits and then deletes a review', async ({ server, openApp }) => {
  const parties = await createParties(server);
  const { orderId } = await createReview(server, parties);
  const page = await openApp({ account: parties.customer, path: `/orders/${orderId}` });

  await getButton(page, 'Edit review').click();
  await expect(getReviewField(page)).toHaveValue(REVIEW_TEXT);
  await fillReview(page, 2, 'The hem came loose in a week.');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Edit review').click();
  await expect(getReviewField(page)).toHaveValue('The hem came loose in a week.');

  await getButton(page, 'Delete review').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Review').click();
  await expect(getReviewField(page)).toHaveValue('');
  expect((await getOwnShop(parties)).ratingCount).toBe(0);
});

test('the author is told that their review is hidden', async ({ server, openApp }) => {
  const parties = await createParties(server);
  const { id, orderId } = await createReview(server, parties);
  await decideOnReview(server, id, 'hide');
  const page = await openApp({ account: parties.customer, path: `/orders/${orderId}/review` });
  await expect(page.getByText('Our team has hidden this review')).toBeVisible();
});

test('a verifier hides one reported review and dismisses another', async ({ server, openApp }) => {
  const parties = await createParties(server);
  for (const content of [{ stars: 1, text: 'An abusive remark.' }, { stars: 3 }]) {
    const { id } = await createReview(server, parties, content);
    await getBody(parties.owner.post(`/reviews/${id}/report`));
  }
  const page = await openApp({ account: await createVerifier(server), path: '/reports' });

  await getButton(page.getByRole('article').filter({ hasText: 'abusive' }), 'Hide').click();
  await getButton(page, 'Hide review').click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await getButton(page, 'Dismiss').click();

  await expect(page.getByText('No reports')).toBeVisible();
  expect(await getOwnShop(parties)).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
});
