import { runCommand } from './command';
import { startServer } from './server';
import { createLogger } from './services/logger';
import { createSmtpSender } from './services/mail';
import { createKannelSender } from './services/sms';
import { readServerSettings } from './settings';

await runCommand(async () => {
  const settings = readServerSettings(process.env);
  const logger = createLogger('info');
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    authSecret: settings.AUTH_SECRET,
    mediaDirectory: settings.MEDIA_DIR,
    host: settings.HOST,
    port: settings.PORT,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxyHops: settings.TRUSTED_PROXY_HOPS,
    mail: createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL ? createKannelSender(settings.SMS_GATEWAY_URL) : null,
    logger,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // A connection to a dependency that has stopped answering would keep the process alive.
    process.on(signal, () => void server.close().then(() => process.exit()));
  }
  logger.info(`Turpai is listening on ${server.url}`);
});
