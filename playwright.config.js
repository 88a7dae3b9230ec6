import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/chromium';

// Each browser context would otherwise load two pages for an address bar that no test sees.
const ADDRESS_BAR_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup';
// The switch replaces Playwright's own list, so the entries that stop background traffic repeat.
const NETWORK_FEATURES =
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,AimEnabled';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${ADDRESS_BAR_FEATURES},${NETWORK_FEATURES}`],
    },
  },
});
