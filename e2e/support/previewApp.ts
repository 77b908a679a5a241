import type { CDPSession, Page } from '@playwright/test';
import type { PhoneState } from '../../dev/fakes/phoneState';
import type { Permission } from '../../src/platform/device';
import type { IncomingNotification } from '../../src/platform/notifications';

/** The status bar and the gesture bar, in dp. */
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

/** The app under test, and the fake phone around it. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Loads the page. Stored data remains, so a second call restarts the app. */
  async launch(path = '/'): Promise<void> {
    await this.session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'cuewirePreview' in window, null, {
      timeout: 60_000,
    });
  }

  async pressBackButton(): Promise<void> {
    await this.page.keyboard.press('Escape');
  }

  getPhoneState(): Promise<PhoneState> {
    return this.page.evaluate(() =>
      window.cuewirePreview.platform.phone.getState(),
    );
  }

  setPhoneState(changes: Partial<PhoneState>): Promise<void> {
    return this.page.evaluate(
      state => window.cuewirePreview.platform.phone.setState(state),
      changes,
    );
  }

  setPermission(permission: Permission, isGranted: boolean): Promise<void> {
    return this.page.evaluate(
      args => window.cuewirePreview.platform.permissions.setGranted(...args),
      [permission, isGranted] as const,
    );
  }

  receiveNotification(
    fields: Partial<IncomingNotification>,
  ): Promise<IncomingNotification> {
    return this.page.evaluate(
      notification =>
        window.cuewirePreview.platform.notificationListener.receiveNotification(
          notification,
        ),
      fields,
    );
  }
}
