import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer';
import { createDevice, type AppPage, type Device, type DeviceOptions } from './device';
import { expectAccessible } from './pageChecks';

interface OpenAppOptions extends DeviceOptions {
  path?: string;
  /** Runs before the app loads, for example to add routes. */
  preparePage?: (page: AppPage) => unknown;
}

interface Fixtures {
  /** Overrides for `startServer`, set with `test.use`. */
  serverOptions: object;
  /** The real server, on a database of this test's own. */
  server: Awaited<ReturnType<typeof startTestServer>>;
  /** Each call opens another device. Every device is checked when the test ends. */
  openApp: (options?: OpenAppOptions) => Promise<AppPage>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({
      corsOrigins: [process.env.WEB_APP_URL],
      ...serverOptions,
    });
    await use(server);
    await server.close();
  },

  openApp: async ({ browser, server }, use, testInfo) => {
    const urls = { webUrl: process.env.WEB_APP_URL, serverUrl: server.url };
    const devices: Device[] = [];

    await use(async ({ path = '/', preparePage, ...deviceOptions } = {}) => {
      const device = await createDevice(browser, urls, deviceOptions);
      devices.push(device);
      await preparePage?.(device.page);
      await device.page.goto(path);
      return device.page;
    });

    try {
      expect(devices.flatMap(({ problems }) => problems)).toEqual([]);
      for (const { page } of devices) {
        if (testInfo.status === 'passed' && !page.isClosed()) await expectAccessible(page);
      }
    } finally {
      await Promise.all(devices.map((device) => device.close()));
    }
  },
});

export { expect };
