import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../../domain/limits';
import { getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage } from '../../support/testSocket';
import { connectParties, createRange } from './chatFixtures';

const server = setUpTestServer({ rates: { messagesPerMinute: 1e6, callsPerMinute: 1e6 } });

const difficultText = fc.string({
  unit: fc.constantFrom(
    'a',
    ' ',
    '\0',
    '\ud83e',
    '\uddf5',
    '🧵',
    'ی',
    '\u200f',
    '"',
    "'",
    '\\',
    '\n',
  ),
});

test.each([
  ['NUL', { text: 'a\0b' }, 'can’t be saved'],
  ['a lone surrogate', { text: 'a\ud83e' }, 'can’t be saved'],
  ['only spaces', { text: ' \n ' }, 'required'],
  ['4,001 characters', { text: '🧵'.repeat(4001) }, 'at most 4,000 characters'],
  ['a clientId of 65 characters', { clientId: 'c'.repeat(65) }, 'at most 64 characters'],
  ['an external image', { kind: 'image', imageUrl: 'https://example.com/a.jpg' }, 'you uploaded'],
])('a message with %s gets an error with its clientId and the cause', async (_, fields, cause) => {
  const { threadId, customerSocket } = await connectParties(server);
  const message = { ...buildMessage(threadId), ...fields };

  expect(await customerSocket.sendMessage(message)).toEqual({
    type: 'error',
    clientId: message.clientId,
    code: 'invalid',
    message: expect.stringContaining(cause),
  });
});

test('a frame that is not an event gets an error, and the socket stays usable', async () => {
  const { threadId, customerSocket: socket } = await connectParties(server);
  const frames = fc.oneof(fc.json(), fc.string({ unit: 'binary' }), fc.uint8Array());
  const deepArray = '['.repeat(30_000) + ']'.repeat(30_000);
  const examples = [
    [deepArray],
    [`{"type":"message","kind":${deepArray}}`],
    [`{"type":"message","kind":"text","clientId":${deepArray}}`],
    ['{"__proto__":{"type":"ping"}}'],
    [Buffer.from('{"type":"ping"}')],
  ];

  await fc.assert(
    fc.asyncProperty(frames, async (frame) => {
      socket.webSocket.send(frame);
      const [{ code }] = await socket.waitForEvents(['error'], 1, socket.events.length);
      expect(['malformed', 'invalid']).toContain(code);
    }),
    { examples, numRuns: 300 },
  );

  expect(await socket.sendMessage(buildMessage(threadId))).toMatchObject({ type: 'ack', seq: 1 });
});

test('a message with any value in one field is either stored whole or refused', async () => {
  const { threadId, customerSocket } = await connectParties(server);
  const fields = fc.constantFrom(
    'type',
    'threadId',
    'clientId',
    'kind',
    'text',
    'imageUrl',
    'orderId',
  );
  const textsBySeq = new Map();

  await fc.assert(
    fc.asyncProperty(fields, fc.oneof(fc.jsonValue(), difficultText), async (field, value) => {
      const message = { ...buildMessage(threadId), [field]: value };
      const reply = await customerSocket.sendMessage(message);
      if (reply.type === 'ack') textsBySeq.set(reply.seq, message.text);
      else expect(reply.code).toBe('invalid');
    }),
    { numRuns: 600 },
  );

  expect([...textsBySeq.keys()]).toEqual(createRange(textsBySeq.size));
  expect(await getStoredTexts(server, threadId)).toEqual([...textsBySeq.values()]);
});

test.each([
  ['an oversized frame', Buffer.alloc(LIMITS.jsonBytes + 1, ' '), 1009],
  ['a text frame that is not UTF-8', Buffer.from([0xff, 0xfe]), 1007],
])('%s closes only its own socket', async (_, frame, expectedCode) => {
  const { customerSocket, ownerSocket } = await connectParties(server);

  customerSocket.webSocket.send(frame, { binary: false });

  expect(await customerSocket.closeCode).toBe(expectedCode);
  await ownerSocket.exchangePing();
});
