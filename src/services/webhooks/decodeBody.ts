import { Buffer } from 'buffer';
import { AppError } from '../../model/appError';
import type { RequestHead } from './requestHead';

/** The characters of the bytes 0x80 to 0x9F, in which Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS =
  '€\u0081‚ƒ„…†‡ˆ‰Š‹Œ\u008dŽ\u008f\u0090‘’“”•–—˜™š›œ\u009džŸ';

function decodeWindows1252(bytes: Buffer): string {
  return bytes
    .toString('latin1')
    .replace(/[\u0080-\u009f]/g, character =>
      WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
    );
}

function decodeUtf16(bytes: Buffer, charset: string): string {
  if (bytes.length % 2 === 1) {
    throw new AppError('webhooks.malformedRequest');
  }
  const isBigEndian =
    charset === 'utf-16be' || (bytes[0] === 0xfe && bytes[1] === 0xff);
  return (isBigEndian ? Buffer.from(bytes).swap16() : bytes)
    .toString('utf16le')
    .replace(/^\uFEFF/, '');
}

/** Hermes decodes no legacy charset, so a body that would be garbled is refused. */
export function decodeBody({ headers }: RequestHead, body: Buffer): string {
  const encoding = headers.get('content-encoding') ?? 'identity';
  if (body.length > 0 && encoding.toLowerCase() !== 'identity') {
    throw new AppError('webhooks.unsupportedEncoding');
  }
  const contentType = headers.get('content-type')?.toLowerCase() ?? '';
  const charset = /charset="?([\w-]+)/.exec(contentType)?.[1] ?? 'utf-8';
  // Browsers also read Latin-1 as its superset.
  if (/^(?:iso-8859-1|latin1|windows-1252|cp1252)$/.test(charset)) {
    return decodeWindows1252(body);
  }
  if (charset.startsWith('utf-16')) {
    return decodeUtf16(body, charset);
  }
  if (!/^utf-?8|ascii$/.test(charset) && body.some(byte => byte >= 0x80)) {
    throw new AppError('webhooks.unsupportedCharset', { charset });
  }
  return body.toString();
}
