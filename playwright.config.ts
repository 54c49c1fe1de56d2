import { defineConfig } from '@playwright/test';

import { APP_PORT, chromiumLaunch, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  // One more than the cores of a small CI machine, because a test often waits for a timer or a frame.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumLaunch, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  webServer: { command: `sirv dist/web --host 127.0.0.1 --port ${APP_PORT} --quiet`, port: APP_PORT },
});
