import { test as baseTest, expect, type CDPSession } from '@playwright/test';
import { EditorDriver } from './editor';
import { PreviewApp } from './previewApp';
import { Touch } from './touch';

/** Notices of react-native-web and of Reanimated's development build, about code that is correct on Android. */
const IGNORED_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '`useNativeDriver` is not supported',
  'Reduced motion setting is enabled',
];

interface Fixtures {
  /** The page that `app` opens, such as `/?fontScale=1.3`. */
  launchPath: string;
  cdpSession: CDPSession;
  app: PreviewApp;
  touch: Touch;
  editor: EditorDriver;
}

/** Each test starts on a fresh install, and fails on a console error or warning or a page error. */
export const test = baseTest.extend<Fixtures>({
  launchPath: ['/', { option: true }],
  cdpSession: async ({ context, page }, provide) =>
    provide(await context.newCDPSession(page)),
  touch: ({ page, cdpSession }, provide) =>
    provide(new Touch(page, cdpSession)),
  editor: ({ page, touch }, provide) => provide(new EditorDriver(page, touch)),
  app: [
    async ({ page, cdpSession, launchPath }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !IGNORED_WARNINGS.some(warning => message.text().includes(warning))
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
