import { millisecondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';
import type { RunSummary } from '../../model/run';
import { truncateText } from '../../model/text';
import type { NotificationPoster } from '../../platform/notifications';

/** A run that the user started counts as a background run once it has lasted this long. */
const MAX_FOREGROUND_RUN_MS = millisecondsInMinute;
const MAX_TEXT_LENGTH = 500;

function isBackgroundFailure(run: RunSummary): boolean {
  if (run.endedAt === null || run.isTest) {
    return false;
  }
  const durationMs = Date.parse(run.endedAt) - Date.parse(run.startedAt);
  return (
    (run.status === 'failed' || run.status === 'timed_out') &&
    (run.origin === 'trigger' || durationMs > MAX_FOREGROUND_RUN_MS)
  );
}

/** Posts, or updates, the workflow's one failure notification. Returns `null` if `run` needs none. */
export function postFailureNotification(
  poster: NotificationPoster,
  run: RunSummary,
): Promise<boolean> | null {
  if (!isBackgroundFailure(run)) {
    return null;
  }
  return poster.postNotification({
    id: `failure.${run.workflowId}`,
    channel: 'failure',
    channelName: t('triggers.failure.channelName'),
    title: t('triggers.failure.title', { name: run.workflowName }),
    text: truncateText(
      run.error ?? t('triggers.failure.text'),
      MAX_TEXT_LENGTH,
    ),
    runId: run.id,
  });
}

/** Reports an event that has no run to fail, because the run could not be stored. */
export function postWriteFailureNotification(
  poster: NotificationPoster,
): Promise<boolean> {
  return poster.postNotification({
    id: 'writeFailure',
    channel: 'failure',
    channelName: t('triggers.failure.channelName'),
    ...t('triggers.writeFailure', { returnObjects: true }),
  });
}
