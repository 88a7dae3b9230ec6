import { createApp } from './app';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { closeHttpServer, createHttpServer, listenOn } from './http/httpServer';
import { startSocketServer } from './services/live/socketServer';
import { createMediaFiles } from './services/mediaFiles';
import { createRateLimiters, DEFAULT_RATES, type Rates } from './services/rateLimiters';
import { startScheduledJobs } from './services/scheduledJobs';
import type { Services } from './services/services';

interface ServerOptions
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

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(options.databaseUrl);
  const services = await createServices(options);
  const httpServer = createHttpServer(createApp(services));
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
