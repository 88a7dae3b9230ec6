import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { ConfigurationError } from './errors';
import { startScheduledJobs } from './services/scheduledJobs';
import { createMediaFiles } from './services/mediaFiles';
import { createRateLimiters, DEFAULT_RATES, type Rates } from './services/rateLimiters';
import type { Services } from './services/services';
import { startSocketServer } from './services/live/socketServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface ServerOptions
  extends
    Pick<Services, 'authSecret' | 'mail' | 'sms' | 'logger'>,
    Partial<Pick<Services, 'corsOrigins' | 'trustedProxyHops' | 'getNow'>> {
  databaseUrl: string;
  mediaDirectory: string;
  host: string;
  port: number;
  rates?: Partial<Rates>;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in progress, then releases everything. Safe to call twice. */
  close(): Promise<void>;
}

async function createServices(options: ServerOptions): Promise<Services> {
  const mediaFiles = await createMediaFiles(options.mediaDirectory);
  const db = createDatabase(options.databaseUrl);
  const rates = { ...DEFAULT_RATES, ...options.rates };
  return {
    db,
    mediaFiles,
    rates,
    limiters: createRateLimiters(db, rates),
    mail: options.mail,
    sms: options.sms,
    logger: options.logger,
    authSecret: options.authSecret,
    corsOrigins: options.corsOrigins ?? [],
    trustedProxyHops: options.trustedProxyHops ?? 0,
    getNow: options.getNow ?? ((): Date => new Date()),
  };
}

async function listenOn(httpServer: Server, host: string, port: number): Promise<string> {
  await once(httpServer.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    const problem = `Cannot listen on ${host}:${port} (${error.code}).`;
    throw new ConfigurationError(`${problem} Set HOST and PORT to a free address.`);
  });
  const address = httpServer.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleSweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(options.databaseUrl);
  const services = await createServices(options);
  // Longer than a proxy's usual 60 s, so that the proxy never reuses a connection being closed.
  const httpServer = createServer(
    { keepAliveTimeout: 65_000 },
    getRequestListener(createApp(services).fetch),
  );
  const socketServer = await startSocketServer(httpServer, services, options.databaseUrl);
  const jobs = startScheduledJobs(services);

  async function releaseResources(): Promise<void> {
    await Promise.all([closeHttpServer(httpServer), socketServer.close(), jobs.stop()]);
    await services.db.close();
  }

  try {
    const url = await listenOn(httpServer, options.host, options.port);
    let closing: Promise<void> | undefined;
    return { url, services, close: () => (closing ??= releaseResources()) };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
