import type { Browser, Page } from '@playwright/test';
import { TAB_STORAGE_KEYS } from '../../../dev/browser/tabStorage';
import type { SignInResult } from '../../../domain/auth';
import type { Position } from '../../../domain/geo';
import { startTcpProxy } from '../../support/tcpProxy';
import { collectProblems } from './pageChecks';

const VIEWPORTS = { small: { width: 360, height: 640 }, large: { width: 430, height: 932 } };

export interface DeviceOptions {
  /** An account from the factories. Without one, the app starts signed out. */
  account?: SignInResult;
  size?: keyof typeof VIEWPORTS;
  colorScheme?: 'light' | 'dark';
  /** Without a position, the location permission is denied. */
  position?: Position;
  timezoneId?: string;
}

export interface AppPage extends Page {
  /** The server's address as this page sees it, for `page.route`. */
  apiUrl: string;
  /** Cuts this page's HTTP and socket connections to the server. Reloading still works. */
  goOffline(): void;
  goOnline(): void;
}

export interface Device {
  page: AppPage;
  problems: string[];
  close(): Promise<void>;
}

/** Runs in the page before each load. A reload keeps whatever the app has stored since. */
function seedTabStorage(entries: Record<string, string>) {
  if (sessionStorage.length > 0) return;
  Object.entries(entries).forEach(([key, value]) => sessionStorage.setItem(key, value));
}

/** A browser context with its own storage and its own link to the server. */
export async function createDevice(
  browser: Browser,
  { webUrl, serverUrl }: { webUrl: string; serverUrl: string },
  { account, size = 'large', colorScheme, position, timezoneId = 'Asia/Karachi' }: DeviceOptions,
): Promise<Device> {
  const proxy = await startTcpProxy(serverUrl);
  const context = await browser.newContext({
    baseURL: webUrl,
    viewport: VIEWPORTS[size],
    colorScheme,
    timezoneId,
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lng },
  });
  const page = await context.newPage();
  const session = account ? { accessToken: account.accessToken, user: account.user } : null;
  await page.addInitScript(seedTabStorage, {
    [TAB_STORAGE_KEYS.apiUrl]: proxy.url,
    [TAB_STORAGE_KEYS.session]: JSON.stringify(session),
  });

  return {
    page: Object.assign(page, {
      apiUrl: proxy.url,
      goOffline: proxy.disconnect,
      goOnline: proxy.reconnect,
    }),
    problems: collectProblems(page, { webUrl, apiUrl: proxy.url }),
    async close() {
      await context.close();
      await proxy.close();
    },
  };
}
