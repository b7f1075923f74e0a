import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  // Tests on real minutes run only where the recordings are.
  testIgnore: process.env.RECORDED_MINUTES ? [] : ['**/*.real.spec.ts'],
  fullyParallel: true,
  workers: 2,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM },
});
