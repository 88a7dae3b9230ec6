import { encodeGeohash } from '../../domain/geo';
import {
  buildBooking,
  buildShopProfile,
  createAccount,
  createCustomer,
  createImage,
  createMeasurementProfile,
  createOrder,
  createParties,
  createShopOwner,
  createUploadForm,
  createVerifier,
  LAHORE,
  uploadImage,
} from './factories';
import { createDeliveredOrder, createReview, REVIEW_TEXT } from './reviewFactories';
import { getThreadId, sendMessageAs } from './testSocket';

/** One of each record, all belonging to `customer` and `owner`, and one caller of each kind. */
export async function createRouteFixture(server) {
  const parties = await createParties(server);
  const { customer, owner } = parties;
  const photoUrl = await uploadImage(customer);
  const threadId = getThreadId(parties);
  await sendMessageAs(server, customer, threadId);
  return {
    callers: {
      anonymous: server.anonymous,
      roleless: await createAccount(server, null),
      otherCustomer: await createCustomer(server),
      otherOwner: await createShopOwner(server),
      verifier: await createVerifier(server),
      customer,
      owner,
    },
    shop: owner.shop,
    threadId,
    photoUrl,
    jpeg: await createImage().jpeg().toBuffer(),
    profile: await createMeasurementProfile(customer),
    order: await createOrder(parties, { status: 'accepted', referencePhotoUrls: [photoUrl] }),
    deliveredOrder: await createDeliveredOrder(server, parties),
    review: await createReview(server, parties),
  };
}

/** A valid request for each route that needs an `id`, a `query` or a `body`. */
export function buildRouteInputs({
  shop,
  threadId,
  photoUrl,
  jpeg,
  profile,
  order,
  deliveredOrder,
  review,
}) {
  const { version } = order;
  const page = { limit: '5', cursor: '' };
  const reviewContent = { stars: 4, text: REVIEW_TEXT };
  const measurements = { label: 'Son', unit: 'cm', waist: 56, notes: 'Loose' };
  const email = `${crypto.randomUUID()}@example.com`;
  return {
    'POST /auth/otp/request': { body: { email } },
    'POST /auth/otp/verify': { body: { email, code: '123456' } },
    'POST /users/role': { body: { role: 'customer', displayName: 'Iqra' } },
    'PATCH /users/me': {
      body: { displayName: 'Iqra', city: 'Multan', photoUrl: null, pushEnabled: false },
    },
    'PUT /devices/:token': { id: 'token', body: { platform: 'ios' } },
    'DELETE /devices/:token': { id: 'token' },
    'GET /shops': {
      query: { ...page, cells: encodeGeohash(LAHORE, 5), category: '', q: 'neel', sort: '' },
    },
    'PUT /shops/mine': { body: buildShopProfile({ displayPhone: null, bookedUntil: null }) },
    'GET /shops/:id': { id: shop.id },
    'GET /shops/:id/reviews': { id: shop.id, query: { ...page, stars: '5' } },
    'GET /measurements': { query: page },
    'POST /measurements': { body: measurements },
    'PUT /measurements/:id': { id: profile.id, body: measurements },
    'DELETE /measurements/:id': { id: profile.id },
    'POST /orders': {
      body: buildBooking(shop.id, {
        wantedBy: null,
        deliveryNote: null,
        measurementProfileId: null,
        referencePhotoUrls: [],
      }),
    },
    'GET /orders': { query: { ...page, group: 'active', filter: 'ready', q: 'sana' } },
    'GET /orders/:id': { id: order.id },
    'POST /orders/:id/status': {
      id: order.id,
      body: {
        version,
        status: 'fabric_selection',
        quotePkr: null,
        dueDate: null,
        note: null,
        photoUrl: null,
      },
    },
    'PATCH /orders/:id': { id: order.id, body: { version, dueDate: '2099-01-01', note: 'Late' } },
    'POST /reviews': { body: { orderId: deliveredOrder.id, ...reviewContent } },
    'GET /reviews/:id': { id: review.id },
    'PATCH /reviews/:id': { id: review.id, body: reviewContent },
    'DELETE /reviews/:id': { id: review.id },
    'POST /reviews/:id/report': { id: review.id },
    'PUT /reviews/:id/reply': { id: review.id, body: { text: 'Thank you.' } },
    'GET /verifier/shops': { query: { ...page, status: 'verified', q: 'neel' } },
    'GET /verifier/shops/:id': { id: shop.id },
    'POST /verifier/shops/:id': {
      id: shop.id,
      body: { decision: 'revoke', version: shop.version, reason: 'Closed' },
    },
    'GET /verifier/reviews': { query: page },
    'POST /verifier/reviews/:id': { id: review.id, body: { decision: 'hide' } },
    'GET /threads': { query: page },
    'GET /threads/:id': { id: threadId },
    'GET /threads/:id/messages': { id: threadId, query: { ...page, after: '0', before: '' } },
    'PUT /threads/:id/block': { id: threadId },
    'DELETE /threads/:id/block': { id: threadId },
    'GET /notifications': { query: page },
    'POST /notifications/read': { body: { orderId: order.id } },
    'POST /media': { body: createUploadForm(jpeg) },
    'GET /media/:id': { id: photoUrl.split('/').at(-1), query: { w: '320' } },
  };
}

export function callRoute(caller, route, { id, query, body } = {}) {
  const [method, pattern] = route.split(' ');
  return caller.sendRequest(
    method,
    `${pattern.replace(/:\w+/, id)}?${new URLSearchParams(query)}`,
    body,
  );
}
