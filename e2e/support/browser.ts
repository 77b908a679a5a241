import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PORT = Number(process.env.PORT ?? 4173);

export const PHONE_SIZES = {
  small: { width: 360, height: 640 },
  large: { width: 412, height: 915 },
};

export const PHONE_OPTIONS = {
  baseURL: `http://127.0.0.1:${PORT}`,
  viewport: PHONE_SIZES.large,
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => join(directory, name)),
      );
  const executablePath = candidatePaths.find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist.`
        : `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
