import type { URL } from 'whatwg-url-minimum';
import { createId } from '../../model/id';

/**
 * Marks a request to the listener's port, so that the listener can refuse the
 * app's own requests also under a DNS name that resolves to this phone.
 */
export const PROCESS_HEADER = { name: 'x-cuewire-process', value: createId() };

// The URL parser has normalized the host: "0x7f.1" is "127.0.0.1" here.
const LOOPBACK_PATTERN =
  /^(?:(?:.+\.)?localhost\.?|127(?:\.\d+){3}|0\.0\.0\.0|\[::1?\]|\[::ffff:7f[\da-f]{2}:[\da-f]+\])$/;

export function isLoopback(url: URL): boolean {
  return LOOPBACK_PATTERN.test(url.hostname);
}
