import { AppError, type ErrorCode } from '../../model/appError';
import type { HttpResponse } from './message';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const NON_IDEMPOTENT_METHODS = ['POST', 'PATCH'];
const UNPROCESSED_STATUSES = [408, 429, 503];
const UNSENT_ERROR_CODES: ErrorCode[] = [
  'web.hostNotFound',
  'web.hostUnreachable',
  'web.connectionRefused',
];
const INTERRUPTED_ERROR_CODES: ErrorCode[] = [
  'engine.timedOut',
  'web.connectionLost',
];

export type Outcome = HttpResponse | AppError;

/** `unsafe` is a transient failure of a request that the server may have acted on. */
export function classifyOutcome(
  method: string,
  outcome: Outcome,
): 'final' | 'retry' | 'unsafe' {
  const isError = outcome instanceof AppError;
  if (
    isError
      ? UNSENT_ERROR_CODES.includes(outcome.code)
      : UNPROCESSED_STATUSES.includes(outcome.status)
  ) {
    return 'retry';
  }
  if (
    isError
      ? INTERRUPTED_ERROR_CODES.includes(outcome.code)
      : outcome.status >= 500
  ) {
    return NON_IDEMPOTENT_METHODS.includes(method) ? 'unsafe' : 'retry';
  }
  return 'final';
}

/** Doubles from 1 s, unless Retry-After asks for longer. `null` means too long to wait. */
export function getRetryDelayMs(
  outcome: Outcome,
  retryIndex: number,
  nowMs: number,
): number | null {
  const retryAfter =
    outcome instanceof AppError ? '' : (outcome.headers['retry-after'] ?? '');
  const requestedMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - nowMs;
  const delayMs = Math.max(
    FIRST_RETRY_DELAY_MS * 2 ** retryIndex,
    requestedMs || 0,
  );
  return delayMs > MAX_RETRY_DELAY_MS ? null : delayMs;
}
