import type { URL } from 'whatwg-url-minimum';
import { t } from '../../i18n';
import { AppError, toAppError } from '../../model/appError';
import type { Platform } from '../../platform/platform';
import { waitForDelay } from '../abortableTimer';
import { exchangeMessages } from './exchange';
import { isLoopback, PROCESS_HEADER } from './loopback';
import type { HttpRequest, HttpResponse } from './message';
import { getRedirectedRequest, type RedirectPolicy } from './redirect';
import { classifyOutcome, getRetryDelayMs, type Outcome } from './retry';

const MAX_REDIRECT_COUNT = 10;

export interface RequestOptions extends RedirectPolicy {
  /** Limits each attempt, including its redirects. */
  timeoutMs: number;
  retryCount: number;
  signal: AbortSignal;
  /** Receives user-facing notes on retries and redirects. */
  onWarning(message: string): void;
}

export interface HttpClient {
  /** Resolves to the final response, whatever its status, or rejects with an `AppError`. */
  sendRequest(
    request: HttpRequest,
    options: RequestOptions,
  ): Promise<HttpResponse>;
}

interface HttpClientDependencies {
  platform: Platform;
  /** Returns `null` while the webhook listener is off. */
  getListenerPort(): number | null;
}

export function createHttpClient({
  platform,
  getListenerPort,
}: HttpClientDependencies): HttpClient {
  const { clock, deviceInfo, networkStatus } = platform;

  async function assertConnected(url: URL): Promise<void> {
    if (!isLoopback(url) && !(await networkStatus.isConnected())) {
      throw new AppError('engine.noConnection');
    }
  }

  async function guardOwnListener(request: HttpRequest): Promise<HttpRequest> {
    const { url, headers } = request;
    if (Number(url.port) !== getListenerPort()) {
      return request;
    }
    if (
      isLoopback(url) ||
      url.hostname === (await deviceInfo.getLocalIpAddress())
    ) {
      throw new AppError('web.ownListener');
    }
    return {
      ...request,
      headers: { ...headers, [PROCESS_HEADER.name]: PROCESS_HEADER.value },
    };
  }

  async function sendOnce(
    request: HttpRequest,
    deadlineMs: number,
    signal: AbortSignal,
  ): Promise<Outcome> {
    await assertConnected(request.url);
    const guardedRequest = await guardOwnListener(request);
    const timeoutMs = Math.max(0, deadlineMs - clock.now());
    try {
      return await exchangeMessages(
        platform,
        guardedRequest,
        timeoutMs,
        signal,
      );
    } catch (error) {
      // The network may have gone during the request.
      await assertConnected(request.url);
      return toAppError(error);
    }
  }

  /** Resolves to true, after the wait, if the request is to be sent again. */
  async function waitForRetry(
    method: string,
    outcome: Outcome,
    retryIndex: number,
    { retryCount, signal, onWarning }: RequestOptions,
  ): Promise<boolean> {
    const classification = classifyOutcome(method, outcome);
    if (classification === 'final' || retryIndex >= retryCount) {
      return false;
    }
    if (classification === 'unsafe') {
      onWarning(t('web.warnings.unsafeRetry', { method }));
      return false;
    }
    const delayMs = getRetryDelayMs(outcome, retryIndex, clock.now());
    if (delayMs === null) {
      onWarning(t('web.warnings.retryTooLate'));
      return false;
    }
    await waitForDelay(clock, delayMs, signal);
    onWarning(t('web.warnings.retried', { attempt: retryIndex + 1 }));
    return true;
  }

  return {
    async sendRequest(originalRequest, options) {
      let request = originalRequest;
      let deadlineMs = clock.now() + options.timeoutMs;
      let redirectCount = 0;
      let retryIndex = 0;
      while (true) {
        const outcome = await sendOnce(request, deadlineMs, options.signal);
        // A retry repeats the failed hop only: the hops before it have been processed.
        if (await waitForRetry(request.method, outcome, retryIndex, options)) {
          retryIndex += 1;
          deadlineMs = clock.now() + options.timeoutMs;
          continue;
        }
        if (outcome instanceof AppError) {
          throw outcome;
        }
        const nextRequest = getRedirectedRequest(
          request,
          outcome,
          originalRequest.url,
          options,
        );
        if (!nextRequest) {
          return outcome;
        }
        redirectCount += 1;
        if (redirectCount > MAX_REDIRECT_COUNT) {
          throw new AppError('web.tooManyRedirects', {
            limit: MAX_REDIRECT_COUNT,
          });
        }
        // After a 302 or 303, the server has usually processed the POST; after a 301 it has not.
        if (outcome.status === 301 && nextRequest.method !== request.method) {
          options.onWarning(t('web.warnings.movedWithoutBody'));
        }
        request = nextRequest;
      }
    },
  };
}
