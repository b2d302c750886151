import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  apiUrl,
  externalApiUrl,
  externalPreviewUrl,
  previewUrl,
  serverEnvironment,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

const apiServer = {
  command: 'npm run -s dev:prepare && concurrently --kill-others npm:dev:api npm:dev:worker',
  url: `${apiUrl}/health/live`,
  env: serverEnvironment,
  timeout: STARTUP_TIMEOUT_MS,
};

// A production export loads and renders faster than Metro's development bundle.
const previewServer = {
  command: `npm run -s export:preview && node scripts/servePreviewExport.mjs ${new URL(previewUrl).port}`,
  url: previewUrl,
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without a `chromium` on PATH, Playwright uses the browser that it installed.
      executablePath: which.sync('chromium', { nothrow: true }) ?? undefined,
      // Without a GPU, Chromium emulates one, which is slower than its software renderer.
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'flows', testIgnore: 'e2e/screens/**' },
    {
      name: 'screens',
      testDir: 'e2e/screens',
      // Each test walks through many screens.
      timeout: 360_000,
      // Without motion, a screen is complete as soon as it is rendered.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    ...(externalApiUrl ? [] : [apiServer]),
    ...(externalPreviewUrl ? [] : [previewServer]),
  ],
});
