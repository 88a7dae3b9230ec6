import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { MailSender } from './mail';
import type { MediaFiles } from './mediaFiles';
import type { RateLimiters, Rates } from './rateLimiters';
import type { SmsSender } from './sms';

export interface Services {
  db: Database;
  mail: MailSender;
  /** Null when no gateway is configured; sign-in is then by e-mail only. */
  sms: SmsSender | null;
  mediaFiles: MediaFiles;
  logger: Logger;
  rates: Rates;
  limiters: RateLimiters;
  getNow: () => Date;
  authSecret: string;
  corsOrigins: string[];
  trustedProxyHops: number;
}
