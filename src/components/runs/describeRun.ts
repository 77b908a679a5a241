import { millisecondsInSecond } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { formatStepMessage } from '../../engine/steps';
import { t } from '../../i18n';
import {
  formatClockTime,
  formatDate,
  formatDuration,
} from '../../i18n/formatTime';
import type { Run, RunSummary, Step } from '../../model/run';

export function joinDetails(details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Says what an unfinished run waits for; `null` while it executes, and after its end. */
export function describeWait(
  { status, resumeAt }: RunSummary,
  nowMs: number,
): string | null {
  if (status === 'queued') {
    return t('runs.queued');
  }
  if (resumeAt === null) {
    return null;
  }
  const time = formatClockTime(resumeAt);
  return isSameDay(resumeAt, nowMs)
    ? t('runs.waitingUntilTime', { time })
    : t('runs.waitingUntilDay', { day: formatDate(resumeAt, nowMs), time });
}

/** The time from the start to the end, or the whole seconds so far. */
export function formatRunDuration(
  { startedAt, endedAt }: RunSummary,
  nowMs: number,
): string {
  const endMs = endedAt === null ? nowMs : Date.parse(endedAt);
  const durationMs = Math.max(0, endMs - Date.parse(startedAt));
  if (endedAt !== null) {
    return formatDuration(durationMs);
  }
  return durationMs < millisecondsInSecond
    ? t('common.time.seconds', { value: 0 })
    : formatDuration(durationMs - (durationMs % millisecondsInSecond));
}

/** Returns the step whose error is the run's error. */
export function findFailedStep({ steps, error }: Run): Step | undefined {
  return steps.find(
    step =>
      step.error !== null && formatStepMessage(step, step.error) === error,
  );
}
