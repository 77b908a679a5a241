import { isSameDay } from 'date-fns/isSameDay';
import { t } from '../../i18n';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatSeconds,
} from '../../i18n/formatTime';
import type { Run, RunSummary, Step } from '../../model/run';
import { formatStepMessage } from '../../engine/steps';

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

/** The time from the start to the end, or to `nowMs` for an unfinished run. */
export function formatRunDuration(
  { startedAt, endedAt }: RunSummary,
  nowMs: number,
): string {
  const durationMs = Math.max(
    0,
    (endedAt === null ? nowMs : Date.parse(endedAt)) - Date.parse(startedAt),
  );
  return durationMs >= 100 && durationMs < 1000
    ? formatSeconds(durationMs)
    : formatDuration(durationMs);
}

/** Returns the step whose error is the run's error. */
export function findFailedStep({ steps, error }: Run): Step | undefined {
  return steps.find(
    step =>
      step.error !== null && formatStepMessage(step, step.error) === error,
  );
}
