import { once } from 'node:events';
import { homedir } from 'node:os';
import path from 'node:path';
import { runCommand } from '../server/command';
import { ConfigurationError } from '../server/errors';
import { startServer } from '../server/server';
import { createLogger } from '../server/services/logger';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './database';
import { startMailbox } from './mailbox';
import { findFreePort } from './ports';
import { seedSampleData } from './seed/seedSampleData';
import { TEST_LOGINS } from './testLogins';
import { startWebBundler, waitForFirstBundle } from './webBundler';

const PREFERRED_PORTS = { api: 3000, web: 8081 };

function printWelcome(webUrl: string, apiUrl: string): void {
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`
Turpai is ready: ${webUrl}

  Server       ${apiUrl}
  Test logins  ${emails.join(', ')}

Sign-in codes appear here. Press Ctrl-C to stop.
`);
}

async function runDevelopment(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const webPort = await findFreePort(PREFERRED_PORTS.web);
  const webUrl = `http://localhost:${webPort}`;
  const corsOrigins = [webUrl, `http://127.0.0.1:${webPort}`];
  const mailbox = await startMailbox(corsOrigins);
  const server = await startServer({
    databaseUrl,
    // Outside the checkout, because every clone that uses this database needs the same files.
    mediaDirectory: path.join(homedir(), '.cache', 'turpai', new URL(databaseUrl).pathname),
    host: process.env.HOST || '127.0.0.1',
    port: Number(process.env.PORT) || (await findFreePort(PREFERRED_PORTS.api)),
    // It keys only sign-in codes and rate counters, so sessions survive a restart.
    authSecret: crypto.randomUUID(),
    mail: mailbox.sender,
    sms: mailbox.sender,
    logger: createLogger('warn'),
    corsOrigins,
    // Each tap on a test login requests a code.
    rates: { codeCooldownSeconds: 0, codesPerContactPerHour: 1000 },
  });

  console.log('Building the app. The first build takes a minute or two.');
  const apiUrl = server.url.replace('0.0.0.0', '127.0.0.1');
  const bundler = startWebBundler(webPort, { apiUrl, mailboxUrl: mailbox.url });
  process.on('exit', () => bundler.kill());
  const startup = Promise.all([seedSampleData(server.services), waitForFirstBundle(webUrl)]);
  await Promise.all([
    startup.then(() => printWelcome(webUrl, server.url)),
    once(bundler, 'exit').then(([exitCode]) => {
      throw new ConfigurationError(`Expo stopped with exit code ${exitCode}.`);
    }),
  ]);
}

// Unlike the default signal handling, process.exit() runs the listener that stops the bundler.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
await runCommand(runDevelopment);
process.exit();
