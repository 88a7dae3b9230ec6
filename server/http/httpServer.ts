import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { ConfigurationError, getRefusalBody, Refusal } from '../errors';
import { refuseConnection } from './errorHandler';

const MAX_HEADER_BYTES = 16 * 1024;
// Shorter than the 10 s after which container runtimes send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 8000;

const MALFORMED_REFUSAL = new Refusal(400, 'malformed', 'The request is not valid HTTP.');
const REFUSAL_BY_ERROR_CODE: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal(
    431,
    'too_large',
    `The address and headers of a request can be at most ${MAX_HEADER_BYTES / 1024} KiB.`,
  ),
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'timeout', 'The request took too long to arrive.'),
};

/** Requests that fail before they reach `app` also get a JSON refusal. */
export function createHttpServer(app: Hono): Server {
  const handleRequest = getRequestListener(app.fetch, {
    errorHandler: () => Response.json(getRefusalBody(MALFORMED_REFUSAL), { status: 400 }),
  });
  const httpServer = createServer({
    // Longer than a proxy's usual 60 s, so that the proxy never reuses a connection being closed.
    keepAliveTimeout: 65_000,
    maxHeaderSize: MAX_HEADER_BYTES,
    // Node would answer without a body; `errorHandler` above refuses it instead.
    requireHostHeader: false,
  });
  httpServer.on('request', (request, response) => {
    // A phone's HTTP cache would keep an account's data on disk after it signs out.
    response.setHeader('Cache-Control', 'no-store');
    void handleRequest(request, response);
  });
  httpServer.on('clientError', ({ code = '' }: NodeJS.ErrnoException, stream) =>
    refuseConnection(stream, REFUSAL_BY_ERROR_CODE[code] ?? MALFORMED_REFUSAL),
  );
  return httpServer;
}

/** Returns the server's URL. */
export async function listenOn(httpServer: Server, host: string, port: number): Promise<string> {
  await once(httpServer.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    const problem = `Cannot listen on ${host}:${port} (${error.code}).`;
    throw new ConfigurationError(`${problem} Set HOST and PORT to a free address.`);
  });
  const address = httpServer.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}

export async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleSweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleSweep);
  clearTimeout(deadline);
}
