import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Rendered screens (*.test.tsx) run under Jest, and browser tests (*.spec.ts) under Playwright.
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/propertyTestSeed.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
