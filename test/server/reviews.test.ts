import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../domain/dates';
import { createCustomer, createOrder, createParties, createShopOwner } from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import {
  createDeliveredOrder,
  createReview,
  createReviews,
  postReview,
  REVIEW_TEXT,
} from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
const EDIT = { stars: 2, text: 'The hem came loose in a week.' };
let parties, customer, owner, listPath;

beforeEach(async () => {
  parties = await createParties(server);
  ({ customer, owner } = parties);
  listPath = `/shops/${owner.shop.id}/reviews`;
});

async function listReviewNotifications(account) {
  const notifications = await getAllItems(account, '/notifications');
  return notifications.filter(({ kind }) => kind.startsWith('review_'));
}

describe('writing a review', () => {
  it.each(['requested', 'ready', 'cancelled', 'declined'])(
    'is refused for a %s order',
    async (status) => {
      const response = await postReview(customer, await createOrder(parties, { status }));
      expect(response).toMatchObject({ status: 409, body: { code: 'not_delivered' } });
    },
  );

  it('answers 404 for another customer’s order', async () => {
    const order = await createDeliveredOrder(server, parties);
    expect((await postReview(await createCustomer(server), order)).status).toBe(404);
  });

  it('answers 403 to the shop', async () => {
    expect((await postReview(owner, await createDeliveredOrder(server, parties))).status).toBe(403);
  });

  it('accepts one of several simultaneous reviews of an order', async () => {
    const order = await createDeliveredOrder(server, parties);
    const responses = await Promise.all(
      [1, 2, 3].map((stars) => postReview(customer, order, { stars })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['half a star', { stars: 4.5 }],
    ['9 characters padded with spaces', { text: '  Very good  ' }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['a NUL character', { text: 'A good fit\0 overall' }],
  ])('refuses %s and names the field', async (_name, content) => {
    const { status, body } = await postReview(
      customer,
      await createDeliveredOrder(server, parties),
      content,
    );
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(content)]);
  });

  it.each([
    ['10 characters', 'Very good!'],
    ['1,000 emoji', '🧵'.repeat(1000)],
    ['Urdu and markup', 'بہت اچھی سلائی <b>100%</b>'],
  ])('stores %s as written', async (_name, text) => {
    expect((await createReview(server, parties, { text })).text).toBe(text);
  });

  it('notifies the shop', async () => {
    await createReview(server, parties, { stars: 4 });
    expect(await listReviewNotifications(owner)).toMatchObject([
      {
        kind: 'review_received',
        title: 'New 4-star review',
        body: expect.stringContaining('Sana'),
      },
    ]);
  });

  it('leaves no notification that names a customer deleted at the same time', async () => {
    for (let attempt = 0; attempt < 8; attempt++) {
      const author = await createCustomer(server, 'Mahnoor');
      const order = await createDeliveredOrder(server, { customer: author, owner });
      await Promise.all([postReview(author, order), getBody(author.delete('/users/me'))]);
    }
    expect(JSON.stringify(await getAllItems(owner, '/notifications'))).not.toContain('Mahnoor');
  });
});

describe('changing a review', () => {
  it('marks an edit and keeps the first date', async () => {
    const { id, createdAt } = await createReview(server, parties);
    server.clock.advanceBy(DAY_MS);
    await getBody(customer.patch(`/reviews/${id}`, EDIT));
    expect(await getAllItems(owner, listPath)).toMatchObject([
      { ...EDIT, createdAt, editedAt: expect.any(String) },
    ]);
  });

  it('does not mark a save that changes nothing', async () => {
    const { id, stars, text } = await createReview(server, parties);
    expect((await getBody(customer.patch(`/reviews/${id}`, { stars, text }))).editedAt).toBeNull();
  });

  it('removes a deleted review from the list and from its order', async () => {
    const { id, orderId } = await createReview(server, parties);
    await getBody(customer.delete(`/reviews/${id}`));
    expect(await getAllItems(owner, listPath)).toEqual([]);
    expect((await getBody(customer.get(`/orders/${orderId}`))).reviewId).toBeNull();
  });

  it('keeps the first date when a review is deleted and written again', async () => {
    const { id, orderId, createdAt } = await createReview(server, parties);
    await getBody(customer.delete(`/reviews/${id}`));
    server.clock.advanceBy(DAY_MS);
    expect(await getBody(postReview(customer, { id: orderId }, EDIT))).toMatchObject({
      ...EDIT,
      createdAt,
    });
  });

  describe.each([['GET'], ['PATCH', EDIT], ['DELETE']])('%s', (method, body) => {
    it('answers 404 to another customer', async () => {
      const { id } = await createReview(server, parties);
      const otherCustomer = await createCustomer(server);
      expect((await otherCustomer.sendRequest(method, `/reviews/${id}`, body)).status).toBe(404);
    });

    it('answers 404 for a deleted review', async () => {
      const { id } = await createReview(server, parties);
      await getBody(customer.delete(`/reviews/${id}`));
      expect((await customer.sendRequest(method, `/reviews/${id}`, body)).status).toBe(404);
    });
  });
});

describe('the shop’s reply', () => {
  async function saveReplies(texts) {
    const { id } = await createReview(server, parties);
    for (const text of texts) await getBody(owner.put(`/reviews/${id}/reply`, { text }));
  }

  it('is replaced by a second reply', async () => {
    await saveReplies(['Thanks.', 'Thank you, Sana.']);
    expect(await getAllItems(customer, listPath)).toMatchObject([
      { reply: 'Thank you, Sana.', editedAt: null },
    ]);
  });

  it('notifies the author once, with an excerpt', async () => {
    await saveReplies(['🧵'.repeat(1000), 'Thank you, Sana.']);
    expect(await listReviewNotifications(customer)).toMatchObject([
      { title: 'Neel Tailors answered your review', body: `${'🧵'.repeat(200)}…` },
    ]);
  });

  it('answers 404 to another shop', async () => {
    const { id } = await createReview(server, parties);
    const otherOwner = await createShopOwner(server);
    expect((await otherOwner.put(`/reviews/${id}/reply`, { text: 'Try us.' })).status).toBe(404);
  });
});

describe('a shop’s review list', () => {
  it('gives the author’s name and the category, and no customer or order id', async () => {
    const { id, createdAt } = await createReview(server, parties);
    expect(await getAllItems(await createCustomer(server), listPath)).toEqual([
      {
        id,
        shopId: owner.shop.id,
        authorName: 'Sana',
        category: 'bridal_formal',
        stars: 5,
        text: REVIEW_TEXT,
        createdAt,
        editedAt: null,
        reply: null,
      },
    ]);
  });

  it('filters by stars, newest first', async () => {
    const [oldest, , newest] = await createReviews(server, parties, [4, 5, 4]);
    expect(await getAllItems(customer, `${listPath}?stars=4&limit=1`)).toMatchObject([
      { id: newest.id },
      { id: oldest.id },
    ]);
  });

  it('pages 45 reviews of one millisecond once each', async () => {
    const reviews = await createReviews(server, parties, Array(45).fill(5));
    await server.db.query('UPDATE reviews SET created_at = now() WHERE shop_id = $1', [
      owner.shop.id,
    ]);
    const listed = await getAllItems(customer, listPath);
    expect(listed.map(({ id }) => id).sort()).toEqual(reviews.map(({ id }) => id).sort());
  });

  it('keeps the review of a deleted account, anonymised', async () => {
    await createReview(server, parties);
    await getBody(customer.delete('/users/me'));
    expect(await getAllItems(owner, listPath)).toMatchObject([
      { authorName: 'Former customer', text: REVIEW_TEXT },
    ]);
  });

  it.each(['stars=6', 'stars=many', 'cursor=abc'])('refuses the query %s', async (query) => {
    expect((await customer.get(`${listPath}?${query}`)).status).toBe(400);
  });

  it('answers 404 for a shop that the caller may not see', async () => {
    const { shop } = await createShopOwner(server, { verification: 'revoked' });
    expect((await customer.get(`/shops/${shop.id}/reviews`)).status).toBe(404);
  });
});
