import type { Buffer } from 'buffer';
import { AppError } from '../../model/appError';
import { MAX_WEBHOOK_IDLE_MS } from '../../model/limits';
import type { TcpConnection } from '../../platform/network';
import type { Clock } from '../../platform/scheduling';
import { createMutex } from '../../model/mutex';
import type { RequestHead } from './requestHead';
import { createRequestParser } from './requestParser';
import {
  CONTINUE_RESPONSE,
  createErrorResponse,
  formatResponse,
  type WebhookResponse,
} from './responses';

/** How long a closing connection stays open for a sender that is still transmitting. */
const LINGER_MS = 1000;

export interface RequestHandler {
  /** Throws an `AppError` to refuse the request before its body is read. */
  checkHead(head: RequestHead): void;
  /** Rejects with an `AppError` to refuse the request. */
  handleRequest(head: RequestHead, body: Buffer): Promise<WebhookResponse>;
}

function hasBody({ headers }: RequestHead): boolean {
  return (
    headers.has('transfer-encoding') ||
    (headers.get('content-length') ?? '0') !== '0'
  );
}

/**
 * Answers the connection's requests in order, until either side closes it.
 * @param initialRefusal Answers with this error at once, without reading a request.
 */
export function serveConnection(
  connection: TcpConnection,
  clock: Clock,
  handler: RequestHandler,
  initialRefusal: AppError | null,
): void {
  const runInOrder = createMutex();
  let currentHead: RequestHead | null = null;
  let isReading = true;
  let isClosed = false;
  let hasReceivedRequest = false;
  let cancelTimer = (): void => undefined;

  function restartTimer(delayMs: number, onExpire: () => void): void {
    cancelTimer();
    if (!isClosed) {
      cancelTimer = clock.startTimer(delayMs, onExpire);
    }
  }

  function stopReading(): void {
    isReading = false;
    cancelTimer();
  }

  /** Closing a socket with unread input resets it, which can discard the response. */
  function sendLastResponse(text: string, hasUnreadInput: boolean): void {
    restartTimer(LINGER_MS, () => connection.destroy());
    if (hasUnreadInput) {
      connection.write(text);
    } else {
      connection.end(text);
    }
  }

  function refuseRequest(error: unknown, hasUnreadInput: boolean): void {
    const text = formatResponse(createErrorResponse(error), {
      method: currentHead?.method,
      shouldKeepAlive: false,
    });
    stopReading();
    void runInOrder(async () => sendLastResponse(text, hasUnreadInput));
  }

  function handleIdleTimeout(): void {
    if (hasReceivedRequest && !parser.hasPartialRequest()) {
      // A client would take a 408 for the response to its next request.
      stopReading();
      void runInOrder(async () => sendLastResponse('', false));
    } else {
      refuseRequest(new AppError('webhooks.idle'), false);
    }
  }

  function handleHead(head: RequestHead): void {
    currentHead = head;
    handler.checkHead(head);
    if (
      isReading &&
      head.headers.get('expect')?.toLowerCase() === '100-continue'
    ) {
      void runInOrder(async () => connection.write(CONTINUE_RESPONSE));
    }
  }

  function handleRequest(head: RequestHead, body: Buffer): void {
    if (!isReading) {
      return;
    }
    currentHead = null;
    hasReceivedRequest = true;
    if (!head.shouldKeepAlive) {
      stopReading();
    }
    void runInOrder(async () => {
      const response = await handler
        .handleRequest(head, body)
        .catch(createErrorResponse);
      if (head.shouldKeepAlive) {
        connection.write(formatResponse(response, head));
      } else {
        sendLastResponse(formatResponse(response, head), false);
      }
    });
  }

  const parser = createRequestParser({
    onHead: handleHead,
    onRequest: handleRequest,
  });

  connection.onClose(() => {
    isClosed = true;
    stopReading();
  });
  connection.onData(bytes => {
    if (!isReading) {
      return;
    }
    restartTimer(MAX_WEBHOOK_IDLE_MS, handleIdleTimeout);
    try {
      parser.parseBytes(bytes);
    } catch (error) {
      // Bytes that follow a connection's last request are ignored.
      if (isReading) {
        refuseRequest(error, currentHead === null || hasBody(currentHead));
      }
    }
  });
  if (initialRefusal) {
    refuseRequest(initialRefusal, true);
  } else {
    restartTimer(MAX_WEBHOOK_IDLE_MS, handleIdleTimeout);
  }
}
