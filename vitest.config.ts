import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,entry}/**/*.test.ts', 'test/**/*.test.ts'],
    setupFiles: ['test/support/property-seed.ts'],
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // Each file has its own server and database, so files can share a worker's module cache.
    isolate: false,
    // Each worker opens up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
