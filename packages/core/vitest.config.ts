import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts'],
    // Setting TZ changes the zone of a process, but not that of a worker thread.
    pool: 'forks',
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
