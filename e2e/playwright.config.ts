import { defineConfig } from '@playwright/test';
import { chromiumPath, PHONE } from './support/browser';

import { WEB_BUILD } from './support/server';

const port = Number(process.env.PORT ?? 8091);

export default defineConfig({
  testDir: '.',
  outputDir: `../test-results/${port}`,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // A shared machine can stall. A test that needed its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://localhost:${port}`,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `npx serve "${WEB_BUILD}" --listen tcp://127.0.0.1:${port} --no-clipboard --no-request-logging`,
    cwd: '..',
    port,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
