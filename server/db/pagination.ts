import { z } from 'zod';
import { idSchema, type Page } from '../../domain/wire';
import { createFieldRefusal } from '../errors';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

// ISO 8601 has a year 0, and PostgreSQL does not.
const AFTER_YEAR_ZERO = /^(?!0000)/;
export const cursorDateSchema = z.iso.date().regex(AFTER_YEAR_ZERO);
export const cursorTimestampSchema = z.iso.datetime({ precision: 3 }).regex(AFTER_YEAR_ZERO);
export const timestampAndIdCursorSchema = z.tuple([cursorTimestampSchema, idSchema]);

/** Returns the sort key of the previous page's last row, or null for the first page. */
export function decodeCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | null {
  if (cursor === undefined) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldRefusal('cursor', 'That cursor is not valid. Reload the list.');
  }
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Query `limit + 1` rows: the extra one shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
}
