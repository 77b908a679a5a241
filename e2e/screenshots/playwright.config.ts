import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';
import { PHONE_SIZES } from '../support/browser';

const LAUNCH_PATHS_BY_SUFFIX = { '': '/', '-1.3x': '/?fontScale=1.3' };

export default defineConfig<{ launchPath: string }>({
  ...e2eConfig,
  testIgnore: [],
  outputDir: '../../out/screenshot-failures',
  // The sample data's webhook listener binds one fixed port.
  workers: 1,
  timeout: 300_000,
  use: { ...e2eConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  // Each size is its own project, because a resize moves an open sheet.
  projects: Object.entries(PHONE_SIZES).flatMap(([sizeName, viewport]) =>
    Object.entries(LAUNCH_PATHS_BY_SUFFIX).map(([suffix, launchPath]) => ({
      name: sizeName + suffix,
      use: { viewport, launchPath },
    })),
  ),
  webServer: [e2eConfig.webServer ?? []]
    .flat()
    .map(server => ({ ...server, cwd: '../..' })),
});
