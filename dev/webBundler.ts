import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { ConfigurationError } from '../server/errors';
import { EXPO_CLI_PATH, EXPO_PROCESS_OPTIONS } from './expoCommand';
import type { DevUrls } from './panel/panelData';

const POLL_INTERVAL_MS = 250;

export function startWebBundler(port: number, { apiUrl, mailboxUrl }: DevUrls): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    cwd: EXPO_PROCESS_OPTIONS.cwd,
    env: {
      ...EXPO_PROCESS_OPTIONS.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_MAILBOX_URL: mailboxUrl,
    },
    // Expo's standard output repeats the browser's console, which would bury the sign-in codes.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function waitForPage(webUrl: string): Promise<string> {
  for (;;) {
    const response = await fetch(webUrl, { headers: { Accept: 'text/html' } }).catch(() => null);
    if (response?.ok) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Metro builds on the first request, and the page would stay blank for that long. */
export async function waitForFirstBundle(webUrl: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(webUrl))?.[1];
  const response = await fetch(`${webUrl}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new ConfigurationError(`Build failed: ${JSON.parse(body).message}`);
}
