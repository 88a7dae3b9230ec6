import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** The `application_name` of the cluster's database connections, other than its listeners. */
export const CLUSTER_APPLICATION_NAME = 'turpai_fault_test';

async function startServerProcess({ databaseUrl, mediaDirectory, authSecret }) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PGAPPNAME: CLUSTER_APPLICATION_NAME,
      AUTH_SECRET: authSecret,
      MEDIA_DIR: mediaDirectory,
      // Required, but this test sends no mail.
      SMTP_URL: 'smtps://mail.invalid',
      MAIL_FROM: 'test@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exit = once(child, 'exit');
  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = line.match(/listening on http:\/\/127\.0\.0\.1:(\d+)/);
      if (match) resolve(Number(match[1]));
    });
    void exit.then(([code]) => reject(new Error(`The server exited with code ${code}.`)));
  });
  return { port, killProcess };
}

/** Two release servers in child processes behind a round-robin TCP balancer, for one test. */
export async function startServerCluster(options) {
  const processes = await Promise.all([startServerProcess(options), startServerProcess(options)]);
  let connectionCount = 0;
  const balancer = createServer({ noDelay: true }, (client) => {
    const { port } = processes[connectionCount++ % processes.length];
    const upstream = connect({ port, host: '127.0.0.1', noDelay: true });
    pipeline(client, upstream, client, () => upstream.destroy());
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void balancer.close());

  return {
    url: `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`,
    /** Sends SIGKILL to the older process, and resolves when its replacement listens. */
    async replaceProcess() {
      await processes.shift().killProcess();
      processes.push(await startServerProcess(options));
    },
  };
}
