import { gzipSync } from 'node:zlib';
import type { Context } from 'hono';
import type { Page } from '../../domain/wire';

// A smaller body fits in one packet either way.
const MIN_COMPRESSED_LENGTH = 1024;

/** Sends a list. Hono's compress() is not used because it streams even the smallest body. */
export function sendCompressedJson(c: Context, json: string): Response {
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
  const acceptsGzip = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(
    c.req.header('Accept-Encoding') ?? '',
  );
  if (!acceptsGzip || json.length < MIN_COMPRESSED_LENGTH) return c.body(json, 200, headers);
  return c.body(gzipSync(json, { level: 3 }), 200, { ...headers, 'Content-Encoding': 'gzip' });
}

export function sendPage(c: Context, page: Page<unknown>): Response {
  return sendCompressedJson(c, JSON.stringify(page));
}
