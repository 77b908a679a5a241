import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_OPTIONS, PORT } from './support/browser';

const VITE_OPTIONS =
  '--config dev/preview/vite.config.mts --mode development --logLevel error';

export default defineConfig({
  testDir: '.',
  testIgnore: 'screenshots/**',
  outputDir: '../out/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // One bundle loads faster than the dev server's modules. A development build keeps React's warnings.
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    cwd: '..',
    env: { PORT: String(PORT), NODE_ENV: 'development' },
    url: PHONE_OPTIONS.baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
