import { AxeBuilder } from '@axe-core/playwright';
import { expect, type ConsoleMessage, type Page } from '@playwright/test';

/** Chromium logs every refusal and dropped connection, which the app is expected to handle. */
function isHandledNetworkFailure(message: ConsoleMessage, apiUrl: string): boolean {
  const text = message.text();
  if (text.startsWith('WebSocket connection to')) return true;
  return (
    text.startsWith('Failed to load resource') &&
    message.location().url.startsWith(apiUrl) &&
    !text.includes('status of 500')
  );
}

/** Returns a list that grows with each error of `page` and each request to a foreign host. */
export function collectProblems(page: Page, urls: { webUrl: string; apiUrl: string }): string[] {
  const problems: string[] = [];
  // blob: and data: URLs have an empty host.
  const allowedHosts = ['', new URL(urls.webUrl).host, new URL(urls.apiUrl).host];

  function checkHost(url: string) {
    if (!allowedHosts.includes(new URL(url).host)) problems.push(`Foreign request: ${url}`);
  }

  page.on('request', (request) => checkHost(request.url()));
  page.on('websocket', (socket) => checkHost(socket.url()));
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isHandledNetworkFailure(message, urls.apiUrl)) {
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  return problems;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // This rule is about scrolling with a desktop keyboard.
    .disableRules('scrollable-region-focusable')
    // The app has no frames, and the default mode opens a second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Polls, because text has too little contrast while it fades in or out. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
}
