import { test as baseTest, expect, type CDPSession } from '@playwright/test';
import { PreviewApp } from './previewApp';
import { Touch } from './touch';

/** Deprecations that only react-native-web has; the same code is correct on Android. */
const WEB_ONLY_WARNING_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated|`useNativeDriver` is not supported/;

interface Fixtures {
  /** The page that `app` opens, such as `/?fontScale=1.3`. */
  launchPath: string;
  cdpSession: CDPSession;
  app: PreviewApp;
  touch: Touch;
}

/** Each test starts on a fresh install, and fails on a console error or warning or a page error. */
export const test = baseTest.extend<Fixtures>({
  launchPath: ['/', { option: true }],
  cdpSession: async ({ context, page }, provide) =>
    provide(await context.newCDPSession(page)),
  touch: ({ page, cdpSession }, provide) =>
    provide(new Touch(page, cdpSession)),
  app: [
    async ({ page, cdpSession, launchPath }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !WEB_ONLY_WARNING_PATTERN.test(message.text())
        ) {
          problems.push(message.text());
        }
      });
      const app = new PreviewApp(page, cdpSession);
      try {
        await app.launch(launchPath);
        await provide(app);
      } finally {
        expect
          .soft(problems, 'console errors, warnings and page errors')
          .toEqual([]);
      }
    },
    { auto: true },
  ],
});

export { expect };
