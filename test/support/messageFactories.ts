import { randomUUID } from 'node:crypto';
import { appendMessages } from '../../server/db/messageAppend';
import { createParties } from './factories';
import { getThreadId } from './testSocket';

export async function createChatParties(server) {
  const parties = await createParties(server);
  return { ...parties, threadId: getThreadId(parties) };
}

/** Stores and delivers messages from `sender`. Each of `contents` is a text, or message fields. */
export async function createMessages(server, sender, threadId, contents, sentAt = new Date()) {
  const messages = contents.map((content) => ({
    threadId,
    clientId: randomUUID(),
    senderId: sender.id,
    type: content.imageUrl ? 'image' : 'text',
    text: null,
    imageUrl: null,
    orderId: null,
    connectionId: null,
    ...(typeof content === 'string' ? { text: content } : content),
  }));
  const refusal = (await appendMessages(server.db, messages, sentAt)).find(
    (result) => result instanceof Error,
  );
  if (refusal) throw refusal;
}

export function buildNumberedTexts(count, label = 'Message') {
  return Array.from({ length: count }, (_, index) => `${label} ${index + 1}`);
}

/** The thread's stored texts in `seq` order: 'photo' for an image, null for an erased message. */
export async function getStoredTexts(server, threadId) {
  const rows = await server.db.query(
    'SELECT text, image_url FROM messages WHERE thread_id = $1 ORDER BY seq',
    [threadId],
  );
  return rows.map((row) => (row.image_url ? 'photo' : row.text));
}
