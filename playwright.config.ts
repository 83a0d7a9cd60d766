import { defineConfig } from '@playwright/test';

import { findChromium, getDatabaseUrl, previewUrl, serverAddress, serverUrl } from './e2e/support/environment';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.shots.ts' },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts', workers: 1, timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev --reset',
      url: `${serverUrl}/healthz`,
      env: { DATABASE_URL: getDatabaseUrl(), LISTEN_ADDRESS: serverAddress },
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      stderr: 'ignore',
    },
    { command: 'tsx e2e/support/serve-preview.ts', url: previewUrl, reuseExistingServer: !process.env.CI },
  ],
});
