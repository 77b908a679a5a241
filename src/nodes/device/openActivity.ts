import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import type { ActivityTarget } from '../../platform/device';
import type { ExecutionContext } from '../execution';

/**
 * Starts `target`, or posts a notification that starts it where Android would
 * silently block the start, and notes that in the step log.
 * @param name What the user knows the target as, such as an app's label.
 * @returns True when the target was started.
 */
export async function openActivity(
  context: ExecutionContext,
  target: ActivityTarget,
  name: string,
): Promise<boolean> {
  const { deviceControls } = context.services.platform;
  if (await deviceControls.canStartActivity()) {
    if (!(await deviceControls.startActivity(target))) {
      throw new AppError('device.openFailed', { name });
    }
    return true;
  }
  const isPosted = await deviceControls.postActivityNotification({
    target,
    channelName: t('device.channelName'),
    title: t('device.open.title', { name }),
    text: t('device.open.text'),
  });
  if (!isPosted) {
    throw new AppError(
      'device.openBlocked',
      { name },
      { kind: 'permission', permission: 'postNotifications' },
    );
  }
  context.addWarning(t('device.open.deferred', { name }));
  return false;
}
