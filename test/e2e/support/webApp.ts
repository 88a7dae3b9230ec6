import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_PROCESS_OPTIONS } from '../../../dev/expoCommand';

// Metro's default leaves half of a two-core machine idle.
const WORKERS_OPTION = `--max-workers=${availableParallelism()}`;

/** Exports the browser entry to a temporary directory, and serves it on a free port. */
export async function startWebApp(): Promise<{ url: string; close: () => Promise<void> }> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'turpai-web-'));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory, WORKERS_OPTION],
    EXPO_PROCESS_OPTIONS,
  );

  const app = new Hono()
    .use(serveStatic({ root: outputDirectory }))
    .use(serveStatic({ root: outputDirectory, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      await once(server.close(), 'close');
      await rm(outputDirectory, { recursive: true });
    },
  };
}
