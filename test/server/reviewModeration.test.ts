import { beforeEach, describe, expect, it } from 'vitest';
import { createAccount, createParties, createVerifier } from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { createReview, decideOnReview, postReview, REVIEW_TEXT } from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let parties, review;

beforeEach(async () => {
  parties = await createParties(server);
  review = await createReview(server, parties);
});

function reportReview({ id }, reporter = parties.owner) {
  return reporter.post(`/reviews/${id}/report`);
}

async function listReportedReviews() {
  const reported = await getAllItems(await createVerifier(server), '/verifier/reviews?limit=1');
  return reported.filter(({ shopId }) => shopId === review.shopId);
}

function listVisibleReviews() {
  return getAllItems(parties.customer, `/shops/${review.shopId}/reviews`);
}

describe('a report', () => {
  it.each(['customer', 'shop', 'verifier'])('from any %s reaches the verifiers', async (role) => {
    await reportReview(review, await createAccount(server, role));
    expect(await listReportedReviews()).toMatchObject([
      { id: review.id, shopName: 'Neel Tailors', reported: true },
    ]);
  });

  it('does not hide the review', async () => {
    await getBody(reportReview(review));
    expect(await listVisibleReviews()).toHaveLength(1);
  });

  it('keeps its queue position when it is repeated', async () => {
    await reportReview(review);
    const laterReview = await createReview(server, parties);
    await reportReview(laterReview);
    await reportReview(review);
    expect(await listReportedReviews()).toMatchObject([{ id: review.id }, { id: laterReview.id }]);
  });

  it('leaves the queue only while the review is deleted', async () => {
    await reportReview(review);
    await getBody(parties.customer.delete(`/reviews/${review.id}`));
    expect(await listReportedReviews()).toEqual([]);
    await getBody(postReview(parties.customer, { id: review.orderId }));
    expect(await listReportedReviews()).toHaveLength(1);
  });
});

describe('a decision', () => {
  it.each([
    ['hide', 0],
    ['dismiss', 1],
  ])('to %s closes the report and leaves %i visible', async (decision, visibleCount) => {
    await reportReview(review);
    await decideOnReview(server, review.id, decision);
    expect(await listReportedReviews()).toEqual([]);
    expect(await listVisibleReviews()).toHaveLength(visibleCount);
  });

  it.each(['customer', 'owner'])('is refused to the %s, as is the queue', async (party) => {
    const decision = await parties[party].post(`/verifier/reviews/${review.id}`, {
      decision: 'hide',
    });
    const queue = await parties[party].get('/verifier/reviews');
    expect([decision.status, queue.status]).toEqual([403, 403]);
  });
});

describe('a hidden review', () => {
  beforeEach(async () => {
    await decideOnReview(server, review.id, 'hide');
  });

  it('stays readable by its author', async () => {
    expect(await getBody(parties.customer.get(`/reviews/${review.id}`))).toMatchObject({
      text: REVIEW_TEXT,
      hidden: true,
    });
  });

  it('stays hidden after an edit', async () => {
    await getBody(parties.customer.patch(`/reviews/${review.id}`, { stars: 1, text: REVIEW_TEXT }));
    expect(await listVisibleReviews()).toEqual([]);
  });

  it('stays hidden when it is deleted and written again', async () => {
    await getBody(parties.customer.delete(`/reviews/${review.id}`));
    await getBody(postReview(parties.customer, { id: review.orderId }));
    expect(await listVisibleReviews()).toEqual([]);
  });

  it('stays hidden after another verifier’s dismissal', async () => {
    expect((await decideOnReview(server, review.id, 'dismiss')).hidden).toBe(true);
  });

  it('cannot be reported', async () => {
    expect((await reportReview(review)).status).toBe(404);
  });

  it('cannot be answered', async () => {
    expect(
      (await parties.owner.put(`/reviews/${review.id}/reply`, { text: 'Sorry.' })).status,
    ).toBe(404);
  });
});
