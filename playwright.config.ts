import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/programs';

const inCi = process.env.CI === 'true';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: inCi ? 2 : 1,
  forbidOnly: inCi,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        // No journey needs another host, and a link to one must not be followed.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
