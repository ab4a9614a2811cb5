import { defineConfig } from '@playwright/test'

import { launchOptions, phone } from './e2e/support/chromium.mjs'

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
})
