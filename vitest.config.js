import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Rendered screens (*.test.tsx) run under Jest, and browser tests (*.spec.ts) under Playwright.
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/propertyTestSeed.ts'],
    // Each worker's servers can open 24 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
