// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Platform } from '../../platform/platform';

export type HttpClient = Record<never, never>;

export function createHttpClient(_dependencies: {
  platform: Platform;
  /** `null` while the webhook listener is off. */ getListenerPort():
    number | null;
}): HttpClient {
  return {};
}
