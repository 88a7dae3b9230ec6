import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './testServer';

/** One server for the calling Vitest file. The returned object is filled in before its tests run. */
export function setUpTestServer(overrides = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterEach(() => void server.clock.reset());
  afterAll(() => server.close());
  return server;
}
