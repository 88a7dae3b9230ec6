import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../domain/dates';
import { runScheduledJobs } from '../../../server/services/scheduledJobs';
import {
  createAccount,
  createCustomer,
  createOrder,
  createParties,
  createShopOwner,
  createVerifier,
  decideOnShop,
  uploadImage,
} from '../../support/factories';
import { getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage, getThreadId, openSocket, sendMessageAs } from '../../support/testSocket';
import { connectParties } from './chatFixtures';

const server = setUpTestServer();
const ACK = { type: 'ack' };
const NOT_FOUND = { type: 'error', code: 'not_found' };

function sendBetween(parties, senderName: 'customer' | 'owner', content?) {
  return sendMessageAs(server, parties[senderName], getThreadId(parties), content);
}

describe('who may write', () => {
  test.each(['pending', 'rejected', 'revoked'])(
    'not a new customer of a %s shop',
    async (verification) => {
      const customer = await createCustomer(server);
      const owner = await createShopOwner(server, { verification });

      expect(await sendBetween({ customer, owner }, 'customer')).toMatchObject(NOT_FOUND);
    },
  );

  test('both parties of a revoked shop’s existing thread', async () => {
    const parties = await createParties(server);
    await sendBetween(parties, 'customer');
    await decideOnShop(server, parties.owner.shop.id, 'revoke');

    expect(await sendBetween(parties, 'customer')).toMatchObject(ACK);
    expect(await sendBetween(parties, 'owner')).toMatchObject(ACK);
  });

  test.each(['customer', 'owner'] as const)('the %s of a revoked shop’s order', async (sender) => {
    const parties = await createParties(server);
    await createOrder(parties);
    await decideOnShop(server, parties.owner.shop.id, 'revoke');

    expect(await sendBetween(parties, sender)).toMatchObject(ACK);
  });

  test('not a shop to a customer with no order or thread', async () => {
    expect(await sendBetween(await createParties(server), 'owner')).toMatchObject(NOT_FOUND);
  });

  test.each(['shop', 'verifier', null])(
    'not an account with role %s as a customer',
    async (role) => {
      const customer = await createAccount(server, role);
      const owner = await createShopOwner(server);

      expect(await sendBetween({ customer, owner }, 'customer')).toMatchObject(NOT_FOUND);
    },
  );

  test('nobody to a shop that does not exist', async () => {
    const parties = {
      customer: await createCustomer(server),
      owner: { shop: { id: randomUUID() } },
    };

    expect(await sendBetween(parties, 'customer')).toMatchObject(NOT_FOUND);
  });
});

describe.each([
  ['another customer', createCustomer],
  ['another shop', createShopOwner],
  ['a verifier', createVerifier],
])('%s', (_, createThirdParty) => {
  async function createPrivateThread() {
    const parties = await createParties(server);
    const imageUrl = await uploadImage(parties.customer);
    await sendBetween(parties, 'customer', { imageUrl });
    const thirdParty = await createThirdParty(server);
    return { ...parties, threadId: getThreadId(parties), imageUrl, thirdParty };
  }

  test('gets 404 from the thread’s routes and its photo', async () => {
    const { thirdParty, threadId, imageUrl } = await createPrivateThread();

    const responses = await Promise.all([
      thirdParty.get(`/threads/${threadId}`),
      thirdParty.get(`/threads/${threadId}/messages`),
      thirdParty.put(`/threads/${threadId}/block`),
      thirdParty.delete(`/threads/${threadId}/block`),
      thirdParty.get(imageUrl),
      thirdParty.get(`${imageUrl}?w=320`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
    expect((await thirdParty.get('/threads')).body.items).toEqual([]);
  });

  test('cannot write to the thread or mark it read', async () => {
    const { thirdParty, threadId } = await createPrivateThread();
    const socket = await openSocket(server, thirdParty);

    const replies = await socket.sendMessages([
      buildMessage(threadId),
      { type: 'read', threadId, seq: 1 },
    ]);

    expect(replies).toMatchObject([NOT_FOUND, NOT_FOUND]);
    expect(await getStoredTexts(server, threadId)).toHaveLength(1);
  });

  test('receives none of the thread’s events', async () => {
    const { thirdParty, ...parties } = await createPrivateThread();
    const socket = await openSocket(server, thirdParty);

    await sendBetween(parties, 'owner');
    // Events arrive in commit order, so the sign-out's close would follow the message.
    await thirdParty.post('/auth/sign-out');
    await socket.closeCode;

    expect(socket.events).toEqual([]);
  });
});

test('the thread routes need a token', async () => {
  const threadId = getThreadId(await createParties(server));

  for (const path of ['/threads', `/threads/${threadId}`, `/threads/${threadId}/messages`]) {
    expect((await server.anonymous.get(path)).status).toBe(401);
  }
});

describe('attachments', () => {
  test('the recipient can fetch a photo, also after unused uploads have expired', async () => {
    const parties = await createParties(server);
    const imageUrl = await uploadImage(parties.customer);
    await sendBetween(parties, 'customer', { imageUrl });

    server.clock.advanceBy(8 * DAY_MS);
    await runScheduledJobs(server.services);

    expect((await parties.owner.get(imageUrl)).status).toBe(200);
    expect((await server.anonymous.get(imageUrl)).status).toBe(401);
  });

  test('another user’s upload is refused, and leaves no thread behind', async () => {
    const parties = await createParties(server);
    const imageUrl = await uploadImage(await createCustomer(server));

    const reply = await sendBetween(parties, 'customer', { imageUrl });

    expect(reply).toMatchObject({ type: 'error', code: 'upload_missing' });
    expect((await parties.owner.get(`/threads/${getThreadId(parties)}`)).status).toBe(404);
  });

  test('a message carries an order of its two parties', async () => {
    const chat = await connectParties(server);
    const { id: orderId } = await createOrder(chat);

    await sendBetween(chat, 'owner', { text: 'Ready on Friday', orderId });

    expect(await chat.customerSocket.waitForMessages(1)).toMatchObject([{ orderId }]);
  });

  test('an order that involves only one of the parties is refused', async () => {
    const [parties, others] = [await createParties(server), await createParties(server)];
    const orders = [
      await createOrder({ customer: parties.customer, owner: others.owner }),
      await createOrder({ customer: others.customer, owner: parties.owner }),
    ];

    for (const { id: orderId } of orders) {
      expect(await sendBetween(parties, 'customer', { text: 'Hi', orderId })).toMatchObject(
        NOT_FOUND,
      );
    }
  });
});
