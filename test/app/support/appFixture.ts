import { randomUUID } from 'node:crypto';
import { createThreadId } from '../../../domain/chat';
import {
  createOrder,
  createPendingShop,
  createReview,
  createVerifiedShop,
  signUp,
} from '../../support/apiFactories';
import { createMemoryServer } from '../../support/memoryServer/memoryServer';

function addThread(
  { threads, messages },
  { customerId, customerName, shopId, shopOwnerId, shopName },
) {
  const id = createThreadId(customerId, shopId);
  const lastMessage = {
    id: randomUUID(),
    threadId: id,
    seq: 1,
    clientId: 'first-message',
    senderId: shopOwnerId,
    type: 'text',
    text: 'The lace has arrived.',
    imageUrl: null,
    orderId: null,
    sentAt: new Date().toISOString(),
  };
  messages.push(lastMessage);
  threads.push({
    id,
    customerId,
    customerName,
    customerPhotoUrl: null,
    shopId,
    shopOwnerId,
    shopName,
    shopPhotoUrl: null,
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unread: { [customerId]: 1, [shopOwnerId]: 0 },
    readSeq: { [customerId]: 0, [shopOwnerId]: 1 },
    blockedBy: [],
    isReadOnly: false,
  });
  return id;
}

/** An in-memory server with something to show on every screen. */
export async function createAppFixture() {
  const server = createMemoryServer();
  const customer = await signUp(server, 'customer', 'Sana Mir');
  const parties = { customer, owner: await createVerifiedShop(server) };

  const profile = await customer.api.measurements.createProfile({
    label: 'Ammi',
    unit: 'in',
    waist: 32,
  });
  const order = await createOrder(parties, 'stitching', { measurementProfileId: profile.id });
  await createReview(parties, 5);
  const reportedReview = await createReview(parties, 1, 'Buy from my cousin instead.');
  await parties.owner.api.reviews.reportReview(reportedReview.id);
  server.records.notifications.push({
    id: randomUUID(),
    kind: 'order_status',
    title: 'Stitching has started',
    body: order.shopName,
    orderId: order.id,
    shopId: order.shopId,
    createdAt: order.updatedAt,
    readAt: order.updatedAt,
  });

  return {
    server,
    ...parties,
    verifier: await signUp(server, 'verifier'),
    applicant: await createPendingShop(server, { name: 'Kaj Button' }),
    profile,
    order,
    deliveredOrder: await createOrder(parties, 'delivered'),
    threadId: addThread(server.records, order),
  };
}
