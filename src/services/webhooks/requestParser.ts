import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { AppError } from '../../model/appError';
import {
  MAX_WEBHOOK_BODY_BYTES,
  MAX_WEBHOOK_HEADER_BYTES,
} from '../../model/limits';
import { parseTarget, type RequestHead } from './requestHead';

const LINE_FEED = 0x0a;
const BLANK_BYTES = [0x09, 0x20];
// Stays well below the header limit, so that a body slice alone cannot exceed it.
const MAX_BODY_SLICE_BYTES = MAX_WEBHOOK_HEADER_BYTES / 2;

interface RequestCallbacks {
  /** May throw to refuse the request before its body is read. */
  onHead(head: RequestHead): void;
  onRequest(head: RequestHead, body: Buffer): void;
}

interface RequestParser {
  /** Throws an `AppError` for a malformed or oversized request; the parser is then unusable. */
  parseBytes(bytes: Uint8Array): void;
  hasPartialRequest(): boolean;
}

function decodeUtf8(latin1Text: string): string {
  return /[^ -~]/.test(latin1Text)
    ? Buffer.from(latin1Text, 'latin1').toString()
    : latin1Text;
}

function collectHeaders(namesAndValues: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const name = (namesAndValues[index] ?? '').toLowerCase();
    const value = decodeUtf8(namesAndValues[index + 1] ?? '');
    headers.set(
      name,
      headers.has(name) ? `${headers.get(name)}, ${value}` : value,
    );
  }
  return headers;
}

/** Refuses the framings for which http-parser-js would deliver a wrong body. */
function assertFraming(headers: Map<string, string>, isUpgrade: boolean): void {
  const transferEncoding = headers.get('transfer-encoding')?.toLowerCase();
  if (
    transferEncoding !== undefined &&
    (transferEncoding !== 'chunked' ||
      headers.has('content-length') ||
      isUpgrade)
  ) {
    throw new AppError('webhooks.malformedRequest');
  }
  if (
    parseInt(headers.get('content-length') ?? '0', 10) > MAX_WEBHOOK_BODY_BYTES
  ) {
    throw new AppError('webhooks.bodyTooLarge');
  }
}

/** Parses the successive requests of one connection, however their bytes are split. */
export function createRequestParser({
  onHead,
  onRequest,
}: RequestCallbacks): RequestParser {
  // The default, "ascii", clears the high bit of each byte.
  HTTPParser.encoding = 'latin1';
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let head: RequestHead | null = null;
  let bodyChunks: Buffer[] = [];
  let bodyByteCount = 0;
  /** Counts the head, and later the chunk framing since the last byte of the body. */
  let framingByteCount = 0;
  let isAtLineStart = true;

  parser[HTTPParser.kOnHeadersComplete] = info => {
    const headers = collectHeaders(info.headers);
    head = {
      method: HTTPParser.methods[info.method] ?? '',
      ...parseTarget(decodeUtf8(info.url)),
      headers,
      shouldKeepAlive: info.shouldKeepAlive,
    };
    framingByteCount = 0;
    assertFraming(headers, info.upgrade);
    onHead(head);
  };
  parser[HTTPParser.kOnBody] = chunk => {
    framingByteCount = 0;
    bodyByteCount += chunk.length;
    if (bodyByteCount > MAX_WEBHOOK_BODY_BYTES) {
      throw new AppError('webhooks.bodyTooLarge');
    }
    bodyChunks.push(chunk);
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    onRequest(head as RequestHead, Buffer.concat(bodyChunks));
    head = null;
    bodyChunks = [];
    bodyByteCount = 0;
    framingByteCount = 0;
    isAtLineStart = true;
  };

  /** The head goes in line by line, so that its limit is exact wherever the bytes are split. */
  function getHeadSliceLength(buffer: Buffer, offset: number): number {
    // A folded header is obsolete, and takes the parser quadratic time.
    if (isAtLineStart && BLANK_BYTES.includes(buffer.readUInt8(offset))) {
      throw new AppError('webhooks.malformedRequest');
    }
    const lineFeedIndex = buffer.indexOf(LINE_FEED, offset);
    isAtLineStart = lineFeedIndex >= 0;
    return (isAtLineStart ? lineFeedIndex + 1 : buffer.length) - offset;
  }

  return {
    hasPartialRequest: () => head !== null || framingByteCount > 0,
    parseBytes(bytes) {
      const buffer = Buffer.from(bytes);
      for (let offset = 0; offset < buffer.length;) {
        const length = head
          ? Math.min(MAX_BODY_SLICE_BYTES, buffer.length - offset)
          : getHeadSliceLength(buffer, offset);
        framingByteCount += length;
        if (framingByteCount > MAX_WEBHOOK_HEADER_BYTES) {
          throw new AppError('webhooks.headersTooLarge');
        }
        const parsedByteCount = parser.execute(buffer, offset, length);
        if (typeof parsedByteCount !== 'number') {
          throw new AppError('webhooks.malformedRequest');
        }
        offset += parsedByteCount;
      }
    },
  };
}
