import { t } from '../../i18n';
import { createSampleBody } from '../../nodes/trigger/webhook';
import type { Tone } from '../../theme';
import type { WebhookListener } from './useWebhookListener';

const TOKEN_SUFFIX_LENGTH = 4;

export const STATUS_TONES: Record<WebhookListener['status'], Tone> = {
  off: 'muted',
  starting: 'primary',
  listening: 'success',
  portInUse: 'error',
  failed: 'error',
};

export function hasListenerFailed({ status }: WebhookListener): boolean {
  return status === 'portInUse' || status === 'failed';
}

export function describeListener({
  status,
  ipAddress,
  port,
}: WebhookListener): string {
  if (status !== 'listening') {
    return t(`webhooks.descriptions.${status}`, { port });
  }
  return ipAddress
    ? t('webhooks.descriptions.listening', { ipAddress, port })
    : t('webhooks.descriptions.listeningWithoutNetwork', { port });
}

/** Without a local network, only apps on this phone can connect. */
export function formatOrigin({ ipAddress, port }: WebhookListener): string {
  return `http://${ipAddress ?? '127.0.0.1'}:${port}`;
}

/** Keeps the token off the screen, and so out of screenshots. */
export function maskToken(token: string): string {
  return `••••••••${token.slice(-TOKEN_SUFFIX_LENGTH)}`;
}

/** Returns the command's parts: shown one per line, and copied as a single line. */
export function listCurlParts(url: string, token: string): string[] {
  return [
    `curl ${url}`,
    `-H 'Authorization: Bearer ${token}'`,
    "-H 'Content-Type: application/json'",
    `-d '${JSON.stringify(createSampleBody())}'`,
  ];
}
