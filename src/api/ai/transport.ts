import axios, { isAxiosError } from 'axios';
import { AppError } from '../../model/appError';
import type { Platform } from '../../platform/platform';
import {
  assertNotAborted,
  runWithTimeout,
  waitForDelay,
} from '../abortableTimer';
import type { ProviderRequest, ProviderResponse } from './providerProtocol';

const TIMEOUT_SECONDS = 60;
const RETRY_DELAY_MS = 2000;

export interface TransportOptions {
  platform: Pick<Platform, 'httpAdapter' | 'clock'>;
  /** Names the provider in error messages. */
  providerName: string;
  headers: Record<string, string>;
  signal: AbortSignal | undefined;
}

/** Ignores the content type, because OpenAI labels some JSON errors `text/plain`. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function sendOnce(
  { method, url, query, body }: ProviderRequest,
  { platform, providerName, headers, signal }: TransportOptions,
): Promise<ProviderResponse> {
  return runWithTimeout(
    platform.clock,
    TIMEOUT_SECONDS * 1000,
    signal,
    async controller => {
      try {
        const response = await axios.request<string>({
          adapter: platform.httpAdapter,
          method,
          url,
          params: query,
          // axios would copy an object without its properties named `constructor` or `prototype`.
          data: body && JSON.stringify(body),
          headers: {
            ...headers,
            ...(body && { 'Content-Type': 'application/json' }),
          },
          responseType: 'text',
          withCredentials: false,
          validateStatus: null,
          signal: controller.signal,
        });
        return {
          status: response.status,
          body: parseBody(response.data),
          retryAfterHeader: response.headers['retry-after'],
        };
      } catch (error) {
        // An AxiosError holds the request's headers, so it never leaves this function.
        assertNotAborted(signal);
        const parameters = { provider: providerName, seconds: TIMEOUT_SECONDS };
        if (controller.signal.aborted) {
          throw new AppError('ai.timedOut', parameters);
        }
        const isTlsFailure = isAxiosError(error) && error.code === 'ERR_TLS';
        throw new AppError(
          isTlsFailure ? 'ai.insecureConnection' : 'ai.unreachable',
          parameters,
        );
      }
    },
  );
}

/** Sends `request`, and once more after 2 s if the status is 429 or 5xx. */
export async function sendWithRetry(
  request: ProviderRequest,
  options: TransportOptions,
): Promise<ProviderResponse> {
  const response = await sendOnce(request, options);
  if (response.status !== 429 && response.status < 500) {
    return response;
  }
  await waitForDelay(options.platform.clock, RETRY_DELAY_MS, options.signal);
  return sendOnce(request, options);
}
