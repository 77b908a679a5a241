import { toAppError, type ErrorCode } from '../../model/appError';
import type { JsonObject } from '../../model/json';
import { getByteCount } from '../../model/text';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export const CONTINUE_RESPONSE = 'HTTP/1.1 100 Continue\r\n\r\n';

const REASON_PHRASES = {
  202: 'Accepted',
  400: 'Bad Request',
  401: 'Unauthorized',
  404: 'Not Found',
  408: 'Request Timeout',
  413: 'Content Too Large',
  429: 'Too Many Requests',
  503: 'Service Unavailable',
};
type Status = keyof typeof REASON_PHRASES;

const ERROR_STATUSES: Partial<Record<ErrorCode, Status>> = {
  'webhooks.malformedRequest': 400,
  'webhooks.unsupportedEncoding': 400,
  'webhooks.unsupportedCharset': 400,
  'engine.invalidJson': 400,
  'engine.jsonTooDeep': 400,
  'web.ownListener': 400,
  'webhooks.unauthorized': 401,
  'webhooks.unknownPath': 404,
  'webhooks.idle': 408,
  'webhooks.bodyTooLarge': 413,
  'webhooks.headersTooLarge': 413,
  'webhooks.tooManyConnections': 429,
  'engine.queueFull': 429,
};

export interface WebhookResponse {
  status: Status;
  body: JsonObject;
}

/** Any failure that is not the sender's, such as full storage, is a 503. */
export function createErrorResponse(error: unknown): WebhookResponse {
  return {
    status: ERROR_STATUSES[toAppError(error).code] ?? 503,
    body: { error: getErrorMessage(error) },
  };
}

export function formatResponse(
  { status, body }: WebhookResponse,
  { method, shouldKeepAlive }: { method?: string; shouldKeepAlive: boolean },
): string {
  const text = `${JSON.stringify(body)}\n`;
  return [
    `HTTP/1.1 ${status} ${REASON_PHRASES[status]}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${getByteCount(text)}`,
    `Connection: ${shouldKeepAlive ? 'keep-alive' : 'close'}`,
    ...(status === 401 ? ['WWW-Authenticate: Bearer'] : []),
    '',
    method === 'HEAD' ? '' : text,
  ].join('\r\n');
}
