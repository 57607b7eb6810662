import { defineConfig } from 'vitest/config';

const ZONE_TESTS = 'src/**/*.zones.test.ts';
// Far behind UTC, far ahead of it, daylight saving that skips midnight, and daylight saving of half an hour.
const ZONES = ['America/Los_Angeles', 'Pacific/Kiritimati', 'America/Santiago', 'Australia/Lord_Howe'];

export default defineConfig({
  test: {
    // Setting TZ changes the zone of a process, but not that of a worker thread.
    pool: 'forks',
    // By default a core is left idle, which on two cores doubles the time.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['src/**/*.test.ts'], exclude: [ZONE_TESTS] } },
      // A process for each zone, so that no day remembered in one zone answers for another.
      ...ZONES.map((TZ) => ({ extends: true as const, test: { name: TZ, include: [ZONE_TESTS], env: { TZ } } })),
    ],
  },
});
