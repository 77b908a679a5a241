export const REDACTED = '[redacted]';

const CREDENTIAL_WORD_PATTERN =
  /^(?:(?:api|app|access|auth|client|secret|private)?(?:key|token|secret)|auth|authorization|authentication|bearer|cookie|credentials?|jwt|pass|passwd|password|pwd|sig|signature|appid)$/;
// These make a name such as "pageToken" or "Idempotency-Key" an ordinary parameter.
const ORDINARY_ENDING_PATTERN =
  /^(?:continuation|cache|idempotency|next|page|pagination|partition|primary|public|routing|row|sort|sync) (?:key|token)$/;
const AUTHORIZATION_SCHEME_PATTERN =
  /^(?:api-?key|basic|bearer|bot|key|oauth|token) +(?=\S)/i;

/** Tells whether a header or query parameter named `name` carries a credential. */
export function isCredentialName(name: string): boolean {
  const words =
    name
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return (
    CREDENTIAL_WORD_PATTERN.test(words.at(-1) ?? '') &&
    !ORDINARY_ENDING_PATTERN.test(words.slice(-2).join(' '))
  );
}

/** Returns `value` without a leading scheme such as "Bearer". */
export function removeAuthorizationScheme(value: string): string {
  return value.replace(AUTHORIZATION_SCHEME_PATTERN, '');
}

export function redactCredentialHeaders(
  headers: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name,
      isCredentialName(name) ? REDACTED : value,
    ]),
  );
}
