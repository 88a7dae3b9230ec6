import { randomUUID } from 'node:crypto';
import { pageQuerySchema } from '../../../domain/wire';
import { createNotFoundRefusal } from '../../../server/errors';

export function createRecords() {
  return {
    codes: new Map<string, string>(),
    sessions: [],
    users: [],
    shops: [],
    profiles: [],
    orders: [],
    reviews: [],
    threads: [],
    messages: [],
    /** Those of the one account that a test signs in. */
    notifications: [],
  };
}

export type Records = ReturnType<typeof createRecords>;

/** Handlers by "METHOD /path". Each takes `{user, id, query, body}` and returns the response body. */
export type Routes = Record<string, (request) => unknown>;

export function insertRecord(table, fields) {
  const createdAt = new Date().toISOString();
  const record = { ...fields, id: randomUUID(), createdAt, updatedAt: createdAt };
  table.push(record);
  return record;
}

export function getRecord(table, id: string) {
  const record = table.find((candidate) => candidate.id === id);
  if (!record) throw createNotFoundRefusal('record');
  return record;
}

/** The cursor is the id of the previous page's last item. */
export function createPage(items, query) {
  const { cursor, limit } = pageQuerySchema.parse(query);
  const rest = items.slice(items.findIndex(({ id }) => id === cursor) + 1);
  return {
    items: rest.slice(0, limit),
    nextCursor: rest.length > limit ? rest[limit - 1].id : null,
  };
}
