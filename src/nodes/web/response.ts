import type { HttpResponse } from '../../api/http/message';
import { t } from '../../i18n';
import { parseJson, type JsonValue } from '../../model/json';

const EXPLAINED_STATUSES = [
  200, 201, 202, 204, 400, 401, 403, 404, 405, 429, 500, 502, 503,
] as const;

/** True for `application/json` and each `+json` type. */
export function isJsonContentType(contentType: string | undefined): boolean {
  return /^[^;]*[/+]json\s*(?:;|$)/i.test(contentType ?? '');
}

/** Returns "404 Not found", or the number alone for a rare status. */
export function formatStatus(status: number): string {
  const explainedStatus = EXPLAINED_STATUSES.find(other => other === status);
  return explainedStatus
    ? `${status} ${t(`web.statuses.${explainedStatus}`)}`
    : String(status);
}

/** Parses JSON, also an object or a list that the server labels as another type. */
export function parseResponseBody(
  { headers, text }: HttpResponse,
  onWarning: (message: string) => void,
): JsonValue {
  const isDeclaredJson = isJsonContentType(headers['content-type']);
  if (text === '' || !(isDeclaredJson || /^\s*[[{]/.test(text))) {
    return text;
  }
  try {
    return parseJson(text);
  } catch {
    // The parser's message is omitted, because it quotes the text, which can hold a secret.
    if (isDeclaredJson) {
      onWarning(t('web.warnings.invalidJson'));
    }
    return text;
  }
}
