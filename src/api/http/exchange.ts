import axios, { AxiosHeaders, isAxiosError, type AxiosResponse } from 'axios';
import { AppError, type ErrorCode } from '../../model/appError';
import { MAX_VALUE_BYTES } from '../../model/limits';
import { exceedsByteCount } from '../../model/text';
import type { Platform } from '../../platform/platform';
import { assertNotAborted, runWithTimeout } from '../abortableTimer';
import type { HttpRequest, HttpResponse } from './message';

const ERROR_CODES = new Map<string | undefined, ErrorCode>([
  ['ENOTFOUND', 'web.hostNotFound'],
  ['EHOSTUNREACH', 'web.hostUnreachable'],
  ['ECONNREFUSED', 'web.connectionRefused'],
  ['ERR_TLS', 'web.insecureConnection'],
]);

function getResponseHeaders({
  headers,
}: AxiosResponse): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name.toLowerCase(),
      [value].flat().join(', '),
    ]),
  );
}

/** Sends one request and reads its response, whatever the status. */
export function exchangeMessages(
  { httpAdapter, clock }: Platform,
  { method, url, headers, body }: HttpRequest,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<HttpResponse> {
  return runWithTimeout(clock, timeoutMs, signal, async controller => {
    let isTooLarge = false;
    try {
      const response = await axios.request<string>({
        adapter: httpAdapter,
        method,
        url: url.href,
        // `false` stops axios from adding a content type to a request that has none.
        headers: new AxiosHeaders(headers).set('Content-Type', false, false),
        data: body,
        transformRequest: [],
        transformResponse: [],
        responseType: 'text',
        withCredentials: false,
        validateStatus: null,
        signal: controller.signal,
        onDownloadProgress({ loaded, total = 0 }) {
          if (method !== 'HEAD' && Math.max(loaded, total) > MAX_VALUE_BYTES) {
            isTooLarge = true;
            controller.abort();
          }
        },
      });
      // Progress events are throttled, and count characters on Android.
      if (!exceedsByteCount(response.data, MAX_VALUE_BYTES)) {
        return {
          status: response.status,
          headers: getResponseHeaders(response),
          text: response.data,
        };
      }
    } catch (error) {
      // An AxiosError holds the request's credentials, so it never leaves this function.
      assertNotAborted(signal);
      if (!isTooLarge) {
        const code = ERROR_CODES.get(
          isAxiosError(error) ? error.code : undefined,
        );
        throw controller.signal.aborted
          ? new AppError('engine.timedOut')
          : new AppError(code ?? 'web.connectionLost', { host: url.host });
      }
    }
    throw new AppError('web.responseTooLarge');
  });
}
