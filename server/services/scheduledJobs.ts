import { HOUR_MS } from '../../domain/dates';
import { deleteExpiredCounters } from '../db/rateLimits';
import { endIdleSessions } from '../db/sessions';
import { refreshTrendingWindow } from '../db/shopScores';
import { deleteExpiredCodes } from '../db/signInCodes';
import type { Services } from './services';
import { purgeExpiredUploads } from './uploads';

/** Each job is idempotent and safe to run on several servers at once. */
export async function runScheduledJobs(services: Services): Promise<void> {
  const { db, logger, getNow } = services;
  const jobs: Record<string, () => Promise<void>> = {
    trendingWindow: () => refreshTrendingWindow(db, getNow()),
    expiredCodes: () => deleteExpiredCodes(db, getNow()),
    expiredCounters: () => deleteExpiredCounters(db, getNow()),
    idleSessions: () => endIdleSessions(db, getNow()),
    expiredUploads: () => purgeExpiredUploads(services),
  };
  for (const [job, runJob] of Object.entries(jobs)) {
    await runJob().catch((error: unknown) => logger.error({ err: error, job }, 'Job failed'));
  }
}

/** Runs the jobs now and then hourly, never two rounds at once. */
export function startScheduledJobs(services: Services): { stop(): Promise<void> } {
  let currentRound = runScheduledJobs(services);
  const timer = setInterval(() => {
    currentRound = currentRound.then(() => runScheduledJobs(services));
  }, HOUR_MS);
  return {
    stop() {
      clearInterval(timer);
      return currentRound;
    },
  };
}
